/** Phones of different languages that sell for one stall. */
import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { OFF_MENU, saleLine } from "../../catalogue/products.js";
import { say, setReader } from "../../language/messages.js";
import { salesByMethod } from "../../reports/breakdowns.js";
import cashCommands from "../commands/cash.js";
import correctPayment from "../commands/correctPayment.js";
import { methodName, nameToStore } from "../payments.js";
import { methodsOf } from "../payMethods.js";
import { leftToMake } from "../queue.js";
import { taxKey, taxLabel } from "../tax.js";

const readIn = (language) => setReader({ language });

afterEach(() => readIn("en"));

test("a plain Wallet that is given a fee in Spanish stays one row, in each reader's language", () => {
	const stall = createCheckoutStall();
	stall.addProduct("tea", "10");
	const wallet = () => methodsOf(stall.business()).find(({ kind }) => kind === "wallet");
	const sell = () => stall.checkOut(stall.cartOf({ tea: 1 }), { method: wallet() });
	const rows = () =>
		salesByMethod(stall.dayTotals()).map(({ name, sales, fees }) => [name, sales, fees]);
	sell();

	readIn("es");
	const typed = { id: "wallet", kind: "wallet", name: methodName(wallet()), feePercent: "1" };
	stall.send("payMethod.save", { ...typed, name: nameToStore(typed) }, { isNew: true });
	sell();
	assert.deepEqual(rows(), [["Billetera", "20", "0.1"]]);

	readIn("pt");
	sell();
	assert.equal(methodName(wallet()), "Carteira");
	assert.deepEqual(rows(), [["Carteira", "30", "0.2"]]);
});

test("a method can't have the name that another phone shows for cash", () => {
	const method = { id: "second", kind: "cash", name: "Efectivo" };
	assert.throws(
		() => createCheckoutStall().send("payMethod.save", method, { isNew: true }),
		/taken/,
	);
});

test("other amounts that were rung up in two languages are one dish to make", () => {
	const stall = createCheckoutStall();
	const orders = ["en", "id"].map((language) => {
		readIn(language);
		return stall.sell([saleLine(OFF_MENU, { price: "5" }, "main", stall.business())]);
	});
	assert.deepEqual(
		leftToMake(orders).map(({ qty }) => qty),
		[2],
	);
});

test("what the server holds reads in the owner's language", () => {
	const stall = createCheckoutStall();
	const order = stall.sell([{ productId: "tea", unitPrice: 5 }]);
	const { name } = cashCommands["cash.record"].held({ kind: "paidOut", amount: "2" });
	const { note } = correctPayment["order.method"].held(
		{ orderId: order.id, payMethod: "bank" },
		{ need: () => order },
	);
	readIn("es");
	assert.deepEqual([say(name), say(note)], ["Salida", "Pago corregido a Banco"]);
});

test("a tax rate has one key, which each reader sees with their own numbers and words", () => {
	readIn("pt");
	const rate = { name: "ICMS", percent: "8.5" };
	assert.equal(taxKey(rate), "8.5:ICMS");
	assert.equal(taxLabel(taxKey(rate)), "ICMS 8,5%");
	assert.equal(taxLabel(taxKey({ ...rate, exempt: true })), "Isento de ICMS");
});
