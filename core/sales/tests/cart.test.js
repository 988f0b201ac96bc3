/** A cart's lines and limits, a product's choices, and the carts at a till. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { addLine, countInCart, mostOf, newCart, priceCart, replaceLine } from "../cart.js";
import {
	choiceText,
	firstChoice,
	toggleOption,
	unmetGroups,
	variantsOf,
} from "../../catalogue/choices.js";
import { EMPTY_TILL, park, recover, resume, startPaying, withCart } from "../till.js";
import { LIMITS } from "../../base/limits.js";
import { saleLine } from "../../catalogue/products.js";
import { createStall } from "../../../dev/harness/stall.js";

const optionsOf = (...ids) => ids.map((id) => ({ id, name: id, price: "0.5" }));
const SUGAR = { id: "sugar", name: "Sugar", min: 1, max: 1, options: optionsOf("half", "full") };
const EXTRAS = { id: "extras", name: "Extras", min: 0, max: 2, options: optionsOf("a", "b", "c") };
const SMALL = { id: "small", name: "Small", priceDelta: "0" };
const LARGE = { id: "large", name: "Large", priceDelta: "1" };

function teaStall() {
	const stall = createStall();
	stall.addProduct("tea", "3", { variants: [SMALL, LARGE], modifierGroups: [SUGAR, EXTRAS] });
	const tea = stall.get("product", "tea");
	const lineOf = (choice = {}) => saleLine(tea, choice, "main", stall.records().business);
	return { stall, tea, lineOf };
}

const { tea, lineOf } = teaStall();
const cartOf = (lines, id = "cart") =>
	lines.reduce((cart, line) => addLine(cart, line, "USD"), newCart(id));
const quantities = (cart) => cart.lines.map((line) => line.qty);

test("the same choice joins its line, and another choice, price or discount starts one", () => {
	const cart = cartOf([
		lineOf({ optionIds: ["a", "b"] }),
		lineOf({ variantId: "large" }),
		lineOf({ optionIds: ["b", "a"], qty: 2 }),
		{ ...lineOf({ variantId: "large" }), unitPrice: "5" },
		{ ...lineOf({ variantId: "large" }), discount: { type: "percent", value: "50" } },
	]);
	assert.deepEqual(quantities(cart), [3, 1, 1, 1]);
	assert.equal(countInCart(cart, "tea"), 6);
	assert.equal(priceCart(cart, "USD").total, "23");
});

test("an edited line joins its twin, and a quantity of 0 removes it", () => {
	const small = lineOf({ qty: 2 });
	const large = lineOf({ variantId: "large" });
	const cart = cartOf([small, large]);
	assert.deepEqual(quantities(replaceLine(cart, large, lineOf(), "USD")), [3]);
	assert.deepEqual(replaceLine(cart, small, { ...small, qty: 0 }, "USD").lines, [large]);
});

test("a cart refuses what a sale would, and names the limit", () => {
	const many = Array.from({ length: LIMITS.lines }, (_, n) => ({
		...lineOf(),
		productId: `p${n}`,
	}));
	const full = cartOf(many);
	assert.equal(addLine(full, many[0], "USD").lines[0].qty, 2);
	assert.throws(() => addLine(full, lineOf(), "USD"), /lines in an order is 200/);
	assert.throws(() => cartOf([lineOf({ qty: LIMITS.quantity }), lineOf()]), /1,000,000,000\./);
	assert.throws(() => cartOf([{ ...lineOf({ qty: 2 }), unitPrice: "600000000000" }]), /a total/);
});

test("a line sells at the price shown after its product changes, sells out and is archived", () => {
	const { stall } = teaStall();
	const { lines } = cartOf([lineOf({ variantId: "large", optionIds: ["half"], qty: 2 })]);
	stall.addProduct("tea", "9");
	stall.send("product.soldOut", { productId: "tea", locationId: "main", soldOut: true });
	stall.send("product.archive", { productId: "tea", archived: true });
	assert.equal(mostOf(lines[0], stall.get("product", "tea"), { locationId: "main" }), 2);
	const order = stall.sell(lines);
	assert.deepEqual([order.total, choiceText(order.lines[0])], ["9", "Large, Sugar half"]);
});

const choose = (group, ...ids) =>
	ids.reduce((choice, id) => toggleOption(choice, group, id), firstChoice(tea));

test("a group holds its minimum and maximum", () => {
	const unmet = (choice) => unmetGroups(tea, choice).map((group) => group.name);
	assert.deepEqual(unmet(firstChoice(tea)), ["Sugar"]);
	assert.deepEqual(unmet(choose(SUGAR, "half")), []);
	assert.deepEqual(unmet({ optionIds: ["half", "a", "b", "c"] }), ["Extras"]);
	assert.deepEqual(choose(SUGAR, "half", "full", "full").optionIds, ["full"]);
	assert.deepEqual(choose(EXTRAS, "a", "b", "c").optionIds, ["a", "b"]);
	assert.deepEqual(choose(EXTRAS, "a", "b", "a", "c").optionIds, ["b", "c"]);
	assert.deepEqual(choose({ ...SUGAR, min: 0 }, "half", "half").optionIds, []);
});

test("a product with one variant can also be sold plain", () => {
	assert.equal(firstChoice(tea).variantId, "small");
	const ids = variantsOf({ variants: [LARGE] }).map((variant) => variant.id);
	assert.deepEqual(ids, [null, "large"]);
});

const [first, second] = ["first", "second"].map((id) => cartOf([lineOf()], id));
const ringing = (cart, till = EMPTY_TILL) => withCart(till, cart);

test("an emptied cart takes its discount with it", () => {
	const discount = { type: "percent", value: "50" };
	assert.equal(ringing({ ...first, discount, lines: [] }).cart, null);
});

test("resuming a parked cart parks the one under way", () => {
	const till = resume(ringing(second, park(ringing(first))), first);
	assert.deepEqual([till.cart, till.parked], [first, [second]]);
	assert.throws(() => park({ ...till, parked: Array(30).fill(second) }), /30 parked carts/);
});

test("after a restart, a cart whose sale was stored is gone wherever it was last saved", () => {
	const saved = [ringing(first), park(ringing(first)), startPaying(ringing(first))];
	for (const till of saved) {
		assert.deepEqual(
			recover(till, (id) => id === "first"),
			EMPTY_TILL,
		);
	}
});

test("after a restart, a sale that wasn't stored is back in the cart, and later taps are kept", () => {
	const till = recover(ringing(second, startPaying(ringing(first))), () => false);
	assert.deepEqual([till.cart, till.parked, till.paying], [first, [second], []]);
});
