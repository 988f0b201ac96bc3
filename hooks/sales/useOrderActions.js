/** What this member can do to an order today, and why not when they can't. */
import { phrase, say, t, translated } from "@awning/core/language/messages.js";
import { commandLabel } from "@awning/core/sync/commands.js";
import {
	leftToRefund,
	entriesInForce,
	undoOf,
	whyNotUndoable,
	whyNotVoidable,
} from "@awning/core/sales/orders.js";
import { sum } from "@awning/core/base/decimal.js";
import { moneyOf, paymentsOf, returnedBy } from "@awning/core/sales/payments.js";
import { send } from "../../src/stores/useSyncStore.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { methodsInWords } from "../../src/documents/receiptMoney.js";
import { useAction } from "../forms/useAction.js";
import { useMember, useToday } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";
import { useMoneyLocks } from "./useMoneyLocks.js";

const REMOVE_PROOF = translated({
	title: phrase("orders.removeProof.title"),
	message: phrase("orders.removeProof.message"),
	action: phrase("common.remove"),
	danger: true,
});

function undoQuestion(order, entry, format) {
	const payments = entry.type === "void" ? paymentsOf(order) : returnedBy(entry);
	const money = format.money(sum(payments.map(moneyOf)), order.currency);
	const paidBy = methodsInWords(payments);
	return {
		title: entry.type === "void" ? t("orders.undo.voidQuestion") : t("orders.undo.refundQuestion"),
		message: paidBy
			? t("orders.undo.paid", { amount: money, methods: paidBy })
			: t("orders.undo.unpaid"),
		action: t("common.undoIt"),
		cancel: t("common.keepIt"),
	};
}

export function useOrderActions(order) {
	const member = useMember();
	const today = useToday();
	const format = useFormat();
	const locks = useMoneyLocks("order", order);
	const whyTooLate = whyNotUndoable(order, member, today);
	const lockedReason = whyTooLate ? say(whyTooLate) : locks.lockedReason;

	const [setProof] = useAction(async (proofPhotoId) => {
		if (proofPhotoId || (await confirm(REMOVE_PROOF))) {
			await send("order.proof", { orderId: order.id, proofPhotoId });
		}
	});
	const [undo] = useAction(async (entry) => {
		if (!(await confirm(undoQuestion(order, entry, format)))) return;
		const [type, payload] = undoOf(order, entry);
		await send(type, payload);
		toast(commandLabel(type));
	});
	const canChange = !lockedReason && !order.voided;
	return {
		lockedReason,
		canChange,
		canRefund: canChange && leftToRefund(order).length > 0,
		canVoid: canChange && !whyNotVoidable(order, today),
		undoable: lockedReason ? [] : entriesInForce(order, order.voided ? "void" : "refund"),
		undo,
		setProof,
	};
}
