/** The customer's page on receipts and on its poster. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { switchPage } from "@awning/core/team/customerPage.js";
import { createStall } from "../../dev/harness/stall.js";
import { readEscPos } from "../../dev/standIns/readEscPos.js";
import { readQrCode } from "../../dev/harness/readQrCode.js";
import { escPosOf } from "../../src/documents/escPos.js";
import { htmlOf } from "../../src/documents/html.js";
import { ledgerText } from "../../src/documents/ledgerText.js";
import { posterDocument } from "../../src/documents/poster.js";
import { receiptDocument } from "../../src/documents/receipt.js";
import { createFormat } from "../../utils/format.js";

const SERVER = "https://example.com/awning";
const PAGE = `${SERVER}/s/key`;

/** Where a document leads as text, as a page and on a receipt printer. */
async function linksIn(document) {
	const svg = /<svg.*<\/svg>/.exec(htmlOf(document))?.[0];
	return [
		/^https:.*/m.exec(ledgerText(document.sections))?.[0],
		svg && (await readQrCode(Buffer.from(svg))),
		readEscPos(escPosOf(document, 58)).lines.find(({ qr }) => qr)?.qr,
	];
}

test("a receipt follows its order while the page is on, and then leads to the menu", async () => {
	const stall = createStall();
	const { id } = stall.sell([{ productId: "Tea", unitPrice: 3 }], { number: "A1" });
	const show = (showsPage) =>
		stall.change((draft) => switchPage(draft, "main", { showsPage }, "key"));
	async function expectLink(link) {
		const format = createFormat(stall.records().business, "en-US");
		const context = { records: stall.records(), format, serverUrl: SERVER };
		assert.deepEqual(await linksIn(receiptDocument(stall.get("order", id), context)), [
			link,
			link,
			link,
		]);
	}
	await expectLink(undefined);
	show(true);
	await expectLink(`${PAGE}#A1-0109`);
	stall.send("order.status", { orderId: id, status: "claimed", seenAt: 0 });
	await expectLink(PAGE);
	show(false);
	await expectLink(undefined);
});

test("the poster leads to the page", async () => {
	const stall = createStall();
	const poster = posterDocument(stall.get("location", "main"), PAGE, { records: stall.records() });
	assert.deepEqual(await linksIn(poster), [PAGE, PAGE, PAGE]);
});
