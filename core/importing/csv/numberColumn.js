/** A column of numbers, whose decimal mark is decided from all of its values. */
import { compare, FINE_PLACES, isNegative, round } from "../../base/decimal.js";
import { LIMITS } from "../../base/limits.js";
import { t } from "../../language/messages.js";
import { numberReadings } from "./numbers.js";
import { quoted, valueName } from "./text.js";

const MARKS = [".", ","];
const DEFAULT_PLACES = 6;

const otherMark = (mark) => (mark === "." ? "," : ".");

/** Show it every value with `add`, then `settle` it, then `read` each value. */
export class NumberColumn {
	/** In a column that is `usuallyWhole`, such as one of rupiah, 14.000 is fourteen thousand. */
	constructor({ holds, limit, places, signed = false, usuallyWhole = places === 0 }) {
		this.signed = signed;
		this.usuallyWhole = usuallyWhole;
		this.valueName = valueName(holds);
		this.limit = limit;
		this.places = places ?? DEFAULT_PLACES;
		this.readings = new Map();
		// For each mark, how many values can only be read with it as the decimal mark (3.50), and
		// the values that hold it and can be read both ways (1.234).
		this.proofs = { ".": 0, ",": 0 };
		this.doubts = { ".": [], ",": [] };
		this.mark = ".";
	}

	add(text, line) {
		if (this.readings.has(text)) return;
		const readings = numberReadings(text);
		this.readings.set(text, readings);
		if (!readings || readings["."] === readings[","]) return;
		if (readings["."] && readings[","])
			this.doubts[text.includes(",") ? "," : "."].push({ text, line });
		else this.proofs[readings["."] ? "." : ","]++;
	}

	provenMark() {
		return MARKS.find((mark) => this.proofs[mark] && !this.proofs[otherMark(mark)]);
	}

	inferMark(neighbour) {
		const proven = this.provenMark();
		// One stray "2.5" must not turn a column of "25.000" into twenty-fives.
		if (proven) return this.proofs[proven] >= this.doubts[proven].length ? proven : undefined;
		const written = MARKS.filter((mark) => this.proofs[mark] || this.doubts[mark].length);
		if (written.length > 1) return undefined;
		return this.usuallyWhole ? otherMark(written[0]) : neighbour?.provenMark();
	}

	/** Fixes the decimal mark, or returns the question that would. */
	settle(answer, neighbour) {
		const doubt = this.doubts["."][0] ?? this.doubts[","][0];
		if (!doubt) return null;
		this.mark = this.inferMark(neighbour) ?? answer;
		if (this.mark) return null;
		const readings = this.readings.get(doubt.text);
		const [fractionMark, thousandsMark] = [...MARKS].sort((a, b) =>
			compare(readings[a], readings[b]),
		);
		const [whole, fraction] = readings[fractionMark].split(".");
		const fractionLabel = fraction ? t("importing.ask.andAFraction", { whole }) : whole;
		return {
			key: "decimalMark",
			message: t("importing.ask.numberOnLine", {
				value: this.valueName,
				text: quoted(doubt.text),
				line: doubt.line,
				large: readings[thousandsMark],
				small: fractionLabel,
			}),
			...doubt,
			options: [
				{ value: thousandsMark, label: readings[thousandsMark] },
				{ value: fractionMark, label: fractionLabel },
			],
		};
	}

	/** Returns `{ value }`, or `{ fault }` in the owner's words. */
	read(text) {
		if (!text) return { fault: t("importing.cell.missing", { value: this.valueName }) };
		const refuse = (why) => ({
			fault: t("importing.cell.badNumber", {
				value: this.valueName,
				text: quoted(text),
				why,
				most: this.limit,
			}),
		});
		const readings = this.readings.get(text) ?? numberReadings(text);
		if (!readings) return refuse("unreadable");
		const value = readings[this.mark] ?? readings[otherMark(this.mark)];
		if (isNegative(value) && !this.signed) return refuse("negative");
		if (Math.abs(value) > this.limit) return refuse("tooLarge");
		return { value: round(value, this.places) };
	}
}

export const quantityColumn = (holds, options) =>
	new NumberColumn({ holds, limit: LIMITS.quantity, ...options });

export const moneyColumn = (holds, { currencyDigits }, options) =>
	new NumberColumn({ holds, limit: LIMITS.amount, places: currencyDigits, ...options });

/** Costs keep their parts of a coin. */
export const costColumn = (holds, answers, options) =>
	moneyColumn(holds, answers, {
		places: FINE_PLACES,
		usuallyWhole: answers.currencyDigits === 0,
		...options,
	});
