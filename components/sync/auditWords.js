/** How each action in the audit log reads. */
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { correctionLines } from "../../src/documents/correctionWords.js";
import { formatDay } from "../../utils/format.js";

const UNDONE = { icon: "arrow-redo-outline", tone: "success" };
const CHANGED = { icon: "create-outline", tone: "warning" };
const DELETED = { icon: "trash-outline", tone: "error" };

/** What an entry or an expense said before, where that differs. */
const oldValues = ({ was, amount, note, day, currency }, { money }) => [
	was.amount !== amount && `Was ${money(was.amount, currency)}`,
	was.note && was.note !== note && `Its note was “${was.note}”`,
	was.day && was.day !== day && `Was dated ${formatDay(was.day)}`,
];

/** Each takes an entry's `details`, and gives a row's look and `title`, and any `lines` under it. */
export const AUDIT_WORDS = {
	void: () => ({ icon: "ban-outline", tone: "error", title: "Void" }),
	undoVoid: () => ({ ...UNDONE, title: "Void undone" }),
	refund: () => ({ icon: "arrow-undo-outline", tone: "error", title: "Refund" }),
	undoRefund: () => ({ ...UNDONE, title: "Refund undone" }),
	discount: () => ({ icon: "pricetag-outline", tone: "accent", title: "Discount" }),
	method: (details, format) => ({
		icon: "swap-horizontal",
		tone: "info",
		title: "Payment corrected",
		lines: correctionLines(details, (amount) => format.money(amount, details.currency)),
	}),
	undoPayment: () => ({ ...DELETED, title: "Payment undone" }),
	undoDeposit: () => ({ ...DELETED, title: "Deposit undone" }),
	payBack: () => ({ icon: "arrow-undo-outline", tone: "error", title: "Money returned" }),
	writeOff: () => ({ icon: "close-circle-outline", tone: "error", title: "Write-off" }),
	undoWriteOff: () => ({ ...UNDONE, title: "Write-off undone" }),
	cancelPreOrder: ({ returned, kept, currency }, { money }) => ({
		icon: "ban-outline",
		tone: "error",
		title: "Pre-order cancelled",
		lines: [
			returned !== "0" && `${money(returned, currency)} returned`,
			kept !== "0" && `${money(kept, currency)} kept`,
		],
	}),
	reopenPreOrder: () => ({ ...UNDONE, title: "Cancellation undone" }),
	expenseCorrected: (details, format) => ({
		...CHANGED,
		title: "Expense corrected",
		lines: [EXPENSE_CATEGORIES[details.category], ...oldValues(details, format)],
	}),
	expenseDeleted: ({ category }) => ({
		...DELETED,
		title: "Expense deleted",
		lines: [EXPENSE_CATEGORIES[category]],
	}),
	cashCorrected: (details, format) => ({
		...CHANGED,
		title: CASH_ENTRY_KINDS[details.kind].corrected,
		lines: oldValues(details, format),
	}),
	cashReplaced: (details, format) => ({
		...CHANGED,
		title: details.kind === "count" ? "Cash recounted" : "Float replaced",
		lines: oldValues(details, format),
	}),
	cashDeleted: ({ kind }) => ({ ...DELETED, title: CASH_ENTRY_KINDS[kind].deleted }),
	cashBackdated: ({ kind }) => ({
		icon: "time-outline",
		tone: "warning",
		title: CASH_ENTRY_KINDS[kind].name,
		lines: ["Added after its day"],
	}),
};
