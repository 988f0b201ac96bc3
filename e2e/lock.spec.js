/** One phone, several hands: the lock, its PIN and the sellers' names. */
import { codeSentTo, hire } from "../dev/harness/actors.js";
import { openCounter } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import { enterPin, lockPhone } from "./support/lock.js";
import {
	button,
	closeSheet,
	cutOffServer,
	expectBadge,
	expectSynced,
	field,
	goTo,
	sheet,
	signInAs,
	tab,
	text,
} from "./support/screens.js";
import { choice, sell } from "./support/selling.js";
import { restart } from "./support/storage.js";

test("a locked phone sells offline under each seller's name, and a void needs the PIN", async ({
	openPhone,
	server,
}) => {
	const { owner, page, orders } = await openCounter({ openPhone, server }, { plan: "foodOpsPro" });
	const ben = await hire(server, owner);
	await goTo(page, "More", "Staff");
	await expect(text(page, "Ben")).toBeVisible();
	const reconnect = await cutOffServer(page, server);
	await lockPhone(page);
	await sell(page, ["Limeade"]);
	await choice(page, "Ben").click();
	await restart(page);
	const number = await sell(page, ["Pork bao"]);
	await expect(page.getByRole("tablist").last().getByRole("tab")).toContainText([
		"Sell",
		"Queue",
		"Today",
		"Unlock",
	]);
	await expect(tab(page, "More")).toBeHidden();

	await goTo(page, "Today", new RegExp(number), "Void order");
	await choice(page, "Not made").click();
	await field(page, "Reason").fill("Wrong dish");
	await button(page, "Void $4.50").click();
	await enterPin(page, "1111");
	await expect(text(page, "That isn't the PIN. Try again.")).toBeVisible();
	await closeSheet(page, "PIN needed");
	await expect(text(page, "That needs the PIN, so nothing was changed.")).toBeVisible();
	await button(page, "Void $4.50").click();
	await enterPin(page);
	await expect(button(page, /Undo void/)).toBeVisible();

	await goTo(page, "Sell");
	await expectBadge(page, "3 pending");
	await button(page, /^Sync: /).click();
	await expect(button(page, "Sync now")).toBeHidden();
	await reconnect();
	await enterPin(page);
	await button(page, "Sync now").click();
	await goTo(page, "Home");
	await expectSynced(page);
	expect(await orders()).toMatchObject([
		{ staffId: owner.account.memberId, voided: false },
		{ staffId: ben.account.memberId, rungById: owner.account.memberId, voided: true },
	]);
});

test("wrong PINs slow down, and signing in by email clears the PIN", async ({
	openPhone,
	server,
}) => {
	const { owner, page } = await openCounter({ openPhone, server });
	await lockPhone(page);
	await expect(page.getByRole("radiogroup", { name: "Who is selling" })).toBeHidden();
	await goTo(page, "Unlock");
	await enterPin(page, "1111".repeat(5));
	await expect(text(page, /^Try again in \d+ seconds\.$/)).toBeVisible();
	await restart(page);
	await sell(page, ["Limeade"]);
	await goTo(page, "Unlock");
	await expect(button(page, "2")).toBeDisabled();

	await button(page, "Forgot the PIN?").click();
	await button(page, "Send code").click();
	await field(page, "Six-digit code").waitFor();
	await field(page, "Six-digit code").fill(codeSentTo(server, owner.account.email));
	await button(page, "Clear the PIN").click();
	await expect(sheet(page, "Forgotten PIN")).toBeHidden();
	await sell(page, ["Limeade"]);
	await expectSynced(page);

	await lockPhone(page);
	await owner.http.post("/auth/sign-out-others");
	await signInAs(page, server, owner.account.email);
	await goTo(page, "More", "Lock to selling");
	await expect(button(page, "Choose a PIN and lock")).toBeVisible();
});
