/** Locations, and moving between plans. */
import { hire, signUp } from "../dev/harness/actors.js";
import { openTeaStall } from "../server/tests/support/teaStall.js";
import { expect, test } from "./support/fixtures.js";
import { toggle } from "./support/menu.js";
import { button, field, goTo, row, sheet, text } from "./support/screens.js";
import { choice, tile } from "./support/selling.js";
import { answer } from "./support/team.js";
import { withLastingUndo } from "./support/toasts.js";

async function nameLocation(page, name) {
	await field(page, "Name").fill(name);
	await button(page, "Save location").click();
	await expect(field(page, "Name")).toBeHidden();
}

async function switchTo(page, location) {
	await goTo(page, "Sell", /^Switch location/);
	await choice(sheet(page, "Switch location"), location).click();
}

const expectPlan = (page, name) =>
	expect(page.getByRole("group", { name, exact: true })).toContainText("Current");

const setStoreTo = (page, outcome) =>
	page.evaluate((next) => (globalThis.AWNING_BILLING_OUTCOME = next), outcome);

test("acceptance 11: on Multi-Stall with 3 locations, a 4th is blocked with a limit message", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const page = await openPhone(owner);
	await goTo(page, "More", "Locations", "Add location");
	await answer(page, "Upgrade to Multi-Stall", "Get Multi-Stall");
	for (const name of ["Pier", "Park"]) {
		await button(page, "Add location").click();
		await nameLocation(page, name);
	}
	await expect(text(page, "3 of 3 locations")).toBeVisible();
	await button(page, "Add location").click();
	await expect(
		text(page, "Multi-Stall allows 3 locations, and you have reached that limit."),
	).toBeVisible();
	await expect(sheet(page, "New location")).toBeHidden();
	await expect(owner.addLocation("Fair")).rejects.toMatchObject({ code: "limit" });
});

test("a stall is renamed, has its own price and products, and is deactivated and reopened", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	await owner.addLocation("Pier");
	await owner.send("product.save", { id: "bun", name: "Bun", basePrice: 2 });
	const page = await openPhone(owner);
	await goTo(page, "More", "Locations", "Pier", "Rename");
	await nameLocation(page, "Harbour");
	await toggle(page, "Bun").click();
	await withLastingUndo(page, async () => {
		await button(page, "All on").click();
		await expect(toggle(page, "Bun")).toBeChecked();
		await button(page, "Undo").click();
	});
	await row(page, "Prices here").click();
	await row(page, "Tea").click();
	await toggle(page, "Prices per location").click();
	await field(page, "Price at Harbour").fill("3,75");
	await button(page, "Save").click();
	await expect(row(page, "Tea")).toContainText("Usually $3.00");

	await switchTo(page, "Harbour");
	await expect(tile(page, "Tea")).toContainText("$3.75");
	await expect(tile(page, "Bun")).toBeHidden();
	await goTo(page, "More", "Locations", "Harbour", "Deactivate");
	await answer(page, "Deactivate Harbour?", "Deactivate");
	await expect(row(page, "Reopen")).toBeVisible();
	await goTo(page, "Sell");
	await expect(tile(page, "Tea")).toContainText("$3.00");
	await expect(tile(page, "Bun")).toBeVisible();
	await goTo(page, "More", "Locations", "Harbour", "Reopen");
	await expect(row(page, "Deactivate")).toBeVisible();
});

test("a cancelled or failed purchase changes nothing, and Restore brings back a paid plan", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const page = await openPhone(owner);
	await goTo(page, "More", "Plan", "Restore purchase");
	await expect(text(page, "No purchase to restore. Your plan is unchanged.")).toBeVisible();
	const refusals = { cancel: "Purchase cancelled.", fail: "The store couldn't take the payment." };
	for (const [outcome, message] of Object.entries(refusals)) {
		await setStoreTo(page, outcome);
		await button(page, "Get Stall Pro").click();
		await expect(text(page, `${message} Your plan is unchanged.`)).toBeVisible();
		expect(await owner.http.get("/plan")).toEqual({ plan: "free" });
	}
	await setStoreTo(page, "grant");
	await button(page, "Get Stall Pro").click();
	await expectPlan(page, "Stall Pro");
	await owner.setPlan("free");
	await expectPlan(page, "Free");
	await button(page, "Restore purchase").click();
	await expectPlan(page, "Stall Pro");
});

test("a downgrade is explained first, and the owner then picks what stays in use", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const locationId = await owner.addLocation("Pier");
	await hire(server, owner);
	const mia = await openPhone(
		await hire(server, owner, { name: "Mia", assignments: [{ locationId }] }),
	);
	const page = await openPhone(owner);
	await goTo(page, "More", "Plan", "Move down to Food Ops Pro");
	const explanation = sheet(page, "Move down to Food Ops Pro?");
	await expect(explanation).toContainText(/Read-only: Pier, Mia.*Prices per location/);
	await button(explanation, "Move down").click();
	await expect(text(mia, /read-only on the current plan/)).toBeVisible();

	await button(page, "Choose which stay in use").click();
	for (const name of ["Pier", "Mia"]) await choice(page, name).click();
	await button(page, "Save choice").click();
	await expect(text(page, "Read-only: Main stall, Ben")).toBeVisible();
	await expect(text(mia, /read-only on the current plan/)).toBeHidden();
	await goTo(page, "More", "Staff");
	await expect(row(page, "Ben")).toContainText("Read-only");
});
