/** What can be done about an order that is unpaid or overpaid, or was paid later. */
import { useState } from "react";
import { absolute, isNegative, isPositive, negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { debtOn, paymentsInForce } from "@awning/core/sales/balance.js";
import { methodName, moneyOf, paymentsOf } from "@awning/core/sales/payments.js";
import { useCan } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useDebtActions } from "../../../hooks/sales/useDebtActions.js";
import { useMoneyLocks } from "../../../hooks/sales/useMoneyLocks.js";
import { dotted } from "../../../utils/format.js";
import { Button, ListRow, RowGroup } from "../../ui/index.js";
import CollectSheet from "./CollectSheet.jsx";
import ReturnSheet from "./ReturnSheet.jsx";
import WriteOffRow from "./WriteOffRow.jsx";

/** Any seller at its location may settle an order, on any day. */
export function SettleButton({ order }) {
	const { money, payBack } = useDebtActions([order]);
	const { lockedReason } = useMoneyLocks("order", order);
	const [opened, open] = useState(null);
	const { customer, currency, balance } = order;
	const debt = debtOn(order);
	if (lockedReason) return null;
	const close = () => open(null);
	return (
		<>
			{isPositive(debt) ? (
				<Button
					icon="cash-outline"
					label={t("owed.takeAmount", { amount: money(debt) })}
					onPress={() => open("collect")}
				/>
			) : null}
			{isNegative(balance) ? (
				<Button
					icon="arrow-undo-outline"
					label={t("owed.returnAmount", { amount: money(negate(balance)) })}
					onPress={() => open("payBack")}
				/>
			) : null}
			{opened === "collect" ? <CollectSheet order={order} onClose={close} /> : null}
			{opened === "payBack" && isNegative(balance) ? (
				<ReturnSheet
					title={t("owed.returnOverpayment")}
					subtitle={customer}
					currency={currency}
					amount={negate(balance)}
					paid={paymentsOf(order)}
					button={{ label: t("owed.recordReturn") }}
					onRecord={(payments) => payBack(order, payments)}
					onClose={close}
				/>
			) : null}
		</>
	);
}

export function DebtCorrections({ order }) {
	const actions = useDebtActions([order]);
	const { lockedReason, mayUndo } = useMoneyLocks("order", order);
	const format = useFormat();
	const mayWriteOff = useCan("owner") && !lockedReason;
	const undoable = paymentsInForce(order).filter((payment) => payment.day && mayUndo(payment));
	const undoTitle = (amount) =>
		isNegative(amount)
			? t("owed.undoReturnOf", { amount: actions.money(absolute(amount)) })
			: t("owed.undoPaymentOf", { amount: actions.money(amount) });
	return (
		<RowGroup>
			{undoable.map((payment) => (
				<ListRow
					key={payment.id}
					icon="arrow-redo-outline"
					title={undoTitle(moneyOf(payment))}
					subtitle={dotted([methodName(payment), format.moment(payment.at)])}
					onPress={() => actions.undoPayment(order, payment)}
				/>
			))}
			{mayWriteOff && isPositive(order.balance) ? (
				<WriteOffRow owed={order.balance} actions={actions} />
			) : null}
			{mayWriteOff && isPositive(order.writtenOff) ? (
				<ListRow
					icon="arrow-redo-outline"
					title={t("owed.undoWriteOff")}
					subtitle={t("owed.undoWriteOffHint")}
					onPress={() => actions.undoWriteOff(order)}
				/>
			) : null}
		</RowGroup>
	);
}
