/** Staff, from the invite to the removal. */
import { addDays, businessDay } from "@awning/core/base/days.js";
import { hire, newEmail } from "../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../server/tests/support/teaStall.js";
import { formatDay } from "../utils/format.js";
import { expectDashboard } from "./support/dashboard.js";
import { readShared } from "./support/files.js";
import { expect, test } from "./support/fixtures.js";
import { toggle } from "./support/menu.js";
import {
	answerPicker,
	button,
	expectBadge,
	expectSynced,
	field,
	fillIn,
	goTo,
	row,
	signInAs,
	tab,
	text,
} from "./support/screens.js";
import { sell, tile } from "./support/selling.js";
import { storedPairs } from "./support/storage.js";
import { answer, signOut } from "./support/team.js";

const CODE = /^\w{4}-\w{4}-\w{4}$/;
const storedText = async (page) => (await storedPairs(page)).join();

test("a helper joins by link, sells, loses a right and is removed with two sales unsent, which the owner accepts", async ({
	openPhone,
	server,
}) => {
	const stall = await openTeaStall(server, { plan: "multiStall" });
	const owner = await openPhone(stall);
	const email = newEmail();
	await goTo(owner, "More", "Staff", "Invite staff");
	await fillIn(owner, { "Display name": "Ben", Email: email });
	await toggle(owner, "Inventory").click();
	await button(owner, "Send invite").click();
	await expect(text(owner, `Emailed to ${email}.`)).toBeVisible();
	await button(owner, "Done").click();
	await expect(row(owner, "Ben")).toContainText("Invited");

	const [link] = server.inbox.find(({ to }) => to === email).text.match(/^http\S+$/m);
	const phone = await openPhone(null, { path: `/app/${new URL(link).search}` });
	await signInAs(phone, server, email);
	await button(phone, "Join").click();
	await expect(tile(phone, "Tea")).toBeVisible();
	await sell(phone, ["Tea"]);
	await expectDashboard(owner, { sales: "$3.00" });

	expect(await storedText(phone)).toContain("0.4321");
	await goTo(owner, "More", "Staff", "Ben");
	await toggle(owner, "Inventory").click();
	await button(owner, "Save").click();
	await expect(tab(phone, "Stock")).toBeHidden();
	await expect.poll(() => storedText(phone)).not.toContain("0.4321");

	await phone.context().setOffline(true);
	await sell(phone, ["Tea", "Tea"]);
	await sell(phone, ["Tea"]);
	await expectBadge(phone, "2 pending");
	await goTo(owner, "More", "Staff", "Ben", "Remove from the team");
	await answer(owner, "Remove Ben?", "Remove");
	await expect(text(owner, "Just you so far")).toBeVisible();
	await phone.context().setOffline(false);
	await expect(text(phone, "You are no longer on the team at Night Owl.")).toBeVisible();

	await expectDashboard(owner, { sales: "$3.00" });
	await button(owner, "Review held work").click();
	const held = owner.getByRole("group", { name: / by Ben$/ });
	await expect(held).toHaveText([/\$6\.00.*2 × Tea.*no longer on the team/, /\$3\.00.*1 × Tea/]);
	await button(owner, "Accept all").click();
	await expect(text(owner, "Nothing is waiting")).toBeVisible();
	await expectDashboard(owner, { sales: "$12.00" });
	expect(await stall.cups()).toBe("2");

	const next = await hire(server, stall, { name: "Mia", rights: { expenses: true } });
	const pushes = [];
	phone.on(
		"request",
		(call) => call.url().endsWith("/sync") && call.postData() && pushes.push(call),
	);
	await signInAs(phone, server, next.account.email);
	await expectSynced(phone);
	await expect(tab(phone, "Sell")).toBeHidden();
	await goTo(phone, "More", "Settings", "Sync");
	await expect(text(phone, "Nothing waiting")).toBeVisible();
	expect(pushes).toEqual([]);
});

