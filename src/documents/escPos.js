/** A document as the ESC/POS bytes that a receipt printer takes. */
import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import { filled } from "./ledgerText.js";
import { CODE_PAGES, pageFor, printable } from "./printable.js";

/** Characters in a line, by the paper's width in millimetres. */
export const PAPER_COLUMNS = { 58: 32, 80: 48 };

const INDENT = 2;
const LINES_TO_THE_CUTTER = 4;

// "auto" copies a code page for every character, which a phone would feel.
const write = (encoder, text) => encoder.codepage(pageFor(text) ?? "auto").text(text);
const cell = (text) => (encoder) => write(encoder, text);

function writeIndented(encoder, text, margin) {
	encoder.table([{ width: encoder.columns - margin, marginLeft: margin }], [[cell(text)]]);
}

function writeFigure(encoder, label, value, margin) {
	const columns = [
		{ width: encoder.columns - margin - value.length - 1, marginLeft: margin },
		{ width: value.length + 1, align: "right" },
	];
	encoder.table(columns, [[cell(label), cell(value)]]);
}

function writeRow(encoder, { text, link, label, value, hint, ...look }) {
	const margin = look.indented ? INDENT : 0;
	encoder.bold(Boolean(look.bold || look.large || look.total));
	if (!text) writeFigure(encoder, printable(label), printable(value), margin);
	else if (look.indented) writeIndented(encoder, printable(text), margin);
	else {
		const scale = look.large ? 2 : 1;
		encoder.align(look.centred ? "center" : "left").size(scale, scale);
		write(encoder, printable(text)).newline().size(1, 1).align("left");
	}
	encoder.bold(false);
	if (hint) writeIndented(encoder, printable(hint), margin + INDENT);
	if (link) encoder.align("center").qrcode(link).align("left");
}

export function escPosOf({ sections }, paper) {
	const encoder = new ReceiptPrinterEncoder({
		language: "esc-pos",
		columns: PAPER_COLUMNS[paper],
		codepageCandidates: CODE_PAGES,
		feedBeforeCut: LINES_TO_THE_CUTTER,
	}).initialize();
	filled(sections).forEach((rows, index) => {
		if (index > 0) writeRow(encoder, { text: "-".repeat(encoder.columns) });
		for (const row of rows) writeRow(encoder, row);
	});
	return encoder.cut().encode();
}
