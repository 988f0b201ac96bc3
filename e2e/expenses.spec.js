/** Expenses: receipts, totals, editing and deleting, offline and after a downgrade. */
import { hire, signUp } from "../dev/harness/actors.js";
import { expectDashboard, expectFigures } from "./support/dashboard.js";
import { addEvent, calendarOf, pickDay } from "./support/events.js";
import { expect, test } from "./support/fixtures.js";
import { choosePhoto, expectPhoto } from "./support/photos.js";
import { button, expectSynced, field, fillIn, goTo, sheet, text } from "./support/screens.js";
import { select } from "./support/stock.js";
import { expectTexts, fillExpense, save } from "./support/supply.js";

async function openExpense(page, words) {
	await button(page, words).click();
	return sheet(page, "Edit expense");
}

async function deleteExpense(page, words) {
	await button(await openExpense(page, words), "Delete").click();
	await button(page, "Delete expense").click();
}

test("an expense with a receipt taken offline reaches the owner, who edits and deletes it", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner, { rights: { sales: true, expenses: true } });
	const day = await calendarOf(owner);
	await addEvent(owner, "Lantern Fair", [0, 1], {
		shifts: [{ memberId: ben.account.memberId, date: day(0) }],
	});

	const staffPhone = await openPhone(ben);
	await staffPhone.context().setOffline(true);
	const fee = await fillExpense(staffPhone, "80,50", "Stall fee");
	await expectTexts(fee, "Falls in Lantern Fair.");
	await fillIn(fee, { Note: "Pitch 14", Supplier: "Council" });
	await choosePhoto(staffPhone, fee);
	await expectPhoto(fee, "Receipt photo");
	await save(fee);
	await expectTexts(button(staffPhone, /Council · Pitch 14/), "$80.50", "Lantern Fair", "Receipt");
	const flour = await fillExpense(staffPhone, "1150", "Stock bought");
	await expectTexts(flour, /^Shows as cash out beside profit/);
	await save(flour);
	await expectFigures(staffPhone, { Spent: "$1,230.50" });
	await expectTexts(staffPhone, "$80.50 of it comes off profit");
	await staffPhone.context().setOffline(false);
	await goTo(staffPhone, "More");
	await expectSynced(staffPhone);

	const page = await openPhone(owner);
	await expectDashboard(page, { expenses: "$80.50", profit: "-$80.50" });
	await goTo(page, "More", "Expenses", "Stall fee: $80.50");
	await expect(button(page, "Stock bought Lantern Fair $1,150.00")).toBeHidden();
	const form = await openExpense(page, /Pitch 14/);
	await expectTexts(form, "Main stall · Added by Ben");
	await expectPhoto(form, "Receipt photo");
	await field(form, "Amount").fill("95");
	await select(form, "Category", "Transport");
	await pickDay(page, "Date", day(-1));
	await expect(text(form, "Falls in Lantern Fair.")).toBeHidden();
	await save(form);
	await expect(button(page, "Transport: $95.00")).toBeVisible();
	await expect(button(page, "Stock bought Lantern Fair $1,150.00")).toBeVisible();
	await expectFigures(page, { Spent: "$1,245.00" });

	await deleteExpense(page, /Pitch 14/);
	await expectFigures(page, { Spent: "$1,150.00" });
	await goTo(staffPhone, "More", "Expenses");
	await expectFigures(staffPhone, { Spent: "$1,150.00" });
});

test("expenses older than the phone's history are edited and deleted offline", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "stallPro" });
	const day = await calendarOf(owner);
	const old = { locationId: owner.locationId, category: "transport", day: day(-45) };
	await owner.send("expense.save", { ...old, id: "van", note: "Van hire", amount: 60 });
	await owner.send("expense.save", { ...old, id: "taxi", note: "Taxi", amount: 15 });
	const page = await openPhone(owner);
	await goTo(page, "More", "Expenses");
	await expectTexts(page, "No expenses in these days");
	await page.getByRole("radio", { name: "Dates" }).click();
	await pickDay(page, "From", day(-60));
	await expectFigures(page, { Spent: "$75.00" });

	await page.context().setOffline(true);
	const form = await openExpense(page, /Van hire/);
	await field(form, "Amount").fill("70");
	await save(form);
	await deleteExpense(page, /Taxi/);
	await expectFigures(page, { Spent: "$70.00" });

	const reread = page.waitForResponse(
		(response) => response.url().includes("/expense") && response.request().method() === "GET",
	);
	await page.context().setOffline(false);
	expect((await (await reread).json()).records).toMatchObject([{ id: "van", amount: "70" }]);
	await expectFigures(page, { Spent: "$70.00" });
});

test("on Free, an expense is checked at its fields and keeps the supplier that it had", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "stallPro" });
	const day = await calendarOf(owner);
	const gas = { id: "gas", category: "utilities", amount: 20, supplier: "Flame Co", day: day(0) };
	await owner.send("expense.save", { ...gas, locationId: owner.locationId });
	await owner.setPlan("free");
	const page = await openPhone(owner);

	const form = await fillExpense(page, "0");
	for (const typed of ["0", "-4"]) {
		await field(form, "Amount").fill(typed);
		await button(form, "Save").click();
		await expectTexts(form, "Must be more than 0.", "Choose a category.");
	}
	await expectTexts(form, "Unlock with Stall Pro");
	await expect(field(form, "Supplier").or(button(form, "Choose photo"))).toHaveCount(0);
	await field(form, "Amount").fill("4");
	await select(form, "Category", "Supplies");
	await save(form);

	const kept = await openExpense(page, /Flame Co/);
	await field(kept, "Amount").fill("22");
	await save(kept);
	await expectFigures(page, { Spent: "$26.00" });
	await expect
		.poll(async () => (await owner.records()).get("expense", "gas"))
		.toMatchObject({ amount: "22", supplier: "Flame Co" });
});
