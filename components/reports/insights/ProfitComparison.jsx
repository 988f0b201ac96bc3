/** Events or locations against each other: their profit as bars, and every figure under it. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { RankedBars } from "../../ui/index.js";
import SideBySide from "./SideBySide.jsx";

/** Columns are `{ id, title, summary }`. */
export default function ProfitComparison({ label, columns }) {
	const format = useFormat();
	const rows = columns.map(({ id, title, summary: { profit, sales } }) => ({
		id,
		label: title,
		value: profit,
		text: format.money(profit),
		hint: t(profit < 0 ? "reports.compare.lossOn" : "reports.compare.profitOn", {
			amount: format.money(sales),
		}),
		tone: "success",
	}));
	return (
		<>
			<RankedBars label={t("common.estimatedProfit")} rows={rows} />
			<SideBySide label={label} columns={columns} />
		</>
	);
}
