/** Which products a stall offers. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { phrase } from "../../language/messages.js";

const schema = z.object({
	locationId: field.id,
	productIds: field.someOf(field.id, fault("menu.needsProduct"), LIMITS.csvRows),
	offered: z.boolean(),
});

function apply(draft, { locationId, productIds, offered }) {
	const everywhere = draft.all("location").map(({ id }) => id);
	const chosen = new Set(productIds);
	for (const product of draft.all("product").filter(({ id }) => chosen.has(id))) {
		const before = product.availableAt ?? everywhere;
		if (before.includes(locationId) === offered) continue;
		const after = everywhere.filter((id) => (id === locationId ? offered : before.includes(id)));
		// Null means everywhere, which includes stalls that are added later.
		const availableAt = after.length === everywhere.length ? null : after;
		draft.put("product", { ...product, availableAt });
	}
}

export default {
	"location.offer": { label: phrase("menu.command.offer"), right: "owner", schema, apply },
};
