/** What is on its way to the receipt printer, and what failed to print. */
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase, t } from "@awning/core/language/messages.js";
import { deviceLocale } from "../../services/device/locale.js";
import { asInterrupted, createPrintQueue } from "../../services/printQueue.js";
import { escPosOf } from "../documents/escPos.js";
import { kitchenTicket, needsTicket } from "../documents/kitchenTicket.js";
import { createPaperFormat } from "../documents/printable.js";
import { receiptDocument } from "../documents/receipt.js";
import { createAccountStore } from "./accountStore.js";
import usePrinterStore from "./usePrinterStore.js";
import { printerService, serverUrl } from "./useSessionStore.js";
import useSyncStore from "./useSyncStore.js";
import { toast } from "./useToastStore.js";

const ORDER_DOCUMENTS = { receipt: receiptDocument, ticket: kitchenTicket };

const usePrintStore = createAccountStore("printing", () => ({ jobs: [] }), {
	partialize: ({ jobs }) => ({ jobs: asInterrupted(jobs) }),
});

function forPaper(documentOf) {
	const { records } = useSyncStore.getState();
	const format = createPaperFormat(records.business, deviceLocale().languageTag);
	return documentOf({ records, format, serverUrl: serverUrl() });
}

const orderDocument = (kind, order) => forPaper((context) => ORDER_DOCUMENTS[kind](order, context));

function send({ kind, orderId, document }) {
	const { printer, paper } = usePrinterStore.getState();
	if (!printer) throw new Refusal("printer", phrase("device.printer.noneChosen"));
	// The order may have been voided or refunded since its job failed.
	const order = orderId && useSyncStore.getState().records.get("order", orderId);
	const bytes = escPosOf(order ? orderDocument(kind, order) : document, paper);
	return printerService().print(printer.id, bytes);
}

export const printQueue = createPrintQueue(usePrintStore, {
	send,
	onFailure: ({ document }, why) =>
		toast(t("device.printer.jobFailed", { title: document.title, reason: why }), { tone: "error" }),
});

/** `documentOf` gets `{ records, format, serverUrl }`. */
export function printDocument(documentOf) {
	const document = forPaper(documentOf);
	return printQueue.add({ id: document.title, document });
}

/** `kind` is "receipt" or "ticket". */
export async function printOrder(kind, order) {
	const document = orderDocument(kind, order);
	await printQueue.add({ id: `${kind} ${order.id}`, kind, orderId: order.id, document });
}

/** For an order that this phone has just rung up. It never waits, and never throws. */
export function printAtSale(order) {
	const { printer, printsReceipts, printsTickets } = usePrinterStore.getState();
	if (!printer) return;
	const { records } = useSyncStore.getState();
	if (printsTickets && needsTicket(order, records)) printOrder("ticket", order);
	if (printsReceipts && !order.backdated) printOrder("receipt", order);
}

export default usePrintStore;
