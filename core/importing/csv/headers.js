/** The fields of each kind of import, and the column names that are known to mean them. */
import { fold } from "../../base/fold.js";

/** How far down a file its column names may sit. */
export const HEADER_SEARCH_ROWS = 30;

export const FIELDS = {
	items: [
		{ field: "name", label: "Name", required: true },
		{ field: "price", label: "Price", required: true },
		{ field: "category", label: "Category", required: false },
		{ field: "variant", label: "Variant", required: false },
	],
	sales: [
		{ field: "date", label: "Date", required: true },
		{ field: "product", label: "Product", required: true },
		{ field: "qty", label: "Quantity", required: true },
		{ field: "total", label: "Total", required: true },
	],
};

// Each field's names in ranks, best first. Two columns of one rank are for the owner to settle.
const NAMES = {
	name: [
		["name", "itemname", "productname"],
		["item", "product", "menuitem", "dish"],
	],
	price: [["price"], ["defaultprice", "sellingprice", "retailprice", "salesprice", "unitprice"]],
	category: [
		["category", "categoryname"],
		["reportingcategory"],
		["categories", "productcategory"],
	],
	variant: [["variant", "variantname", "variation", "variationname"], ["size"]],
	date: [["date"], ["saledate", "salesdate", "orderdate"], ["day"]],
	product: [["productname", "itemname"], ["product"], ["item", "menuitem"], ["name"]],
	qty: [
		["qty", "quantity"],
		["qtysold", "quantitysold", "itemssold"],
		["unitssold", "units"],
	],
	total: [["total"], ["netsales"], ["totalsales", "totalamount", "sales", "revenue", "amount"]],
};
const FIELD_OF_NAME = new Map(
	Object.entries(NAMES).flatMap(([field, ranks]) => ranks.flat().map((name) => [name, field])),
);

// Enough for a guess that the owner confirms, never for reading a file unasked.
const NAME_HINT = /^(?:name|nom|nama|item|produ[ck]|arti[ck]|title)/;
const HINTS = {
	name: NAME_HINT,
	price: /price|precio|preco|prix|preis|prezzo|prijs|harga|^rate$/,
	category: /[ck]ategor|group|section/,
	variant: /^varia/,
	date: /date|^dat(?:a|um)$|fecha|tanggal/,
	product: NAME_HINT,
	qty: /qty|quanti|cantidad|menge|anzahl/,
	total: /total|sales|amount|importe|montant|umsatz|betrag/,
};

/** "Price [Main stall]", "price (€)" and " PRICE " are all "price". */
export const headerKey = (header) =>
	fold(header)
		.replace(/\[[^[\]]*\]|\([^()]*\)/g, "")
		.replace(/[^\p{L}\d#%]/gu, "");

export const countKnownHeaders = (cells) =>
	new Set(cells.map((cell) => FIELD_OF_NAME.get(headerKey(cell))).filter(Boolean)).size;

/** The columns that share the best of a field's names. */
export function columnsNamed(field, keys) {
	const rank = NAMES[field].find((names) => keys.some((key) => names.includes(key))) ?? [];
	return keys.flatMap((key, index) => (rank.includes(key) ? [index] : []));
}

export function guessColumn(field, keys, taken) {
	const [firstOption] = loyverseColumns(keys).options;
	if (field === "variant" && firstOption !== undefined) return firstOption;
	const index = keys.findIndex((key, at) => !taken.includes(at) && HINTS[field].test(key));
	return index < 0 ? null : index;
}

/**
 * Loyverse ties a product's rows together by a handle. In every language its options are pairs of
 * columns, "Option 1 name" then "Option 1 value".
 */
export function loyverseColumns(keys) {
	if (!keys.includes("handle")) return { handle: null, options: [] };
	const options = ["1", "2", "3"].map((digit) => {
		const named = keys.indexOf(`option${digit}value`);
		if (named >= 0) return named;
		return keys.findIndex((key, at) => key.includes(digit) && keys[at - 1]?.includes(digit));
	});
	return { handle: keys.indexOf("handle"), options: options.filter((index) => index >= 0) };
}
