/** How a bought item's cost has changed: a line, and the latest changes. */
import { multiply } from "@awning/core/decimal.js";
import { BULK_UNITS, toItemUnit } from "@awning/core/units.js";
import { useToday } from "../../hooks/useBusiness.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useHistory } from "../../hooks/useHistory.js";
import { formatDay } from "../../utils/format.js";
import HistoryStatus from "../shared/HistoryStatus.jsx";
import { Card, LedgerRow, LineChart, SectionLabel, Stack, Text } from "../ui/index.js";

const MOST_LISTED = 5;

export default function CostHistory({ item }) {
	const [format, today] = [useFormat(), useToday()];
	const history = useHistory("costChange", { itemId: item.id });
	const changes = history.records;
	const measure = BULK_UNITS[item.unit] ?? item.unit;
	const priceOf = ({ unitCost }) => multiply(unitCost, toItemUnit(item, 1, measure));
	const say = (price) => `${format.unitCost(price)} / ${measure}`;
	const causeOf = ({ bought, previous }) => {
		if (bought)
			return `Bought ${format.qty(bought.qty, item.unit)} for ${format.money(bought.total)}`;
		return previous === null ? "First cost" : "Changed by hand";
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
				</Card>
			) : null}
			{changes.length === 0 && !history.loading && !history.error ? (
				<Text tone="secondary">Its cost has not changed lately.</Text>
			) : null}
			<HistoryStatus history={history} />
		</Stack>
	);
}
