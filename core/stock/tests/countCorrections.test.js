/** Correcting and removing saved counts leaves the books as if they had been right all along. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { DAY, HOUR, MINUTE } from "../../base/days.js";
import { sumFigures } from "../../records/tally.js";
import { countResult } from "../../reports/countResult.js";
import { createStall } from "../../../dev/harness/stall.js";

const ITEMS = ["cup", "lid"];
const locationId = "main";

/** It has 100 cups and 100 lids, at 0.10 each. */
function cupStall() {
	const stall = createStall();
	for (const id of ITEMS) stall.addItem(id, { stock: 100, unitCost: "0.1" });
	return Object.assign(stall, {
		count(counted) {
			const at = stall.wait(MINUTE);
			const lines = Object.entries(counted).map(([itemId, qty]) => ({ itemId, counted: qty, at }));
			return stall.send("stock.count", { locationId, kind: "closing", lines });
		},
		waste: (qty, options) =>
			stall.send(
				"stock.adjust",
				{ locationId, itemId: "cup", qtyDelta: -qty, reason: "waste" },
				options,
			),
		correct: (id, counted, rest, options) =>
			stall.send("stock.correctCount", { id, itemId: "cup", counted, ...rest }, options),
		result: (id) => countResult(stall.get("stockCount", id), "USD"),
	});
}

test("700 typed for 70, then 5 used: the correction leaves 65, and says who made it", () => {
	const stall = cupStall();
	stall.addStaff("ben", { inventory: true });
	const id = stall.count({ cup: 700 });
	stall.waste(5);
	stall.correct(id, 70, {}, { memberId: "ben" });
	const {
		net,
		lines: [{ corrected }],
	} = stall.result(id);
	assert.deepEqual([stall.stock("cup"), net], ["65", "-3"]);
	assert.deepEqual([corrected.from, corrected.memberId, corrected.at], ["700", "ben", stall.now()]);
});

test("correcting an earlier count changes the next one's variance, and not the level", () => {
	const stall = cupStall();
	const first = stall.count({ cup: 700 });
	const second = stall.count({ cup: 68 });
	stall.correct(first, 70);
	assert.deepEqual([stall.stock("cup"), stall.result(second).lines[0].variance], ["68", "-2"]);
});

test("once a count is removed, by two phones too, late movements answer to the count before it", () => {
	const stall = cupStall();
	const beforeBoth = stall.wait(MINUTE);
	stall.count({ cup: 90 });
	const inBetween = stall.wait(10 * DAY);
	const id = stall.count({ cup: 7, lid: 7 });
	stall.send("stock.removeCount", { id });
	stall.send("stock.removeCount", { id });
	assert.deepEqual(
		[stall.stock("cup"), stall.stock("lid"), stall.result(id).net],
		["90", "100", "0"],
	);
	stall.waste(10, { createdAt: beforeBoth });
	stall.waste(3, { createdAt: inBetween });
	assert.equal(stall.stock("cup"), "87");
});

