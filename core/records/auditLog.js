/** The owner's one list of what was taken back, marked down or changed, with who and when. */
import { phrase, translated } from "../language/messages.js";

export const AUDIT_TOPICS = translated({
	void: phrase("records.topic.void"),
	refund: phrase("records.topic.refund"),
	discount: phrase("records.topic.discount"),
	correction: phrase("records.topic.correction"),
	debt: phrase("records.topic.debt"),
	cash: phrase("records.topic.cash"),
});

const TOPIC_OF = {
	void: "void",
	undoVoid: "void",
	refund: "refund",
	undoRefund: "refund",
	discount: "discount",
	method: "correction",
	undoPayment: "correction",
	undoDeposit: "correction",
	payBack: "refund",
	writeOff: "debt",
	undoWriteOff: "debt",
	cancelPreOrder: "debt",
	reopenPreOrder: "debt",
	expenseCorrected: "correction",
	expenseDeleted: "correction",
	cashCorrected: "cash",
	cashDeleted: "cash",
	cashReplaced: "cash",
	cashBackdated: "cash",
};

/** Logs an `action`, of which one command may have several kinds. Nothing ever changes an entry. */
export function audit(draft, { action, locationId, orderId = null, ...details }, context) {
	const { id, member, at, day, business } = context;
	draft.put("auditEntry", {
		id: `${id}:${action}`,
		locationId,
		day,
		at,
		memberId: member.id,
		topic: TOPIC_OF[action],
		action,
		orderId,
		details: { currency: business.currency, ...details },
	});
}
