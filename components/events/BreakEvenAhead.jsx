/** What a coming event must sell to cover its costs, in money and in orders. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { breakEvenAhead } from "@awning/core/reports/eventBreakEven.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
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
				title={t("events.breakEven.never")}
				message={t("events.breakEven.neverReason")}
			/>
		);
	}
	const hint = [
		orders &&
			t(isByMenu ? "events.breakEven.singleOrders" : "events.breakEven.orders", {
				count: Number(orders),
			}),
		uncostedPercent > 0 &&
			t("events.breakEven.uncosted", { percent: format.percent(uncostedPercent) }),
	];
	return (
		<Card>
			<LedgerRow
				label={t("events.breakEven.sales")}
				value={format.money(sales)}
				hint={hint.filter(Boolean).join(" ")}
			/>
		</Card>
	);
}
