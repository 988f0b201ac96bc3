/** The list of what strangers may see, field by field. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";
import { dayBegins, HOUR, MINUTE } from "../../base/days.js";
import { publicMenu, publicQueue } from "../publicView.js";

const menuAt = (stall, locationId = "main") =>
	publicMenu(stall.records(), { locationId, day: stall.today() });

const queueOf = (stall, heardAt = stall.now()) =>
	publicQueue(stall.records(), "main", { now: stall.now(), heardAt });

const sell = (stall, number, details) =>
	stall.sell([{ productId: "Tea", unitPrice: 3 }], { number, ...details });

function openTeaBar() {
	const stall = createStall({ name: "Night Owl", timeZone: "UTC" });
	stall.addItem("leaf", { unitCost: "0.2", stock: 5, allergens: [] });
	stall.addItem("cream", { unitCost: "0.4", allergens: ["milk"] });
	stall.addProduct("Tea", 3, {
		category: "Drinks",
		recipe: recipeOf({ leaf: 1 }),
		variants: [
			{ id: "plain", name: "Plain", priceDelta: 0 },
			{ id: "rich", name: "Rich", priceDelta: "1.5", recipe: recipeOf({ leaf: 1, cream: 1 }) },
		],
		modifierGroups: [
			{
				id: "top",
				name: "Topping",
				min: 0,
				max: 1,
				options: [{ id: "nuts", name: "Nuts", price: "0.5" }],
			},
		],
	});
	return stall;
}

test("the menu has these fields and no others", () => {
	const stall = openTeaBar();
	const fair = { name: "Fair", startDate: "2027-01-16", endDate: "2027-01-17" };
	stall.send("event.save", { id: "fair", locationId: "main", fee: 40, dailyGoal: 900, ...fair });
	stall.send("event.save", {
		id: "past",
		locationId: "main",
		name: "Past",
		startDate: "2027-01-02",
		endDate: "2027-01-02",
	});
	const nuts = {
		name: "Nuts",
		price: "0.5",
		isSoldOut: false,
		allergens: { found: [], isChecked: false },
	};
	const tea = {
		name: "Tea",
		price: "3",
		weightUnit: null,
		photoId: null,
		isSoldOut: false,
		allergens: { found: ["milk"], isChecked: true },
		variants: [
			{ name: "Plain", price: "3", isSoldOut: false },
			{ name: "Rich", price: "4.5", isSoldOut: false },
		],
		groups: [{ name: "Topping", options: [nuts] }],
	};
	assert.deepEqual(menuAt(stall), {
		businessName: "Night Owl",
		locationName: "Main stall",
		currency: "USD",
		timeZone: "UTC",
		addsTax: false,
		shelves: [{ name: "Drinks", products: [tea] }],
		dates: [fair],
	});
});

test("a product is sold out with its last size, and only where it ran out", () => {
	const stall = openTeaBar();
	stall.addLocation("pier");
	const teaAt = (locationId) => menuAt(stall, locationId).shelves[0].products[0];
	const runOutOf = (partId) =>
		stall.send("product.soldOut", { productId: "Tea", partId, locationId: "main", soldOut: true });
	runOutOf("plain");
	assert.deepEqual([teaAt("main").isSoldOut, teaAt("main").price], [false, "4.5"]);
	runOutOf("rich");
	assert.deepEqual([teaAt("main").isSoldOut, teaAt("pier").isSoldOut], [true, false]);
});

test("the queue has numbers alone, and says when they may be old", () => {
	const stall = openTeaBar();
	const { id } = sell(stall, "A1", { customer: "Zoë", note: "No straw" });
	sell(stall, "A2");
	sell(stall, "");
	stall.send("order.status", { orderId: id, status: "ready", seenAt: 0 });
	assert.deepEqual(queueOf(stall, stall.now() - 4 * MINUTE), {
		preparing: [{ number: "A2", ticket: "A2-0109" }],
		ready: [{ number: "A1", ticket: "A1-0109" }],
		quietSince: null,
	});
	const heardAt = stall.now() - 6 * MINUTE;
	assert.equal(queueOf(stall, heardAt).quietSince, heardAt);
});

test("an order outlasts its day by an hour at most, and isn't taken for the new day's", () => {
	const stall = openTeaBar();
	const tickets = () => queueOf(stall).preparing.map(({ ticket }) => ticket);
	stall.wait(dayBegins("2027-01-10", stall.records().business) - stall.now() - 5 * MINUTE);
	sell(stall, "A1");
	stall.wait(10 * MINUTE);
	sell(stall, "A1");
	assert.deepEqual(tickets(), ["A1-0109", "A1-0110"]);
	stall.wait(HOUR);
	assert.deepEqual(tickets(), ["A1-0110"]);
});
