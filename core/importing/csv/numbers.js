/** Reads one number as people write it, with each decimal mark. */
import { decimal } from "../../base/decimal.js";
import { readWithMark } from "../../base/writtenNumbers.js";

// Only known currencies are dropped: "2 pcs" and "from 5" are not prices.
const CURRENCY_WORDS = (
	"aed ars aud bdt bgn bhd brl cad chf clp cny cop czk dkk egp eur gbp ghs hkd huf idr ils inr " +
	"isk jod jpy kes krw kwd lkr mad mvr mxn myr ngn nok npr nzd omr pen php pkr pln qar ron rub " +
	"sar sek sgd thb tnd try twd tzs uah ugx usd vnd xaf xof zar " +
	"baht euros euro pesos peso ksh lei rmb fr ft kč kr rf rm rp rs tl zł s/ p r đ 円 元 원"
).replace(/ /g, "|");
const CURRENCY = `(?:[a-z]{1,3}\\$|(?!¢)\\p{Sc}|(?:${CURRENCY_WORDS})\\.?)`;
const WRITTEN = new RegExp(
	`^([-+]?)(?:${CURRENCY} ?)?(-?)([.,]?\\d(?:[\\d.,'’ ]*\\d)?)(e[-+]?\\d{1,2})?(?:[.,/]-|(-))?(?: ?${CURRENCY})?$`,
	"iu",
);
const LONGEST = 48;

/**
 * What the text means with each decimal mark, or null when it is no number.
 * "1.234" gives `{ ".": "1.234", ",": "1234" }`, and "3,50 €" gives `{ ".": null, ",": "3.5" }`.
 */
export function numberReadings(text) {
	if (text.length > LONGEST) return null;
	const plain = text
		.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"))
		.replace(/[−–]/g, "-")
		.replace(/^\((.+)\)$/, "-$1");
	const written = WRITTEN.exec(plain);
	if (!written) return null;
	const [, outerSign, innerSign, digits, exponent = "", trailingSign] = written;
	const sign = [outerSign, innerSign, trailingSign].includes("-") ? "-" : "";
	const readWith = (mark) => {
		// Before an exponent, a mark is never for thousands.
		if (exponent && /\D/.test(digits.replace(mark, ""))) return null;
		const size = readWithMark(digits, mark);
		return size && decimal(`${sign}${size}${exponent}`);
	};
	const readings = { ".": readWith("."), ",": readWith(",") };
	return readings["."] || readings[","] ? readings : null;
}
