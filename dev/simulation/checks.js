/** What must be true once every phone has synced. */
import assert from "node:assert/strict";
import { sum } from "@awning/core/base/decimal.js";
import { KINDS, totalId } from "@awning/core/records/kinds.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { totalsOf } from "@awning/core/sales/charged.js";
import { columnOf, isCountType } from "@awning/core/stock/stock.js";
import { auditTotals } from "../../server/services/sync/auditTotals.js";
import { orderFiguresOf, recountDays } from "../harness/recount.js";
import { readStored } from "../harness/readStored.js";
import { checkArrivalOrder } from "./arrivalOrder.js";
import { checkAuditLog, checkCounts, checkSetbacks } from "./keptWork.js";

const idsOf = (records) => records.map(({ id }) => id).sort();

/** The latest count line that stands, by time and then id, plus what moved after it. */
function levelByRule(stored, { itemId, locationId }) {
	const here = (kind) => stored[kind].filter((record) => record.locationId === locationId);
	const { counted = 0, at = -1 } =
		here("stockCount")
			.flatMap(({ id, lines }) => lines.map((line) => ({ ...line, id })))
			.filter((line) => line.itemId === itemId && !line.removed)
			.sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
			.at(-1) ?? {};
	const later = here("stockEntry").filter((entry) => !isCountType(entry.type) && entry.at > at);
	return sum([counted, ...later.map(({ lines }) => lines[itemId] ?? 0)]);
}

/**
 * `confirmedSales` maps the id of each sale that a phone stored to its payload. One `mayBeLost`
 * when a restore took it from the server, and a lack of room from its phone.
 */
export async function checkOutcome(server, phones, confirmedSales, mayBeLost) {
	const mustBeKept = (id) => !mayBeLost.includes(id);
	const stored = await readStored(server, phones[0].actor.account.businessId);
	const sales = stored.order.filter(({ preOrderId }) => !preOrderId);
	assert.deepEqual(
		idsOf([...sales, ...stored.heldSale.filter((held) => !held.change)]).filter(mustBeKept),
		[...confirmedSales.keys()].filter(mustBeKept).sort(),
		"each confirmed sale is on the server once",
	);
	for (const { id, total } of sales) {
		assert.equal(total, totalsOf(confirmedSales.get(id)).total, "a sale keeps what it was charged");
	}
	const priced = (records) => records.map(({ id, total }) => `${id} ${total}`).sort();
	assert.deepEqual(
		priced(stored.order.filter(({ preOrderId }) => preOrderId)),
		priced(stored.preOrder.filter(({ status }) => status === "started")),
		"each started pre-order is one sale, at its agreed price",
	);

	for (const phone of phones) {
		const truth = await phone.actor.records();
		assert.deepEqual(phone.state.pending, []);
		for (const kind of Object.keys(KINDS))
			assert.deepEqual(phone.state.records.table(kind), truth.table(kind));
	}

	assert.deepEqual(
		sumFigures(
			stored.level.map(({ locationId, itemId, qty }) => ({ [locationId]: { [itemId]: qty } })),
		),
		sumFigures(stored.stockEntry.map(({ locationId, lines }) => ({ [locationId]: lines }))),
	);
	for (const level of stored.level) assert.equal(level.qty, levelByRule(stored, level), level.id);
	checkArrivalOrder(stored);
	const inColumns = (entry) =>
		Object.entries(entry.lines).map(([itemId, qty]) => ({
			[totalId(entry.locationId, entry.day)]: { [itemId]: { [columnOf(entry)]: qty } },
		}));
	assert.deepEqual(
		sumFigures(stored.stockTotal.map(({ id, figures }) => ({ [id]: figures }))),
		sumFigures(stored.stockEntry.flatMap(inColumns)),
	);
	assert.deepEqual(
		orderFiguresOf(stored.dayTotal),
		recountDays(stored.order, { preOrders: stored.preOrder }),
	);
	assert.deepEqual(await auditTotals(server.context, phones[0].actor.account), []);
	checkSetbacks(stored, phones);
	checkCounts(stored);
	checkAuditLog(stored);
	return { orders: stored.order.length, held: stored.heldSale.length };
}
