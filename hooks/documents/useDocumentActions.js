/** The ways in which a document leaves the phone. `documentOf` gets `{ records, format }`. */
import { htmlOf } from "../../src/documents/html.js";
import { ledgerText } from "../../src/documents/ledgerText.js";
import { useFormat } from "../data/useFormat.js";
import { useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";

export function useDocumentActions(documentOf) {
	const { sharing } = useServices();
	const context = { records: useRecords("location", "member"), format: useFormat() };
	function asPage() {
		const document = documentOf(context);
		return { title: document.title, html: htmlOf(document) };
	}
	return {
		shareText() {
			const { title, sections } = documentOf(context);
			return sharing.shareText({ title, text: ledgerText(sections) });
		},
		/** A browser has none: its print dialog makes the PDF. */
		sharePdf: sharing.sharePdf && (() => sharing.sharePdf(asPage())),
		printPage: () => sharing.printPage(asPage()),
	};
}
