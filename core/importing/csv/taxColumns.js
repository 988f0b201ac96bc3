/**
 * Reads a product's tax from a menu file. It is in one column, as "20", "VAT 20%" or "none", or there is
 * a yes-or-no column for each rate, such as `Tax - "GST" (8%)` or "IVA 16%".
 */
import { decimal, isZero, multiply, sum } from "../../base/decimal.js";
import { t } from "../../language/messages.js";
import { cellMeans } from "../words/index.js";
import { headerKey, headerKeysOf } from "./headerKey.js";
import { isNo, isNone, isYes, nameFault, quoted, tidy } from "./text.js";

const anyHeader = (meaning) => headerKeysOf(meaning).join("|");

const RATE_HEADER = /^(?:tax|impuesto|imposto|taxe|pajak) - "?(.+?)"? \((\d+(?:[.,]\d+)?) ?%\)$/i;
const NAME_AND_RATE = /^(.{1,40}?) ?\(?(\d{1,3}(?:[.,]\d{1,9})?) ?%\)?$/;
const RATE = anyHeader("rate");
const SAYS_RATE = new RegExp(RATE);
const TAX_HEADER = new RegExp(
	`^(?:sales|${RATE})?(?:${anyHeader("tax")}|(${anyHeader("namedTax")}))(?:${RATE})?%?$`,
);
const WRITTEN_RATE = /^(?:(.*\S) )?\(?(\d{1,3}(?:[.,]\d{1,9})?) ?(%?)\)?$/;

const isUntaxed = cellMeans("untaxed");
const percentIn = (text) => decimal(text.replace(",", "."));

function rateOf(name, percent) {
	if (Number(percent) > 100) return { fault: t("importing.cell.taxTooHigh", { percent }) };
	const fault = nameFault(name, "taxName");
	return fault ? { fault } : { tax: { name, percent } };
}

/** The rate that a yes-or-no column is for. "VAT (20%)" may hold amounts instead, and is then for none. */
function rateInHeader(header, index, body) {
	const isTick = (text) => !text || isYes(text) || isNo(text);
	const named = NAME_AND_RATE.exec(header);
	const isTicked =
		named &&
		TAX_HEADER.test(headerKey(named[1])) &&
		body.every(({ cells }) => isTick(tidy(cells[index])));
	const [, name, percent] = RATE_HEADER.exec(header) ?? (isTicked ? named : []);
	return name ? [{ index, name, percent: percentIn(percent) }] : [];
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
	if (isNo(text) || isNone(text) || isUntaxed(text)) return { tax: null };
	const [, name, figure, sign] = WRITTEN_RATE.exec(text) ?? [];
	if (!figure) return { fault: t("importing.cell.notARate", { text: quoted(text) }) };
	const number = percentIn(figure);
	if (isZero(number) && !name) return { tax: null };
	// A spreadsheet stores 20% as 0.2.
	return rateOf(name ?? usualName, !sign && Number(number) < 1 ? multiply(number, 100) : number);
}

/** A column called only "VAT" may hold amounts, so it needs to say that it holds rates. */
function holdsRates(header, index, body) {
	const key = headerKey(header);
	const isRate = (text = "") => text.includes("%") || isNone(text);
	const saysRate = SAYS_RATE.test(key) || (header.includes("%") && !NAME_AND_RATE.test(header));
	return TAX_HEADER.test(key) && (saysRate || body.some(({ cells }) => isRate(cells[index])));
}

/**
 * Returns the `columns` that it reads, and `read(cells)`. That gives `{ tax }`, which is
 * `{ name, percent }` or null for none; `{ fault }`; or `{}` where the row doesn't say.
 */
export function createTaxReader({ headers, body }, answers) {
	const unread = { columns: [], read: () => ({}) };
	if (answers.tax === "ignored") return unread;
	const rates = headers.flatMap((header, index) => rateInHeader(header, index, body));
	if (rates.length > 0) {
		return { columns: rates.map(({ index }) => index), read: (cells) => tickedRate(cells, rates) };
	}
	const column = headers.findIndex((header, index) => holdsRates(header, index, body));
	if (column < 0) return unread;
	const [, initials] = TAX_HEADER.exec(headerKey(headers[column]));
	const usualName = initials?.toUpperCase() ?? t("common.tax");
	return { columns: [column], read: (cells) => writtenRate(tidy(cells[column]), usualName) };
}
