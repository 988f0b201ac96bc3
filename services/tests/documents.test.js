/** Receipts, kitchen tickets and reports: as text, as a page, and as a printer reads their bytes. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { withMarketCosts } from "@awning/core/events/marketCosts.js";
import fc from "../../dev/harness/fastCheck.js";
import { CARD, createCheckoutStall } from "../../dev/harness/checkoutStall.js";
import { recipeOf } from "../../dev/harness/stall.js";
import { readEscPos } from "../../dev/standIns/readEscPos.js";
import { dayReportDocument } from "../../src/documents/dayReport.js";
import { escPosOf, PAPER_COLUMNS } from "../../src/documents/escPos.js";
import { htmlOf } from "../../src/documents/html.js";
import { kitchenTicket, needsTicket } from "../../src/documents/kitchenTicket.js";
import { ledgerText } from "../../src/documents/ledgerText.js";
import { periodSummary } from "../../src/documents/periodSummary.js";
import { createPaperFormat } from "../../src/documents/printable.js";
import { receiptDocument } from "../../src/documents/receipt.js";
import { createFormat } from "../../utils/format.js";

const VAT = { name: "VAT", percent: "20", included: true };

const contextOf = (stall, formatOf = createFormat) => ({
	records: stall.records(),
	format: formatOf(stall.business(), "en-US"),
});
const textOf = ({ sections }) => ledgerText(sections).split("\n");
const onPaper = (document, paper = 58) =>
	readEscPos(escPosOf(document, paper))
		.lines.map(({ text }) => text.trimEnd())
		.filter(Boolean);

function busyOrder() {
	const stall = createCheckoutStall();
	stall.send("business.update", {
		name: "Van",
		receiptHeader: "1 Quay St\n555 0100",
		taxNumber: "VAT 123",
		receiptFooter: "Come again",
	});
	const lines = [
		{
			productId: "Tea",
			variantName: "Large",
			qty: 2,
			unitPrice: 3,
			options: [{ id: "half", groupName: "Sugar", name: "50%", price: 0 }],
			note: "No straw",
			deal: { id: "two", name: "2 for 5", amountOff: 1 },
			taxRate: VAT,
		},
		{
			productId: "Fudge",
			unitPrice: 6,
			weight: "0.25",
			weightUnit: "kg",
			weightPrice: 24,
			discount: { type: "percent", value: 20, name: "Senior", idNumber: "SC-77", taxExempt: true },
			taxRate: VAT,
		},
	];
	const order = stall.sell(lines, {
		number: "A1",
		customer: "Zoë",
		note: "One bag",
		eatIn: false,
		tendered: 5,
		payments: [
			{ kind: "bank", name: "Card", amount: 5, tip: 1, reference: "991" },
			{ kind: "cash", amount: 4 },
		],
	});
	return { stall, order };
}

test("a receipt has the stall's words, each line's details, the tax and the payments", () => {
	const { stall, order } = busyOrder();
	assert.deepEqual(textOf(receiptDocument(order, contextOf(stall))), [
		...["Van", "Main stall", "1 Quay St", "555 0100", "VAT 123", ""],
		...["Order A1", "Sat 9 Jan 2027, 12:00", "For Zoë", ""],
		"2 × Tea (Large): $6.00",
		"   Sugar 50%",
		"   Note: No straw",
		"   2 for 5: -$1.00",
		"1 × Fudge: $6.00",
		"   0.25 kg at $24.00/kg",
		"   Less VAT: -$1.00",
		"   Senior: -$1.00 (ID SC-77)",
		"",
		"Total: $9.00",
		"Includes VAT 20%: $0.83",
		"Includes tax-exempt sales: $4.00",
		"Tip: $1.00",
		"Paid by Card: $6.00 (Reference 991)",
		"Paid by cash: $5.00",
		"Change: $1.00",
		"",
		"Come again",
	]);
});

test("a receipt says what was sold at a zero rate, and how much tax a refund took back", () => {
	const stall = createCheckoutStall();
	const { id } = stall.sell([
		{ productId: "Chips", unitPrice: 3.5, qty: 2, taxRate: VAT },
		{ productId: "Brownie", unitPrice: 3, taxRate: { ...VAT, percent: "0" } },
	]);
	const lines = [{ index: 0, qty: 1 }];
	stall.send("order.refund", { orderId: id, lines, method: "cash", reason: "Cold", made: true });
	const printed = textOf(receiptDocument(stall.get("order", id), contextOf(stall)));
	assert.deepEqual(printed.slice(printed.indexOf("Total: $10.00"), -2), [
		"Total: $10.00",
		"Includes VAT 20%: $1.17",
		"Includes sales at VAT 0%: $3.00",
		"Paid by cash: $10.00",
		"Refunded: -$3.50",
		"Includes tax: -$0.59",
		"Paid after refunds: $6.50",
	]);
});

for (const [paper, columns] of Object.entries(PAPER_COLUMNS)) {
	test(`on ${paper} mm paper, amounts end at the edge and the paper is cut once`, () => {
		const { stall, order } = busyOrder();
		const context = contextOf(stall, createPaperFormat);
		const { lines, cuts } = readEscPos(escPosOf(receiptDocument(order, context), paper));
		const spread = (label, value) => label + value.padStart(columns - label.length);
		const lineOf = (label, value) => lines.find(({ text }) => text === spread(label, value));
		assert.equal(cuts, 1);
		assert.equal(lines[0].large, true);
		assert.equal(lineOf("Total", "$9.00").bold, true);
		assert.equal(lineOf("2 x Tea (Large)", "$6.00").bold, false);
		assert.ok(lineOf("  Senior", "-$1.00"));

		const figures = { ...stall.cashUp(), rates: [], tips: { bySeller: [] } };
		const where = { business: stall.business(), location: stall.get("location", "main") };
		const when = { day: stall.today(), at: stall.now() };
		const report = dayReportDocument(figures, { ...context, ...where, ...when });
		assert.ok(onPaper(report, paper).includes(spread("Expected cash", "$4.00")));
	});
}

test("a kitchen ticket has what to make, with no price and no ID", () => {
	const { stall, order } = busyOrder();
	const ticket = (of) =>
		onPaper(kitchenTicket(of, contextOf(stall)))
			.map((text) => text.trim())
			.filter((text) => !text.startsWith("--"));
	assert.deepEqual(ticket(order), [
		...["A1", "Zoë", "TAKEAWAY · 12:00"],
		...["2 x Tea", "Large, Sugar 50%", "Note: No straw", "2 for 5"],
		...["1 x Fudge", "0.25 kg", "Senior"],
		"Note: One bag",
	]);
	assert.deepEqual(ticket(stall.cancel(order)).slice(3), [
		"CANCELLED. DO NOT MAKE.",
		"Note: One bag",
	]);
});

test("with the queue off, only what is ready-made needs no ticket", () => {
	const stall = createCheckoutStall();
	stall.addProduct("Burger", 9);
	stall.addProduct("Can", 2, { skipsQueue: true });
	const sell = (...ids) =>
		stall.sell(ids.map((productId) => ({ productId, unitPrice: 1, handedOver: true })));
	const both = sell("Burger", "Can");
	assert.equal(needsTicket(sell("Can"), stall.records()), false);
	assert.equal(needsTicket(both, stall.records()), true);
	assert.deepEqual(textOf(kitchenTicket(both, contextOf(stall))).slice(-3), [
		"1 × Burger",
		"1 × Can",
		"   Already handed over",
	]);
});

test("no text becomes a printer command, or runs past the paper's edge", () => {
	const commands = [
		"\x1bp\0\x19\xfa",
		"\x1dV\0",
		"\x10\x04\x01",
		"←@",
		"↔V0",
		"\x7f",
		"\x9b",
		"\r",
	];
	const piece = fc.oneof(
		fc.constantFrom(...commands, "\n", " "),
		fc.string({ unit: "binary" }),
		fc.string({ unit: "binary-ascii", maxLength: 60 }),
	);
	const anyText = fc.array(piece, { minLength: 1 }).map((pieces) => `x${pieces.join("")}`);
	fc.assert(
		fc.property(anyText, (text) => {
			const rows = [
				text,
				{ text, large: true, centred: true },
				{ text, indented: true },
				{ label: text, value: "$1.00", hint: text },
			];
			const { lines, cuts } = readEscPos(escPosOf({ sections: [rows] }, 58));
			assert.equal(cuts, 1);
			for (const line of lines) assert.ok(line.text.trim().length <= (line.large ? 16 : 32));
			assert.ok(lines.some((line) => line.text.endsWith(" $1.00")));
		}),
	);
});

test("no sign becomes a command, though a code page has it as a command's picture", () => {
	const signs = Array.from({ length: 0x2700 }, (_, point) => String.fromCodePoint(point));
	assert.equal(readEscPos(escPosOf({ sections: [[signs.join(" ")]] }, 58)).cuts, 1);
	assert.deepEqual(onPaper({ sections: [["Tea • § 19"]] }), ["Tea * ? 19"]);
});

test("accents and Cyrillic print, and other letters come as near as they can", () => {
	const rows = ["Crème brûlée", "Żurek", { label: "Борщ €", value: "3,50 €" }, "Phở bò", "茶"];
	assert.deepEqual(
		onPaper({ sections: [rows] }).map((text) => text.replace(/ +/g, " ")),
		["Crème brûlée", "Żurek", "Борщ € 3,50 €", "Pho bò", "?"],
	);
});

test("an amount that a printer can't spell is printed with its currency's code", () => {
	const printed = (currency, locale, amount) =>
		onPaper({ sections: [[createPaperFormat({ currency }, locale).money(amount)]] })[0];
	assert.equal(printed("PHP", "en-PH", "-1250.5"), "PHP -1250.50");
	assert.equal(printed("EGP", "ar-EG", "35"), "EGP 35.00");
	assert.equal(printed("EUR", "fr-FR", "1250.5"), "1 250,50 €");
	assert.equal(printed("SEK", "sv-SE", "-5"), "-5,00 kr");
	assert.equal(printed("JPY", "ja-JP", "300"), "¥300");
});

test("text stays text in a page", () => {
	const text = '<img src="x">';
	const html = htmlOf({
		title: text,
		sections: [[text, { label: text, value: text, hint: text }]],
	});
	assert.doesNotMatch(html, /<img/);
	assert.equal(html.match(/&lt;img src=&quot;x&quot;&gt;/g).length, 5);
});

test("the summary leads from sales to profit, and to the money taken", () => {
	const stall = createCheckoutStall();
	const day = stall.today();
	stall.send("taxRate.save", { id: "vat", ...VAT, isDefault: true });
	stall.addItem("bun", { unitCost: "2" });
	stall.addProduct("burger", 12, { recipe: recipeOf({ bun: 1 }) });
	const dates = { startDate: day, endDate: day };
	stall.send("event.save", { id: "fair", name: "Fair", locationId: "main", ...dates, fee: 5 });
	const discount = { type: "percent", value: 50, name: "Staff" };
	stall.checkOut(stall.cartOf({ burger: 1 }, { discount }), { method: CARD });
	stall.refund(stall.checkOut(stall.cartOf({ burger: 3 })));
	const payments = [{ kind: "cash", amount: 2, tip: 1 }];
	stall.sell(stall.cartOf({ burger: 1 }).lines, { payLater: true, customer: "Jo", payments });

	const totals = withMarketCosts(stall.records(), stall.dayTotals(), day);
	const summary = periodSummary(totals, {
		...contextOf(stall),
		from: day,
		to: day,
		at: stall.now(),
	});
	const sections = ledgerText(summary.sections).split("\n\n").slice(1, -1);
	assert.deepEqual(
		sections.map((section) => section.split("\n").map((line) => line.replace(/ \(.*/, ""))),
		[
			[
				"SALES, WITHOUT TAX",
				"Sales before discounts: $50.00",
				"Discounts: -$5.00",
				"   Staff: -$5.00",
				"Refunds: -$10.00",
				"Net sales: $35.00",
			],
			[
				"PROFIT",
				"Net sales: $35.00",
				"Stock used: -$8.00",
				"Expenses: -$5.00",
				"   Stall fee: -$5.00",
				"Payment fees: -$0.10",
				"   Card: -$0.10",
				"Estimated profit: $21.90",
			],
			["TAX", "VAT 20%: $7.00", "Tax in all: $7.00"],
			["TIPS", "Ana: $1.00", "Tips in all: $1.00"],
			["TAKINGS BY METHOD", "Cash: $27.00", "Card: $6.00", "Money taken: $33.00"],
			[
				"FROM SALES TO TAKINGS",
				"Net sales: $35.00",
				"Tax: $7.00",
				"Tips: $1.00",
				"Still owed: -$10.00",
				"Money taken: $33.00",
			],
		],
	);
});
