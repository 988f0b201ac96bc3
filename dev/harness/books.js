/** Every figure that a stall's screens are made of, for comparing one history with another. */
import assert from "node:assert/strict";
import { linesOwed, queueAt } from "@awning/core/sales/queue.js";
import { sumFigures } from "@awning/core/records/tally.js";

/** It also checks that each level is its ledger's sum. */
export function booksOf(stall) {
	const records = stall.records();
	const total = (kind, figuresOf) => sumFigures(records.all(kind).map(figuresOf));
	const byDay = (kind) => total(kind, ({ id, figures }) => ({ [id]: figures }));
	const levels = total("level", ({ locationId, itemId, qty }) => ({
		[locationId]: { [itemId]: qty },
	}));
	assert.deepEqual(
		levels,
		total("stockEntry", ({ locationId, lines }) => ({ [locationId]: lines })),
	);
	// From the first sale's day, so that no order has aged out of a history that took longer.
	const [firstDay = stall.today()] = records
		.all("order")
		.map(({ day }) => day)
		.sort();
	return {
		levels,
		costs: total("item", ({ id, unitCost }) => ({ [id]: unitCost })),
		days: byDay("dayTotal"),
		tills: byDay("tillTotal"),
		stock: byDay("stockTotal"),
		expected: records.all("stockCount").map(({ lines }) => lines.map((line) => line.expected)),
		queue: queueAt(records, "main", firstDay).map((order) => [order.status, linesOwed(order)]),
	};
}
