/** Pre-orders that are due, and what this member can do to one. */
import { useMemo } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { openPreOrders } from "@awning/core/sales/preOrders.js";
import { confirmationText } from "../../src/documents/reminder.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useToday } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";
import { useAll, useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";
import { useAction } from "../forms/useAction.js";
import { confirmUndoPayment } from "./useDebtActions.js";
import { useMoneyLocks } from "./useMoneyLocks.js";

const REOPEN = translated({
	title: phrase("preOrders.reopen.title"),
	message: phrase("preOrders.reopen.message"),
	action: phrase("common.undoIt"),
	cancel: phrase("common.keepIt"),
});

/** A location's open pre-orders for pickup today. */
export function useDuePreOrders(locationId) {
	const preOrders = useAll("preOrder");
	const today = useToday();
	return useMemo(
		() => openPreOrders(preOrders, { locationId, from: today, to: today }),
		[preOrders, locationId, today],
	);
}

export function usePreOrderActions(preOrder) {
	const { id, status, closed, deposits, locationId } = preOrder;
	const { sharing } = useServices();
	const records = useRecords("location");
	const format = useFormat();
	const { lockedReason, mayUndo } = useMoneyLocks("preOrder", preOrder);
	const money = (amount) => format.money(amount, preOrder.currency);

	const [share] = useAction(() => {
		const location = records.get("location", locationId);
		const text = confirmationText(preOrder, { business: records.business, location, format });
		return sharing.shareText({ title: t("common.preOrder"), text });
	});
	const [undoDeposit] = useAction(async (deposit) => {
		if (!(await confirmUndoPayment(deposit, money))) return;
		await send("preOrder.undoDeposit", { id, paymentId: deposit.id });
		toast(t("sales.command.paymentUndone"));
	});
	const [reopen] = useAction(async () => {
		if (deposits.length > 0 && !(await confirm(REOPEN))) return;
		await send("preOrder.reopen", { id, cancelId: closed.id });
		toast(t("sales.command.preOrderReopened"));
	});
	return {
		money,
		lockedReason,
		share,
		undoDeposit,
		reopen,
		mayUndoDeposit: (deposit) => status !== "started" && mayUndo(deposit),
		mayReopen: status === "cancelled" && mayUndo(closed),
	};
}
