/** Undoing a void or a refund leaves the books as if it had never been made. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { runCommand } from "../../sync/commands.js";
import { DAY } from "../../base/days.js";
import { isNegative, sum } from "../../base/decimal.js";
import { leftToRefund, entriesInForce, undoOf } from "../orders.js";
import { Draft } from "../../records/draft.js";
import { paidFor, partsRefundedOf } from "../refunds.js";
import { booksOf } from "../../../dev/harness/books.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const RUNS = { numRuns: 300 };
const GIVEN_BACK = {
	reason: "Mistake",
	made: false,
	method: "cash",
	lines: [{ index: 0, qty: 1 }],
};

/** It has sold 3 rolls for 10.00 in all, unless `line` says otherwise. */
function afterSale(line = { unitPrice: "4", qty: 3, discount: { type: "amount", value: "2" } }) {
	const stall = createStall();
	stall.addItem("flour", { stock: 1000, unitCost: "0.0137" });
	stall.addProduct("roll", "4", { recipe: recipeOf({ flour: 100 }, 7) });
	stall.addStaff("ben", { sales: true });
	const { id: orderId } = stall.sell([{ productId: "roll", ...line }]);
	const order = () => stall.get("order", orderId);
	return Object.assign(stall, {
		order,
		/** Returns its entry in the log. */
		giveBack(type, details, options) {
			stall.send(`order.${type}`, { orderId, ...GIVEN_BACK, ...details }, options);
			return order().log.at(-1);
		},
		undo: (entry, options) => stall.send(...undoOf(order(), entry), options),
	});
}

for (const type of ["void", "refund"]) {
	for (const made of [false, true]) {
		test(`a ${type} of ${made ? "made" : "unmade"} food, undone by two phones, changes nothing`, () => {
			const stall = afterSale();
			const before = booksOf(stall);
			const mistake = stall.giveBack(type, { made });
			assert.notDeepEqual(booksOf(stall), before);
			stall.undo(mistake, { memberId: "ben" });
			const undoneAt = stall.now();
			stall.undo(mistake);
			assert.deepEqual(booksOf(stall), before);
			const [, { undoes, memberId, at }, ...more] = stall.order().log;
			assert.deepEqual([undoes, memberId, at, more], [mistake.id, "ben", undoneAt, []]);
		});
	}

	test(`undoing a ${type} after a count changes its variance, and not the level`, () => {
		const stall = afterSale();
		const faultless = afterSale();
		const mistake = stall.giveBack(type);
		for (const each of [stall, faultless]) {
			const lines = [{ itemId: "flour", counted: 950, at: each.wait(DAY) }];
			each.send("stock.count", { locationId: "main", kind: "opening", lines });
		}
		stall.undo(mistake);
		assert.equal(stall.stock("flour"), "950");
		assert.deepEqual(booksOf(stall), booksOf(faultless));
	});

	test(`only the owner undoes an earlier day's ${type}, which comes off that day and hour`, () => {
		const stall = afterSale();
		const before = booksOf(stall);
		const mistake = stall.giveBack(type, { made: true }, { memberId: "ben" });
		stall.wait(2 * DAY);
		stall.send("business.update", { ...stall.records().business, timeZone: "Asia/Manila" });
		assert.throws(() => stall.undo(mistake, { memberId: "ben" }), /Only the owner/);
		stall.undo(mistake);
		assert.deepEqual(booksOf(stall), before);
	});

	test(`a late undo of the first ${type} leaves a second one standing`, () => {
		const stall = afterSale();
		const first = stall.giveBack(type);
		stall.undo(first);
		const second = stall.giveBack(type);
		const before = booksOf(stall);
		stall.undo(first, { memberId: "ben" });
		assert.deepEqual([entriesInForce(stall.order(), type), booksOf(stall)], [[second], before]);
	});
}

test("an order whose only refund was undone can be voided", () => {
	const stall = afterSale();
	stall.undo(stall.giveBack("refund"));
	stall.giveBack("void");
	assert.deepEqual([stall.summary().sales, stall.stock("flour")], ["0", "1000"]);
});

test("of 10.00 for 3, a second refund keeps its 3.34 when the first is undone, and the rest is 6.66", () => {
	const stall = afterSale();
	const first = stall.giveBack("refund");
	const second = stall.giveBack("refund");
	stall.undo(first);
	assert.deepEqual(
		[
			first.amount,
			second.amount,
			stall.order().refunded,
			paidFor(partsRefundedOf(stall.order(), 0)),
		],
		["3.33", "3.34", "3.34", "3.34"],
	);
	assert.equal(stall.giveBack("refund", { lines: leftToRefund(stall.order()) }).amount, "6.66");
});