test("one line can go alone, and can't then be corrected", () => {
	const stall = cupStall();
	const id = stall.count({ cup: 7, lid: 95 });
	stall.send("stock.removeCount", { id, itemId: "cup" });
	assert.deepEqual(
		[stall.stock("cup"), stall.stock("lid"), stall.result(id).net],
		["100", "95", "-0.5"],
	);
	assert.throws(() => stall.correct(id, 70), /has been removed/);
	assert.throws(() => stall.correct(id, 70, { itemId: "straw" }), /isn't in this count/);
	assert.throws(() => stall.correct(id, -1, { itemId: "lid" }), /less than 0/);
});

test("a correction made after seeing another stands, even by a slow clock", () => {
	const stall = cupStall();
	const id = stall.count({ cup: 700 });
	stall.wait(HOUR);
	stall.correct(id, 7);
	stall.correct(id, 70, { seenAt: stall.now() }, { createdAt: stall.now() - MINUTE });
	assert.equal(stall.stock("cup"), "70");
});

test("undoing a purchase pays no heed to a count that was removed", () => {
	const stall = cupStall();
	const buy = (qty, total) =>
		stall.send("purchase.record", { locationId, lines: [{ itemId: "cup", qty, total }] });
	const mistake = buy(800, 80);
	const count = stall.count({ cup: 900 });
	buy(100, 30);
	stall.send("stock.removeCount", { id: count });
	stall.send("purchase.undo", { id: mistake });
	assert.deepEqual([stall.stock("cup"), stall.get("item", "cup").unitCost], ["200", "0.2"]);
});

const START = cupStall().now() + DAY;
// Time passes in a few whole ticks, so that many commands and count lines share a moment.
const moment = fc.nat(6).map((tick) => START + tick * 9 * HOUR);
const anItem = fc.constantFrom(...ITEMS);
const aLine = fc.record({
	itemId: anItem,
	counted: fc.nat(50),
	at: moment,
	corrections: fc.array(fc.nat(50), { maxLength: 2 }),
	isRemoved: fc.nat(3).map((roll) => roll === 0),
});
const aCount = fc.record({
	lines: fc.uniqueArray(aLine, { minLength: 1, selector: (line) => line.itemId }),
	isRemoved: fc.nat(3).map((roll) => roll === 0),
});
const aMove = fc.record({ itemId: anItem, qtyDelta: fc.integer({ min: 1, max: 30 }), at: moment });

const command = (id, type, payload, createdAt = START + 3 * DAY) => ({
	id,
	type,
	payload,
	createdAt,
});
const countCommand = (id, lines) =>
	command(id, "stock.count", { locationId, kind: "closing", lines });
const moveCommand = ({ at, ...move }, index) =>
	command(`move${index}`, "stock.adjust", { locationId, reason: "received", ...move }, at);

/** A count as it was typed, and then what any number of phones did to it. */
function withMistakes({ lines, isRemoved }, index) {
	const id = `count${index}`;
	const changes = lines.flatMap(({ itemId, corrections, isRemoved: isLineRemoved }) => [
		...corrections.map((counted) => ["stock.correctCount", { id, itemId, counted }]),
		...(isLineRemoved ? [["stock.removeCount", { id, itemId }]] : []),
	]);
	if (isRemoved) changes.push(["stock.removeCount", { id }]);
	return [
		countCommand(id, lines),
		...changes.map((change, step) => command(`${id}-${step}`, ...change)),
	];
}

function asMeant({ lines, isRemoved }, index) {
	const kept = lines
		.filter((line) => !isRemoved && !line.isRemoved)
		.map((line) => ({ ...line, counted: line.corrections.at(-1) ?? line.counted }));
	return kept.length > 0 ? [countCommand(`count${index}`, kept)] : [];
}

/** Each turn picks the next command to arrive. A change can only follow its count. */
function booksAfter(commands, turns = []) {
	const stall = cupStall();
	stall.wait(10 * DAY);
	const waiting = new Set(commands);
	while (waiting.size > 0) {
		const ready = [...waiting].filter(({ payload: { id } }) => !id || stall.get("stockCount", id));
		const next = ready[(turns[waiting.size] ?? 0) % ready.length];
		waiting.delete(next);
		const { error } = stall.settle(next);
		if (error) assert.match(error.message, /has been removed/);
	}
	const all = (kind) => stall.records().all(kind);
	const levels = sumFigures(all("level").map(({ itemId, qty }) => ({ [itemId]: qty })));
	assert.deepEqual(levels, sumFigures(all("stockEntry").map((entry) => entry.lines)));
	const lines = all("stockCount").flatMap((count) =>
		countResult(count, "USD").lines.map(({ corrected: _corrected, ...line }) => [
			`${count.id}/${line.itemId}`,
			line,
		]),
	);
	return {
		levels: stall.records().table("level"),
		lines: Object.fromEntries(lines),
		days: sumFigures(all("stockTotal").map(({ id, figures }) => ({ [id]: figures }))),
	};
}

test("in any order of arrival, levels, variances and day totals are those of the counts as meant", () => {
	const property = fc.property(
		fc.array(aCount, { minLength: 1, maxLength: 5 }),
		fc.array(aMove, { maxLength: 8 }),
		fc.array(fc.nat(), { minLength: 50, maxLength: 50 }),
		(counts, moves, turns) => {
			const moved = moves.map(moveCommand);
			assert.deepEqual(
				booksAfter([...moved, ...counts.flatMap(withMistakes)], turns),
				booksAfter([...moved, ...counts.flatMap(asMeant)]),
			);
		},
	);
	fc.assert(property, { numRuns: 400 });
});
