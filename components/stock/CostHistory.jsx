/** How an item's cost has changed: a line, and the latest changes. */
import { BULK_UNITS, pricePer } from "@awning/core/catalogue/units.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useCostHistory } from "../../hooks/stock/useCostHistory.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { formatDay } from "../../utils/format.js";
import HistoryStatus from "../history/HistoryStatus.jsx";
import { Card, LedgerRow, LineChart, SectionLabel, Stack, Text } from "../ui/index.js";

const MOST_LISTED = 5;

export default function CostHistory({ item }) {
	const format = useFormat();
	const today = useToday();
	const history = useCostHistory(item.id);
	const records = useRecords("item");
	const changes = history.records.filter(({ unitCost }) => unitCost !== null);
	const measure = BULK_UNITS[item.unit] ?? item.unit;
	const priceOf = ({ unitCost }) => pricePer(item, unitCost, measure);
	const say = (price) => `${format.unitCost(price)} / ${measure}`;
	const causeOf = ({ itemId, bought, previous }) => {
		if (previous === null && !bought) return "First cost";
		if (itemId !== item.id) return `New cost of ${records.get("item", itemId).name}`;
		if (bought?.elsewhere) return "Bought for another location";
		return bought
			? `Bought ${format.qty(bought.qty, item.unit)} for ${format.money(bought.total)}`
			: "Changed by hand";
	};
	const points = [...changes].reverse().map((change) => ({
		label: format.moment(change.at),
		tick: formatDay(change.day).replace(/^\S+ /, ""),
		value: priceOf(change),
	}));

	return (
		<Stack gap="sm">
			<SectionLabel>Cost over time</SectionLabel>
			{changes.length > 0 ? (
				<Card>
					{points.length > 1 ? (
						<LineChart label="Cost over time" points={points} formatValue={say} />
					) : null}
					{changes.slice(0, MOST_LISTED).map((change) => (
						<LedgerRow
							key={change.id}
							label={formatDay(change.day, today)}
							hint={causeOf(change)}
							value={say(priceOf(change))}
						/>
					))}
					{changes[0].itemId === item.id ? null : (
						<Text variant="caption" tone="muted">
							Worked out with the recipe as it is now.
						</Text>
					)}
				</Card>
			) : null}
			{changes.length === 0 && !history.loading && !history.error ? (
				<Text tone="secondary">Its cost has not changed lately.</Text>
			) : null}
			<HistoryStatus history={history} />
		</Stack>
	);
}
