/** Nothing that was recorded is dropped, and staff can't rewrite the cash-up. */
import { businessDay } from "@awning/core/base/days.js";
import { hire } from "../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../server/tests/support/teaStall.js";
import { expect, test } from "./support/fixtures.js";
import { enterCash, openOrder } from "./support/orders.js";
import { choosePhoto, expectPhoto, pauseResizing } from "./support/photos.js";
import { button, expectBadge, goTo, row, signInAs, text } from "./support/screens.js";
import { addToCart, choice, sell } from "./support/selling.js";
import { select } from "./support/stock.js";
import { fillExpense } from "./support/supply.js";

async function placeOf(owner) {
	const { business } = await owner.records();
	return { locationId: owner.locationId, day: businessDay(Date.now(), business) };
}

async function tapWhileResizing(page, label) {
	const form = page.getByRole("dialog");
	const resume = await pauseResizing(page);
	await choosePhoto(page, form);
	await button(form, label).click();
	await resume();
	await expect(form).toBeHidden();
}

test("a sale and an expense with slow photos, unsent at a sign-out before a removal, reach the owner whole", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner, { rights: { sales: true, expenses: true } });
	const phone = await openPhone(ben);
	await phone.context().setOffline(true);
	await addToCart(phone, "Tea");
	await button(phone, "Checkout").click();
	await choice(phone, "Wallet").click();
	await tapWhileResizing(phone, "Record payment");
	await fillExpense(phone, "80", "Transport");
	await tapWhileResizing(phone, "Save");
	await goTo(phone, "Sell");
	await expectBadge(phone, "4 pending");
	await goTo(phone, "More", "Settings", "Sign out");
	await button(phone.getByRole("dialog"), /^Sign out/).click();
	await owner.http.delete(`/members/${ben.account.memberId}`);
	await phone.context().setOffline(false);
	await signInAs(phone, server, ben.account.email);
	await expect(text(phone, /has gone to the owner of your former team/)).toBeVisible();

	const page = await openPhone(owner);
	await goTo(page, "Home", "Review held work");
	await expect(page.getByRole("group", { name: "Expense by Ben" })).toContainText(
		/-\$80\.00.*Transport/,
	);
	await button(page, "Accept all").click();
	await expect(text(page, "Nothing is waiting")).toBeVisible();
	await openOrder(page, /^[A-Z]1\b/);
	await expectPhoto(page, "Proof photo");
	await goTo(page, "More", "Expenses");
	await row(page, "Transport").last().click();
	await expectPhoto(page, "Receipt photo");
});

test("staff change only their own cash entries, a count stays balanced, and the owner sees the change", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	await owner.send("cash.record", { ...(await placeOf(owner)), kind: "float", amount: 100 });
	const phone = await openPhone(await hire(server, owner));
	await goTo(phone, "More", "Cash-up");
	await enterCash(button(phone, "Count cash"), "80");
	await enterCash(row(phone, "Cash count"), "100");
	await expect(button(phone, /float/i)).toHaveCount(0);
	await sell(phone, ["Tea"]);
	await goTo(phone, "More", "Cash-up");
	await expect(phone.getByRole("group", { name: "Cash box" })).toContainText(
		/\$103\.00.*Balanced.*Since then, \$3\.00 has come in/,
	);
	await button(phone, "Previous day").click();
	await expect(text(phone, "Only the owner can change an earlier day's cash-up.")).toBeVisible();
	await expect(button(phone, /Count cash|Pay out/)).toHaveCount(0);

	const page = await openPhone(owner);
	await goTo(page, "More", "Audit log");
	for (const words of ["Cash count corrected", /^Ben · /, "Was $80.00"]) {
		await expect(text(page, words)).toBeVisible();
	}
});

test("a deactivated location's orders, expenses and insights can still be read", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	await owner.apply([teaSale(owner, { number: "A7" })]);
	await owner.send("expense.save", {
		...(await placeOf(owner)),
		id: "gas",
		amount: 8,
		category: "other",
	});
	await owner.addLocation("Pier");
	await owner.http.put(`/locations/${owner.locationId}`, { name: "Old", active: false });
	await owner.setPlan("free");
	const page = await openPhone(owner);
	for (const [screen, words] of [
		["Orders", "A7"],
		["Expenses", "1 expense"],
	]) {
		await goTo(page, "More", screen);
		await select(page, "Location", "Old (deactivated)");
		await expect(text(page, words)).toBeVisible();
	}
	await expect(button(page, "Add expense")).toBeDisabled();
	await goTo(page, "More", "Insights", "Location: Pier");
	await text(page, "Old (deactivated)").click();
	await expect(text(page, "$3.00").first()).toBeVisible();
});
