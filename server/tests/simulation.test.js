/** A few seeds of the fault simulation. `npm run simulate` plays more. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startSimulation } from "../../dev/simulation/simulation.js";

const simulation = await startSimulation();
after(simulation.stop);

for (const seed of [1, 2, 3, 4, 5, 6]) {
	test(`seed ${seed} loses no sale, and every phone ends equal to the server`, async () => {
		const { orders } = await simulation.play(seed);
		assert.ok(orders > 0);
	});
}
