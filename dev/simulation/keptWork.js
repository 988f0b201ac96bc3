/** No record of money or stock was dropped, and none was changed without a trace. */
import assert from "node:assert/strict";
import { sum } from "@awning/core/base/decimal.js";
import { isAtSale, moneyOf, paymentsOf } from "@awning/core/sales/payments.js";
import { commandsOf } from "@awning/core/sync/heldSummaries.js";
import { commandRows } from "../../server/tests/support/commandRows.js";

const AUDITED = [
	"void",
	"undoVoid",
	"refund",
	"undoRefund",
	"method",
	"payBack",
	"undoPayment",
	"writeOff",
	"undoWriteOff",
];

export async function checkRefusals(server, phones) {
	const owner = phones[0].actor;
	const typesById = new Map(phones.flatMap((phone) => [...phone.madeTypes]));
	const { rows } = await server.context.pool.query(
		`SELECT id FROM command_results
		WHERE business_id = $1 AND status = 'refused' AND error->>'code' IN ('forbidden', 'plan')`,
		[owner.account.businessId],
	);
	// The tests' list says what is money or stock, so a definition that forgets `held` is caught.
	const listed = commandRows({ ...owner, day: "2027-01-09" });
	const dropped = rows
		.flatMap(({ id }) => typesById.get(id) ?? [])
		.filter((type) => listed[type].right !== "owner" && !listed[type].neverHeld);
	assert.deepEqual(dropped, [], "money and stock are never refused for rights, plan or location");
}

export function checkSetbacks(stored, phones) {
	const heldIds = new Set(stored.heldSale.flatMap(commandsOf).map(({ id }) => id));
	const stale = phones
		.flatMap((phone) => phone.state.setbacks.filter(({ command }) => !phone.hasGivenUp(command.id)))
		.filter(({ command, status }) => status === "held" && !heldIds.has(command.id));
	assert.deepEqual(stale, [], "a phone says Held only of what still waits for the owner");
}

export function checkCounts(stored) {
	for (const count of stored.cashEntry.filter(({ kind }) => kind === "count")) {
		const later = stored.order
			.filter(({ locationId, day }) => locationId === count.locationId && day === count.day)
			.filter(({ voided, soldAt }) => !voided && soldAt > count.at)
			.flatMap(paymentsOf)
			.filter((payment) => payment.kind === "cash" && isAtSale(payment));
		assert.equal(count.salesAfter, sum(later.map(moneyOf)), "a count is judged as of its time");
	}
}

export function checkAuditLog(stored) {
	const logged = new Set(
		stored.auditEntry.map(({ action, memberId, at }) => `${action} ${memberId} ${at}`),
	);
	const changes = [
		...stored.order.flatMap(({ log }) => log.filter(({ type }) => AUDITED.includes(type))),
		...stored.cashEntry.flatMap(({ log }) =>
			log.map((change) => ({ ...change, type: "cashCorrected" })),
		),
	];
	const unlogged = changes.filter(
		({ type, memberId, at }) => !logged.has(`${type} ${memberId} ${at}`),
	);
	assert.deepEqual(unlogged, [], "every change is in the audit log");
}
