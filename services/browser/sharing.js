/** Shares or copies text, downloads files, and prints pages. The print dialog makes a browser's PDFs. */
import { t } from "@awning/core/language/messages.js";

let printFrame = null;

async function share(content) {
	try {
		await navigator.share(content);
	} catch (cause) {
		// Closing the share sheet is reported as a failure.
		if (cause.name === "AbortError") return;
		throw new Error(t("device.browserNotShared"), { cause });
	}
}

const copy = (text) =>
	navigator.clipboard.writeText(text).catch((cause) => {
		throw new Error(t("device.notCopied"), { cause });
	});

async function download({ name, text, mimeType }) {
	const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
	Object.assign(document.createElement("a"), { download: name, href }).click();
}

async function printPage({ title, html }) {
	// Each frame stays until the next, as a phone's browser doesn't say when it has finished printing.
	printFrame?.remove();
	const frame = Object.assign(document.createElement("iframe"), { title, srcdoc: html });
	Object.assign(frame.style, { position: "absolute", top: 0, visibility: "hidden" });
	printFrame = frame;
	await new Promise((resolve) => {
		frame.onload = resolve;
		document.body.append(frame);
	});
	// A saved PDF is named after the tab.
	const tabTitle = document.title;
	document.title = title;
	frame.contentWindow.print();
	document.title = tabTitle;
}

/** Many laptops have no share sheet. There, text goes to the clipboard and `onCopied` is called. */
export const createSharing = ({ onCopied }) => ({
	shareText: ({ title, text }) =>
		navigator.share ? share({ title, text }) : copy(text).then(onCopied),
	shareFile: download,
	printPage,
});
