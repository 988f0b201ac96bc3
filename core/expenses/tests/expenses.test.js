/** Expenses: their part in profit, their totals, editing, deleting, and Stall Pro's details. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../base/days.js";
import { setReader } from "../../language/messages.js";
import { asEdit } from "../../records/edits.js";
import { EXPENSE_CATEGORIES, totalExpenses } from "../expenses.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

function spender(settings) {
	const stall = createStall(settings);
	const fee = {
		id: "fee",
		locationId: "main",
		amount: 800,
		category: "stallFee",
		day: stall.today(),
	};
	return {
		...stall,
		spend: (changes, options) => stall.send("expense.save", { ...fee, ...changes }, options),
	};
}

test("sales 5,000, COGS 1,500, stall fee 800, a sack of flour 1,150: profit 2,700", () => {
	const stall = spender();
	stall.addItem("bun", { unitCost: 15 });
	stall.addProduct("bao", 50, { recipe: recipeOf({ bun: 1 }) });
	stall.sell([{ productId: "bao", unitPrice: 50, qty: 100 }]);
	stall.spend();
	stall.spend({ id: "flour", amount: 1150, category: "stockBought" });
	const { expenses, profit, cashOut } = stall.summary();
	assert.deepEqual([expenses, profit, cashOut], ["800", "2700", "1150"]);
});

test("stock that is bought in Spanish is cash out in Indonesian too", (context) => {
	context.after(() => setReader({ language: "en" }));
	const stall = spender();
	setReader({ language: "es" });
	const [category] = Object.entries(EXPENSE_CATEGORIES).find(
		([, name]) => name === "Compra de stock",
	);
	stall.spend({ category });
	setReader({ language: "id" });
	const { expenses, cashOut } = stall.summary();
	assert.deepEqual(
		[EXPENSE_CATEGORIES[stall.get("expense", "fee").category], expenses, cashOut],
		["Belanja stok", "0", "800"],
	);
});

test("totals are exact, largest first, and tell stock bought from the rest", () => {
	const expenses = [
		{ category: "transport", amount: "0.1" },
		{ category: "stockBought", amount: "9" },
		{ category: "transport", amount: "0.2" },
		{ category: "wages", amount: "10" },
	];
	assert.deepEqual(totalExpenses(expenses), {
		total: "19.3",
		offProfit: "10.3",
		cashOut: "9",
		categories: [
			{ category: "wages", amount: "10" },
			{ category: "stockBought", amount: "9" },
			{ category: "transport", amount: "0.3" },
		],
	});
});

test("an edit moves an expense between days and categories, and keeps who added it", () => {
	const stall = spender();
	const yesterday = addDays(stall.today(), -1);
	stall.addStaff("ben", { expenses: true });
	stall.spend({}, { memberId: "ben" });
	stall.spend({ amount: "12,50", category: "transport", day: yesterday });
	assert.equal(stall.summary(stall.today()).expenses, "0");
	assert.deepEqual(stall.summary(yesterday).expensesByCategory, { transport: "12.5" });
	assert.equal(stall.get("expense", "fee").memberId, "ben");
});

test("deleting an expense gives the profit back, once", () => {
	const stall = spender();
	stall.spend();
	stall.spend({ id: "gas", amount: 40, category: "utilities" });
	stall.send("expense.delete", { id: "fee" });
	assert.throws(() => stall.send("expense.delete", { id: "fee" }), { code: "missing" });
	assert.deepEqual([stall.get("expense", "fee"), stall.summary().profit], [undefined, "-40"]);
});

test("a supplier and a receipt need Stall Pro", () => {
	const stall = spender({ plan: "free" });
	for (const details of [{ supplier: "Council" }, { receiptPhotoId: "photo" }]) {
		assert.throws(() => stall.spend(details), {
			details: { feature: "expenseDetails", plan: "stallPro" },
		});
	}
	stall.spend({ note: "Pitch 14" });
	assert.equal(stall.get("expense", "fee").note, "Pitch 14");
});

test("after a downgrade, an expense keeps or drops its details but gets no new ones", () => {
	const stall = spender({ plan: "stallPro" });
	const details = { supplier: "Council", receiptPhotoId: "photo" };
	const saved = () =>
		["amount", "supplier", "receiptPhotoId"].map((key) => stall.get("expense", "fee")[key]);
	stall.spend(details);
	stall.change((draft) => draft.put("business", { ...draft.business, plan: "free" }));
	stall.spend({ ...details, amount: 850 });
	assert.deepEqual(saved(), ["850", "Council", "photo"]);
	assert.throws(() => stall.spend({ ...details, supplier: "Mall" }), { code: "plan" });
	assert.throws(() => stall.spend({ ...details, receiptPhotoId: "other" }), { code: "plan" });
	stall.spend({ ...details, receiptPhotoId: null });
	assert.deepEqual(saved(), ["800", "Council", null]);
});

test("a bad amount, category, day, location or right is refused", () => {
	const stall = spender();
	for (const amount of [0, -5, "0.004", "", "1,150"]) {
		assert.throws(() => stall.spend({ amount }), { details: { field: "amount" } });
	}
	assert.throws(() => stall.spend({ category: null }), { message: "Choose a category." });
	assert.throws(() => stall.spend({ day: addDays(stall.today(), 1) }), {
		details: { field: "day" },
	});
	stall.spend();
	stall.addLocation("pier");
	assert.throws(() => stall.spend({ locationId: "pier" }), { code: "conflict" });
	stall.addStaff("ben", { sales: true, inventory: true });
	assert.throws(() => stall.spend({ amount: 1 }, { memberId: "ben" }), { code: "forbidden" });
	assert.equal(stall.summary().expenses, "800");
});

test("a fee can be dated ahead on an event's day, and counts on that day", () => {
	const stall = createStall();
	const dates = { startDate: "2027-01-16", endDate: "2027-01-17" };
	stall.send("event.save", { id: "fair", name: "Fair", locationId: "main", ...dates });
	const fee = { id: "fee", locationId: "main", amount: 80, category: "stallFee" };
	assert.throws(() => stall.send("expense.save", { ...fee, day: "2027-01-18" }), /a coming event/);
	stall.send("expense.save", { ...fee, day: "2027-01-16" });
	assert.deepEqual(
		[stall.summary(stall.today()).expenses, stall.summary("2027-01-16").expenses],
		["0", "80"],
	);
});

test("a stale form keeps another phone's amount, and doesn't bring a deleted expense back", () => {
	const stall = spender();
	stall.spend();
	const opened = stall.get("expense", "fee");
	const edit = (changes) =>
		stall.send("expense.save", asEdit(opened, opened, { ...opened, ...changes }));
	edit({ amount: "900" });
	edit({ note: "Corner pitch" });
	const { amount, note } = stall.get("expense", "fee");
	assert.deepEqual([amount, note, stall.summary().expenses], ["900", "Corner pitch", "900"]);
	stall.send("expense.delete", { id: "fee" });
	assert.throws(() => edit({ note: "Back row" }), /That expense was deleted/);
	assert.deepEqual([stall.get("expense", "fee"), stall.summary().expenses], [undefined, "0"]);
});
