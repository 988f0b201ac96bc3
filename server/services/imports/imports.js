/**
 * Saves an import in one transaction. It works a slice at a time and waits between slices, so that
 * a long file holds up no other business.
 */
import { setImmediate } from "node:timers/promises";
import { eachInSteps, finishWithPauses } from "@awning/core/importing/csv/steps.js";
import { businessDay } from "@awning/core/base/days.js";
import { parse } from "@awning/core/base/fields.js";
import { importProduct, matchProducts, productRowSchema } from "@awning/core/importing/products.js";
import {
	groupRows,
	importDay,
	productFromSales,
	removeImportedDay,
	salesRowSchema,
	sumByDay,
} from "@awning/core/importing/sales.js";
import { nameKey } from "@awning/core/base/fold.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { whyClosed } from "@awning/core/team/rights.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { newId } from "../secrets.js";

const LINES_A_SLICE = 500;
// Writing a day takes about as long as this many lines, on top of its own.
const LINES_A_DAY_COSTS = 10;

const withPauses = (steps) => finishWithPauses(steps, () => setImmediate());

async function mapWithPauses(list, convert) {
	const results = [];
	await withPauses(eachInSteps(list, [0, 1], (entry) => results.push(convert(entry))));
	return results;
}

function* slicesOf(entries, linesIn) {
	let slice = [];
	let lines = 0;
	for (const entry of entries) {
		slice.push(entry);
		lines += linesIn(entry);
		if (lines < LINES_A_SLICE) continue;
		yield slice;
		slice = [];
		lines = 0;
	}
	if (slice.length > 0) yield slice;
}

/** Runs `rule(draft, entry)` on each entry, and resolves to what each returned. */
async function inSlices({ run, flush }, entries, linesIn, rule) {
	const results = [];
	for (const slice of slicesOf(entries, linesIn)) {
		results.push(...(await run((draft) => slice.map((entry) => rule(draft, entry)))));
		await flush();
	}
	return results;
}

/** Resolves to `{ business, today }` if the location can be written to. */
const openLocation = ({ run }, { now }, { member }, locationId) =>
	run((draft) => {
		const { business } = draft;
		draft.need("location", locationId);
		const today = businessDay(now(), business);
		const reason = whyClosed(draft, member, locationId, today);
		if (reason) throw new Refusal("forbidden", reason);
		return { business, today };
	});

export async function importItems(context, session, input) {
	const rows = await mapWithPauses(input.rows, (row) => parse(productRowSchema, row));
	await changeBusiness(context, session, async (change) => {
		const products = await change.run((draft) => draft.all("product"));
		await inSlices(
			change,
			await withPauses(matchProducts(products, rows)),
			({ row }) => 1 + row.variants.length,
			(draft, match) => importProduct(draft, match, newId),
		);
	});
}

/** Gives every row a product. One that an earlier try created is found by its name. */
async function fillInProducts(change, rows, { currency }) {
	const products = await change.run((draft) => draft.all("product"));
	await change.run((draft) => {
		for (const { productId } of rows) if (productId) draft.need("product", productId);
	});
	const unmatched = rows.filter(({ productId }) => !productId);
	const groups = [
		...(await withPauses(groupRows(unmatched, (row) => nameKey(row.product)))).values(),
	];
	const wanted = await mapWithPauses(groups, (own) => productFromSales(own, currency));
	const ids = await inSlices(
		change,
		await withPauses(matchProducts(products, wanted)),
		() => 1,
		(draft, match) => match.product?.id ?? importProduct(draft, match, newId),
	);
	groups.forEach((own, index) => own.forEach((row) => (row.productId = ids[index])));
}

export async function importSales(context, session, { locationId, ...input }) {
	const rows = await mapWithPauses(input.rows, (row) => parse(salesRowSchema, row));
	await changeBusiness(context, session, async (change) => {
		const { business, today } = await openLocation(change, context, session, locationId);
		await fillInProducts(change, rows, business);
		await inSlices(
			change,
			[...(await withPauses(sumByDay(rows)))],
			([, own]) => LINES_A_DAY_COSTS + own.length,
			(draft, [day, own]) => importDay(draft, { locationId, day }, own, today),
		);
	});
}

/** Resolves to how many days had imported sales. */
export const removeImportedSales = (context, session, { locationId, from, to }) =>
	changeBusiness(context, session, async (change) => {
		await openLocation(change, context, session, locationId);
		const { rows } = await change.db.query(
			`SELECT day::text, (SELECT count(*)::int FROM json_object_keys(lines)) AS size
			FROM imported_days WHERE business_id = $1 AND location_id = $2 AND day BETWEEN $3 AND $4`,
			[session.businessId, locationId, from ?? "-infinity", to ?? "infinity"],
		);
		const days = rows.filter(({ size }) => size > 0);
		await inSlices(
			change,
			days,
			({ size }) => LINES_A_DAY_COSTS + size,
			(draft, { day }) => removeImportedDay(draft, { locationId, day }),
		);
		return days.length;
	});
