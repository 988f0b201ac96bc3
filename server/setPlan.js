/** The operator's command: `npm run set-plan -- OWNER_EMAIL PLAN`. */
import { pino } from "pino";
import { PLANS } from "@awning/core/team/plans.js";
import { setPlan } from "@awning/core/team/team.js";
import { createPool } from "./db/pool.js";
import { applyRule } from "./services/sync/changeBusiness.js";
import { readSettings } from "./settings.js";

async function run([email, planId]) {
	const plan = PLANS.find(({ id }) => id === planId);
	if (!plan)
		throw new Error(
			`Usage: npm run set-plan -- OWNER_EMAIL ${PLANS.map(({ id }) => id).join("|")}`,
		);
	const pool = createPool(readSettings("DATABASE_URL").DATABASE_URL, pino());
	try {
		const { rows } = await pool.query(
			`SELECT b.id AS "businessId", b.name FROM members m JOIN businesses b ON b.id = m.business_id
			WHERE m.role = 'owner' AND m.email = lower($1)`,
			[email],
		);
		if (rows.length === 0) throw new Error(`${email} owns no business.`);
		// No phone is connected to this process. Each sees the plan at its next sync.
		const context = { pool, nudges: { send() {} }, recentChanges: { note() {} } };
		await applyRule(context, rows[0], (draft) => setPlan(draft, plan.id, Date.now()));
		console.log(`${rows[0].name} is now on ${plan.name}.`);
	} finally {
		await pool.end();
	}
}

await run(process.argv.slice(2)).catch((error) => {
	console.error(error.message || error.code);
	process.exitCode = 1;
});
