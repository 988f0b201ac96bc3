/** What this member can do to an order today, and why not when they can't. */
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

const REMOVE_PROOF = {
	title: "Remove the proof photo?",
	message: "It can't be brought back.",
	action: "Remove",
	danger: true,
};

function undoQuestion(order, entry, format) {
	const payments = entry.type === "void" ? paymentsOf(order) : returnedBy(entry);
	const money = format.money(sum(payments.map(moneyOf)), order.currency);
	const paidBy = methodsInWords(payments);
	return {
		title: `Undo this ${entry.type}?`,
		message: paidBy
			? `${money} goes back into ${paidBy} sales, and the food counts as sold again. Do this only if you have the money.`
			: "The food counts as sold again, and is owed for.",
		action: "Undo it",
		cancel: "Keep it",
	};
}

export function useOrderActions(order) {
	const member = useMember();
	const today = useToday();
	const format = useFormat();
	const locks = useMoneyLocks("order", order);
	const lockedReason = whyNotUndoable(order, member, today) ?? locks.lockedReason;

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
