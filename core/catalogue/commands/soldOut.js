/** Marking a product, or one of its variants or options, sold out at a location. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { optionsOf, sellOutId } from "../products.js";
import { withSoldOut } from "../soldOut.js";

const schema = z.object({
	productId: field.id,
	partId: field.blankable(field.id),
	locationId: field.id,
	soldOut: z.boolean(),
	todayOnly: z.boolean().default(false),
});

/** An option runs out for every product that shares it. */
function productsWithPart(draft, product, partId) {
	if ([product, ...product.variants].some(({ id }) => id === partId)) return [product];
	const option = optionsOf(product).find(({ id }) => id === partId);
	if (!option) throw new Refusal("invalid", phrase("menu.choiceGone", { product: product.name }));
	const isIt = ({ id, name }) => id === option.id && name === option.name;
	return draft.all("product").filter((other) => optionsOf(other).some(isIt));
}

function apply(draft, { productId, partId, locationId, soldOut, todayOnly }, { at, day }) {
	const place = { locationId, day };
	const howLong = todayOnly ? "today" : "lasting";
	const markedId = partId ?? productId;
	for (const product of productsWithPart(draft, draft.need("product", productId), markedId)) {
		draft.put("product", withSoldOut(product, place, markedId, soldOut ? howLong : null));
	}
	if (markedId !== productId) return;
	const id = sellOutId(productId, place);
	if (soldOut) draft.put("sellOut", { id, productId, locationId, day, at });
	else draft.remove("sellOut", id);
}

export default {
	"product.soldOut": { label: phrase("menu.command.soldOut"), right: "sales", schema, apply },
};
