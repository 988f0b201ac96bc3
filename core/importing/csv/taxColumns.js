/**
 * Reads a product's tax from a menu file. It is in one column, as "20", "VAT 20%" or "none", or there is
 * a yes-or-no column for each rate, such as `Tax - "GST" (8%)`.
 */
import { decimal, isZero, multiply, sum } from "../../base/decimal.js";
import { headerKey } from "./headers.js";
import { isNo, isYes, nameFault, quoted, tidy } from "./text.js";

const RATE_HEADER = /^(?:tax|impuesto|imposto|taxe|pajak) - "?(.+?)"? \((\d+(?:[.,]\d+)?) ?%\)$/i;
const TAX_HEADER = /^(?:sales)?(tax|vat|gst|iva|tva|mwst|ppn)(?:rate|percent)?%?$/;
const WRITTEN_RATE = /^(?:(.*\S) )?\(?(\d{1,3}(?:[.,]\d{1,9})?) ?(%?)\)?$/;
const UNTAXED = /^(?:none|no tax|(?:tax[ -])?exempt|zero[ -]rated|n\/a|-)$/i;

const percentIn = (text) => decimal(text.replace(",", "."));

function rateOf(name, percent) {
	if (Number(percent) > 100) return { fault: `A tax of ${percent}% is over 100%.` };
	const fault = nameFault(name, "tax's name");
	return fault ? { fault } : { tax: { name, percent } };
}

/** A product has one rate, so several that are ticked add up. */
function tickedRate(cells, rates) {
	const ticked = rates.filter(({ index }) => isYes(tidy(cells[index])));
	if (ticked.length > 0) {
		return rateOf(
			ticked.map(({ name }) => name).join(" + "),
			sum(ticked.map(({ percent }) => percent)),
		);
	}
	return rates.some(({ index }) => isNo(tidy(cells[index]))) ? { tax: null } : {};
}

function writtenRate(text, usualName) {
	if (!text) return {};
	if (isNo(text) || UNTAXED.test(text)) return { tax: null };
	const [, name, figure, sign] = WRITTEN_RATE.exec(text) ?? [];
	if (!figure) return { fault: `The tax ${quoted(text)} isn't a rate. Write it like 20%.` };
	const number = percentIn(figure);
	if (isZero(number) && !name) return { tax: null };
	// A spreadsheet stores 20% as 0.2.
	return rateOf(name ?? usualName, !sign && Number(number) < 1 ? multiply(number, 100) : number);
}

/** A column called only "VAT" may hold amounts, so it needs to say that it holds rates. */
const holdsRates = (header, index, body) =>
	TAX_HEADER.test(headerKey(header)) &&
	(/rate|percent|%/i.test(header) || body.some(({ cells }) => /%|^none$/.test(cells[index] ?? "")));

/**
 * Returns the `columns` that it reads, and `read(cells)`. That gives `{ tax }`, which is
 * `{ name, percent }` or null for none; `{ fault }`; or `{}` where the row doesn't say.
 */
export function createTaxReader({ headers, body }, answers) {
	const unread = { columns: [], read: () => ({}) };
	if (answers.tax === "ignored") return unread;
	const rates = headers.flatMap((header, index) => {
		const [, name, percent] = RATE_HEADER.exec(header) ?? [];
		return name ? [{ index, name, percent: percentIn(percent) }] : [];
	});
	if (rates.length > 0) {
		return { columns: rates.map(({ index }) => index), read: (cells) => tickedRate(cells, rates) };
	}
	const column = headers.findIndex((header, index) => holdsRates(header, index, body));
	if (column < 0) return unread;
	const [, word] = TAX_HEADER.exec(headerKey(headers[column]));
	const usualName = word === "tax" ? "Tax" : word.toUpperCase();
	return { columns: [column], read: (cells) => writtenRate(tidy(cells[column]), usualName) };
}
