/**
 * An item as it is typed. Each quantity is `{ qty, measure }`, in any of the item's units or packs,
 * and a null measure is its own unit. The cost is a `price` for the quantity `per`.
 */
import { z } from "zod";
import { fault } from "../base/faults.js";
import items from "./commands/items.js";
import { divide, round } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { BULK_UNITS, measuresOf, pricePer, toItemUnit, WEIGHT_UNITS } from "../catalogue/units.js";
import { asEdit } from "../records/edits.js";
import { convertFigures, isConvertible } from "../catalogue/unitChange.js";

const PRICE_PLACES = 6;
const BLANK = { name: "", kind: "ingredient", unit: "pc", packs: [], lowStockLevel: null };

export const inOwnUnit = (qty) => ({ qty: qty ?? "", measure: null });

/** The form's first values, for a stored item or for what is known of a new one. */
export function itemFormValues(known) {
	const item = { ...BLANK, ...known };
	const { id, name, kind, unit, unitCost } = item;
	const bulk = (unitCost && BULK_UNITS[unit]) ?? null;
	return {
		id,
		name,
		kind,
		unit,
		packs: item.packs.map((pack) => ({ name: pack.name, qty: inOwnUnit(pack.qty) })),
		price: unitCost ? round(pricePer(item, unitCost, bulk ?? unit), PRICE_PLACES) : "",
		per: { qty: "1", measure: bulk },
		lowStockLevel: inOwnUnit(item.lowStockLevel),
		opening: inOwnUnit(""),
		allergens: item.allergens ?? null,
		cupGrams: item.cupGrams ?? "",
	};
}

/** A typed quantity in the item's unit. What isn't a quantity stays as typed, for a schema to refuse. */
export function typedInItemUnit(item, { qty, measure }) {
	const { success, data } = field.signedQuantity.safeParse(qty);
	return success && measure ? toItemUnit(item, data, measure) : qty.trim();
}

/** The unit and cup of a half-typed item, and those of its packs that are complete. */
export function measurable({ unit, packs, cupGrams }) {
	const bare = { unit, packs: [] };
	return {
		unit,
		cupGrams: field.positiveQuantity.safeParse(cupGrams).data,
		packs: packs.flatMap(({ name, qty: size }) => {
			const qty = isMeasureOf(bare, size) && typedInItemUnit(bare, size);
			const parsed = items["item.save"].schema.shape.packs.safeParse([{ name, qty }]);
			return parsed.data ?? [];
		}),
	};
}

const isMeasureOf = (item, { measure }) => !measure || measuresOf(item).includes(measure);

/** The quantities of a form whose unit has just changed `from` another: 25,000 g is still that. */
export function quantitiesAfterUnitChange({ unit, price, ...typed }, from) {
	function keep({ qty, measure }) {
		const meant = measure ?? (qty !== "" && isConvertible(from, unit) ? from : null);
		return { qty, measure: meant === unit ? null : meant };
	}
	return {
		packs: typed.packs.map((pack) => ({ ...pack, qty: keep(pack.qty) })),
		per: price ? keep(typed.per) : typed.per,
		lowStockLevel: keep(typed.lowStockLevel),
		opening: keep(typed.opening),
	};
}

function convert(typed, context) {
	const item = measurable(typed);
	function quantityAt(path, quantity) {
		if (isMeasureOf(item, quantity)) return typedInItemUnit(item, quantity);
		const message = fault("stock.item.chooseUnit");
		if (quantity.qty) context.addIssue({ code: "custom", message, path });
		return "";
	}
	return {
		...typed,
		cupGrams: typed.unit in WEIGHT_UNITS ? typed.cupGrams : null,
		packs: typed.packs.map((pack, index) => ({
			name: pack.name,
			qty: quantityAt(["packs", index, "qty"], pack.qty),
		})),
		per: typed.price ? quantityAt(["per"], typed.per) : "1",
		lowStockLevel: quantityAt(["lowStockLevel"], typed.lowStockLevel),
		opening: quantityAt(["opening"], typed.opening),
	};
}

export const itemFormSchema = z.preprocess(
	convert,
	items["item.save"].schema.omit({ unitCost: true }).extend({
		price: field.blankable(field.amount),
		per: field.positiveQuantity,
		opening: field.blankable(field.quantity),
	}),
);

export const unitCostOf = ({ price, per }) => price && divide(price, per);

/**
 * The `item.save` payload for parsed `values`. A cost that is as the form `first` showed it is left
 * out, so that a rename can't undo another phone's purchase.
 */
export function itemPayload(values, { first, locationId }) {
	const { price, per, opening, ...details } = values;
	const unitCost = unitCostOf({ price, per });
	const shown = unitCostOf({
		price: first.price || null,
		per: typedInItemUnit(measurable(first), first.per),
	});
	return {
		...details,
		unitCost: unitCost === shown ? null : unitCost,
		...(unitCost === null && shown !== null && { clearsCost: true }),
		opening: opening === null ? null : { locationId, qty: opening },
	};
}

/** The payload that edits a `stored` item. Quantities that only changed their unit weren't edited. */
export function itemEdit(values, { first, opened, stored }) {
	const before = convertFigures(itemPayload(opened, { first }), opened.unit, values.unit);
	return asEdit(stored, before, itemPayload(values, { first }));
}
