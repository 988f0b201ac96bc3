/** Who rang an order up, and who has changed it since, oldest first. */
import { absolute, isNegative } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { methodNames, moneyOf, paymentsOf, returnedBy } from "@awning/core/sales/payments.js";
import { takerOf } from "@awning/core/sales/seller.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { listPicks } from "../../../src/documents/receipt.js";
import { methodsInWords, moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { ListRow, Pill, RowSection, Text } from "../../ui/index.js";

const whyAndStock = ({ reason, made }) =>
	`${reason} · ${made ? t("orders.log.wasted") : t("orders.log.restocked")}`;

const moneyIn = (order, format) => (amount) => format.money(amount, order.currency);

const UNDONE = { icon: "arrow-redo-outline", tone: "success" };

const WORDS = {
	sale: () => ({ icon: "receipt-outline", tone: "neutral", title: t("orders.log.rungUp") }),
	method({ from, to, before = [{ kind: from }], after = [{ kind: to }] }, order, format) {
		const look = { icon: "swap-horizontal", tone: "info" };
		if (methodNames(before) !== methodNames(after)) {
			return {
				...look,
				title: t("orders.log.methodCorrected", {
					before: methodNames(before),
					after: methodsInWords(after),
				}),
			};
		}
		const was = moneyByMethod(before, moneyIn(order, format));
		return {
			...look,
			title: t("orders.method.corrected"),
			details: t("orders.log.paymentWas", { payments: was }),
		};
	},
	proof: ({ removed }) => ({
		icon: "image-outline",
		tone: "info",
		title: removed ? t("orders.log.proofRemoved") : t("orders.log.proofAdded"),
	}),
	void: (entry) => ({
		icon: "ban-outline",
		tone: "error",
		title: t("ui.order.voided"),
		details: whyAndStock(entry),
	}),
	refund(entry, order, format) {
		const money = moneyIn(order, format);
		const returned = moneyByMethod(returnedBy(entry), money);
		return {
			icon: "arrow-undo-outline",
			tone: "error",
			title: returned
				? t("orders.log.refunded", { payments: returned })
				: t("orders.log.debtCleared", { amount: money(entry.amount) }),
			details: `${listPicks(order.lines, entry.lines)}\n${whyAndStock(entry)}`,
		};
	},
	undoVoid: () => ({ ...UNDONE, title: t("sales.command.voidUndone") }),
	undoRefund({ undoes }, order, { money }) {
		const { amount } = order.log.find(({ id }) => id === undoes);
		return {
			...UNDONE,
			title: t("orders.log.refundUndone", { amount: money(amount, order.currency) }),
		};
	},
	payment: (payment, order, format) => ({
		icon: "cash-outline",
		tone: "success",
		title: t("orders.log.paid", { payments: moneyByMethod([payment], moneyIn(order, format)) }),
	}),
	payBack: ({ payments }, order, format) => ({
		icon: "arrow-undo-outline",
		tone: "error",
		title: t("orders.log.returned", { payments: moneyByMethod(payments, moneyIn(order, format)) }),
	}),
	undoPayment({ payment }, order, { money }) {
		const amount = money(absolute(moneyOf(payment)), order.currency);
		const wasReturned = isNegative(payment.amount);
		return {
			...UNDONE,
			title: wasReturned
				? t("orders.log.returnUndone", { amount })
				: t("orders.log.paymentUndone", { amount }),
		};
	},
	writeOff: ({ amount }, order, { money }) => ({
		icon: "close-circle-outline",
		tone: "error",
		title: t("owed.amountWrittenOff", { amount: money(amount, order.currency) }),
	}),
	undoWriteOff: () => ({ ...UNDONE, title: t("sales.command.writeOffUndone") }),
};

/** The log, with each later payment in its place. One that was undone is kept only by its undoing. */
function historyOf(order) {
	const undone = order.log.flatMap(({ payment }) => payment ?? []);
	const payments = [...paymentsOf(order), ...undone]
		.filter(({ day, amount }) => day && !isNegative(amount))
		.map((payment) => ({ ...payment, type: "payment", memberId: takerOf(payment) }));
	return [...payments, ...order.log].sort((a, b) => a.at - b.at);
}

export default function ChangeLog({ order }) {
	const records = useRecords("member");
	const format = useFormat();
	const entries = [
		{ type: "sale", memberId: order.staffId, at: order.createdAt },
		...historyOf(order),
	];
	return (
		<RowSection title={t("orders.log.title")}>
			{entries.map((entry, index) => {
				const { details, ...row } = WORDS[entry.type](entry, order, format);
				const who = records.get("member", entry.memberId)?.name ?? t("common.formerStaff");
				const isUndone = order.log.some(({ undoes }) => undoes && undoes === entry.id);
				return (
					<ListRow
						key={index}
						{...row}
						tone={isUndone ? "neutral" : row.tone}
						subtitle={`${who} · ${format.moment(entry.at)}`}
					>
						{details ? <Text variant="caption">{details}</Text> : null}
						{isUndone ? <Pill label={t("orders.log.undone")} /> : null}
					</ListRow>
				);
			})}
		</RowSection>
	);
}
