/** In a browser, screens have addresses: reload, Back and links work, and get round no rule. */
import { hire, signUp } from "../dev/harness/actors.js";
import { addDemoMenu } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import { lockPhone } from "./support/lock.js";
import { button, field, goTo, sheet, signInAs, tab, text } from "./support/screens.js";
import { restart, storedPairs } from "./support/storage.js";

const urlOf = (path) => `${process.env.APP_URL}/app/${path}`;
const NOT_OPEN = "That page doesn't exist, or isn't open to you.";

async function typeAddress(page, path) {
	await storedPairs(page);
	await page.goto(urlOf(path));
}

test("a link outlasts sign-in and reload, and Back loses nothing", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const page = await openPhone(null, { path: "/app/product/pork-bao" });
	await signInAs(page, server, owner.account.email);
	await expect(field(page, "Name")).toHaveValue("Pork bao");
	await restart(page);
	await expect(field(page, "Name")).toHaveValue("Pork bao");

	await goTo(page, "More", "Menu", "Add product");
	await field(page, "Name").fill("Duck bao");
	await page.goBack();
	await button(page, "Keep editing").click();
	await expect(page).toHaveURL(/\/app\/product\b/);
	const question = page.waitForEvent("dialog");
	await page.evaluate(() => void setTimeout(() => location.reload()));
	await (await question).dismiss();
	await expect(field(page, "Name")).toHaveValue("Duck bao");
	await page.goBack();
	await button(page, "Discard").click();
	await expect(page).toHaveURL(urlOf("menu"));

	await goTo(page, "Stock", "Add item");
	const form = sheet(page, "New item");
	await field(form, "Name").fill("Duck");
	await page.goBack();
	await button(page, "Keep editing").click();
	await expect(field(form, "Name")).toHaveValue("Duck");
	await page.goBack();
	await button(page, "Discard").click();
	await expect(form).toBeHidden();
	await expect(page).toHaveURL(urlOf("stock"));
	await page.goBack();
	await expect(tab(page, "More")).toHaveAttribute("aria-selected", "true");

	await typeAddress(page, "location/gone");
	await button(page, "Go back").click();
	await expect(page).toHaveURL(urlOf("home"));

	await typeAddress(page, "member");
	await expect(text(page, "Unlock with Food Ops Pro")).toBeVisible();
	await expect(button(page, "Send invite")).toBeHidden();
});

test("an address opens nothing that rights or the lock close", async ({ openPhone, server }) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const staff = await openPhone(await hire(server, owner));
	for (const path of ["insights", "nowhere"]) {
		await typeAddress(staff, path);
		await expect(text(staff, NOT_OPEN)).toBeVisible();
		await expect(staff).toHaveURL(urlOf("sell"));
	}

	const page = await openPhone(owner);
	await lockPhone(page);
	await typeAddress(page, "home");
	await expect(text(page, NOT_OPEN)).toBeVisible();
	await expect(page).toHaveURL(urlOf("sell"));
	await typeAddress(page, "insights");
	await expect(text(page, "Unlock this phone")).toBeVisible();
	for (const key of ["2", "5", "9", "Backspace", "8", "0"]) await page.keyboard.press(key);
	await expect(tab(page, "Overview")).toBeVisible();
});
