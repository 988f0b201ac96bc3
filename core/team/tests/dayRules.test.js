/** A new day start or time zone never moves today back. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall } from "../../../dev/harness/stall.js";
import { DAY, HOUR, MINUTE } from "../../base/days.js";
import { queueAt } from "../../sales/queue.js";

const TEA = [{ productId: "tea", unitPrice: "3" }];
const SATURDAY = "2027-01-09";
const SUNDAY = "2027-01-10";

test("at 20:08, a day start of 21:00 keeps today's takings, queue and new sales", () => {
	const stall = createStall();
	stall.wait(8 * HOUR + 8 * MINUTE);
	const { id: orderId } = stall.sell(TEA);
	stall.send("order.status", { orderId, status: "claimed", seenAt: 0 });
	const offlineAt = stall.now() - HOUR;
	stall.send("business.update", { dayStart: "21:00" });
	assert.equal(stall.today(), SATURDAY);
	assert.equal(queueAt(stall.records(), "main", SATURDAY).length, 1);
	stall.sell(TEA);
	stall.sell(TEA, {}, { createdAt: offlineAt });
	assert.equal(stall.summary(SATURDAY).sales, "9");
	stall.wait(DAY);
	assert.equal(stall.today(), SATURDAY);
	stall.wait(HOUR);
	assert.equal(stall.today(), SUNDAY);
});

test("no run of changes moves today back, however long", () => {
	const stall = createStall();
	const zones = ["Pacific/Pago_Pago", "Pacific/Kiritimati", "UTC"];
	for (let step = 0; step < 60; step++) {
		stall.wait((step % 4) * HOUR);
		const before = stall.today();
		const dayStart = `${String((step * 7) % 24).padStart(2, "0")}:00`;
		stall.send("business.update", step % 2 ? { dayStart } : { timeZone: zones[step % 3] });
		assert.ok(stall.today() >= before, `step ${step}`);
	}
});

test("a change that was made offline takes effect when it arrives", () => {
	const stall = createStall();
	const createdAt = stall.now();
	stall.wait(DAY);
	stall.send("business.update", { dayStart: "21:00" }, { createdAt });
	assert.equal(stall.today(), SUNDAY);
});
