/** Checks a business's stored totals against all of its records, which it reads a page at a time. */
import { AUDITED_KINDS, mendTotals, TotalsAudit } from "@awning/core/sync/totalsAudit.js";
import { TABLES } from "../../db/tables.js";
import { changeBusiness } from "./changeBusiness.js";

const PAGE_ROWS = 1000;

async function* pagesOf(db, businessId, kind) {
	const { name, selectList } = TABLES[kind];
	await db.query(
		`DECLARE records CURSOR FOR SELECT to_json(r) AS record
		FROM (SELECT ${selectList} FROM ${name} WHERE business_id = $1 AND version IS NOT NULL) r`,
		[businessId],
	);
	for (;;) {
		const { rows } = await db.query(`FETCH ${PAGE_ROWS} FROM records`);
		if (rows.length === 0) break;
		yield rows.map(({ record }) => record);
	}
	await db.query("CLOSE records");
}

/** Resolves to the differences that it found, and with `mend` corrects them. */
export const auditTotals = (context, business, { mend = false } = {}) =>
	changeBusiness(context, business, async ({ run, db }) => {
		const audit = new TotalsAudit();
		for (const kind of AUDITED_KINDS) {
			for await (const records of pagesOf(db, business.businessId, kind)) audit.add(kind, records);
		}
		const differences = audit.differences();
		if (mend) await run((draft) => mendTotals(draft, differences));
		return differences;
	});
