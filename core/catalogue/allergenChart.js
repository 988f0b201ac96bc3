/** The allergen chart: what each product and option on the menu contains. */
import { t } from "../language/messages.js";
import { changedFields } from "../records/changedFields.js";
import { allergensIn } from "./allergens.js";
import { variantsOf } from "./choices.js";
import { groupsOnMenu } from "./sharedGroups.js";

/** A product has a row for each variant only where they differ. */
function productRows(product) {
	const rows = variantsOf(product).map(({ id, name }) => ({
		name: `${product.name} (${name})`,
		contents: allergensIn(product, id),
	}));
	const contents = rows[0]?.contents ?? allergensIn(product);
	const differ = rows.some((row) => changedFields(row.contents, contents).length > 0);
	return differ ? rows : [{ name: product.name, contents }];
}

/** Sections of `{ name, rows: [{ name, contents }] }`: each of `shelves`, then each option group. */
export function allergenChart(shelves) {
	const groups = groupsOnMenu(shelves.flatMap(({ products }) => products));
	return [
		...shelves.map(({ name, products }) => ({
			name: name || t("common.menu"),
			rows: products.flatMap(productRows),
		})),
		...groups.map(({ group, products: [product] }) => ({
			name: t("menu.allergens.optionsOf", { group: group.name }),
			rows: group.options.map(({ id, name }) => ({ name, contents: allergensIn(product, id) })),
		})),
	];
}
