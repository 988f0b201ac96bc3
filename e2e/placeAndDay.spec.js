/** A phone stays at its location, and asks when it can't tell where it is or what day it is. */
import { businessDay, DAY } from "@awning/core/base/days.js";
import { hire, signUp } from "../dev/harness/actors.js";
import { addDemoMenu } from "./support/counter.js";
import { expectDashboard } from "./support/dashboard.js";
import { pickDay } from "./support/events.js";
import { expect, test } from "./support/fixtures.js";
import { button, expectSynced, goTo, sheet } from "./support/screens.js";
import { addToCart, cartStrip, choice, pay, sell } from "./support/selling.js";

const expectAt = (page, name) =>
	expect(button(page, `Switch location: Night Owl, ${name}`)).toBeVisible();

test("a second location or a shift moves no phone, and losing its own asks", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "multiStall" });
	await addDemoMenu(owner);
	const pier = await owner.addLocation("Pier");
	const park = await owner.addLocation("Park");
	const ben = await hire(server, owner, { assignments: [{ locationId: pier }] });
	const { memberId } = ben.account;
	const assign = (...ids) =>
		owner.http.put(`/members/${memberId}`, {
			name: "Ben",
			rights: { sales: true },
			assignments: ids.map((locationId) => ({ locationId })),
		});
	const page = await openPhone(ben);
	await addToCart(page, "Pork bao");
	await assign(pier, owner.locationId);
	await expectAt(page, "Pier");
	await expect(cartStrip(page)).toBeVisible();
	await pay(page);
	await expect.poll(async () => (await owner.records()).all("order")[0]?.locationId).toBe(pier);

	const date = businessDay(Date.now(), (await owner.records()).business);
	const fair = { id: "fair", name: "Fair", locationId: park, startDate: date, endDate: date };
	await owner.send("event.save", { ...fair, shifts: [{ memberId, date }] });
	await button(page, "Choose where to sell").click();
	await expect(sheet(page, "Switch location").getByRole("radio").first()).toContainText("Park");
	await choice(page, "Pier").click();
	await expect(button(page, "Choose where to sell")).toBeHidden();

	await assign(owner.locationId);
	await choice(sheet(page, "Where are you working?"), "Main stall").click();
	await expectAt(page, "Main stall");
});

test("an offline phone whose clock leaps asks for the date", async ({ openPhone, server }) => {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const today = businessDay(Date.now(), (await owner.records()).business);
	const page = await openPhone(owner, { now: Date.now });
	await expectSynced(page);
	await page.context().setOffline(true);
	expect(await sell(page, ["Pork bao"])).toBe("B1");

	await page.clock.setSystemTime(Date.now() + 3 * DAY);
	await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	const question = sheet(page, "What is today's date?");
	await pickDay(page, "Date", today);
	await button(question, "Use this date").click();
	expect(await sell(page, ["Pork bao"])).toBe("B2");
	await goTo(page, "Home");
	await expectDashboard(page, { sales: "$9.00" });
});
