/** Giving the app a menu's photo or a CSV file, and reading a file that it shares. */
import { giveFile, readShared } from "./files.js";
import { button } from "./screens.js";

export const scanPhoto = (page, buffer) =>
	giveFile(button(page, "Choose photo"), { name: "menu.jpg", mimeType: "image/jpeg", buffer });

/** `content` is the file's lines, or its bytes. */
export function chooseCsv(page, content) {
	const buffer = Array.isArray(content) ? Buffer.from(content.join("\r\n")) : content;
	return giveFile(button(page, "Choose a CSV file"), {
		name: "old-till.csv",
		mimeType: "text/csv",
		buffer,
	});
}

export const showSkipped = (page) => page.getByRole("tab", { name: /^Skipped/ }).click();

/** Taps a control, and returns the lines of the file that it shares. */
export async function sharedLines(control) {
	return (await readShared(control)).trim().split("\r\n");
}
