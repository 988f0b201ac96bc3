/** `npm run simulate -- --seeds N --from SEED`: plays seeds, and exits 1 if any breaks. */
import { parseArgs } from "node:util";
import { startSimulation } from "../simulation/simulation.js";

const { values } = parseArgs({
	options: { seeds: { type: "string", default: "20" }, from: { type: "string", default: "1" } },
});
if (![values.seeds, values.from].every((value) => /^\d+$/.test(value))) {
	console.error("--seeds and --from take whole numbers.");
	process.exit(2);
}
const seeds = Number(values.seeds);
const from = Number(values.from);

const simulation = await startSimulation();
const totals = { seeds, orders: 0, held: 0, broken: [] };
for (let seed = from; seed < from + seeds; seed++) {
	try {
		const { orders, held } = await simulation.play(seed);
		totals.orders += orders;
		totals.held += held;
	} catch (error) {
		totals.broken.push(seed);
		console.error(`Seed ${seed} broke: ${error.stack}`);
	}
}
await simulation.stop();
console.log(JSON.stringify(totals));
process.exitCode = totals.broken.length > 0 ? 1 : 0;
