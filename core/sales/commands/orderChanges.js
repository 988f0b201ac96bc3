/** Changes to a paid order: its stage, its payment and what is given back. */
import * as field from "../../base/fields.js";
import { phrase } from "../../language/messages.js";
import { ORDER_STATUSES, whyNotChangeable } from "../orders.js";
import correctPayment from "./correctPayment.js";
import giveBack from "./giveBack.js";
import { logged, onOrder, refuseIf } from "./onOrder.js";

/**
 * The latest change wins. `seenAt` is the `statusAt` that the phone saw: this change counts as
 * later than that one, even if the phone's clock is slow.
 */
function setStatus(draft, order, { status, seenAt }, { at }) {
	const statusAt = Math.max(at, Math.min(seenAt, order.statusAt) + 1);
	if (statusAt >= order.statusAt) draft.put("order", { ...order, status, statusAt });
}

function attachProof(draft, order, { proofPhotoId }, context) {
	refuseIf(whyNotChangeable(order, context.member, context.day));
	if (proofPhotoId === order.proofPhotoId) return;
	const log = logged(order, { type: "proof", removed: !proofPhotoId }, context);
	draft.put("order", { ...order, proofPhotoId, log });
}

export default {
	"order.status": onOrder(
		phrase("sales.command.queueChange"),
		{ status: field.oneOf(ORDER_STATUSES), seenAt: field.moment },
		setStatus,
	),
	...correctPayment,
	"order.proof": onOrder(
		phrase("sales.command.proofChange"),
		{ proofPhotoId: field.id.nullable() },
		attachProof,
		{
			held: () => ({}),
		},
	),
	...giveBack,
};
