/** Units of stock, and the other units and packs in which a quantity may be typed. */
import { divide, multiply } from "../base/decimal.js";
import { Refusal } from "../base/refusal.js";

export const UNITS = {
	pc: { name: "Piece", measures: "count", size: "1" },
	g: { name: "Gram", measures: "mass", size: "1" },
	kg: { name: "Kilogram", measures: "mass", size: "1000" },
	oz: { name: "Ounce", measures: "mass", size: "28.349523125" },
	lb: { name: "Pound", measures: "mass", size: "453.59237" },
	ml: { name: "Millilitre", measures: "volume", size: "1" },
	l: { name: "Litre", measures: "volume", size: "1000" },
	"fl oz": { name: "Fluid ounce", measures: "volume", size: "29.5735295625" },
};

export const WEIGHT_UNITS = Object.fromEntries(
	Object.entries(UNITS).filter(([, { measures }]) => measures === "mass"),
);

/** What a weighed line weighs in all, so that totals add up whatever unit it was sold in. */
export const gramsOf = ({ weight, weightUnit, qty }) =>
	multiply(multiply(weight, qty), WEIGHT_UNITS[weightUnit]?.size ?? 0);

/** How much of a finished item goes with one of a product, or with one `weightUnit` of it. */
export const itemPerSale = (item, weightUnit) =>
	WEIGHT_UNITS[weightUnit]?.size && WEIGHT_UNITS[item?.unit]
		? toItemUnit(item, 1, weightUnit)
		: "1";

/** The larger unit in which a small one is usually priced. */
export const BULK_UNITS = { g: "kg", ml: "l", oz: "lb" };

/** The item's own unit first, then the others of its kind, then its packs' names. */
export function measuresOf({ unit, packs }) {
	const others = Object.keys(UNITS).filter(
		(other) => other !== unit && UNITS[other].measures === UNITS[unit].measures,
	);
	return [unit, ...others, ...packs.map((pack) => pack.name)];
}

/** Converts a quantity typed in one of `measuresOf(item)` to the item's own unit. */
export function toItemUnit(item, qty, measure) {
	const pack = item.packs.find(({ name }) => name === measure);
	if (pack) return multiply(qty, pack.qty);
	if (UNITS[measure]?.measures !== UNITS[item.unit].measures) {
		throw new Refusal("invalid", `${measure} can't be turned into ${item.unit}.`);
	}
	return divide(multiply(qty, UNITS[measure].size), UNITS[item.unit].size);
}

/** The price of one `measure`, from the cost of one of the item's own unit. */
export const pricePer = (item, unitCost, measure) =>
	multiply(unitCost, toItemUnit(item, 1, measure));
