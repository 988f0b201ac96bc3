/** Reads quantities with their units, as a kitchen writes them: "25 kg", "200gr", "1½ cups". */
import { FINE_PLACES } from "../../base/decimal.js";
import { fold } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { readFraction } from "../../base/writtenNumbers.js";
import { anyOf, meaningIn } from "../words/index.js";
import { NumberColumn } from "./numberColumn.js";

const MULTIPLES = {
	dozen: { unit: "pc", size: "12" },
	hectogram: { unit: "g", size: "100" },
	centilitre: { unit: "ml", size: "10" },
	decilitre: { unit: "ml", size: "100" },
};
const BEFORE_UNIT = `(?:${anyOf("links", "per")}|${anyOf("links", "in")}) `;
const UNIT_IN_HEADER = new RegExp(
	`(?:[([/] ?(?:${BEFORE_UNIT})?|\\b${BEFORE_UNIT})([\\p{L} .]+?)[)\\]]?$`,
	"u",
);
// As in "1 y 1/2 tazas".
const AND_A_FRACTION = new RegExp(` ${anyOf("links", "and")} (?=\\d/|[¼-¾⅐-⅞])`, "i");

/** The key in `UNITS` that the text spells, or null. */
export const unitNamed = meaningIn("units");

/** "cup", "tbsp" or "tsp" if the text spells one, or else null. */
export const kitchenMeasureNamed = meaningIn("kitchenMeasures");

const multipleNamed = meaningIn("multiples");

/** What one of a written unit, or of a multiple such as a dozen, is: `{ unit, size }`, or null. */
export function measureNamed(text) {
	const unit = unitNamed(text);
	return unit ? { unit, size: "1" } : (MULTIPLES[multipleNamed(text)] ?? null);
}

/** The unit in "Quantity (g)" or "Price per kg", or "". */
export function unitInHeader(header = "") {
	const [, written = ""] = UNIT_IN_HEADER.exec(fold(header)) ?? [];
	return (
		unitNamed(written) ?? kitchenMeasureNamed(written) ?? (multipleNamed(written) ? written : "")
	);
}

/** Parts "25 kg" into `{ amount: "25", unit: "kg" }`. Either may be blank. */
export function splitMeasure(text) {
	const plain = text.replace(AND_A_FRACTION, " ");
	const [, amount = plain, unit = ""] =
		/^([^\p{L}]+)(\p{L}[\p{L} .]*(?:\(\p{L}+\))?)$/u.exec(plain) ?? [];
	return { amount: amount.trim(), unit };
}

/** A column of quantities that also takes fractions. */
export class MeasureColumn extends NumberColumn {
	constructor(holds) {
		super({ holds, limit: LIMITS.quantity, places: FINE_PLACES });
	}

	read(text) {
		const value = readFraction(text);
		return value ? { value } : super.read(text);
	}
}
