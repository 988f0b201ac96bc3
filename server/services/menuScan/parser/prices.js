/** Finds the prices in a line of text, and leaves alone the digits that are something else. */
import { isDietaryMarks, SIZE } from "./wording.js";

const SIGN = "[$€£¥₱₹₫₩฿₦₺]";
const CODE = "rs|rp|rm|php|usd|eur|gbp|inr|idr|vnd|aed|chf|ksh|kr";
// The model has no €, £, ₱ or ₹, and writes the letter that looks most like each.
const BEFORE = `(?:[a-z]{0,2}\\$|(?:${CODE})[.:]?|[cep]\\.?|[fr])`;
const AFTER = `(?:${SIGN}|/[-=]?(?!\\s?[\\p{L}\\d$])|[.,]-|[元円]|(?:${CODE}|euros?|baht|pesos?|tl|zl|lei|[cedđp¢])(?!\\p{L}))`;
// "5 500". Right after a name, as in "Combo 2 500", the first number may be the name's.
const SPACED_THOUSANDS = "(?<=^|\\.\\.)(?:\\d \\d[05]0|\\d\\d 500)(?![\\d.,])";
const NUMBER = `${SPACED_THOUSANDS}|\\d{1,3}(?:[.,]\\d{3}| 000)+(?:[.,]\\d{2})?(?!\\d)|\\d+(?:[.,]\\d{1,2}(?!\\d))?`;
const PRICE = new RegExp(
	`(?<before>(?:(?<![\\p{L}\\d'])${BEFORE}|${SIGN}\\.?) ?)?(?<number>${NUMBER})(?<thousands> ?(?:k(?!g)|rb)(?!\\p{L}(?![:\\d])))?(?<after> ?${AFTER}(?! ?\\d+[.,]\\d+$)(?!\\d))?`,
	"giu",
);
const ONLY_CURRENCY = new RegExp(`^(?:${BEFORE}|${AFTER})$`, "iu");
const MEASURE =
	/^ ?(%|"|”|°|-?(oz|ml|cl|lt?r?|lit(er|re)s?|gr?|gms?|grams?|kg|lbs?|cm|inch(es)?|pcs?|pieces?|pz|k?cal\w*|kj|mins?|hrs?|h|[ap]\.?m|years?|yrs?|st|nd|rd|th)(?![\p{L}:]))/iu;
const PER_UNIT = /^ ?(\/ ?(\d+|half)? ?\p{L}+\.?|(each|ea|pp|only|per \p{L}+)(?!\p{L})\.?)/iu;
const SIZE_BEFORE = new RegExp(`(?<![\\p{L}\\d'’]|\\p{L} ?/ ?)\\(?(${SIZE})\\)?[ .:=-]*$`, "iu");
const SIZE_AFTER = new RegExp(`^ ?\\((${SIZE})\\)`, "iu");
const ONLY_A_SIZE = new RegExp(`^ ?(${SIZE})[ .,/|-]*$`, "iu");
const NO_PRICE = [
	/\d{1,2}[:h]\d{2}(?!\d)(?=.*\d{1,2}[:h]\d{2}| ?[ap]m).*/gi,
	/\d{1,2}([.:]\d{2})? ?([ap]m)? ?(-|to) ?\d{1,2}([.:]\d{2})? ?[ap]m/gi,
	/(\+\d|(?<![\d.,])0\d|\(\d{2,4}\))[\d ()-]{7,}/g,
	/\d{3}[-.]\d{4}(?!\d)|\d{3}[-.]\d{3}[-.]\d{4}|\d{1,2}[/.]\d{1,2}[/.]\d{4}/g,
	// A surcharge, as in "1.00 extra".
	/\d[\d.,]* ?(extra|more|m[aá]s|a mais)\W*$/gi,
	// The last of the bars between ingredients, read as a 1.
	/(?<= [1I|] .*\p{L}\)? )1$/gu,
	// Allergens by number, as in "(1, 4, 12)", unless they are two prices, as in "4.5, 5.5".
	/(?<![\d.])(?!\d\.\d, \d\.\d)\d[.,] ?\d([.,] ?\d\d?(?!\d))+/g,
];

