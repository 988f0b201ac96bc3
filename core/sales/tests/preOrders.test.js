/** A pre-order's deposit counts when it is taken, and its sale when it is started. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { recipeOf } from "../../../dev/harness/stall.js";
import { DAY } from "../../base/days.js";
import { forecastEvent, planEvent } from "../../events/eventPlan.js";
import { hasDebtsOrDeposits, salesByMethod, tipsIn } from "../../reports/breakdowns.js";
import { saleOfCart } from "../cart.js";
import { cashUp } from "../cashUp.js";
import { openPreOrders, readPickup } from "../preOrders.js";
import { leftToMake, queueAt } from "../queue.js";

const TUESDAY = "2027-01-12";
const SATURDAY = "2027-01-16";
const PICKUP = Date.parse(`${SATURDAY}T15:00:00Z`);
const cash = (amount) => [{ kind: "cash", amount }];

/** A cake of 300 is ordered on Tuesday with 100 down, and it is now Saturday. */
function orderCake(details) {
	const stall = createCheckoutStall();
	stall.addStaff("ben", { sales: true });
	stall.addItem("flour", { stock: 10, unitCost: "20" });
	stall.addProduct("cake", "300", { recipe: recipeOf({ flour: 2 }) });
	stall.wait(3 * DAY);
	const terms = { locationId: "main", currency: "USD", pickupAt: PICKUP, payments: cash("100") };
	const cart = stall.cartOf({ cake: 1 }, { customer: "Jo", ...details });
	const id = stall.send("preOrder.take", saleOfCart(cart, terms));
	stall.wait(4 * DAY);
	return {
		...stall,
		act: (verb, payload, options) => stall.send(`preOrder.${verb}`, { id, ...payload }, options),
		preOrder: () => stall.get("preOrder", id),
		order: () => stall.get("order", id),
		books: (day) => ({ sales: stall.summary(day).sales, cash: stall.cashUp(day).box.expected }),
		audited: () =>
			stall
				.records()
				.all("auditEntry")
				.map(({ action, memberId }) => `${action} by ${memberId}`),
	};
}

test("Tuesday has cash 100 and no sales, and Saturday has sales 300 and cash 200", () => {
	const stall = orderCake();
	assert.equal(stall.stock("flour"), "10");
	stall.addProduct("cake", "350", { recipe: recipeOf({ flour: 2 }) });
	stall.act("start", { payments: cash("200"), tendered: "500" });
	assert.deepEqual(stall.books(TUESDAY), { sales: "0", cash: "100" });
	assert.deepEqual(stall.books(SATURDAY), { sales: "300", cash: "200" });
	const { status, balance, change, estCost } = stall.order();
	assert.deepEqual([status, balance, change, estCost], ["queued", "0", "300", "40"]);
	assert.equal(stall.stock("flour"), "8");
});

test("a deposit is among the week's payments by method, which add up to the sale", () => {
	const stall = orderCake();
	stall.act("start", { payments: [{ kind: "wallet", amount: "200" }] });
	const rows = salesByMethod(stall.dayTotals()).map(({ name, sales }) => `${name} ${sales}`);
	assert.deepEqual(rows, ["Wallet 200", "Cash 100"]);
	assert.equal(hasDebtsOrDeposits(stall.dayTotals()), true);
});

test("on a shared phone, a tip with a deposit or at pickup is the named seller's", () => {
	const stall = orderCake({ sellerId: "ben" });
	const byBen = (amount, tip) => ({ sellerId: "ben", payments: [{ kind: "cash", amount, tip }] });
	const tips = () =>
		tipsIn(stall.records(), stall.dayTotals()).bySeller.map((row) => `${row.name} ${row.tips}`);
	assert.equal(stall.preOrder().deposits[0].sellerId, "ben");
	stall.act("deposit", byBen("50", "5"));
	stall.act("start");
	const orderId = stall.order().id;
	stall.send("order.collect", { orderId, ...byBen("150", "20") });
	assert.deepEqual(tips(), ["ben 25"]);
	const { id: paymentId, memberId } = stall.order().payments.at(-1);
	assert.equal(memberId, "owner");
	stall.send("order.undoPayment", { orderId, paymentId });
	assert.deepEqual(tips(), ["ben 5"]);
});

test("a pre-order needs a name, and a pickup time that is still to come", () => {
	assert.throws(() => orderCake({ customer: "" }), /Enter a name/);
	const read = (now, was) =>
		readPickup({ date: SATURDAY, time: "15:00" }, { timeZone: "UTC" }, now, was);
	assert.throws(() => read(PICKUP + 1), /has passed/);
	assert.deepEqual(read(PICKUP + 1, PICKUP), { pickupAt: PICKUP });
});

test("two phones that start it make one sale", () => {
	const stall = orderCake();
	stall.act("start", { number: "A1" });
	stall.act("start", { number: "B1", payments: cash("200") }, { memberId: "ben" });
	assert.deepEqual(stall.records().all("order"), [stall.order()]);
	assert.deepEqual(stall.books(SATURDAY), { sales: "300", cash: "200" });
	assert.deepEqual([stall.order().balance, stall.stock("flour")], ["0", "8"]);
});

test("if both of them took the rest, both payments stay and it shows as overpaid", () => {
	const stall = orderCake();
	for (const memberId of ["owner", "ben"]) {
		stall.act("start", { payments: cash("200") }, { memberId });
	}
	assert.deepEqual(stall.books(SATURDAY), { sales: "300", cash: "400" });
	assert.equal(stall.order().balance, "-200");
});

