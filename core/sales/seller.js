/** On a shared phone, sales and tips go to whoever tapped their name, and not to who is signed in. */
import { takenNow } from "./laterPayments.js";

/** Whether a payload's `sellerId` names someone other than the signed-in `member`. */
export const namesAnother = (draft, { sellerId }, member) =>
	Boolean(sellerId && sellerId !== member.id && draft.get("member", sellerId));

/** A payload's later payments as they are kept, with their `sellerId` if that is someone else. */
export function takenBySeller(draft, payload, currency, context) {
	const taken = takenNow(payload.payments, currency, context);
	if (!namesAnother(draft, payload, context.member)) return taken;
	return taken.map((payment) => ({ ...payment, sellerId: payload.sellerId }));
}

/** The id of the member who took a later payment. */
export const takerOf = (payment) => payment.sellerId ?? payment.memberId;
