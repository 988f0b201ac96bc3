/** What a coming event must sell to cover its costs, in money and in orders. */
import { useMemo } from "react";
import { breakEvenAhead } from "@awning/core/reports/eventBreakEven.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { plural } from "../../utils/format.js";
import { Card, LedgerRow, Notice } from "../ui/index.js";

export default function BreakEvenAhead({ event, forecast }) {
	const records = useRecords("event", "dayTotal", "recipe", "item");
	const format = useFormat();
	const breakEven = useMemo(
		() => breakEvenAhead(records, event, records.all("dayTotal"), forecast),
		[records, event, forecast],
	);
	if (!breakEven) return null;
	const { sales, orders, uncostedPercent, isByMenu } = breakEven;
	if (!sales) {
		return (
			<Notice
				tone="warning"
				title="This event can't break even"
				message="The cost of your goods and the commission take all that a sale brings in."
			/>
		);
	}
	const hint = [
		orders && `About ${plural(orders, "order")}${isByMenu ? " of one product each" : ""}.`,
		uncostedPercent > 0 &&
			`It will take more, as ${format.percent(uncostedPercent)} of sales have no cost yet.`,
	];
	return (
		<Card>
			<LedgerRow
				label="Sales to break even"
				value={format.money(sales)}
				hint={hint.filter(Boolean).join(" ")}
			/>
		</Card>
	);
}