test("a code is shared, replaced and used, and its holder is told when they are first on", async ({
	openPhone,
	server,
}) => {
	const stall = await openTeaStall(server, { plan: "foodOpsPro" });
	const today = businessDay(Date.now(), (await stall.records()).business);
	const firstDay = addDays(today, 3);
	const page = await openPhone(stall);
	await goTo(page, "More", "Staff", "Invite staff");
	await field(page, "Display name").fill("Mia");
	await button(page, "Send invite").click();
	await expect(text(page, /^Enter an email address/)).toBeVisible();
	await tab(page, "By code").click();
	await button(page, "First day: Any").click();
	await answerPicker(page, firstDay);
	await button(page, "Make code").click();
	const oldCode = await text(page, CODE).textContent();
	await expect(page.getByRole("img", { name: /^QR code/ })).toBeVisible();
	expect(await readShared(button(page, "Share"))).toContain(`/join?code=${oldCode}`);
	await button(page, "Done").click();

	await button(page, "Invite staff").click();
	await expect(text(page, "Food Ops Pro allows 1 staff account.")).toBeVisible();
	await answer(page, "Upgrade to Multi-Stall", "Close");
	await goTo(page, "More", "Staff", "Mia", "New code");
	const newCode = await text(page, CODE).textContent();
	await button(page, "Done").click();

	await signOut(page);
	await signInAs(page, server, newEmail());
	await tab(page, "Join a team").click();
	await field(page, "Invite code").fill(oldCode);
	await button(page, "Join").click();
	await expect(text(page, /^That invite isn't open/)).toBeVisible();
	await field(page, "Invite code").fill(newCode);
	await button(page, "Join").click();
	await expect(
		text(page, `You're next on ${formatDay(firstDay, today)}, at Main stall.`),
	).toBeVisible();
});

test("an expired invite says so and is cancelled, once there is a connection", async ({
	openPhone,
	server,
}) => {
	const stall = await openTeaStall(server, { plan: "foodOpsPro" });
	const { member } = await stall.http.post("/invites", {
		name: "Mia",
		rights: {},
		assignments: [],
	});
	await server.context.pool.query(
		"UPDATE members SET invite_expires_at = now() - interval '1 hour' WHERE id = $1",
		[member.id],
	);
	const page = await openPhone(stall);
	await goTo(page, "More", "Staff");
	await expect(row(page, "Mia")).toContainText("Invite expired");
	await expect(text(page, "0 of 1 staff account")).toBeVisible();
	await row(page, "Mia").click();
	await page.context().setOffline(true);
	await expect(text(page, "Connect to save changes here.")).toBeVisible();
	await expect(button(page, "Cancel invite")).toBeDisabled();
	await page.context().setOffline(false);
	await button(page, "Cancel invite").click();
	await answer(page, "Cancel Mia's invite?", "Cancel invite");
	await expect(text(page, "Just you so far")).toBeVisible();
});

test("held sales are accepted and dismissed one by one, with their later changes in view", async ({
	openPhone,
	server,
}) => {
	const stall = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, stall, { assignments: [] });
	const sales = ["B1", "B2"].map((number) => teaSale(staff, { number }));
	await staff.push([
		...sales,
		staff.command("order.method", { orderId: sales[0].id, payMethod: "bank" }),
	]);
	const page = await openPhone(stall);
	await goTo(page, "Home", "Review held work");
	const [first, second] = ["B1", "B2"].map((number) =>
		page.getByRole("group", { name: `${number} by Ben`, exact: true }),
	);
	await expect(first).toContainText("Payment corrected to Bank");
	await expect(first).toContainText("Ben isn't assigned to this location on this day.");
	const heldBack = [];
	await page.route(`${server.url}/held-sales/accept`, (route) => void heldBack.push(route));
	await button(first, "Accept").click();
	await expect.poll(() => heldBack.length).toBe(1);
	await expect(button(second, "Dismiss")).toBeDisabled();
	await heldBack[0].continue();
	await expect(first).toBeHidden();
	await button(second, "Dismiss").click();
	await answer(page, "Dismiss this sale?", "Dismiss");
	await expect(text(page, "Nothing is waiting")).toBeVisible();
	await expectDashboard(page, { sales: "$3.00" });
});

test("an invite's mistyped address is corrected, and the invite goes there", async ({
	openPhone,
	server,
}) => {
	const stall = await openTeaStall(server, { plan: "foodOpsPro" });
	const email = newEmail();
	await stall.http.post("/invites", {
		name: "Mia",
		email: newEmail(),
		rights: {},
		assignments: [],
	});
	const page = await openPhone(stall);
	await goTo(page, "More", "Staff", "Mia");
	await field(page, "Email").fill(email);
	await button(page, "Save").click();
	await button(page, "Done").click();
	await expect(row(page, "Mia")).toBeVisible();
	expect(server.inbox[0]).toMatchObject({ to: email, subject: "Join Night Owl on Awning" });
});
