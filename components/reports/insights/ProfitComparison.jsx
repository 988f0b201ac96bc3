/** Events or locations against each other: their profit as bars, and every figure under it. */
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
		hint: `${profit < 0 ? "Loss" : "Profit"} on ${format.money(sales)} of sales`,
		tone: "success",
	}));
	return (
		<>
			<RankedBars label="Estimated profit" rows={rows} />
			<SideBySide label={label} columns={columns} />
		</>
	);
}
