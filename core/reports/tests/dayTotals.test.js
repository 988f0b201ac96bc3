/** After any mix of sales, changes to them and imports, every report agrees with what was sold. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { addDays, HOUR } from "../../base/days.js";
import { subtract, sum } from "../../base/decimal.js";
import { matchesFilter } from "../../sync/history.js";
import { importDay } from "../../importing/sales.js";
import { entriesInForce, undoOf } from "../../sales/orders.js";
import { saleLine } from "../../catalogue/products.js";
import { Refusal } from "../../base/refusal.js";
import {
	productTotals,
	salesByCategory,
	salesByHour,
	salesByMethod,
	salesByStaff,
	summariesByStall,
} from "../breakdowns.js";
import { summarySteps } from "../periods.js";
import { summarize } from "../summary.js";
import { orderFiguresOf, recountDays } from "../../../dev/harness/recount.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const RUNS = { numRuns: 300 };
const PLACES = ["main", "park"];

const method = fc.constantFrom("cash", "wallet", "bank");
const discount = fc.option(
	fc.oneof(
		fc.record({ type: fc.constant("percent"), value: fc.integer({ min: 1, max: 100 }) }),
		fc.record({ type: fc.constant("amount"), value: fc.nat(900).map((cents) => cents / 100) }),
	),
	{ freq: 2 },
);
const choice = fc.record({
	productId: fc.constantFrom("tea", "bun", "water"),
	variantId: fc.constantFrom("small", "large"),
	optionIds: fc.subarray(["pearls", "ice"]),
	qty: fc.integer({ min: 1, max: 7 }),
	discount,
});
const step = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const change = (type, fields) => step(type, { which: fc.nat(), made: fc.boolean(), ...fields });
const sale = step("order.sell", {
	locationId: fc.constantFrom(...PLACES),
	memberId: fc.constantFrom("owner", "ben"),
	choices: fc.array(choice, { minLength: 1, maxLength: 3 }),
	discount,
	payMethod: method,
	hoursBack: fc.oneof(fc.constant(0), fc.nat(72)),
});
const refund = change("order.refund", {
	method,
	lines: fc.uniqueArray(fc.record({ index: fc.nat(1), qty: fc.integer({ min: 1, max: 2 }) }), {
		minLength: 1,
		selector: ({ index }) => index,
	}),
});
const salesFile = step("import", {
	locationId: fc.constantFrom(...PLACES),
	daysBack: fc.nat(2),
	rows: fc.array(
		fc.record({
			productId: fc.constantFrom("tea", "bun", "water"),
			qty: fc.integer({ min: 1, max: 40 }),
			coins: fc.nat(9999),
		}),
		{ minLength: 1, maxLength: 5 },
	),
});
const steps = fc.array(
	fc.oneof(
		sale,
		sale,
		refund,
		refund,
		salesFile,
		change("order.void"),
		change("order.undoVoid"),
		change("order.undoRefund"),
		change("order.method", { payMethod: method }),
		step("wait", { hours: fc.nat(20) }),
	),
	{ minLength: 10, maxLength: 40 },
);

function openStall(currency) {
	const stall = createStall({ currency, timeZone: "America/Chicago" });
	const price = (amount) => (currency === "JPY" ? Math.round(amount * 100) : amount);
	stall.addLocation("park");
	stall.addStaff(
		"ben",
		{ sales: true, backdate: true },
		PLACES.map((locationId) => ({ locationId })),
	);
	stall.addItem("leaf", { unitCost: "0.0317" });
	stall.addProduct("bun", price(1.1), { category: "Food", recipe: recipeOf({ leaf: 10 }, 3) });
	stall.addProduct("water", price(0.99));
	const options = [
		{ id: "pearls", name: "Pearls", price: price(0.55), itemId: "leaf", qty: 2 },
		{ id: "ice", name: "Ice", price: 0 },
	];
	stall.addProduct("tea", price(3.33), {
		recipe: recipeOf({ leaf: 50 }, 7),
		variants: [
			{ id: "small", name: "Small", priceDelta: 0 },
			{ id: "large", name: "Large", priceDelta: price(0.95), recipe: recipeOf({ leaf: 11 }) },
		],
		modifierGroups: [{ id: "extras", name: "Extras", min: 0, max: 2, options }],
	});
	return stall;
}

const leafCost = (perBatch, batch) => (qty) =>
	qty.times(perBatch).div(batch).times("0.0317").round(8);
const COSTS = { tea: leafCost(50, 7), bun: leafCost(10, 3) };

function importFile(stall, { locationId, daysBack, rows: sold }) {
	const date = addDays(stall.today(), -daysBack);
	const coinsPerUnit = stall.records().business.currency === "JPY" ? 1 : 100;
	const rows = sold.map(({ productId, qty, coins }) => ({
		date,
		product: productId,
		productId,
		qty,
		total: coins / coinsPerUnit,
		costOf: COSTS[productId],
	}));
	stall.change((draft) => importDay(draft, { locationId, day: date }, rows, stall.today()));
	return { locationId, rows };
}

const UNDONE_BY = { "order.undoVoid": "void", "order.undoRefund": "refund" };

function play(stall, { type, ...action }) {
	const records = stall.records();
	if (type === "wait") return stall.wait(action.hours * HOUR);
	if (type === "order.sell") {
		const { choices, hoursBack, memberId, ...rest } = action;
		const lines = choices.map((chosen) => ({
			...saleLine(records.get("product", chosen.productId), chosen, null, records.business),
			discount: chosen.discount,
		}));
		const backdatedTo = hoursBack ? stall.now() - hoursBack * HOUR : null;
		return stall.sell(lines, { ...rest, backdatedTo }, { memberId });
	}
	const orders = records.all("order");
	if (type in UNDONE_BY) {
		const undos = orders.flatMap((order) =>
			entriesInForce(order, UNDONE_BY[type]).map((entry) => undoOf(order, entry)),
		);
		return stall.send(...(undos[action.which % undos.length] ?? [type, {}]));
	}
	const orderId = orders[action.which % orders.length]?.id ?? "none";
	return stall.send(type, { ...action, orderId, reason: "Mistake" });
}

/** Runs `check` on the records of many stalls, and makes sure that each kind of step took effect. */
function afterAnyMix(check) {
	const applied = {};
	const property = fc.property(fc.constantFrom("USD", "JPY"), steps, (currency, actions) => {
		const stall = openStall(currency);
		const imports = [];
		for (const action of actions) {
			try {
				if (action.type === "import") imports.push(importFile(stall, action));
				else play(stall, action);
				applied[action.type] = (applied[action.type] ?? 0) + 1;
			} catch (error) {
				if (!(error instanceof Refusal) || action.type === "order.sell") throw error;
			}
		}
		check(stall.records(), imports);
	});
	fc.assert(property, RUNS);
	assert.equal(Object.values(applied).filter((count) => count > 100).length, 8);
}

