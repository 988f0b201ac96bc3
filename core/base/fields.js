/** The fields that schemas are made of, declared once for the forms and the server. */
import { z } from "zod";
import { CURRENCIES } from "./currencies.js";
import { isTimeZone } from "./days.js";
import { FINE_PLACES, round } from "./decimal.js";
import { LIMITS } from "./limits.js";
import { Refusal } from "./refusal.js";
import { NOT_A_NUMBER } from "./writtenNumbers.js";

// Control characters and halves of emoji, which PostgreSQL can't store.
const UNSTORABLE = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/gu;
const NUMBER = /^-?(\d{1,30}[.,]?\d{0,30}|[.,]\d{1,30})$/;

const cleanText = (text) => text.replace(UNSTORABLE, "").trim();
const spelled = (limit) => limit.toLocaleString("en-US");

/** Ids become object keys, so "constructor", "__proto__" and the like are refused. */
const ID = new RegExp(
	`^(?!(?:${Object.getOwnPropertyNames(Object.prototype).join("|")})$)[\\w.-]{1,64}$`,
);
export const id = z.string("Choose one.").regex(ID, "Choose one.");

const text = (most) =>
	z
		.string("Enter some text.")
		.overwrite(cleanText)
		.max(most, `Keep it to ${spelled(most)} characters.`);

export const shortText = text(LIMITS.nameLength);
export const name = shortText.min(1, "Enter a name.");
export const note = text(LIMITS.noteLength);

/** Text that is cut to size instead of refused, for a sale that is already paid. */
export const forgivingText = (most) =>
	z.string().overwrite((value) => cleanText(value.slice(0, most)));

/** A command has no locale, so the comma of its "25,000" could mark thousands or decimals. */
const whyAmbiguous = (typed) =>
	/^-?[1-9]\d{0,2},\d{3}$/.test(typed)
		? `Type ${typed.replace(",", "")} or ${Number(typed.replace(",", "."))}, whichever you mean.`
		: null;

function number({ most, least = "zero" }) {
	function check(input) {
		const typed = `${input}`.trim();
		if (!NUMBER.test(typed)) return { message: NOT_A_NUMBER };
		const doubt = whyAmbiguous(typed);
		if (doubt) return { message: doubt };
		const value = round(typed.replace(",", "."), FINE_PLACES);
		const size = Number(value);
		if (Math.abs(size) > most) return { message: `The limit is ${spelled(most)}.` };
		if (least === "positive" && size <= 0) return { message: "Must be more than 0." };
		if (least === "zero" && size < 0) return { message: "Can't be less than 0." };
		return { value };
	}
	return z.unknown().transform((input, context) => {
		const mayBeNumber =
			typeof input === "number" || (typeof input === "string" && input.length < 100);
		const { value, message } = check(mayBeNumber ? input : "");
		if (message) context.issues.push({ code: "custom", message, input });
		return value ?? z.NEVER;
	});
}

export const amount = number({ most: LIMITS.amount });
export const positiveAmount = number({ most: LIMITS.amount, least: "positive" });
export const signedAmount = number({ most: LIMITS.amount, least: "any" });
export const quantity = number({ most: LIMITS.quantity });
export const positiveQuantity = number({ most: LIMITS.quantity, least: "positive" });
export const signedQuantity = number({ most: LIMITS.quantity, least: "any" });
export const percent = number({ most: 100 });

/** A count of whole things, as a JavaScript number. A form may hand it over as text. */
export const wholeNumber = (least) =>
	z.preprocess(
		(input) => (typeof input === "string" && /^\s*\d+\s*$/.test(input) ? Number(input) : input),
		z
			.int("Enter a whole number.")
			.min(least, `Must be at least ${least}.`)
			.max(LIMITS.quantity, `The limit is ${spelled(LIMITS.quantity)}.`),
	);

/** A field that may be left blank, which is null and never zero. */
export const blankable = (field) =>
	z.preprocess((input) => (input === "" ? null : input), field.nullable()).default(null);

export const day = z.iso
	.date("Choose a real date.")
	.refine((value) => value >= "2000" && value < "2100", "Choose a date between 2000 and 2099.");
export const moment = z.int("That isn't a time.").min(0, "That isn't a time.");
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time.");
export const timeZone = shortText.refine(isTimeZone, "Choose a time zone.");
export const oneOf = (table, message = "Choose one.") => z.enum(Object.keys(table), message);
export const currency = oneOf(CURRENCIES, "Choose a currency.");
export const email = z
	.string("Enter an email address.")
	.trim()
	.toLowerCase()
	.max(254, "That email address is too long.")
	.pipe(z.email("Enter an email address, such as ana@example.com."));

/** A bounded list. Its length is checked first, so an overlong one is refused without being read. */
export const listOf = (row, most = LIMITS.lines) =>
	z
		.array(z.unknown())
		.max(most, `The limit is ${spelled(most)} lines.`)
		.pipe(z.array(row));

export const someOf = (row, message, most) =>
	listOf(row, most).refine((rows) => rows.length > 0, message);

/** A refinement for a list in which no two rows may share `key`. */
export const distinct = (key, message) => (rows, context) => {
	const seen = new Set();
	rows.forEach((row, index) => {
		if (seen.has(row[key])) context.addIssue({ code: "custom", message, path: [index, key] });
		seen.add(row[key]);
	});
};

/** Parses input, or throws a refusal that names the first field at fault. */
export function parse(schema, input) {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	const [{ path, message }] = result.error.issues;
	throw new Refusal("invalid", message, { field: path.join(".") });
}
