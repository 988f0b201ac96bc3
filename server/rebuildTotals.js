/** The operator's command: `npm run rebuild-totals -- [--check] [OWNER_EMAIL]`. */
import { parseArgs } from "node:util";
import { isNegative, negate } from "@awning/core/base/decimal.js";
import { findBusinesses, runOperatorCommand } from "./operatorCommand.js";
import { auditTotals } from "./services/sync/auditTotals.js";

/** A line for each figure in a tree of differences. */
function describe(figures, path = []) {
	if (typeof figures === "object") {
		return Object.entries(figures).flatMap(([key, branch]) => describe(branch, [...path, key]));
	}
	const error = isNegative(figures) ? `${negate(figures)} too high` : `${figures} too low`;
	return [`${path.join(".")} ${error}`];
}

await runOperatorCommand(async (context) => {
	const { values, positionals } = parseArgs({
		options: { check: { type: "boolean" } },
		allowPositionals: true,
	});
	if (positionals.length > 1)
		throw new Error("Usage: npm run rebuild-totals -- [--check] [OWNER_EMAIL]");
	for (const business of await findBusinesses(context, positionals[0])) {
		const differences = await auditTotals(context, business, { mend: !values.check });
		const outcome = `${differences.length} of its totals ${values.check ? "wrong" : "corrected"}`;
		console.log(
			`${business.name} (${business.email}): ${differences.length > 0 ? outcome : "no difference"}.`,
		);
		for (const { kind, id, figures } of differences) {
			for (const line of describe(figures)) console.log(`  ${kind} ${id}: ${line}`);
		}
		if (values.check && differences.length > 0) process.exitCode = 1;
	}
});
