/** How the audit log reads a corrected payment. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { CARD, createCheckoutStall } from "../../dev/harness/checkoutStall.js";
import { correctionLines } from "../../src/documents/correctionWords.js";

test("a correction names the method or the tip that it changed, and nothing else", () => {
	const stall = createCheckoutStall();
	stall.addProduct("burger", 10);
	const order = stall.checkOut(stall.cartOf({ burger: 1 }), { method: CARD });
	function linesAfter(payment) {
		stall.correct(order, { payMethod: payment.kind, payments: [{ ...payment, amount: 10 }] });
		const { details } = stall.records().all("auditEntry").at(-1);
		return correctionLines(details, (amount) => `£${amount}`);
	}
	assert.deepEqual(linesAfter({ kind: "bank", name: "Card", tip: 2 }), [
		"Tip changed from £0 to £2",
	]);
	assert.deepEqual(linesAfter({ kind: "cash", tip: 2 }), ["From Card to Cash"]);
});
