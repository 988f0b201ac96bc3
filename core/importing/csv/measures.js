/** Reads quantities with their units, as a kitchen writes them: "25 kg", "200gr", "1½ cups". */
import { FINE_PLACES } from "../../base/decimal.js";
import { fold } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { readFraction } from "../../base/writtenNumbers.js";
import { UNITS } from "../../catalogue/units.js";
import { NumberColumn } from "./numberColumn.js";

const SPELLINGS = {
	g: "gr grs gm gms gramme gramo grama gramm",
	kg: "kgs kilo kilogramme",
	lb: "lbs",
	ml: "mls milliliter cc",
	l: "lt ltr liter litro",
	"fl oz": "floz",
	pc: "pcs ea each unit un und unidad pz pza stk stuck buah butir biji",
};
const spellingKey = (text) => fold(text).replace(/[\s.]|\(s\)/g, "");
const UNIT_OF = new Map(
	Object.entries(UNITS).flatMap(([unit, { name }]) =>
		[unit, name, ...(SPELLINGS[unit]?.split(" ") ?? [])].map((text) => [spellingKey(text), unit]),
	),
);

/** The key in `UNITS` that the text spells, or null. */
export function unitNamed(text) {
	const key = spellingKey(text);
	return UNIT_OF.get(key) ?? UNIT_OF.get(key.replace(/s$/, "")) ?? null;
}

const KITCHEN_SPELLINGS = {
	cup: /^(cups?|tazas?)$/,
	tbsp: /^(tbsps?|tbs|tbl|tblsp|tablespoons?|cdas?|cucharadas?|sdm)$/,
	tsp: /^(tsps?|teaspoons?|cdtas?|cucharaditas?|sdt)$/,
};

/** "cup", "tbsp" or "tsp" if the text spells one, or else null. */
export const kitchenMeasureNamed = (text) =>
	Object.keys(KITCHEN_SPELLINGS).find((name) => KITCHEN_SPELLINGS[name].test(spellingKey(text))) ??
	null;

/** The unit in "Quantity (g)" or "Price per kg", or "". */
export function unitInHeader(header = "") {
	const [, text = ""] = /(?:[([/]|\bper |\bin )\s*([\p{L} .]+?)[)\]]?$/iu.exec(header) ?? [];
	const written = text.replace(/^(?:per|in) /i, "");
	return unitNamed(written) ?? kitchenMeasureNamed(written) ?? "";
}

/** Parts "25 kg" into `{ amount: "25", unit: "kg" }`. Either may be blank. */
export function splitMeasure(text) {
	const [, amount, unit] = /^([^\p{L}]+)(\p{L}[\p{L} .]*)$/u.exec(text) ?? [text, text, ""];
	return { amount: amount.trim(), unit };
}

/** A column of quantities that also takes fractions. */
export class MeasureColumn extends NumberColumn {
	constructor(label) {
		super({ label, limit: LIMITS.quantity, places: FINE_PLACES });
	}

	read(text) {
		const value = readFraction(text);
		return value ? { value } : super.read(text);
	}
}