test("day totals equal a recount from the orders and imported rows", () =>
	afterAnyMix((records, imports) =>
		assert.deepEqual(
			orderFiguresOf(records.all("dayTotal")),
			recountDays(records.all("order"), records.business, imports),
		),
	));

const salesOf = (rows) => sum(rows.map((row) => row.sales));

function takingsInHistory(records, { locationId, day }) {
	const orders = records.all("order").filter((order) => !order.voided);
	const sold = orders.filter((order) => matchesFilter(order, { locationId, from: day, to: day }));
	const refunds = orders
		.filter((order) => order.locationId === locationId)
		.flatMap((order) => entriesInForce(order, "refund").filter((entry) => entry.day === day));
	const sales = subtract(
		sum(sold.map((order) => order.total)),
		sum(refunds.map((entry) => entry.amount)),
	);
	return { orders: sold.length, sales };
}

test("the Dashboard, Insights, cash-up and history agree to the cent", () =>
	afterAnyMix((records, imports) => {
		const { business } = records;
		const imported = recountDays([], business, imports);
		const dayTotals = records.all("dayTotal");
		for (const total of dayTotals) {
			const { orders, sales: rungUp } = takingsInHistory(records, total);
			const sales = sum([rungUp, imported[total.id]?.sales ?? 0]);
			const [{ summary }] = summarySteps(
				[total],
				{ from: total.day, to: total.day },
				business.currency,
			);
			assert.deepEqual([summary.orders, summary.sales], [orders, sales]);

			const products = productTotals(records, [total]);
			const methods = salesByMethod([total]);
			const splits = [products, salesByCategory(products), salesByStaff(records, [total]), methods];
			for (const rows of splits) assert.equal(salesOf(rows), sales);
			assert.equal(salesOf(salesByHour([total], business)), rungUp);

			const till = records.get("tillTotal", total.id)?.figures ?? {};
			assert.equal(Number(till.orders ?? 0), orders);
			assert.equal(till.discounts ?? "0", summary.discounts);
			for (const id of ["cash", "wallet", "bank"]) {
				const { sales: taken = 0, refunds = 0 } = till.methods?.[id] ?? {};
				assert.equal(subtract(taken, refunds), salesOf(methods.filter((row) => row.id === id)));
			}
		}
		const kept = records
			.all("order")
			.map((order) => (order.voided ? 0 : subtract(order.total, order.refunded)))
			.concat(Object.values(imported).map((figures) => figures.sales ?? 0));
		assert.equal(summarize(dayTotals, business.currency).sales, sum(kept));
		assert.equal(
			salesOf(summariesByStall(records, dayTotals).map(({ summary }) => summary)),
			sum(kept),
		);
	}));
