/** What each export holds. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { OFF_MENU } from "../../catalogue/products.js";
import { withMarketCosts } from "../../events/marketCosts.js";
import { setReader, t } from "../../language/messages.js";
import { summarize } from "../../reports/summary.js";
import { EXPORTS, writeExport } from "../csv/exports.js";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";
import { previewItems } from "../preview.js";
import { createStall, recipeOf, saleOf } from "../../../dev/harness/stall.js";

const stall = createStall();
stall.addItem("cup", { unitCost: "0.25", stock: 10 });
stall.addProduct("tea", 3, {
	name: "=1+1",
	recipe: recipeOf({ cup: 1 }),
	variants: [{ id: "large", name: "Large", priceDelta: 1 }],
	modifierGroups: [
		{
			id: "extras",
			name: "Extras",
			min: 0,
			max: 1,
			options: [{ id: "spare", name: "Spare cup", price: "0.5", itemId: "cup", qty: 1 }],
		},
	],
});
const order = stall.sell([{ productId: "tea", name: "=1+1", unitPrice: 3, qty: 3 }], {
	number: "A1",
	discount: { type: "percent", value: 10 },
});
const refund = { lines: [{ index: 0, qty: 1 }], method: "cash", reason: "Cold", made: false };
stall.send("order.refund", { orderId: order.id, ...refund });
for (const entry of [
	{ kind: "float", amount: 20 },
	{ kind: "paidOut", amount: 2, note: "Ice" },
	{ kind: "count", amount: 23 },
]) {
	stall.send("cash.record", { locationId: "main", day: stall.today(), ...entry });
}
const bought = {
	locationId: "main",
	supplier: "Metro",
	lines: [{ itemId: "cup", qty: 4, total: 1 }],
};
stall.send("purchase.undo", { id: stall.send("purchase.record", bought) });
stall.send("purchase.record", bought);
stall.send("event.save", {
	id: "fair",
	name: "Fair",
	locationId: "main",
	startDate: "2027-01-16",
	endDate: "2027-01-17",
	fee: 40,
	shifts: [{ memberId: "owner", date: "2027-01-16" }],
});
const fee = { id: "fee", locationId: "main", amount: 8, category: "stallFee", note: "@gate, paid" };
stall.send("expense.save", { ...fee, day: stall.today() });

const records = stall.records();

const bazaar = createStall();
const partPaid = saleOf("main", [{ productId: "tea", unitPrice: 3, qty: 2 }], {
	customer: "=Jo",
	payments: [{ kind: "cash", amount: 1 }],
});
bazaar.send("order.sell", { ...partPaid, number: "A2", payLater: true });
bazaar.send("preOrder.take", { ...partPaid, pickupAt: Date.parse("2027-01-16T15:00Z") });
const PRE_ORDER =
	'2027-01-09,"\'=Jo",2027-01-16,15:00,2 × tea,6,1,Cash,0,0,USD,Open,,Main stall,Ana,';

function textOf(name) {
	const source = /owed|pre-orders/.test(name) ? bazaar.records() : records;
	const { kind, andKind } = EXPORTS[name];
	const list = [kind, andKind].filter(Boolean).flatMap((one) => source.all(one));
	return finish(writeExport(name, list, source));
}

const LINES = {
	sales: ['2027-01-09,"\'=1+1",2,5.4,,0.5,Main stall'],
	orders: [
		'2027-01-09,12:00,A1,"\'=1+1",,,3,3,0.9,8.1,2.7,5.4,USD,Cash,Queued,Main stall,Ana,,,2027-01-09 12:00 UTC,2027-01-09,Cash,,,0,5.4,0,0,0,,0,0,,,,,,,,',
	],
	owed: ['"\'=Jo",2027-01-09,A2,2 × tea,6,5,0,USD,Main stall,'],
	"pre-orders": [PRE_ORDER],
	"open-pre-orders": [PRE_ORDER],
	expenses: ['2027-01-09,Stall fee,8,,"\'@gate, paid",Main stall,Ana'],
	menu: ['"\'=1+1",3,,,,no,,no,no,', '"\'=1+1",4,,Large,,no,,no,no,'],
	payments: [
		"2027-01-09,12:00,A1,Sale,Cash,Cash,8.1,0,0,8.1,0,8.1,,USD,,,,Main stall,Ana",
		"2027-01-09,12:00,A1,Refund,Cash,Cash,-2.7,0,0,-2.7,0,-2.7,,USD,,,,Main stall,Ana",
	],
	"cash-ups": ["2027-01-09,Main stall,20,8.1,0,0,0,2.7,0,2,23.4,23,0,-0.4,Ana,Paid out 2: Ice"],
	purchases: ["2027-01-09,12:00,Metro,cup,4,pc,1,0.25,Main stall,Ana"],
	options: ['"\'=1+1",,Extras,0,1,Spare cup,0.5,no,cup,1,pc'],
	events: ["Fair,Main stall,2027-01-16,2027-01-17,,40,,,,2027-01-16 Ana"],
	ingredients: ["cup,0.25,1,pc,12,,pc,Ingredient,Main stall"],
	recipes: ['"\'=1+1",cup,1,pc,1,,,Product,Ingredient'],
	stock: ["cup,Ingredient,12,pc,0.25,3,,Main stall"],
	movements: [
		"2027-01-09,12:00,cup,10,pc,Adjustment,Opening stock,,Main stall,Ana",
		"2027-01-09,12:00,cup,-3,pc,Sale,,,Main stall,Ana",
		"2027-01-09,12:00,cup,1,pc,Sale,Undone,Cold,Main stall,Ana",
		"2027-01-09,12:00,cup,4,pc,Purchase,,,Main stall,Ana",
		"2027-01-09,12:00,cup,-4,pc,Purchase,Undone,,Main stall,Ana",
		"2027-01-09,12:00,cup,4,pc,Purchase,,,Main stall,Ana",
	],
};

for (const name of Object.keys(EXPORTS)) {
	test(`the ${name} export`, () => {
		assert.deepEqual(textOf(name).split("\r\n").slice(1, -1), LINES[name]);
		assert.equal(finish(writeExport(name, [], records)), null);
	});
}

test("every export is the same on a phone in another language", (context) => {
	const names = Object.keys(EXPORTS);
	const english = names.map(textOf);
	context.after(() => setReader({ language: "en" }));
	setReader({ language: "pt" });
	assert.deepEqual(names.map(textOf), english);
	assert.equal(t("common.sales"), "Vendas");
});

test("the stock export gives no value to stock below 0, and no quantity to what isn't counted", () => {
	const baker = createStall();
	baker.addItem("loaf", { kind: "finished", unitCost: 1 });
	baker.addProduct("bread", 8, { itemId: "loaf" });
	baker.addProduct("jam", 8);
	baker.send("product.cost", { productId: "jam", unitCost: 2 });
	baker.sell(["bread", "jam"].map((productId) => ({ productId, unitPrice: 8, qty: 3 })));
	const text = finish(writeExport("stock", baker.records().all("item"), baker.records()));
	assert.deepEqual(text.split("\r\n").slice(1, -1).sort(), [
		"jam,Finished,,pc,2,0,,Main stall",
		"loaf,Finished,-3,pc,1,0,,Main stall",
	]);
});

test("importing the menu's export changes nothing", () => {
	const { rows } = finish(readImport(finish(readTable(new TextEncoder().encode(textOf("menu"))))));
	const { matches } = finish(previewItems(records, rows));
	assert.deepEqual(
		matches.map(({ outcome }) => outcome),
		["unchanged"],
	);
});

test("the expenses file adds up to Insights' expenses, with what a market's terms cost", () => {
	const van = createStall();
	const day = van.today();
	const shifts = [{ memberId: "owner", date: day }];
	const terms = { fee: 30, commissionPercent: 10, hourlyPay: 12, hours: 4, shifts };
	van.send("event.save", {
		id: "lane",
		name: "Lane",
		locationId: "main",
		startDate: day,
		endDate: day,
		...terms,
	});
	van.send("expense.save", { ...fee, day, amount: 20, note: "Deposit" });
	van.sell([{ productId: OFF_MENU.id, offMenu: true, unitPrice: 50 }]);
	const totals = withMarketCosts(van.records(), van.records().all("dayTotal"), day);
	const linesOf = (name, list) =>
		finish(writeExport(name, list, van.records()))
			.trim()
			.split("\r\n")
			.slice(1);
	assert.deepEqual(linesOf("expenses", [...van.records().all("expense"), ...totals]), [
		"2027-01-09,Stall fee,20,,Deposit,Main stall,Ana",
		"2027-01-09,Stall fee,15,,Lane,Main stall,",
		"2027-01-09,Wages,48,,Lane,Main stall,",
	]);
	assert.equal(summarize(totals, "USD").expenses, "83");
	assert.deepEqual(linesOf("sales", totals), ["2027-01-09,Other amount,1,50,,,Main stall"]);
});
