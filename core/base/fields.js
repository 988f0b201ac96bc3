/** The fields that schemas are made of, declared once for the forms and the server. */
import { z } from "zod";
import { CURRENCIES } from "./currencies.js";
import { isTimeZone } from "./days.js";
import { FINE_PLACES, round } from "./decimal.js";
import { fault, phraseOf } from "./faults.js";
import { LIMITS } from "./limits.js";
import { Refusal } from "./refusal.js";

// Control characters and halves of emoji, which PostgreSQL can't store.
const UNSTORABLE = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/gu;
const NUMBER = /^-?(\d{1,30}[.,]?\d{0,30}|[.,]\d{1,30})$/;

const cleanText = (text) => text.replace(UNSTORABLE, "").trim();

/** Ids become object keys, so "constructor", "__proto__" and the like are refused. */
const ID = new RegExp(
	`^(?!(?:${Object.getOwnPropertyNames(Object.prototype).join("|")})$)[\\w.-]{1,64}$`,
);
export const id = z.string(fault("base.chooseOne")).regex(ID, fault("base.chooseOne"));

const text = (most) =>
	z
		.string(fault("base.enterText"))
		.overwrite(cleanText)
		.max(most, fault("base.textTooLong", { most }));

export const shortText = text(LIMITS.nameLength);
export const name = shortText.min(1, fault("base.enterName"));
export const note = text(LIMITS.noteLength);

/** Text that is cut to size instead of refused, for a sale that is already paid. */
export const forgivingText = (most) =>
	z.string().overwrite((value) => cleanText(value.slice(0, most)));

/** A command has no locale, so the comma of its "25,000" could mark thousands or decimals. */
const whyAmbiguous = (typed) =>
	/^-?[1-9]\d{0,2},\d{3}$/.test(typed)
		? fault("base.ambiguousNumber", {
				large: typed.replace(",", ""),
				small: Number(typed.replace(",", ".")),
			})
		: null;

function number({ most, least = "zero" }) {
	function check(input) {
		const typed = `${input}`.trim();
		if (!NUMBER.test(typed)) return { message: fault("base.notANumber") };
		const doubt = whyAmbiguous(typed);
		if (doubt) return { message: doubt };
		const value = round(typed.replace(",", "."), FINE_PLACES);
		const size = Number(value);
		if (Math.abs(size) > most) return { message: fault("base.overLimit", { most }) };
		if (least === "positive" && size <= 0) return { message: fault("base.mustBePositive") };
		if (least === "zero" && size < 0) return { message: fault("base.belowZero") };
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
			.int(fault("base.enterWholeNumber"))
			.min(least, fault("base.atLeast", { least }))
			.max(LIMITS.quantity, fault("base.overLimit", { most: LIMITS.quantity })),
	);

/** A field that may be left blank, which is null and never zero. */
export const blankable = (field) =>
	z.preprocess((input) => (input === "" ? null : input), field.nullable()).default(null);

export const day = z.iso
	.date(fault("base.notADate"))
	.refine((value) => value >= "2000" && value < "2100", fault("base.dateOutOfRange"));
export const moment = z.int(fault("base.notATime")).min(0, fault("base.notATime"));
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, fault("base.chooseTime"));
export const timeZone = shortText.refine(isTimeZone, fault("base.chooseTimeZone"));
export const oneOf = (table, message = fault("base.chooseOne")) =>
	z.enum(Object.keys(table), message);
export const currency = oneOf(CURRENCIES, fault("base.chooseCurrency"));
export const email = z
	.string(fault("base.enterEmail"))
	.trim()
	.toLowerCase()
	.max(254, fault("base.emailTooLong"))
	.pipe(z.email(fault("base.notAnEmail")));

/** A bounded list. Its length is checked first, so an overlong one is refused without being read. */
export const listOf = (row, most = LIMITS.lines) =>
	z.array(z.unknown()).max(most, fault("base.tooManyLines", { most })).pipe(z.array(row));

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
	const [issue] = result.error.issues;
	throw new Refusal("invalid", phraseOf(issue), { field: issue.path.join(".") });
}