test("cancelling returns the deposit on the day that it leaves, and only once", () => {
	const stall = orderCake();
	stall.act("cancel", { payments: cash("100") });
	assert.throws(() => stall.act("cancel", { payments: cash("100") }), /wasn't paid twice/);
	assert.deepEqual(stall.books(TUESDAY), { sales: "0", cash: "100" });
	assert.deepEqual(stall.books(SATURDAY), { sales: "0", cash: "-100" });
	assert.equal(stall.summary().profit, "0");
});

test("a deposit that is kept is profit on that day, until it is returned after all", () => {
	const stall = orderCake();
	for (const memberId of ["ben", "owner"]) stall.act("cancel", {}, { memberId });
	assert.deepEqual(stall.books(SATURDAY), { sales: "0", cash: "0" });
	stall.wait(DAY);
	stall.act("cancel", { payments: cash("100") });
	assert.deepEqual(
		[TUESDAY, SATURDAY, stall.today()].map((day) => stall.summary(day).profit),
		["0", "100", "-100"],
	);
	assert.deepEqual(stall.audited(), ["cancelPreOrder by ben", "cancelPreOrder by owner"]);
});

test("undoing a cancellation leaves the books as they were", () => {
	const stall = orderCake();
	const before = stall.preOrder();
	stall.act("reopen", { cancelId: stall.act("cancel", { payments: cash("100") }) });
	assert.deepEqual(stall.preOrder(), before);
	assert.deepEqual(stall.get("tillTotal", `main:${SATURDAY}`).figures, {});
});

for (const verbs of [
	["cancel", "start"],
	["start", "cancel"],
]) {
	test(`${verbs.join(" and then ")} on two phones: the sale stands, and the returned deposit is owed`, () => {
		const stall = orderCake();
		for (const verb of verbs) stall.act(verb, { payments: cash(verb === "start" ? "200" : "100") });
		assert.deepEqual(stall.books(SATURDAY), { sales: "300", cash: "100" });
		assert.deepEqual([stall.preOrder().status, stall.order().balance], ["started", "100"]);
	});
}

test("a deposit that another phone had kept goes to the sale, and isn't profit twice", () => {
	const stall = orderCake();
	stall.act("cancel");
	stall.act("start");
	assert.deepEqual([stall.summary().profit, stall.order().balance], ["260", "200"]);
});

test("a further deposit counts before the start or after it, and a mistaken one can be undone", () => {
	const stall = orderCake();
	const mistake = stall.act("deposit", { payments: cash("70") });
	stall.act("undoDeposit", { paymentId: `${mistake}:0` }, { memberId: "ben" });
	const tuesdays = { paymentId: stall.preOrder().deposits[0].id };
	assert.throws(() => stall.act("undoDeposit", tuesdays, { memberId: "ben" }), /Only the owner/);
	stall.act("deposit", { payments: cash("50") });
	stall.act("start");
	stall.act("deposit", { payments: cash("30") });
	assert.equal(stall.order().balance, "120");
	assert.deepEqual(stall.books(SATURDAY), { sales: "300", cash: "80" });
	assert.throws(() => stall.act("undoDeposit", tuesdays), /already gone towards the order/);
});

test("a void hands the deposit back, and an earlier cash count still balances", () => {
	const stall = orderCake();
	stall.send("cash.record", { locationId: "main", day: SATURDAY, kind: "count", amount: 0 });
	stall.act("start", { payments: cash("200") });
	stall.cancel(stall.order());
	const till = stall.get("tillTotal", `main:${SATURDAY}`);
	const { box } = cashUp(till, stall.records().all("cashEntry"));
	assert.deepEqual([box.expected, box.difference], ["-100", "0"]);
});

test("a plain sale can't pass its payment off as a deposit", () => {
	const stall = orderCake();
	const payments = [{ kind: "cash", amount: "300", deposit: true }];
	stall.sell([{ productId: "cake", unitPrice: "300" }], { payments });
	assert.deepEqual(stall.books(SATURDAY), { sales: "300", cash: "300" });
});

test("a discount is logged once, under whoever agreed it", () => {
	const stall = orderCake({ discount: { type: "percent", value: "10" } });
	stall.act("start", {}, { memberId: "ben" });
	assert.equal(stall.order().total, "270");
	assert.deepEqual(stall.audited(), ["discount by owner"]);
});

test("the later change of pickup stands, whichever arrives first", () => {
	const stall = orderCake();
	const earlier = { createdAt: stall.now() };
	stall.act("change", { customer: "Jo", pickupAt: PICKUP + 2 * DAY });
	stall.act("change", { customer: "Jo", pickupAt: PICKUP + DAY }, earlier);
	assert.equal(stall.preOrder().pickupDay, "2027-01-18");
});

test("it is in its day's plan until it is started, and is to make once, before and after", () => {
	const stall = orderCake();
	function flourFor(day, locationId = "main") {
		const event = { id: "fair", name: "Fair", locationId, startDate: day, endDate: day };
		const forecast = forecastEvent(stall.records(), event, [], TUESDAY);
		return planEvent(stall.records(), event, forecast).materials.map(({ need }) => need);
	}
	function toMake() {
		const due = openPreOrders(stall.records().all("preOrder"), { from: SATURDAY, to: SATURDAY });
		return leftToMake(queueAt(stall.records(), "main", SATURDAY), due).map(({ qty }) => qty);
	}
	assert.deepEqual(flourFor(SATURDAY), ["2"]);
	assert.deepEqual([flourFor("2027-01-17"), flourFor(SATURDAY, "pier")], [[], []]);
	assert.deepEqual(toMake(), [1]);
	stall.act("start");
	assert.deepEqual([flourFor(SATURDAY), toMake()], [[], [1]]);
});
