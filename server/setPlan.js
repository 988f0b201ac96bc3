/** The operator's command: `npm run set-plan -- OWNER_EMAIL PLAN`. */
import { PLANS } from "@awning/core/team/plans.js";
import { setPlan } from "@awning/core/team/team.js";
import { findBusinesses, runOperatorCommand } from "./operatorCommand.js";
import { applyRule } from "./services/sync/changeBusiness.js";

await runOperatorCommand(async (context) => {
	const [email, planId] = process.argv.slice(2);
	const plan = PLANS.find(({ id }) => id === planId);
	if (!plan) {
		const planIds = PLANS.map(({ id }) => id).join("|");
		throw new Error(`Usage: npm run set-plan -- OWNER_EMAIL ${planIds}`);
	}
	const [business] = await findBusinesses(context, email);
	await applyRule(context, business, (draft) => setPlan(draft, plan.id, Date.now()));
	console.log(`${business.name} is now on ${plan.name}.`);
});
