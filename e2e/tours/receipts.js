/** The last sale's actions, language, receipt and printer settings, a failed ticket and the summary. */
import { signUp } from "../../dev/harness/actors.js";
import { addDemoMenu } from "../support/counter.js";
import { button, closeSheet, field, goTo, row } from "../support/screens.js";
import { choice, sell } from "../support/selling.js";
import { visitSheet } from "../support/tours.js";

async function tourSettings(page, visit) {
	await goTo(page, "More", "Settings");
	await visitSheet(visit, "language", row(page, "Language"));
	await row(page, "Receipts").click();
	await field(page, "Header").fill("Pitch 14, Harbour Night Market\n555 0100");
	await field(page, "Tax number").fill("VAT No. 123 4567 89");
	await visit("words");
	await button(page, "Save").click();
	await goTo(page, "More", "Settings", "Printer");
	await visit("no-printer");
	await button(page, "Find a printer").click();
	await row(page, "Switched-off printer").waitFor();
	await visit("found");
	await row(page, "Switched-off printer").click();
	await page.getByRole("switch", { name: "Kitchen ticket" }).click();
}

async function tourSale(page, visit) {
	await sell(page, ["Pork bao", "Pork bao"], { tendered: "20" });
	await button(page, "1 not printed").waitFor();
	await visit("last-sale");
	await visitSheet(visit, "undo", button(page, "Undo sale"));
	await visitSheet(visit, "receipt", button(page, "Receipt"));
	await goTo(page, "More", "Settings", "Printer");
	await visit("failed");
	await goTo(page, "More", "Insights");
	await choice(page, "Year").click();
	await visit("year");
	await button(page, "Share summary").click();
	await visit("summary");
	await closeSheet(page, "Summary");
}

export const opensDemo = false;

export default async function tour(demo, visit, { server, openPhone }) {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const page = await openPhone(owner);
	await tourSettings(page, (stop) => visit(stop, page));
	await tourSale(page, (stop) => visit(stop, page));
}
