/** An edited adjustment, transfer, purchase or run leaves the books as if it had been typed right. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../base/days.js";
import { movementsOf, transferOf } from "../stock.js";
import { booksOf } from "../../../dev/harness/books.js";
import { createStall } from "../../../dev/harness/stall.js";

const locationId = "main";
const TO_PIER = { itemId: "flour", fromLocationId: locationId, toLocationId: "pier" };
const wasted = (qty) => ({ locationId, itemId: "flour", qtyDelta: -qty, reason: "waste" });
const bought = (...lines) => ({
	locationId,
	lines: lines.map(([itemId, qty, total]) => ({ itemId, qty, total })),
});
const baked = (batches, qtyMade) => ({ locationId, itemId: "roll", batches, qtyMade });

/** What was typed, and what was meant. */
const MISTAKES = {
	"stock.adjust": [wasted(40), wasted(4)],
	"stock.transfer": [
		{ ...TO_PIER, qty: 50 },
		{ ...TO_PIER, qty: 5 },
	],
	"purchase.record": [
		bought(["flour", 100, 300], ["salt", 5, 9]),
		bought(["flour", 10, 30], ["yeast", 5, 9]),
	],
	"production.record": [baked(3, 12), baked(1, 9)],
};

function openBakery() {
	const stall = createStall();
	stall.addLocation("pier");
	for (const id of ["flour", "salt", "yeast"]) stall.addItem(id, { stock: 10, unitCost: 1 });
	stall.addItem("roll", { kind: "finished" });
	stall.setRecipe("roll", { flour: 4 }, 10);
	return stall;
}

function countFlour(stall, counted) {
	const lines = [{ itemId: "flour", counted, at: stall.wait(1000) }];
	stall.send("stock.count", { locationId, kind: "closing", lines });
}

for (const [type, [typed, meant]] of Object.entries(MISTAKES)) {
	test(`${type}: an edit on the next day, after a count, lands on the first one's day`, () => {
		const stall = openBakery();
		const faultless = openBakery();
		const replaces = stall.send(type, typed);
		faultless.send(type, meant);
		for (const each of [stall, faultless]) {
			countFlour(each, 7);
			each.wait(DAY);
		}
		stall.send(type, { ...meant, replaces });
		assert.equal(stall.stock("flour"), "7");
		assert.deepEqual(booksOf(stall), booksOf(faultless));
	});

	test(`${type}: a second phone's edit is refused, and an edit can be edited`, () => {
		const stall = openBakery();
		const faultless = openBakery();
		const replaces = stall.send(type, typed);
		const edit = stall.send(type, { ...meant, replaces });
		assert.throws(() => stall.send(type, { ...meant, replaces }), /already been undone or edited/);
		stall.send(type, { ...typed, replaces: edit });
		faultless.send(type, typed);
		assert.deepEqual(booksOf(stall), booksOf(faultless));
	});

	test(`${type}: staff can't replace one at a location that isn't theirs`, () => {
		const stall = openBakery();
		stall.addLocation("park");
		stall.addStaff("ben", { inventory: true }, [{ locationId: "pier" }, { locationId: "park" }]);
		const theirs = {
			...meant,
			locationId: "park",
			fromLocationId: "park",
			replaces: stall.send(type, typed),
		};
		assert.throws(() => stall.send(type, theirs, { memberId: "ben" }), /isn't assigned/);
	});
}

test("an edited purchase averages with the stock of its own time, and later ones follow", () => {
	const stall = openBakery();
	const replaces = stall.send("purchase.record", bought(["flour", 100, 30]));
	stall.send("stock.adjust", wasted(15));
	stall.send("purchase.record", bought(["flour", 5, 20]));
	stall.send("purchase.record", { ...bought(["flour", 10, 30]), replaces });
	// 10 at 1.00 and 10 for 30 make 2.00. Then 5 at 2.00 and 5 for 20 make 3.00.
	assert.deepEqual([stall.stock("flour"), stall.get("item", "flour").unitCost], ["10", "3"]);
});

test("a transfer that two phones undo after a count comes back once, at the end that wasn't counted", () => {
	const stall = openBakery();
	const faultless = openBakery();
	const id = stall.send("stock.transfer", { ...TO_PIER, qty: 5 });
	for (const each of [stall, faultless]) countFlour(each, 10);
	stall.send("stock.undoTransfer", { id });
	stall.send("stock.undoTransfer", { id });
	assert.deepEqual([stall.stock("flour"), stall.stock("flour", "pier")], ["10", "0"]);
	assert.deepEqual(booksOf(stall), booksOf(faultless));

	const transfers = stall
		.records()
		.all("stockEntry")
		.flatMap((entry) => transferOf({ ...movementsOf(entry)[0], entry }) ?? []);
	assert.deepEqual(transfers, Array(2).fill({ ...TO_PIER, id, qty: "5", note: "" }));
});
