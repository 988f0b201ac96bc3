/** Builds the demo stall through the real API, unless the database already has it. */
import { DAY } from "@awning/core/base/days.js";
import { hire, signUp } from "../harness/actors.js";
import { TEST_LOGINS } from "./testLogins.js";
import { CHECKOUT_SETTINGS } from "./checkout.js";
import { counterCommands } from "./counter.js";
import { takeOrdersForLater } from "./later.js";
import { DEALS } from "./deals.js";
import { menuCommands } from "./menu.js";
import { SPECIALS } from "./specials.js";
import { liveTwoMonths } from "./weekends.js";

const AGE = 73 * DAY;
const LOCAL_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export async function seedDemo(server, timeZone = LOCAL_ZONE) {
	const [{ email }, staff] = TEST_LOGINS;
	const existing = await server.context.pool.query("SELECT FROM members WHERE email = $1", [email]);
	if (existing.rowCount > 0) return;
	const now = server.context.now();
	const settings = { name: "Little Lantern", currency: "USD", timeZone };
	const owner = await signUp(server, {
		...settings,
		email,
		locationName: "Riverside",
		plan: "multiStall",
	});
	const setUp = [
		...menuCommands(owner.locationId),
		...SPECIALS,
		...CHECKOUT_SETTINGS,
		...DEALS,
		["business.update", { ...settings, dayStart: "04:00", dailyGoal: "400" }],
	];
	await owner.apply(setUp.map((pair, index) => owner.command(...pair, now - AGE + index)));

	await owner.showPage(owner.locationId);

	const ben = await hire(server, owner, { email: staff.email });
	const locationId = await owner.addLocation("Old Town");
	const mia = await hire(server, owner, {
		email: "mia@awning.test",
		name: "Mia",
		rights: { sales: true, inventory: true, expenses: true },
		assignments: [{ locationId }],
	});
	for (const helper of [ben, mia]) await helper.offlineSince(now - AGE);
	const home = { locationId: owner.locationId, helper: ben };
	await liveTwoMonths({ owner, home, away: { locationId, helper: mia }, now });
	await owner.apply(counterCommands(await owner.records()).map((pair) => owner.command(...pair)));
	await takeOrdersForLater(owner, now);
}