test("after any refunds and undos, undoing the rest restores the sale, and refunding it returns it all", () => {
	const aStep = fc.record({
		undoes: fc.boolean(),
		which: fc.nat(),
		qty: fc.integer({ min: 1, max: 3 }),
		made: fc.boolean(),
		days: fc.nat(1),
	});
	const aLine = fc.record({
		unitPrice: fc.constantFrom("0.01", "0.35", "4"),
		qty: fc.integer({ min: 2, max: 9 }),
		discount: fc.record({ type: fc.constant("percent"), value: fc.nat(100) }),
	});
	const property = fc.property(
		aLine,
		fc.array(aStep, { minLength: 4, maxLength: 20 }),
		(line, steps) => {
			const restored = afterSale(line);
			const refunded = afterSale(line);
			for (const stall of [restored, refunded]) {
				for (const { undoes, which, qty, made, days } of steps) {
					const refunds = entriesInForce(stall.order(), "refund");
					const [left] = leftToRefund(stall.order());
					stall.wait(days * DAY);
					if (!left || (undoes && refunds.length > 0)) stall.undo(refunds[which % refunds.length]);
					else {
						const lines = [{ index: 0, qty: Math.min(qty, left.qty) }];
						assert.ok(!isNegative(stall.giveBack("refund", { lines, made }).amount));
					}
				}
			}
			for (const entry of entriesInForce(restored.order(), "refund")) restored.undo(entry);
			assert.deepEqual(booksOf(restored), booksOf(afterSale(line)));

			const lines = leftToRefund(refunded.order());
			if (lines.length > 0) refunded.giveBack("refund", { lines });
			const { days, stock } = booksOf(refunded);
			const overAll = (totals, figureOf) =>
				sum(Object.values(totals).map((day) => figureOf(day) ?? 0));
			assert.deepEqual(
				[
					refunded.order().refunded,
					overAll(days, (day) => day.cost),
					overAll(stock, (day) => day.flour.sold),
				],
				[refunded.order().total, "0", "0"],
			);
		},
	);
	fc.assert(property, RUNS);
});

/** A phone with no signal that voids and undoes in turn, `taps` times in all. */
function outboxOf({ taps, made }, phone) {
	const stall = afterSale();
	const draft = new Draft(stall.records());
	const orderId = stall.order().id;
	return Array.from({ length: taps }, (_, tap) => {
		const order = draft.get("order", orderId);
		const [type, payload] = order.voided
			? undoOf(order, entriesInForce(order, "void")[0])
			: ["order.void", { orderId, reason: "Left", made }];
		const command = { id: `phone${phone}-${tap}`, type, payload, createdAt: stall.wait(1000) };
		runCommand(draft, command, { memberId: "owner", now: stall.now() });
		return command;
	});
}

test("in any order of arrival, an order is voided once if any phone left it so, and else not at all", () => {
	const aPhone = fc.record({ taps: fc.nat(4), made: fc.boolean() });
	const TURNS = [0, 1, 2].flatMap((phone) => Array(4).fill(phone));
	const someTurns = fc.shuffledSubarray(TURNS, { minLength: TURNS.length });
	const property = fc.property(fc.tuple(aPhone, aPhone, aPhone), someTurns, (phones, turns) => {
		const stall = afterSale();
		const faultless = afterSale();
		const outboxes = phones.map(outboxOf);
		stall.wait(DAY);
		for (const command of turns.flatMap((phone) => outboxes[phone].splice(0, 1))) {
			assert.equal(stall.settle(command).status, "applied");
		}
		const meant = phones.flatMap(({ taps }, phone) =>
			taps % 2 ? `phone${phone}-${taps - 1}` : [],
		);
		const voids = entriesInForce(stall.order(), "void");
		const left = voids.flatMap((entry) => undoOf(stall.order(), entry)[1].voidIds);
		assert.deepEqual([left.sort(), stall.order().voided], [meant, meant.length > 0]);
		if (meant.length > 0) faultless.giveBack("void", { made: voids[0].made });
		assert.deepEqual(booksOf(stall), booksOf(faultless));
	});
	fc.assert(property, RUNS);
});
