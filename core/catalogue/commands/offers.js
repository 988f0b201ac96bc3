/** Which products a stall offers. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";

const schema = z.object({
	locationId: field.id,
	productIds: field.someOf(field.id, "Choose at least one product.", LIMITS.csvRows),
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
	"location.offer": { label: "A location's products", right: "owner", schema, apply },
};
