/** What was agreed for a pre-order, and what is left to pay. */
import { isPositive, negate } from "@awning/core/base/decimal.js";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { depositOn, leftToPay } from "@awning/core/sales/preOrders.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { dotted } from "../../../utils/format.js";
import { Card, Divider, Fact, LedgerRow, Row, Stack, Text } from "../../ui/index.js";
import StatusPill from "./StatusPill.jsx";

export default function PreOrderCard({ preOrder }) {
	const { customer, note, pickupAt, agreed, total, status } = preOrder;
	const location = useRecord("location", preOrder.locationId);
	const format = useFormat();
	const money = (amount) => format.money(amount, preOrder.currency);
	const deposit = depositOn(preOrder);
	const depositRow =
		status === "cancelled"
			? { label: t("preOrders.depositKept"), value: money(deposit) }
			: { label: t("preOrders.deposit"), value: money(negate(deposit)), tone: "success" };
	return (
		<Card role="group" aria-label={t("common.preOrder")} gap="md">
			<Stack gap="xs">
				<Row wrap justify="between">
					<Text variant="heading">{customer}</Text>
					<StatusPill preOrder={preOrder} />
				</Row>
				<Fact icon="time-outline">{format.moment(pickupAt)}</Fact>
				<Fact icon="storefront-outline">{location?.name}</Fact>
				{note ? <Fact icon="chatbox-ellipses-outline">{note}</Fact> : null}
			</Stack>
			<Divider />
			<Stack gap="xs">
				{agreed.lines.map((line, index) => (
					<LedgerRow
						key={index}
						label={`${line.qty} × ${line.name}`}
						value={money(agreed.charged.lines[index].paid)}
						hint={dotted([choiceText(line, format.number), line.note, line.deal?.name])}
					/>
				))}
			</Stack>
			<Divider />
			<Stack gap="xs">
				<LedgerRow total={status !== "open"} label={t("common.total")} value={money(total)} />
				{isPositive(deposit) ? <LedgerRow {...depositRow} /> : null}
				{status === "open" ? (
					<LedgerRow total label={t("payment.leftToPay")} value={money(leftToPay(preOrder))} />
				) : null}
			</Stack>
		</Card>
	);
}
