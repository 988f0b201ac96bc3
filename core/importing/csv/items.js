/** Reads the rows of an items file into products, with their variants gathered. */
import { isZero, min, sum } from "../../base/decimal.js";
import { nameKey } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { t } from "../../language/messages.js";
import { cellMeans } from "../words/index.js";
import { headerKey } from "./headerKey.js";
import { createEntryReader } from "./itemEntries.js";
import { costColumn, moneyColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, isYes, nameFault, quoted, textsOf } from "./text.js";

const isOpenPrice = cellMeans("openPrice");

/** Files an offer under its product, or returns why it can't be. */
function addOffer(products, { line, name, category, traits }, offer, { prices, costs }) {
	const { variant, offSale } = offer;
	const isOpen = isOpenPrice(offer.price) || Boolean(traits.asksPrice && !offer.price);
	const price = isOpen ? { value: "0" } : prices.read(offer.price);
	const cost = /\d/.test(offer.cost) ? costs.read(offer.cost) : { value: "0" };
	const fault =
		(variant && nameFault(variant, "variant")) || price.fault || cost.fault || traits.fault;
	if (fault) return fault;
	const key = `${nameKey(name)}\n${nameKey(category)}`;
	if (!products.has(key)) products.set(key, { line, name, category, traits, offers: new Map() });
	const { offers } = products.get(key);
	const earlier = offers.get(nameKey(variant));
	if (earlier)
		return t("importing.row.repeated", {
			name: quoted(`${name} ${variant}`.trim()),
			line: earlier.line,
		});
	if (variant && offers.size - Number(offers.has("")) >= LIMITS.lines) {
		return t("importing.product.tooManyVariants", { most: LIMITS.lines });
	}
	offers.set(nameKey(variant), {
		line,
		name: variant,
		price: price.value,
		cost: cost.value,
		offSale,
		isOpen,
	});
	return null;
}

// Other tills write a cost of 0 for one that was never entered.
const withCost = (offer) => (offer && !isZero(offer.cost) ? { cost: offer.cost } : {});

/** A variant can't be off sale by itself, so it is taken out of a product that is still sold. */
function dropOffSaleVariants({ name, offers }) {
	const offSale = [...offers].filter(([, offer]) => offer.offSale);
	if (offSale.length === offers.size || offers.get("")?.offSale) return [];
	for (const [key] of offSale) offers.delete(key);
	return offSale.map(([, offer]) => ({
		line: offer.line,
		reason: t("importing.product.offSale", { name: quoted(`${name} ${offer.name}`) }),
	}));
}

function toRow({ line, name, category, traits, offers }, fromSquare) {
	const variants = [...offers.values()]
		.filter((offer) => offer.name)
		.map((offer) => ({ name: offer.name, price: offer.price, ...withCost(offer) }));
	const price =
		offers.get("")?.price ?? variants.map((variant) => variant.price).reduce((a, b) => min(a, b));
	// Square gives a product without variations a single one called "Regular".
	const plain = fromSquare && offers.size === 1 && offers.has("regular");
	const { offSale } = offers.get("") ?? [...offers.values()][0];
	return {
		line,
		name,
		price,
		category,
		variants: plain ? [] : variants,
		...traits,
		...([...offers.values()].some(({ isOpen }) => isOpen) && { asksPrice: true }),
		...withCost(offers.get(plain ? "regular" : "")),
		...(offSale !== undefined && { offSale }),
	};
}

const looksLikeTotals = ({ name, category }) =>
	!(name && category) && isTotalLabel(name || category);

/** A closing "Total" row is dropped without a word only when it is the sum of the prices above. */
function endsWithTotals(entries, prices) {
	const last = entries[entries.length - 1];
	if (entries.length < 2 || !looksLikeTotals(last)) return false;
	const amounts = entries.map(({ offers }) => prices.read(offers[0].price).value ?? "0");
	return !last.offers[0].price || amounts.pop() === sum(amounts);
}

/** SumUp names a product on a row with no price, above those of its variants. */
function isHeading({ name, offers: [offer] }, next) {
	return !offer.price && !offer.variant && next?.name === name && Boolean(next.offers[0].variant);
}

export function* readItems(sheet, answers) {
	const { headers, body, extras } = sheet;
	const prices = moneyColumn("price", answers);
	const costs = costColumn("cost", answers);
	const { readEntry, otherColumns } = createEntryReader(sheet, answers);

	const entries = [];
	const skipped = [];
	yield* eachInSteps(body, [0.1, 0.5], (row) => {
		const entry = readEntry(row);
		if (!entry) return;
		if (textsOf(row.cells, extras.archived).some(isYes)) {
			skipped.push({
				line: row.line,
				reason: t("importing.product.archived", { name: quoted(entry.name) }),
			});
			return;
		}
		for (const { price, cost } of entry.offers) {
			prices.add(price, row.line);
			costs.add(cost, row.line);
		}
		if (entries.length > 0 && isHeading(entries.at(-1), entry)) entries.pop();
		entries.push(entry);
	});

	const question = prices.settle(answers.decimalMark) ?? costs.settle(answers.decimalMark, prices);
	if (question) return { question };
	if (endsWithTotals(entries, prices)) entries.pop();

	const products = new Map();
	yield* eachInSteps(entries, [0.5, 0.9], (entry) => {
		const fault = looksLikeTotals(entry)
			? t("importing.row.totalsOrProduct")
			: nameFault(entry.name, "name") || (entry.category && nameFault(entry.category, "category"));
		const reason =
			fault ||
			entry.offers
				.map((offer) => addOffer(products, entry, offer, { prices, costs }))
				.find(Boolean);
		if (reason) skipped.push({ line: entry.line, reason });
	});

	const rows = [];
	const fromSquare = headers.map(headerKey).includes("variationname");
	yield* eachInSteps([...products.values()], [0.9, 1], (product) => {
		skipped.push(...dropOffSaleVariants(product));
		const { unknownAllergen, ...row } = toRow(product, fromSquare);
		rows.push(row);
		if (!unknownAllergen) return;
		const reason = t("importing.product.unknownAllergen", {
			name: quoted(row.name),
			word: quoted(unknownAllergen),
		});
		skipped.push({ line: row.line, reason });
	});
	return { rows, skipped, otherColumns };
}
