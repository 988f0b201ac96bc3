/** Numbers as people write them: with either decimal mark, with thousands marks, in any script. */
import { t } from "../language/messages.js";
import { add, decimal, divide, negate, roundDown, subtract } from "./decimal.js";

// Thousands come in threes, or in India's twos before the last three.
const SHAPES = {
	".": /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
	",": /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d*))?$/,
};

// The zero of each script that phones offer a keypad in. Its other digits follow it in Unicode.
const ZEROS = [..."0٠۰०০੦૦୦௦౦೦൦๐໐༠၀០"].map((zero) => zero.codePointAt(0));

const MINUS = /^[-−]/;
const THOUSANDS_PLACES = 3;

/** What digits and marks mean if `mark` is the decimal one, or null if it can't be. */
export function readWithMark(digits, mark) {
	const shape = SHAPES[mark].exec(digits);
	return shape && decimal(`0${shape[1].replace(/\D/g, "")}.${shape[2] ?? ""}`);
}

/** Spells a decimal so that its point can't be taken for a thousands mark: 1.125 is "1.1250". */
export const unmistakable = (value) =>
	/^-?[1-9]\d{0,2}\.\d{3}$/.test(value) ? `${value}0` : value;

// Without the spaces, 1½ would become eleven halves.
const withSlashes = (text) => text.replace(/[¼-¾⅐-⅞]/, (glyph) => ` ${glyph.normalize("NFKC")} `);

/** What "1½", "1 1/2" or "3/4" comes to, or null. "11/2" is null, as it may have lost a space. */
export function readFraction(text) {
	const parts = /^(?:(\d{1,6})[ -]+)?(\d{1,3})[/⁄]([1-9]\d{0,2})$/.exec(withSlashes(text).trim());
	if (!parts) return null;
	const [, whole = 0, top, bottom] = parts;
	return top.length > 1 && Number(top) > Number(bottom) ? null : add(whole, divide(top, bottom));
}

export const COMMON_FRACTIONS = [..."¼⅓½⅔¾"];

/** The one of `COMMON_FRACTIONS` that a quantity ends in, or null. */
export const fractionOf = (value) =>
	COMMON_FRACTIONS.find((glyph) => readFraction(glyph) === subtract(value, roundDown(value))) ??
	null;

/** A quantity's whole part with this fraction after it, or alone if that is null. */
export const withFraction = (value, glyph) =>
	add(roundDown(value), glyph ? readFraction(glyph) : 0);

/** "1½" for 1.5, or null for a quantity that ends in no common fraction. */
export function spellFraction(value) {
	const glyph = fractionOf(value);
	return glyph && `${roundDown(value).replace(/^0$/, "")}${glyph}`;
}

function toWesternDigit(digit) {
	const code = digit.codePointAt(0);
	const zero = ZEROS.find((first) => code >= first && code <= first + 9);
	return zero ? `${code - zero}` : digit;
}

const toWestern = (text) =>
	withSlashes(text)
		.normalize("NFKC")
		.trim()
		.replace(/\p{Nd}/gu, toWesternDigit)
		.replace(/٫/g, ".")
		.replace(/٬/g, " ");

/** Whether the mark in "15.000" or "15,000" is for thousands, or null when it could be either. */
function marksThousands(text, { decimalMark, places }) {
	if (places === 0) return true;
	const byPhone = !text.includes(decimalMark);
	const byCurrency = places === undefined ? byPhone : places < THOUSANDS_PLACES;
	return byPhone === byCurrency ? byPhone : null;
}

function readUnsigned(text, habits) {
	const asFraction = habits.places === undefined && readFraction(text);
	if (asFraction) return { value: asFraction };
	const readings = Object.keys(SHAPES).flatMap((mark) => readWithMark(text, mark) ?? []);
	const [small, large] = [...new Set(readings)].sort((a, b) => a - b);
	if (!small || !/\d/.test(text)) return { error: t("base.notANumber") };
	if (!large) return { value: small };
	const isThousands = marksThousands(text, habits);
	if (isThousands !== null) return { value: isThousands ? large : small };
	const fraction = unmistakable(small).replace(".", habits.decimalMark);
	return { error: t("base.ambiguousNumber", { large, small: fraction }) };
}

/**
 * What was typed in a number field, as `{ value }` or `{ error }`. A blank is "". `decimalMark` is
 * the phone's, and `places` are the currency's when the field holds money, which takes no fraction.
 */
export function readTypedNumber(typed, habits) {
	const text = toWestern(typed);
	if (text === "") return { value: "" };
	const reading = readUnsigned(text.replace(MINUS, ""), habits);
	return reading.value && MINUS.test(text) ? { value: negate(reading.value) } : reading;
}
