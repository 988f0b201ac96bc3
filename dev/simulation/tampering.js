/** A staff member who sends what the app never would, from a phone that has only just signed in. */
import assert from "node:assert/strict";
import { addDays, businessDay, DAY, HOUR } from "@awning/core/base/days.js";
import { SELL_COMMAND } from "@awning/core/sales/commands/sell.js";
import { isOnDuty } from "@awning/core/team/rights.js";
import { signIn } from "../harness/actors.js";

/** Each is a command's `[type, payload, createdAt]`, and none may apply. */
function rewritesOf(records, { memberId, now, toBackdate }) {
	const today = businessDay(now, records.business);
	const order = records.all("order").findLast(({ createdAt }) => createdAt < now - 2 * HOUR);
	const entry = records
		.all("cashEntry")
		.findLast((one) => one.memberId !== memberId || one.day < today);
	const lateCash = ({ id }) => ({
		locationId: id,
		day: addDays(today, -1),
		kind: "paidOut",
		amount: 20,
	});
	const mayBackdate =
		toBackdate[0] === SELL_COMMAND && records.get("member", memberId).rights.backdate;
	return [
		!mayBackdate && [...toBackdate, now - 10 * DAY],
		order && [
			"order.void",
			{ orderId: order.id, reason: "Gone", made: false },
			order.createdAt + 1,
		],
		entry && ["cash.correct", { id: entry.id, amount: 999 }],
		entry && ["cash.delete", { id: entry.id }],
		...records.all("location").map((location) => ["cash.record", lateCash(location)]),
	].filter(Boolean);
}

async function checkReach(staff, records, now) {
	const member = records.get("member", staff.account.memberId);
	const today = businessDay(now, records.business);
	const seen = await staff.records();
	for (const { locationId } of ["order", "cashEntry", "tillTotal"].flatMap((kind) =>
		seen.all(kind),
	)) {
		assert.ok(
			isOnDuty(records, member, locationId, today),
			"staff read only where they work today",
		);
	}
}

/** `toBackdate` is any `[type, payload]`. The owner dismisses whatever is held, so nothing lasts. */
export async function tamper(server, { owner, email, toBackdate }) {
	const staff = await signIn(server, email);
	const { memberId } = staff.account;
	if (!memberId) return;
	const now = server.context.now();
	const records = await owner.records();
	const rewrites = rewritesOf(records, { memberId, now, toBackdate });
	const results = await staff.push(rewrites.map((rewrite) => staff.command(...rewrite)));
	const applied = rewrites.filter((rewrite, index) => results[index].status === "applied");
	assert.deepEqual(applied, [], "staff can't rewrite the past");
	await owner.http.post("/held-sales/dismiss", { ids: results.map(({ id }) => id) });
	await checkReach(staff, records, now);
}