/** Mends what OCR does to numbers, and keeps the text's length so that places still hold. */
const mendDigits = (text) =>
	text
		// "4.5O", "4.SO", "$I2", "....l1.25"
		.replace(/(?<=\d[.,])s(?=[o05]\b)/gi, "5")
		.replace(/(?<=\d[.,]?\d?)[oO]+(?=[\dkKd]|[^\p{L}]|$)/gu, (zeros) => "0".repeat(zeros.length))
		.replace(/(?<=\$|\b[CS])I(?=\d)|(?<=\.\.)[Il](?=\d)/g, "1")
		.replace(/(?<=\d )OOO/g, "000")
		// A currency sign read as something else: "天180", "S18", "32t", "31.0000"
		.replace(/(?<=\$ ?[\d.,]+ ?)S(?= ?\d)/gi, "$")
		.replace(/^\p{Lo}(?=[\d.,]+$)/u, "$")
		.replace(/(?<![\p{L}\d])S(?=\d+(\.\d| ?\/|$))/gu, "$")
		.replace(/(?<=^\W*\d[\d.,]*)(?![gklh元円])\p{L}$/giu, "$")
		.replace(/(?<=^\W*\d{1,3}[.,][05]00)\d$/, "$")
		// "4.7 5", "4:50", "4. 50"
		.replace(/(?<=\d[.,][279]) ([059])$/, "$1 ")
		.replace(/(?<=^[^\p{L}\d]*\d{1,3}):(?=\d\d$)/gu, ".")
		.replace(
			/(?<![\d.,])(\d{1,3})(?:([.,]) | ([.,]))(\d\d|000)(?![\d.,])(?! ?\p{L}{2})/gu,
			"$1$2$3$4 ",
		);

/** "Rp" or "R$", read apart from its number. */
export const isCurrency = (text) => ONLY_CURRENCY.test(text);

function readNumber(number, inThousands) {
	const [, whole, fraction = ""] = number.match(/^(.+?)(?:[.,](\d{1,2}))?$/);
	const digits = whole.replace(/\D/g, "");
	return {
		amount: Number(`${digits}.${fraction}0e${inThousands ? 3 : 0}`),
		decimals: fraction.length,
	};
}

function readPrice(match, text) {
	const { before, number, thousands, after } = match.groups;
	const head = text.slice(0, match.index);
	const tail = text.slice(match.index + match[0].length);
	const marked = Boolean(before || thousands || after);
	const bare = !marked && /^\d+$/.test(number);
	if (/^0\d|\d{8}/.test(number) || (!marked && MEASURE.test(tail) && !/^ L \W?\d/.test(tail)))
		return [];
	if (
		bare &&
		(/(#|(?<!\p{L})\p{L}{1,3})$|\b(no|for|of|x|serves|any)\.? $/iu.test(head) ||
			/^-?\p{L}/u.test(tail))
	)
		return [];
	const { amount, decimals } = readNumber(number, thousands);
	if (amount === 0) return [];
	const size = tail.match(SIZE_AFTER);
	// In "M $8 / L $9", what follows the stroke is the next size, and no unit.
	const precedesPrice = (bare || SIZE_BEFORE.test(head)) && /\d/.test(tail);
	const suffix = size ?? (precedesPrice ? null : tail.match(PER_UNIT));
	const end = match.index + match[0].length + (suffix?.[0].length ?? 0);
	return [
		{
			start: match.index,
			end,
			number,
			amount,
			decimals,
			bare,
			inThousands: Boolean(thousands),
			label: size?.[1],
		},
	];
}

/** "3.50 small / 4.50 large" */
function withSizesAfter(prices, text) {
	const sizes = prices.map(({ end }, index) =>
		text.slice(end, prices[index + 1]?.start).match(ONLY_A_SIZE),
	);
	if (!sizes.every(Boolean)) return undefined;
	return prices.map((price, index) => {
		const [wording, label] = sizes[index];
		return { ...price, end: price.end + wording.length, label };
	});
}

/**
 * Each price has its `start` and `end` in the text, its `amount`, and the size that `label`s it.
 * A `bare` one has no currency and no decimals, so only its place on the page makes it a price.
 */
export function findPrices(line) {
	const text = NO_PRICE.reduce(
		(rest, pattern) => rest.replace(pattern, (found) => "x".repeat(found.length)),
		mendDigits(line),
	);
	const found = [...text.matchAll(PRICE)].flatMap((match) => readPrice(match, text));
	const sized = found.length > 1 && withSizesAfter(found, text);
	if (sized) return sized;
	const prices = [];
	for (let index = found.length - 1; index >= 0; index--) {
		const price = found[index];
		const following = text.slice(price.end, prices[0]?.start);
		const endsSentence =
			price.start > 25 &&
			/^ \p{Lu}\p{Ll}/u.test(following) &&
			/\p{L} $/u.test(text.slice(0, price.start));
		const precedesMarks = following.startsWith(" (") && isDietaryMarks(following);
		const isInSentence = /\p{L}/u.test(following) && !precedesMarks;
		if (price.bare && isInSentence && !(endsSentence && prices.length === 0)) continue;
		const size = text.slice(found[index - 1]?.end ?? 0, price.start).match(SIZE_BEFORE);
		// On its own after a name, as in "Water Bottle 1.50", such a word is part of the name.
		const isSized = size && (found.length > 1 || !/\p{L}/u.test(text.slice(0, size.index)));
		prices.unshift(
			isSized ? { ...price, start: price.start - size[0].length, label: size[1] } : price,
		);
	}
	return prices;
}
