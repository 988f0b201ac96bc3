/** Settings, signing out and deleting an account. */
import { hire, newEmail, signIn, signUp } from "../dev/harness/actors.js";
import { openTeaStall } from "../server/tests/support/teaStall.js";
import { expect, test } from "./support/fixtures.js";
import { pick } from "./support/menu.js";
import {
	answerPicker,
	button,
	expectBadge,
	expectSynced,
	field,
	goTo,
	row,
	signInAs,
	text,
} from "./support/screens.js";
import { sell } from "./support/selling.js";
import { restart, storedKeys } from "./support/storage.js";
import { answer, signOut } from "./support/team.js";

const tileOf = (page, name) => page.getByRole("radio", { name, exact: true });

async function confirmDeletion(page) {
	await expect(button(page, "Delete for good")).toBeDisabled();
	await field(page, "Type DELETE to confirm").fill("delete");
	await button(page, "Delete for good").click();
	await expect(text(page, "Your account was deleted")).toBeVisible();
	await expect(field(page, "Email")).toBeVisible();
}

test("every setting is saved, offline too, and the look survives a restart", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const page = await openPhone(owner);
	await goTo(page, "More", "Settings", "Ana");
	await field(page, "Display name").fill("Ana Cruz");
	await button(page, "Save").click();
	await expect(row(page, "Ana Cruz")).toBeVisible();

	await page.context().setOffline(true);
	const changes = {
		"Business name": (label) => field(page, label).fill("Early Bird"),
		Currency: (label) => pick(page, label, "EUR"),
		"Time zone": (label) => pick(page, label, "Netherlands"),
		"Daily goal": (label) => field(page, label).fill("250,5"),
		"Day start": async () => {
			await button(page, /^Day start: /).click();
			await answerPicker(page, "05:30");
		},
	};
	for (const [label, change] of Object.entries(changes)) {
		await row(page, label).click();
		await change(label);
		await answer(page, /^Change /, "Save");
	}
	await expect(row(page, "Daily goal")).toContainText("€250.50");
	await expect(row(page, "Delete account")).toBeDisabled();
	for (const name of ["Light", "Largest"]) await tileOf(page, name).click();
	await page.context().setOffline(false);
	await restart(page);
	await goTo(page, "Home");
	await expectSynced(page);
	expect((await owner.records()).business).toMatchObject({
		name: "Early Bird",
		currency: "EUR",
		timeZone: "Europe/Amsterdam",
		dayStart: "05:30",
		dailyGoal: "250.5",
	});
	await goTo(page, "More", "Settings");
	for (const name of ["Light", "Largest"]) await expect(tileOf(page, name)).toBeChecked();
});

test("staff see only their own settings, and a sale unsent at sign-out goes out on their return alone", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, owner);
	const sellers = async () => (await owner.records()).all("order").map(({ staffId }) => staffId);
	const page = await openPhone(staff);
	await page.context().setOffline(true);
	await sell(page, ["Tea"]);
	await expectBadge(page, "1 pending");
	await goTo(page, "More", "Settings");
	await expect(page.getByRole("button")).toHaveText([
		/./,
		/Printer/,
		/Language/,
		/Sync/,
		/Sign out/,
		/Sign out other phones/,
		/Privacy policy/,
		/Delete account/,
	]);
	await row(page, "Sign out").click();
	await answer(page, "1 change hasn't been sent", "Sign out anyway");
	await field(page, "Email").waitFor();
	await page.context().setOffline(false);

	await signInAs(page, server, owner.account.email);
	await expectSynced(page);
	await signOut(page);
	expect(await sellers()).toEqual([]);
	await signInAs(page, server, staff.account.email);
	await expectSynced(page);
	expect(await sellers()).toEqual([staff.account.memberId]);
});

test("an owner signs out their other phone, then deletes the account with its business", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server);
	const page = await openPhone(owner);
	const other = await openPhone(owner);
	await sell(page, ["Tea"]);
	await goTo(page, "More", "Settings", "Sign out other phones");
	await answer(page, "Sign out your other phones?", "Sign them out");
	await expect(text(other, "You were signed out. Sign in again.")).toBeVisible();
	await signInAs(other, server, owner.account.email);
	await goTo(other, "Sell");
	await row(page, "Delete account").click();
	await confirmDeletion(page);
	expect(await storedKeys(page, owner.account.userId)).toEqual([]);
	await expect(text(other, "This account was deleted.")).toBeVisible();
	await expect.poll(() => storedKeys(other, owner.account.userId)).toEqual([]);
	expect((await signIn(server, owner.account.email)).account.businessId).toBeNull();
});

test("someone with no business can delete their account", async ({ openPhone, server }) => {
	const page = await openPhone();
	const email = newEmail();
	await signInAs(page, server, email);
	await button(page, "Delete account").click();
	await confirmDeletion(page);
	const users = await server.context.pool.query("SELECT FROM users WHERE email = $1", [email]);
	expect(users.rowCount).toBe(0);
});
