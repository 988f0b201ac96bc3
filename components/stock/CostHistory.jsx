/** How an item's cost has changed: a line, and the latest changes. */
import { BULK_UNITS, pricePer, shownUnit } from "@awning/core/catalogue/units.js";
import { formatDate } from "@awning/core/language/dates.js";
import { t } from "@awning/core/language/messages.js";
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
	const priceWords = (price) => `${format.unitCost(price)} / ${shownUnit(measure)}`;
	const causeOf = ({ itemId, bought, previous }) => {
		if (previous === null && !bought) return t("stock.costs.first");
		if (itemId !== item.id)
			return t("stock.costs.ofMaterial", { name: records.get("item", itemId).name });
		if (bought?.elsewhere) return t("stock.costs.boughtElsewhere");
		return bought
			? t("stock.costs.bought", {
					qty: format.qty(bought.qty, item.unit),
					amount: format.money(bought.total),
				})
			: t("stock.costs.byHand");
	};
	const points = [...changes].reverse().map((change) => ({
		label: format.moment(change.at),
		tick: formatDate(change.day, "dayMonth"),
		value: priceOf(change),
	}));

	return (
		<Stack gap="sm">
			<SectionLabel>{t("stock.costs.title")}</SectionLabel>
			{changes.length > 0 ? (
				<Card>
					{points.length > 1 ? (
						<LineChart label={t("stock.costs.title")} points={points} formatValue={priceWords} />
					) : null}
					{changes.slice(0, MOST_LISTED).map((change) => (
						<LedgerRow
							key={change.id}
							label={formatDay(change.day, today)}
							hint={causeOf(change)}
							value={priceWords(priceOf(change))}
						/>
					))}
					{changes[0].itemId === item.id ? null : (
						<Text variant="caption" tone="muted">
							{t("stock.costs.fromCurrentRecipe")}
						</Text>
					)}
				</Card>
			) : null}
			{changes.length === 0 && !history.loading && !history.error ? (
				<Text tone="secondary">{t("stock.costs.unchanged")}</Text>
			) : null}
			<HistoryStatus history={history} />
		</Stack>
	);
}
