/** Two phones that change one payment method or tax rate. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall } from "../../../dev/harness/stall.js";
import { asEdit } from "../../records/edits.js";

const SETTINGS = {
	payMethod: { first: { kind: "bank", feePercent: "1" }, figure: "feePercent" },
	taxRate: { first: { percent: "1", included: true, isDefault: true }, figure: "percent" },
};

for (const [kind, { first, figure }] of Object.entries(SETTINGS)) {
	test(`renaming a ${kind} keeps another phone's figure, and doesn't bring it back once deleted`, () => {
		const stall = createStall();
		const opened = { id: "one", name: "Old", ...first };
		const edit = (changes) =>
			stall.send(`${kind}.save`, asEdit(opened, opened, { ...opened, ...changes }));
		stall.send(`${kind}.save`, opened);
		edit({ [figure]: "2" });
		edit({ name: "New" });
		const [saved] = stall.records().business[`${kind}s`];
		assert.deepEqual([saved.name, saved[figure]], ["New", "2"]);
		stall.send(`${kind}.delete`, { id: "one" });
		assert.throws(() => edit({ name: "Newer" }), /was deleted/);
	});
}
