/** Sets of records that share what a change left alone. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { ChosenRecords, Records } from "../records.js";

const IDS = Array.from({ length: 400 }, (_, index) => `id${index}`);

const step = fc.record({
	edits: fc.array(fc.tuple(fc.constantFrom(...IDS), fc.boolean()), { maxLength: 300, size: "max" }),
	stepsBack: fc.nat(2),
	isReadWhole: fc.boolean(),
});

test("every set keeps its own records, whatever is changed or read after it", () => {
	const keepsItsOwn = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
		const versions = [{ records: new Records(), expected: new Map() }];
		for (const { edits, stepsBack, isReadWhole } of steps) {
			const from = versions.at(-1 - stepsBack) ?? versions[0];
			const madeIn = versions.length;
			const order = new Map(edits.map(([id, isKept]) => [id, isKept ? { id, madeIn } : null]));
			const records = from.records.with({ order });
			const kept = [...new Map([...from.expected, ...order])].filter(([, record]) => record);
			versions.push({ records, expected: new Map(kept) });
			// A draft goes on writing to the Map that it handed over.
			order.clear();
			if (isReadWhole) records.all("order");
		}
		for (const { records, expected } of versions) {
			for (const id of IDS) assert.equal(records.get("order", id), expected.get(id));
			assert.deepEqual(records.table("order"), expected);
		}
	});
	fc.assert(keepsItsOwn);
});

test("a kind's table and list stay the same ones until that kind changes", () => {
	const one = (id) => new Map([[id, { id }]]);
	const before = new Records().with({ product: one("tea"), order: one("first") });
	const after = before.with({ product: new Map(), order: one("second") });
	assert.equal(after.table("product"), before.table("product"));
	assert.equal(after.all("product"), before.all("product"));
	assert.deepEqual(after.all("order"), [{ id: "first" }, { id: "second" }]);
	assert.deepEqual(before.all("order"), [{ id: "first" }]);
});

test("a kind that wasn't chosen can't be read", () => {
	const records = new ChosenRecords({ product: new Map() });
	assert.throws(() => records.get("order", "first"), /Ask for "order" records/);
	assert.throws(() => records.all("order"), /Ask for "order" records/);
});
