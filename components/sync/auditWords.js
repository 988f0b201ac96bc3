/** How each action in the audit log reads. */
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { correctionLines } from "../../src/documents/correctionWords.js";
import { formatDay } from "../../utils/format.js";

const UNDONE = { icon: "arrow-redo-outline", tone: "success" };
const CHANGED = { icon: "create-outline", tone: "warning" };
const DELETED = { icon: "trash-outline", tone: "error" };

/** What an entry or an expense said before, where that differs. */
const oldValues = ({ was, amount, note, day, currency }, { money }) => [
	was.amount !== amount && t("sync.oldAmount", { amount: money(was.amount, currency) }),
	was.note && was.note !== note && t("sync.audit.oldNote", { note: was.note }),
	was.day && was.day !== day && t("sync.audit.oldDay", { day: formatDay(was.day) }),
];

/** Each takes an entry's `details`, and gives a row's look and `title`, and any `lines` under it. */
export const AUDIT_WORDS = {
	void: () => ({ icon: "ban-outline", tone: "error", title: t("sync.audit.void") }),
	undoVoid: () => ({ ...UNDONE, title: t("sync.audit.undoVoid") }),
	refund: () => ({ icon: "arrow-undo-outline", tone: "error", title: t("sync.audit.refund") }),
	undoRefund: () => ({ ...UNDONE, title: t("sync.audit.undoRefund") }),
	discount: () => ({ icon: "pricetag-outline", tone: "accent", title: t("sync.audit.discount") }),
	method: (details, format) => ({
		icon: "swap-horizontal",
		tone: "info",
		title: t("sync.audit.method"),
		lines: correctionLines(details, (amount) => format.money(amount, details.currency)),
	}),
	undoPayment: () => ({ ...DELETED, title: t("sync.audit.undoPayment") }),
	undoDeposit: () => ({ ...DELETED, title: t("sync.audit.undoDeposit") }),
	payBack: () => ({ icon: "arrow-undo-outline", tone: "error", title: t("sync.audit.payBack") }),
	writeOff: () => ({
		icon: "close-circle-outline",
		tone: "error",
		title: t("sync.audit.writeOff"),
	}),
	undoWriteOff: () => ({ ...UNDONE, title: t("sync.audit.undoWriteOff") }),
	cancelPreOrder: ({ returned, kept, currency }, { money }) => ({
		icon: "ban-outline",
		tone: "error",
		title: t("sync.audit.cancelPreOrder"),
		lines: [
			returned !== "0" && t("sync.audit.returned", { amount: money(returned, currency) }),
			kept !== "0" && t("sync.audit.kept", { amount: money(kept, currency) }),
		],
	}),
	reopenPreOrder: () => ({ ...UNDONE, title: t("sync.audit.reopenPreOrder") }),
	expenseCorrected: (details, format) => ({
		...CHANGED,
		title: t("sync.audit.expenseCorrected"),
		lines: [EXPENSE_CATEGORIES[details.category], ...oldValues(details, format)],
	}),
	expenseDeleted: ({ category }) => ({
		...DELETED,
		title: t("sync.audit.expenseDeleted"),
		lines: [EXPENSE_CATEGORIES[category]],
	}),
	cashCorrected: (details, format) => ({
		...CHANGED,
		title: CASH_ENTRY_KINDS[details.kind].corrected,
		lines: oldValues(details, format),
	}),
	cashReplaced: (details, format) => ({
		...CHANGED,
		title: details.kind === "count" ? t("sync.audit.cashRecounted") : t("sync.audit.floatReplaced"),
		lines: oldValues(details, format),
	}),
	cashDeleted: ({ kind }) => ({ ...DELETED, title: CASH_ENTRY_KINDS[kind].deleted }),
	cashBackdated: ({ kind }) => ({
		icon: "time-outline",
		tone: "warning",
		title: CASH_ENTRY_KINDS[kind].name,
		lines: [t("sync.audit.cashBackdated")],
	}),
};
