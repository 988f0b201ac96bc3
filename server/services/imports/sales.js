/** Previews, saves and removes imported sales, each in one transaction. */
import { groupRows } from "@awning/core/importing/csv/steps.js";
import { importProducts, matchProducts, productKey } from "@awning/core/importing/products.js";
import {
	hasSales,
	importDay,
	previewDay,
	productFromSales,
	removeImportedDay,
	salesRowSchema,
	sumByDay,
} from "@awning/core/importing/sales.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { importContext } from "./importContext.js";
import { inSlices, mapWithPauses, parseRows, withPauses } from "./slices.js";

// Writing a day takes about as long as this many lines, on top of its own.
const LINES_A_DAY_COSTS = 10;

/** Gives every row that sold something a product. One that an earlier try created is found by name. */
async function fillInProducts(change, rows, context) {
	const products = await change.run((draft) => draft.all("product"));
	const unmatched = rows.filter((row) => !row.productId && hasSales(row));
	const keyOf = ({ product, category = "" }) => productKey({ name: product, category });
	const groups = [...(await withPauses(groupRows(unmatched, keyOf))).values()];
	const wanted = await mapWithPauses(groups, (own) =>
		productFromSales(own, context.business.currency),
	);
	const ids = await inSlices(
		change,
		await withPauses(matchProducts(products, wanted, "apart")),
		({ row }) => 1 + row.variants.length,
		(draft, matches) =>
			matches.flatMap((match) => match.product?.id ?? importProducts(draft, [match], context)),
	);
	groups.forEach((own, index) => own.forEach((row) => (row.productId = ids[index])));
}

/** Runs `rule(draft, place, rows)` on each day's rows, and resolves to what each returned. */
const onEachDay = async (change, rows, locationId, rule) =>
	inSlices(
		change,
		[...(await withPauses(sumByDay(rows)))],
		([, own]) => LINES_A_DAY_COSTS + own.length,
		(draft, days) => days.map(([day, own]) => rule(draft, { locationId, day }, own)),
	);

/** Resolves to each day's imported sales `before` and `after`, and saves nothing. */
export async function previewSalesDays(server, session, { locationId, ...input }) {
	const rows = await parseRows(salesRowSchema, input.rows);
	return changeBusiness(server, session, async (change) => {
		await importContext(change, server, session, locationId);
		return onEachDay(change, rows, locationId, previewDay);
	});
}

export async function importSales(server, session, { locationId, ...input }) {
	const rows = await parseRows(salesRowSchema, input.rows);
	await changeBusiness(server, session, async (change) => {
		const context = await importContext(change, server, session, locationId);
		await fillInProducts(change, rows, context);
		await onEachDay(change, rows, locationId, (draft, place, own) =>
			importDay(draft, place, own, context.day),
		);
	});
}

/** Resolves to how many days had imported sales. */
export const removeImportedSales = (server, session, { locationId, from, to }) =>
	changeBusiness(server, session, async (change) => {
		await importContext(change, server, session, locationId);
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
			(draft, slice) => slice.map(({ day }) => removeImportedDay(draft, { locationId, day })),
		);
		return days.length;
	});
