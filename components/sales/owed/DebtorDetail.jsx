/** One customer's unsettled orders, with the ways to collect, remind, write off and pay back. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { absolute, add, isNegative, isPositive } from "@awning/core/base/decimal.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useCan, useToday } from "../../../hooks/account/useBusiness.js";
import { useClosedReason, useLocation } from "../../../hooks/account/useLocation.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useDebtActions } from "../../../hooks/sales/useDebtActions.js";
import { listLines } from "../../../src/documents/receipt.js";
import { reminderText } from "../../../src/documents/reminder.js";
import { dotted, formatDay } from "../../../utils/format.js";
import { Button, List, ListRow, Notice, Row, RowGroup, Screen } from "../../ui/index.js";
import AmountBox from "../till/AmountBox.jsx";
import DebtPill from "./DebtPill.jsx";
import { SettleButton } from "./OrderDebt.jsx";
import TakePaymentSheet from "./TakePaymentSheet.jsx";
import WriteOffRow from "./WriteOffRow.jsx";

const BALANCES = translated([
	{ figure: "owed", label: phrase("owed.owes"), tone: "accent" },
	{ figure: "overpaid", label: phrase("ui.order.overpaid"), tone: "info" },
	{ figure: "writtenOff", label: phrase("ui.order.writtenOff"), tone: "neutral" },
]);

function DebtRow({ order, money }) {
	const navigation = useNavigation();
	return (
		<ListRow
			title={dotted([formatDay(order.day, useToday()), order.number])}
			subtitle={listLines(order.lines)}
			trailing={money(absolute(add(order.balance, order.writtenOff)))}
			onPress={() => navigation.navigate("Order", { orderId: order.id })}
		>
			<DebtPill order={order} />
		</ListRow>
	);
}

export default function DebtorDetail({ debtor }) {
	const { customer, locationId, currency, orders, owed, writtenOff } = debtor;
	const { sharing } = useServices();
	const records = useRecords("location");
	const format = useFormat();
	const actions = useDebtActions(orders);
	const closedReason = useClosedReason(locationId);
	const isElsewhere = useLocation().location?.id !== locationId;
	const mayWriteOff = useCan("owner") && !closedReason && isPositive(owed);
	const [isPaying, setPaying] = useState(false);
	const due = add(owed, writtenOff);
	const overpaidOrder = orders.find(({ balance }) => isNegative(balance));
	const [remind] = useAction(() => {
		const text = reminderText(debtor, { business: records.business, format });
		return sharing.shareText({ title: t("owed.reminder"), text });
	});
	const place = records.get("location", locationId)?.name;
	const notice = closedReason ?? (isElsewhere && t("owed.countsElsewhere", { place }));
	const footer = (
		<Row align="stretch">
			{isPositive(owed) ? (
				<Button
					grow
					variant="secondary"
					icon="share-outline"
					label={t("owed.remind")}
					onPress={remind}
				/>
			) : null}
			<Button
				grow
				label={t("owed.takePayment")}
				disabled={Boolean(closedReason)}
				onPress={() => setPaying(true)}
			/>
		</Row>
	);
	return (
		<Screen scroll={false} footer={isPositive(due) ? footer : null}>
			<List
				grouped
				data={orders}
				renderItem={({ item }) => <DebtRow order={item} money={actions.money} />}
				header={
					<>
						{BALANCES.filter(({ figure }) => isPositive(debtor[figure])).map(
							({ figure, ...look }) => (
								<AmountBox key={figure} {...look} value={actions.money(debtor[figure])} />
							),
						)}
						{overpaidOrder ? <SettleButton key={overpaidOrder.id} order={overpaidOrder} /> : null}
						{notice ? <Notice message={notice} /> : null}
					</>
				}
				footer={
					<RowGroup>{mayWriteOff ? <WriteOffRow owed={owed} actions={actions} /> : null}</RowGroup>
				}
			/>
			{isPaying ? (
				<TakePaymentSheet
					title={t("owed.takePayment")}
					subtitle={customer}
					due={due}
					currency={currency}
					onRecord={actions.collect}
					onClose={() => setPaying(false)}
				/>
			) : null}
		</Screen>
	);
}
