/** Three phones change stock offline. The order in which the server hears them must not matter. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { DAY, HOUR } from "../../base/days.js";
import { sum } from "../../base/decimal.js";
import { costsByRule } from "../../../dev/harness/costsByRule.js";
import { runCommand } from "../../sync/commands.js";
import { movementsOf } from "../stock.js";
import { createStall, recipeOf, saleOf } from "../../../dev/harness/stall.js";

const ITEMS = ["flour", "roll", "bag"];
const LOCATIONS = ["main", "pier"];
const SHELVES = LOCATIONS.flatMap((locationId) => ITEMS.map((itemId) => ({ itemId, locationId })));
const MOST_EACH = 8;
const BATCH_SIZES = [8, 1, 3, 24];
const TICK = 5 * HOUR;

const otherThan = (locationId) => LOCATIONS.find((id) => id !== locationId);

/** Each action's command, and what it does to levels, worked out without the ledger. */
const ACTIONS = {
	"item.cost": ({ itemId, total }) => ({ payload: { itemId, unitCost: total }, moves: [] }),
	"purchase.record": ({ locationId, itemId, qty, total, backdatedTo }) => ({
		payload: { locationId, backdatedTo, lines: [{ itemId, qty, total }] },
		moves: [[itemId, locationId, qty]],
	}),
	"production.record": ({ locationId, qty, backdatedTo }) => ({
		payload: { locationId, backdatedTo, itemId: "roll", batches: 1, qtyMade: qty },
		moves: [
			["roll", locationId, qty],
			["flour", locationId, -40],
		],
	}),
	"order.sell": ({ locationId, qty }) => ({
		payload: saleOf(locationId, [{ productId: "snack", unitPrice: 3, qty }]),
		moves: [
			["roll", locationId, -qty],
			["bag", locationId, -qty / 4],
		],
	}),
	"stock.transfer": ({ locationId, itemId, qty }) => ({
		payload: { itemId, fromLocationId: locationId, toLocationId: otherThan(locationId), qty },
		moves: [
			[itemId, locationId, -qty],
			[itemId, otherThan(locationId), qty],
		],
	}),
	"stock.count": ({ locationId, counted }, createdAt) => ({
		payload: {
			locationId,
			kind: "closing",
			lines: counted.map(({ age, ...line }) => ({ ...line, at: createdAt - age * TICK })),
		},
		moves: [],
	}),
};

const anItem = fc.constantFrom(...ITEMS);
// Time passes in a few whole ticks, so that many commands and count lines share a moment.
const anAction = fc.record({
	type: fc.constantFrom(...Object.keys(ACTIONS), "purchase.record", "purchase.record"),
	ticksAgo: fc.nat(2),
	total: fc.nat(90),
	pause: fc.nat(2),
	locationId: fc.constantFrom(...LOCATIONS),
	itemId: anItem,
	qty: fc.integer({ min: 1, max: 30 }),
	counted: fc.uniqueArray(fc.record({ itemId: anItem, counted: fc.nat(50), age: fc.nat(2) }), {
		minLength: 1,
		selector: (line) => line.itemId,
	}),
});
const anOutbox = fc.array(anAction, { minLength: 2, maxLength: MOST_EACH });
const TURNS = [0, 1, 2].flatMap((phone) => Array(MOST_EACH).fill(phone));
const someTurns = fc.shuffledSubarray(TURNS, { minLength: TURNS.length });

function openBakery() {
	const stall = createStall();
	stall.addLocation("pier");
	stall.addItem("flour", { unitCost: 1 });
	stall.addItem("bag");
	stall.addItem("roll", { kind: "finished" });
	stall.setRecipe("roll", { flour: 40 }, 20);
	stall.addProduct("snack", 3, { itemId: "roll", recipe: recipeOf({ bag: 1 }, 4) });
	return stall;
}

const START = openBakery().now() + DAY;

