/** Giving the app a file, and reading one that it shares. */
import { readFile } from "node:fs/promises";

/** Taps a control, and answers the file chooser that it opens. */
export async function giveFile(control, file) {
	const chooser = control.page().waitForEvent("filechooser");
	await control.click();
	await (await chooser).setFiles(file);
}

/** Runs in the page. Its `text` resolves to what the app next copies or sends to the print dialog. */
const watchOutput = () => ({
	text: new Promise((resolve) => {
		// Tests that run side by side would share the real clipboard.
		navigator.clipboard.writeText = async (text) => resolve(text);
		navigator.share = undefined;
		const catchPage = ({ target }) =>
			target.srcdoc && (target.contentWindow.print = () => resolve(target.srcdoc));
		document.addEventListener("load", catchPage, { capture: true });
	}),
});

/** Taps a control, and returns the text that it copies, prints or downloads. */
export async function readShared(control) {
	const page = control.page();
	const output = await page.evaluateHandle(watchOutput);
	const download = new Promise((resolve) => page.once("download", resolve));
	await control.click();
	return Promise.race([
		output.evaluate(({ text }) => text),
		download.then(async (file) => readFile(await file.path(), "utf8")),
	]);
}
