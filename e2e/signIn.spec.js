/** Getting in: codes, a slow server, a new business and a restart without the server. */
import { codeSentTo, newEmail, signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import {
	button,
	cutOffServer,
	expectBadge,
	expectSynced,
	field,
	signInAs,
	startBusiness,
	text,
} from "./support/screens.js";
import { restart } from "./support/storage.js";

test("a wrong code says so, and the right one then works", async ({ openPhone, server }) => {
	const { account } = await signUp(server);
	const page = await openPhone();
	await field(page, "Email").fill(` ${account.email.toUpperCase()} `);
	await button(page, "Send code").click();
	await field(page, "Six-digit code").waitFor();
	const code = codeSentTo(server, account.email);
	await field(page, "Six-digit code").fill(code === "000000" ? "111111" : "000000");
	await button(page, "Sign in").click();
	await expect(text(page, /That code isn't right/)).toBeVisible();
	await field(page, "Six-digit code").fill(code);
	await button(page, "Sign in").click();
	await expectSynced(page);
});

test("a slow server shows a spinner, times out and can be tried again", async ({ openPhone }) => {
	const page = await openPhone();
	await page.route("**/auth/code", () => {}, { times: 1 });
	await field(page, "Email").fill(newEmail());
	await button(page, "Send code").click();
	await expect(button(page.locator("[aria-busy=true]"), "Send code")).toBeDisabled();
	await expect(text(page, /took too long/)).toBeVisible({ timeout: 30_000 });
	await button(page, "Try again").click();
	await expect(field(page, "Six-digit code")).toBeVisible();
});

test("a new business needs its names", async ({ openPhone, server }) => {
	const page = await openPhone();
	await signInAs(page, server, newEmail());
	await button(page, "Create business").click();
	await expect(text(page, "Enter a name.")).toHaveCount(2);
});

test("a signed-in app opens with the server down", async ({ openPhone, server }) => {
	const page = await openPhone();
	await startBusiness(page, server);
	await expectSynced(page);
	await cutOffServer(page, server);
	await restart(page);
	await expect(text(page, "Night Owl")).toBeVisible();
	await expectBadge(page, "Offline");
});
