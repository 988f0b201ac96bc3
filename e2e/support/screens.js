/** Ways round the app that every browser test uses. */
import { expect } from "@playwright/test";
import { codeSentTo, forgetRates, newEmail } from "../../dev/harness/actors.js";
import { untilStored } from "./writes.js";

const exactly = (name) => ({ name, exact: typeof name === "string" });

export const button = (scope, name) => scope.getByRole("button", exactly(name));
export const field = (scope, name) => scope.getByRole("textbox", exactly(name));
export const tab = (scope, name) => scope.getByRole("tab", exactly(name));
export const sheet = (page, name) => page.getByRole("dialog", exactly(name));

/** A button that says more than its title, such as a list's row. */
export const row = (scope, title) =>
	scope
		.getByRole("button")
		.filter({ has: (scope.page?.() ?? scope).getByText(title, { exact: true }) });

export const badge = (page) => button(page, /^Sync: /);

/** Text on the screen that is showing. Tabs and screens underneath stay in the page. */
export const text = (scope, words) =>
	scope
		.getByText(words, { exact: typeof words === "string" })
		.locator("xpath=self::*[not(ancestor::*[@aria-hidden='true'])]")
		.filter({ visible: true });

export const closeSheet = (page, title) => button(sheet(page, title), "Close").click();

export async function fillIn(scope, values) {
	for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}

/** Enters a day or a time in the picker that is open. */
export async function answerPicker(page, value) {
	const input = page.locator("input:is([type=date], [type=time])");
	await input.fill(value);
	await button(page.getByRole("dialog").filter({ has: input }), "Done").click();
	await expect(input).toBeHidden();
}

/** Goes back to the tabs, opens one, and then taps each of `buttons` in turn. */
export async function goTo(page, tabName, ...buttons) {
	await untilStored(page);
	const back = button(page, "Back");
	await expect(async () => {
		if (await back.isVisible()) await back.click({ timeout: 1000 });
		expect(await badge(page).isVisible()).toBe(true);
	}).toPass({ intervals: [50], timeout: 15_000 });
	await tab(page, tabName).last().click();
	for (const name of buttons) await button(page, name).or(row(page, name)).click();
}

export async function signInAs(page, server, email) {
	await forgetRates(server);
	await field(page, "Email").fill(email);
	await button(page, "Send code").click();
	await field(page, "Six-digit code").waitFor();
	await field(page, "Six-digit code").fill(codeSentTo(server, email));
	await button(page, "Sign in").click();
}

/** Signs up as a new owner through the screens, skips the menu scan, and returns their email. */
export async function startBusiness(page, server, { skipScan = true } = {}) {
	const email = newEmail();
	await signInAs(page, server, email);
	await fillIn(page, { "Business name": "Night Owl", "Your name": "Ana" });
	await button(page, "Create business").click();
	if (!skipScan) return email;
	await button(page, "Skip").click();
	await expect(badge(page)).toBeVisible();
	return email;
}

export async function expectBadge(page, label) {
	await untilStored(page);
	await expect(badge(page)).toHaveAccessibleName(`Sync: ${label}`);
}

export const expectSynced = (page) => expectBadge(page, "Synced");

/** Cuts a phone off from the server alone, so that it can still restart. Returns the undoing. */
export async function cutOffServer(page, server) {
	const calls = `${server.url}/**`;
	await page.route(calls, (route) => route.abort());
	return () => page.unroute(calls);
}
