/** Getting in, More, and the header's sheet and screen, with work in every state of sending. */
import { DAY } from "@awning/core/base/days.js";
import { codeSentTo, forgetRates, hire, newEmail } from "../../dev/harness/actors.js";
import { openTeaStall } from "../../server/tests/support/teaStall.js";
import {
	badge,
	button,
	expectSynced,
	field,
	fillIn,
	goTo,
	tab,
	sheet,
	text,
} from "../support/screens.js";
import { sell } from "../support/selling.js";
import { fillExpense, save } from "../support/supply.js";
import { holdCalls, visitSheet } from "../support/tours.js";

async function tourSignIn(page, visit, server) {
	const email = newEmail();
	await field(page, "Email").waitFor();
	await visit("sign-in", page);
	await forgetRates(server);
	await field(page, "Email").fill(email);
	await button(page, "Send code").click();
	await field(page, "Six-digit code").fill("12");
	await button(page, "Sign in").click();
	await visit("code", page);
	await field(page, "Six-digit code").fill(codeSentTo(server, email));
	await button(page, "Sign in").click();

	await tab(page, "Join a team").click();
	await visit("join", page);
	await tab(page, "New business").click();
	await visit("new-business", page);

	const failSync = await holdCalls(page, /\/sync\b/);
	await fillIn(page, { "Business name": "Night Owl", "Your name": "Ana" });
	await button(page, "Create business").click();
	await page.getByLabel("Loading your business").waitFor();
	await visit("first-sync", page);
	failSync();
	await button(page, "Try again").waitFor();
	await visit("first-sync-failed", page);
}

async function tourUnsent(visit, { server, openPhone }) {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const page = await openPhone(
		await hire(server, owner, { rights: { sales: true, expenses: true } }),
	);
	await expectSynced(page);
	await page.context().setOffline(true);
	await sell(page, ["Tea"]);
	await save(await fillExpense(page, "38", "Stall fee"));
	await goTo(page, "More");
	await visit("more-staff", page);
	await badge(page).click();
	await visit("sync-waiting", page);

	const { id, name } = (await owner.records()).all("member").find((one) => one.name === "Ben");
	await owner.http.put(`/members/${id}`, { name, rights: { inventory: true }, assignments: [] });
	await page.context().setOffline(false);
	await button(page, "Dismiss all").waitFor();
	await visit("sync-turned-down", page);
}

async function tourPlaceAndDay(visit, { server, openPhone }) {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const ben = await hire(server, owner);
	const page = await openPhone(ben, { now: Date.now });
	const assignments = [{ locationId: await owner.addLocation("Pier") }];
	const moved = { name: "Ben", rights: { sales: true }, assignments };
	await owner.http.put(`/members/${ben.account.memberId}`, moved);
	await sheet(page, "Where are you working?").waitFor();
	await visit("which-location", page);
	await button(page, "Close").click();

	await page.context().setOffline(true);
	await page.clock.setSystemTime(Date.now() + 3 * DAY);
	await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	await button(page, "Use this date").waitFor();
	await visit("which-date", page);
}

export default async function tour(page, visit, tools) {
	await goTo(page, "More");
	await visit("more");
	await visitSheet(visit, "locations", button(page, /^Switch location/));
	await badge(page).click();
	await text(page, "Nothing waiting").waitFor();
	await visit("sync");
	await goTo(page, "More", "Expenses", "Add expense");
	await visitSheet(visit, "date-picker", button(page, /^Date: /));
	const secondTab = await page.context().newPage();
	await secondTab.goto(page.url());
	await button(secondTab, "Use it here").waitFor();
	await visit("second-tab", secondTab);
	await secondTab.close();
	await tourSignIn(await tools.openPhone(), visit, tools.server);
	await tourUnsent(visit, tools);
	await tourPlaceAndDay(visit, tools);
}
