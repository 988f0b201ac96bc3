/** The demo stall has something to show, on whatever day and at whatever hour it is made. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { businessDay } from "@awning/core/base/days.js";
import { pastEvents, upcomingEvents } from "@awning/core/events/events.js";
import { recommend } from "@awning/core/reports/recommendations.js";
import { eventNeeds } from "@awning/core/reports/eventNeeds.js";
import { coveringTransfers } from "@awning/core/reports/stockAdvice.js";
import { lowStock } from "@awning/core/stock/stock.js";
import { signIn } from "../../dev/harness/actors.js";
import { seedDemo } from "../../dev/demo/seed.js";
import { startScratchServer } from "../../dev/server.js";
import { TEST_LOGINS } from "../../dev/demo/testLogins.js";

const MOMENTS = {
	"as a Friday starts": "2027-03-05T04:00:05",
	"on a Saturday": "2027-03-06T13:00:00",
	"late on a Sunday night": "2027-03-08T03:30:00",
	"on a Tuesday": "2027-03-09T09:00:00",
};

for (const [when, moment] of Object.entries(MOMENTS)) {
	test(`the demo stall gives every recommendation ${when}`, async (t) => {
		const offset = Date.parse(moment) - Date.now();
		const now = () => Date.now() + offset;
		const server = await startScratchServer({ now });
		t.after(server.stop);
		await seedDemo(server);
		const records = await (await signIn(server, TEST_LOGINS[0].email)).records();
		const today = businessDay(now(), records.business);
		const needs = eventNeeds(records, today);
		const advice = {
			...recommend(records, today, needs),
			moves: coveringTransfers(records, needs),
		};
		assert.deepEqual(
			Object.keys(advice).filter((kind) => !advice[kind]?.length),
			[],
		);

		const low = records.all("location").flatMap(({ id }) => lowStock(records, id));
		assert.deepEqual(low.map(({ item, flag }) => `${item.id} ${flag}`).sort(), [
			"box low",
			"pearls low",
		]);
		assert.equal(new Set(records.all("order").map(({ status }) => status)).size, 4);
		assert.deepEqual(
			[pastEvents(records, today).length, upcomingEvents(records, today).length],
			[12, 9],
		);
	});
}
