/** The totals that a sale carries: kept if they add up, and held if they don't. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { createStall, saleOf } from "../../../dev/harness/stall.js";
import { acceptHeldSale } from "../../sync/heldDecisions.js";
import { newCart, priceCart, saleOfCart } from "../cart.js";
import { refundAmount } from "../refunds.js";

const LINES = [
	{ productId: "tea", unitPrice: "2.3", discount: { type: "percent", value: "5" } },
	{ productId: "bun", unitPrice: "4", qty: 2 },
];

// Today's rules take 0.12 off the tea, share the order's discount, and come to 9.18.
const TEA = { discount: "0.11", total: "2.19", paid: "2.19" };
const BUNS = { total: "8.00", paid: "7" };
const CHARGED = { lines: [TEA, BUNS], orderDiscount: "1", total: "9.19" };

function push(details, memberId = "owner") {
	const stall = createStall();
	stall.addStaff("ben", {});
	const sale = saleOf("main", LINES, { discount: { type: "amount", value: "1" }, ...details });
	const command = stall.command("order.sell", sale);
	return {
		stall,
		result: stall.settle(command, memberId),
		held: () => stall.get("heldSale", command.id),
		order: () => stall.get("order", command.id),
		accept: () => stall.change((draft) => acceptHeldSale(draft, command.id, stall.now())),
	};
}

test("what was charged is kept, reported and refunded, though today's rules would differ", () => {
	const { stall, order } = push({ charged: CHARGED, tendered: "10" });
	assert.deepEqual([order().total, order().change], ["9.19", "0.81"]);
	assert.deepEqual([stall.summary().sales, stall.summary().discounts], ["9.19", "1.11"]);
	assert.equal(refundAmount(order(), [{ index: 1, qty: 1 }]), "3.5");
});

test("a sale without totals is priced from its own lines", () => {
	assert.equal(push({}).order().total, "9.18");
});

const FAULTS = {
	"a total that isn't its lines'": { total: "9" },
	"an order discount that wasn't taken off": { orderDiscount: "2" },
	"a missing line": { lines: [TEA], orderDiscount: "0", total: "2.19" },
	"an extra line": { lines: [TEA, BUNS, { total: "0", paid: "0" }] },
	"a line that isn't its price less its discount": { lines: [{ ...TEA, discount: "0" }, BUNS] },
	"shares that don't make the total": { lines: [TEA, { ...BUNS, paid: "8" }] },
	"more paid for a line than it cost": {
		lines: [
			{ ...TEA, paid: "3.19" },
			{ ...BUNS, paid: "6" },
		],
	},
	"part of a coin": {
		lines: [
			{ ...TEA, paid: "2.185" },
			{ ...BUNS, paid: "7.005" },
		],
	},
};

for (const [fault, figures] of Object.entries(FAULTS)) {
	test(`a sale with ${fault} is held, and accepted at the total that the owner is shown`, () => {
		const { result, held, order, accept } = push({ charged: { ...CHARGED, ...figures } });
		assert.deepEqual([result.status, result.error.field, order()], ["held", "charged", undefined]);
		assert.match(held().reason, /don't add up.*come to 9\.18 USD/);
		assert.equal(held().sale.total, "9.18");
		accept();
		assert.deepEqual([order().total, held()], ["9.18", undefined]);
	});
}

test("totals that can't be read don't stop the owner accepting the sale", () => {
	for (const charged of ["9.19", { total: "9.19" }, { ...CHARGED, total: "-1" }]) {
		const { held, order, accept } = push({ charged });
		assert.equal(held().sale.total, "9.18");
		accept();
		assert.equal(order().total, "9.18");
	}
});

test("a sale that is held for another reason keeps what it was charged", () => {
	const { held, order, accept } = push({ charged: CHARGED, tendered: "9.18" }, "ben");
	assert.equal(held().sale.total, "9.19");
	accept();
	assert.deepEqual([order().total, order().tendered], ["9.19", "9.19"]);
});

test("any cart's sale applies at the total shown, and as it would without its totals", () => {
	const upTo = (most) => fc.integer({ min: 0, max: most * 1000 }).map((count) => `${count / 1000}`);
	const discount = fc.option(
		fc.record({ type: fc.constantFrom("percent", "amount"), value: upTo(100) }),
	);
	const line = fc.record({
		productId: fc.constant("tea"),
		unitPrice: upTo(500),
		qty: fc.integer({ min: 1, max: 9 }),
		discount,
	});
	const contents = fc.record({ lines: fc.array(line, { minLength: 1 }), discount });
	fc.assert(
		fc.property(contents, fc.constantFrom("USD", "JPY"), (chosen, currency) => {
			const stall = createStall({ currency });
			const cart = { ...newCart("cart"), ...chosen };
			const sale = saleOfCart(cart, { locationId: "main", payMethod: "cash", currency });
			const sell = (payload) => stall.get("order", stall.send("order.sell", payload));
			const order = sell(sale);
			assert.equal(sale.charged.total, priceCart(cart, currency).total);
			assert.equal(order.total, sale.charged.total);
			assert.deepEqual(order.lines, sell({ ...sale, charged: null }).lines);
		}),
	);
});
