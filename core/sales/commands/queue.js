/** Moving many orders at once, clearing one that was called off, and doing without the queue. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { phrase } from "../../language/messages.js";
import { cancellationOf } from "../queue.js";
import { onOrder } from "./onOrder.js";
import orderChanges from "./orderChanges.js";

const move = orderChanges["order.status"];

/** An order that isn't there, such as a held sale, is passed over so that the rest still move. */
function moveAll(draft, { locationId, moves }, context) {
	const isHere = ({ orderId }) => draft.get("order", orderId)?.locationId === locationId;
	for (const payload of moves.filter(isHere)) move.apply(draft, payload, context);
}

/** Only the void or refund that was on the card counts as seen, and not one that has replaced it. */
function markSeen(draft, order, { entryId }, { at }) {
	const entry = cancellationOf(order);
	if (entry?.id === entryId) draft.put("order", { ...order, voidSeenAt: Math.max(at, entry.at) });
}

export default {
	"queue.move": {
		label: phrase("sales.command.queueMove"),
		right: "sales",
		schema: z.object({
			locationId: field.id,
			moves: field.someOf(move.schema, fault("sales.chooseOrders")),
		}),
		apply: moveAll,
	},
	"order.cancelSeen": onOrder(phrase("sales.command.cancelSeen"), { entryId: field.id }, markSeen),
	"location.skipQueue": {
		label: phrase("sales.command.skipQueue"),
		right: "owner",
		schema: z.object({ locationId: field.id, skipsQueue: z.boolean() }),
		apply: (draft, { locationId, skipsQueue }) =>
			draft.put("location", { ...draft.need("location", locationId), skipsQueue }),
	},
};
