/** The dishes read from a menu's photos, while the owner checks them. */
import { z } from "zod";
import { firstFault } from "../base/faults.js";
import { t } from "../language/messages.js";
import { finish } from "./csv/steps.js";
import { roundMoney } from "../base/money.js";
import { indexProducts, productKey, productRowSchema } from "./products.js";
import { sizeNumberIn } from "./sizes.js";

/** A dish with sizes is priced by its first. */
export const draftSchema = z.preprocess(
	(dish) => ({ ...dish, price: dish.variants[0]?.price ?? dish.price }),
	productRowSchema,
);

/**
 * Returns a function from a draft to its namesake on the menu, as `{ product, isSame }`. One in
 * another category may be a different dish, so saving the draft would leave it alone.
 */
export function findOnMenu(products) {
	const onSale = products.filter((product) => !product.archived);
	const menu = finish(indexProducts(onSale, [0, 1]));
	return (draft) => {
		const same = menu.exactly(draft) ?? menu.byNameAlone(draft);
		return { product: same ?? menu.named(draft.name)[0], isSame: Boolean(same) };
	};
}

/** The server numbers unnamed sizes in English. */
function inOwnWords(size) {
	const number = sizeNumberIn(size.name);
	return number ? { ...size, name: t("scan.sizeNumber", { number }) } : size;
}

/**
 * What a page adds to `drafts`. Photos overlap, so a dish that was read before is dropped,
 * even if it has been edited since. One that is on the menu already starts unticked.
 */
export function draftsFrom(records, drafts, items, newId) {
	const onMenu = findOnMenu(records.all("product"));
	const priced = ({ name, price }) => ({
		name,
		price: roundMoney(price, records.business.currency),
	});
	const seen = new Set(drafts.map((draft) => draft.readAs));
	const added = [];
	for (const item of items) {
		const row = {
			...priced(item),
			category: item.category ?? "",
			variants: (item.variants ?? []).map(inOwnWords).map(priced),
		};
		const readAs = `${productKey(row)}\n${row.price}`;
		if (seen.has(readAs)) continue;
		seen.add(readAs);
		const { product, isSame } = onMenu(row);
		const isNew = !isSame && product?.basePrice !== row.price;
		added.push({
			...row,
			id: newId(),
			readAs,
			area: item.area,
			doubtful: Boolean(item.doubtful),
			ticked: isNew,
		});
	}
	return added;
}

/** Why ticked drafts can't be saved as they are, in a Map by id. */
export function draftFaults(drafts) {
	const faults = new Map();
	const listed = new Set();
	for (const draft of drafts.filter(({ ticked }) => ticked)) {
		const fault = listed.has(productKey(draft))
			? t("scan.listedTwice")
			: firstFault(productRowSchema.safeParse(draft).error);
		if (fault) faults.set(draft.id, fault);
		listed.add(productKey(draft));
	}
	return faults;
}
