/** Units of stock, and the other units and packs in which a quantity may be typed. */
import { divide, multiply, round } from "../base/decimal.js";
import { Refusal } from "../base/refusal.js";
import { phrase, say, translated } from "../language/messages.js";

export const UNITS = translated({
	pc: { name: phrase("units.name.pc"), measures: "count", size: "1" },
	g: { name: phrase("units.name.g"), measures: "mass", size: "1" },
	kg: { name: phrase("units.name.kg"), measures: "mass", size: "1000" },
	oz: { name: phrase("units.name.oz"), measures: "mass", size: "28.349523125" },
	lb: { name: phrase("units.name.lb"), measures: "mass", size: "453.59237" },
	ml: { name: phrase("units.name.ml"), measures: "volume", size: "1" },
	l: { name: phrase("units.name.l"), measures: "volume", size: "1000" },
	"fl oz": { name: phrase("units.name.flOz"), measures: "volume", size: "29.5735295625" },
});

// The other units' ids are symbols that every language writes alike.
const SHORT_NAMES = new Map([
	["pc", phrase("units.short.pc")],
	["cup", phrase("units.short.cup")],
	["tbsp", phrase("units.short.tbsp")],
	["tsp", phrase("units.short.tsp")],
]);

/** A measure as it is written beside a figure. A pack's name stays as it was typed. */
export const shownUnit = (measure) =>
	SHORT_NAMES.has(measure) ? say(SHORT_NAMES.get(measure)) : measure;

/** The same as a value of a refusal, which its reader puts into words. */
export const unitPhrase = (measure) => SHORT_NAMES.get(measure) ?? measure;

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

/** How many of each fill a cup. No stock is counted in these, and a pack of the same name wins. */
const IN_A_CUP = { cup: 1, tbsp: 16, tsp: 48 };
const CUP_SIZES = { ml: "240", l: "0.24", "fl oz": "8" };
// Few enough that a third of a cup is 80 ml, and not a hair less.
const KITCHEN_PLACES = 9;

export const KITCHEN_MEASURES = Object.keys(IN_A_CUP);

export const lacksCupWeight = ({ unit, cupGrams }) => unit in WEIGHT_UNITS && !cupGrams;

/** A cup of an item in its own unit, or null if that isn't known. */
function cupOf({ unit, cupGrams }) {
	if (unit in WEIGHT_UNITS && cupGrams) return divide(cupGrams, UNITS[unit].size);
	return CUP_SIZES[unit] ?? null;
}

/** The item's own unit first, then the others of its kind, cups and spoons, and its packs' names. */
export function measuresOf(item) {
	const { unit, packs } = item;
	const others = Object.keys(UNITS).filter(
		(other) => other !== unit && UNITS[other].measures === UNITS[unit].measures,
	);
	const kitchen = cupOf(item) ? KITCHEN_MEASURES : [];
	return [...new Set([unit, ...others, ...kitchen, ...packs.map((pack) => pack.name)])];
}

/** Converts a quantity typed in one of `measuresOf(item)` to the item's own unit. */
export function toItemUnit(item, qty, measure) {
	const pack = item.packs.find(({ name }) => name === measure);
	if (pack) return multiply(qty, pack.qty);
	const cup = KITCHEN_MEASURES.includes(measure) && cupOf(item);
	if (cup) return round(divide(multiply(qty, cup), IN_A_CUP[measure]), KITCHEN_PLACES);
	if (UNITS[measure]?.measures !== UNITS[item.unit].measures) {
		throw new Refusal(
			"invalid",
			phrase("units.cannotConvert", { from: unitPhrase(measure), to: unitPhrase(item.unit) }),
		);
	}
	return divide(multiply(qty, UNITS[measure].size), UNITS[item.unit].size);
}

/** The price of one `measure`, from the cost of one of the item's own unit. */
export const pricePer = (item, unitCost, measure) =>
	multiply(unitCost, toItemUnit(item, 1, measure));
