/** Receipts and kitchen tickets in each language, as a 58 mm printer reads their bytes. */
import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { LANGUAGES } from "@awning/core/language/languages.js";
import { setReader } from "@awning/core/language/messages.js";
import { createCheckoutStall } from "../../dev/harness/checkoutStall.js";
import { readEscPos } from "../../dev/standIns/readEscPos.js";
import { escPosOf } from "../../src/documents/escPos.js";
import { kitchenTicket } from "../../src/documents/kitchenTicket.js";
import { createPaperFormat } from "../../src/documents/printable.js";
import { receiptDocument } from "../../src/documents/receipt.js";

const COLUMNS = 32;

const STALLS = {
	es: {
		locale: "es-MX",
		currency: "MXN",
		dish: "Piña con limón",
		receipt: ["sáb 9 ene 2027, 12:00", "Pagado en efectivo $20,000.00", "¡Gracias!"],
		ticket: ["PARA COMER AQUÍ · 12:00", "CANCELADO. NO PREPARAR."],
	},
	pt: {
		locale: "pt-BR",
		currency: "BRL",
		dish: "Pão com açaí",
		receipt: ["Pago em dinheiro R$ 20.000,00", "Referência 991", "Agradecemos a preferência!"],
		ticket: ["COMER AQUI · 12:00", "CANCELADO. NÃO PREPARAR."],
	},
	id: {
		locale: "id-ID",
		currency: "IDR",
		dish: "Saté ayam",
		receipt: ["Dibayar via Visa Rp 15.000", "Dibayar tunai Rp 20.000", "Terima kasih!"],
		ticket: ["MAKAN DI TEMPAT · 12:00", "BATAL. JANGAN DIBUAT."],
	},
};

afterEach(() => setReader({ language: "en" }));

/** The printed lines without their padding, once each is known to fit. */
function onPaper(document) {
	const lines = readEscPos(escPosOf(document, 58)).lines.map(({ text }) => text);
	for (const line of lines) assert.ok(line.length <= COLUMNS, line);
	return lines.map((line) => line.trim().replace(/ +/g, " "));
}

function assertPrinted(lines, wanted) {
	for (const line of wanted) assert.ok(lines.includes(line), `${line} in\n${lines.join("\n")}`);
	assert.doesNotMatch(lines.join("\n"), /\?/);
}

for (const [language, { locale, currency, dish, receipt, ticket }] of Object.entries(STALLS)) {
	test(`a receipt and a ticket in ${language} keep their accents and fit the paper`, () => {
		const stall = createCheckoutStall();
		const sold = stall.sell([{ productId: "dish", name: dish, qty: 2, unitPrice: 12500 }], {
			eatIn: true,
			tendered: 20000,
			payments: [
				{ kind: "bank", name: "Visa", amount: 15000, reference: "991" },
				{ kind: "cash", amount: 10000 },
			],
		});
		const order = { ...sold, currency };
		setReader({ language, locale });
		const context = {
			records: stall.records(),
			format: createPaperFormat(stall.business(), locale),
		};

		assertPrinted(onPaper(receiptDocument(order, context)), receipt);
		const tickets = [order, { ...order, voided: true }].map((one) => kitchenTicket(one, context));
		assertPrinted(tickets.flatMap(onPaper), [`2 x ${dish}`, ...ticket]);
	});
}

for (const [language, { catalogue }] of Object.entries(LANGUAGES)) {
	test(`every letter of the documents' messages in ${language} reaches the paper`, () => {
		const lettersOf = (lines) => lines.join("").replace(/[^\p{L}¡¿]/gu, "");
		const messages = Object.keys(catalogue)
			.filter((key) => key.startsWith("documents."))
			.map((key) => catalogue[key]);
		const besideFigures = messages.map((label) => ({ label, value: "-1.234.567,00" }));
		for (const rows of [messages, besideFigures]) {
			assert.equal(lettersOf(onPaper({ sections: [rows] })), lettersOf(messages));
		}
	});
}
