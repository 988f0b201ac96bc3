/** Moving many orders at once, as when a seller clears those that were never advanced. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import orderChanges from "./orderChanges.js";

const move = orderChanges["order.status"];

/** An order that isn't there, such as a held sale, is passed over so that the rest still move. */
function apply(draft, { locationId, moves }, context) {
	const isHere = ({ orderId }) => draft.get("order", orderId)?.locationId === locationId;
	for (const payload of moves.filter(isHere)) move.apply(draft, payload, context);
}

export default {
	"queue.move": {
		label: "Queue change for several orders",
		right: "sales",
		schema: z.object({
			locationId: field.id,
			moves: field.someOf(move.schema, "Choose at least one order."),
		}),
		apply,
	},
};