function commandsOf(actions, phone) {
	let createdAt = START;
	return actions.map(({ type, pause, ticksAgo, ...chosen }, index) => {
		createdAt += pause * TICK;
		const details = { ...chosen, backdatedTo: ticksAgo ? createdAt - ticksAgo * TICK : null };
		return { id: `n${index}-phone${phone}`, type, createdAt, ...ACTIONS[type](details, createdAt) };
	});
}

/** Each turn names the phone whose next command arrives. A batch of them shares one transaction. */
function deliver(outboxes, turns, batchSize) {
	const stall = openBakery();
	const sender = { memberId: "owner", now: stall.wait(10 * DAY) };
	const waiting = outboxes.map((commands) => [...commands]);
	const arriving = turns.flatMap((phone) => waiting[phone].splice(0, 1));
	while (arriving.length > 0) {
		const batch = arriving.splice(0, batchSize);
		stall.change((draft) => batch.forEach((command) => runCommand(draft, command, sender)));
	}
	return stall;
}

/** The latest count, by time and then id, plus what moved after it. */
function levelByRule(commands, { itemId, locationId }) {
	const { counted = 0, at = 0 } =
		commands
			.filter(({ type, payload }) => type === "stock.count" && payload.locationId === locationId)
			.flatMap(({ id, payload }) => payload.lines.map((line) => ({ id, ...line })))
			.filter((line) => line.itemId === itemId)
			.sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
			.at(-1) ?? {};
	const later = commands
		.filter(({ createdAt, payload }) => (payload.backdatedTo ?? createdAt) > at)
		.flatMap(({ moves }) => moves)
		.filter(([item, location]) => item === itemId && location === locationId);
	return sum([counted, ...later.map(([, , qty]) => qty)]);
}

function sumsOf(stall, { itemId, locationId }) {
	const here = (kind) =>
		stall
			.records()
			.all(kind)
			.filter((record) => record.locationId === locationId);
	const movements = here("stockEntry")
		.flatMap(movementsOf)
		.filter((move) => move.itemId === itemId);
	return {
		level: stall.stock(itemId, locationId),
		ledger: sum(movements.map(({ qtyDelta }) => qtyDelta)),
		dayTotals: sum(
			here("stockTotal").flatMap(({ figures }) => Object.values(figures[itemId] ?? {})),
		),
	};
}

/** What each count expected, each day's figures, and every cost that each item has had. */
function reportsOf(stall) {
	const all = (kind) => stall.records().all(kind);
	const moved = all("stockTotal").filter(({ figures }) => Object.keys(figures).length > 0);
	return Object.fromEntries([
		...all("stockCount").map(({ id, lines }) => [id, lines.map((line) => line.expected)]),
		...all("costChange").map((change) => [change.id, change]),
		...moved.map(({ id, figures }) => [id, figures]),
	]);
}

test("levels and unit costs follow their rules, and are the same for every order of arrival", () => {
	const property = fc.property(
		fc.tuple(anOutbox, anOutbox, anOutbox),
		fc.tuple(someTurns, someTurns, someTurns),
		(phones, shuffles) => {
			const outboxes = phones.map(commandsOf);
			const stalls = [TURNS, ...shuffles].map((turns, index) =>
				deliver(outboxes, turns, BATCH_SIZES[index]),
			);
			for (const stall of stalls) {
				for (const shelf of SHELVES) {
					const level = levelByRule(outboxes.flat(), shelf);
					assert.deepEqual(sumsOf(stall, shelf), { level, ledger: level, dayTotals: level });
				}
				const all = (kind) => stall.records().all(kind);
				const costOf = costsByRule({
					costChange: all("costChange"),
					purchase: all("purchase"),
					stockEntry: all("stockEntry"),
				});
				for (const { id, unitCost } of all("item")) assert.equal(unitCost, costOf(id));
				assert.deepEqual(reportsOf(stall), reportsOf(stalls[0]));
			}
		},
	);
	fc.assert(property, { numRuns: 200 });
});
