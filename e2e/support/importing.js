/** Giving the app a menu's photo or a CSV file, and reading a file that it shares. */
import { readFile } from "node:fs/promises";
import { button } from "./screens.js";

async function giveFile(page, buttonName, file) {
	const chooser = page.waitForEvent("filechooser");
	await button(page, buttonName).click();
	await (await chooser).setFiles(file);
}

export const scanPhoto = (page, buffer) =>
	giveFile(page, "Choose photo", { name: "menu.jpg", mimeType: "image/jpeg", buffer });

/** `content` is the file's lines, or its bytes. */
export function chooseCsv(page, content) {
	const buffer = Array.isArray(content) ? Buffer.from(content.join("\r\n")) : content;
	return giveFile(page, "Choose a CSV file", {
		name: "old-till.csv",
		mimeType: "text/csv",
		buffer,
	});
}

export const showSkipped = (page) => page.getByRole("tab", { name: /^Skipped/ }).click();

/** Taps a control, and returns the lines of the file that it shares. */
export async function sharedLines(control) {
	const download = control.page().waitForEvent("download");
	await control.click();
	return (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
}
