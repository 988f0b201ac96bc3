/** Products' names and categories. A product is known by the two together, whatever their case. */
import { isSameName, nameKey } from "../base/fold.js";
import { LIMITS } from "../base/limits.js";
import { Refusal } from "../base/refusal.js";
import { phrase, t } from "../language/messages.js";

/** Refuses a variant or option group that the till couldn't tell from the product's `others`. */
export function requireOwnName({ name }, others) {
	const taken = others.find((other) => isSameName(other.name, name));
	if (taken)
		throw new Refusal("conflict", phrase("menu.name.inProduct", { name: taken.name }), {
			field: "name",
		});
}

/** The categories that these products are in, in no set order. */
export const categoriesOf = (products) =>
	[...new Set(products.map((product) => product.category))].filter(Boolean);

/** Another product of the same name and category, if there is one: an archived one comes last. */
export function namesakeOf(records, { id, name, category }) {
	const namesakes = records
		.all("product")
		.filter(
			(other) =>
				other.id !== id && isSameName(other.name, name) && isSameName(other.category, category),
		);
	return namesakes.find((other) => !other.archived) ?? namesakes[0];
}

export function whyNameIsTaken({ name, category, archived }) {
	if (archived) return phrase("menu.name.inArchive", { name });
	return category
		? phrase("menu.name.inCategory", { category, name })
		: phrase("menu.name.onMenu", { name });
}

/** Twins from two offline phones can each still be saved, as long as the name isn't changed. */
export function requireUniqueProductName(records, product) {
	const before = records.get("product", product.id);
	if (before?.name === product.name && before.category === product.category) return;
	const namesake = namesakeOf(records, product);
	if (namesake && !namesake.archived) {
		throw new Refusal("conflict", whyNameIsTaken(namesake), { field: "name" });
	}
}

/** Refuses to bring products into a category that already has one of their names on the menu. */
export function requireFreeNames(records, products, category) {
	const arriving = new Set(products.map(({ id }) => id));
	const names = new Set(products.map(({ name }) => nameKey(name)));
	const taken = records
		.all("product")
		.filter((other) => !other.archived && !arriving.has(other.id))
		.find((other) => isSameName(other.category, category) && names.has(nameKey(other.name)));
	if (taken)
		throw new Refusal(
			"conflict",
			phrase("menu.name.renameFirst", { reason: whyNameIsTaken(taken) }),
		);
}

/** "Tea (copy)", or "Tea (copy 2)" if that is taken, cut to the longest that a name may be. */
export function nameForCopy(records, { name, category }) {
	for (let count = 1; ; count++) {
		const mark = ` ${t("menu.name.copyMark", { count })}`;
		const candidate = name.slice(0, LIMITS.nameLength - mark.length) + mark;
		if (!namesakeOf(records, { name: candidate, category })) return candidate;
	}
}
