/** Giving the app a file, and reading one that it shares. */
import { readFile } from "node:fs/promises";

/** Taps a control, and answers the file chooser that it opens. */
export async function giveFile(control, file) {
	const chooser = control.page().waitForEvent("filechooser");
	await control.click();
	await (await chooser).setFiles(file);
}

/** Taps a control, and returns the text that it shares, which a browser downloads. */
export async function readShared(control) {
	const download = control.page().waitForEvent("download");
	await control.click();
	return readFile(await (await download).path(), "utf8");
}
