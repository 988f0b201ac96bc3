/** Giving the app a menu's photo or a CSV file, and reading a file that it shares. */
import { workbookOf } from "../../dev/harness/workbook.js";
import { giveFile, readShared } from "./files.js";
import { button } from "./screens.js";

export const scanPhoto = (page, buffer) =>
	giveFile(button(page, "Choose photo"), { name: "menu.jpg", mimeType: "image/jpeg", buffer });

/** `content` is the file's lines, or its bytes. */
export function chooseCsv(page, content, name = "old-till.csv") {
	const buffer = Array.isArray(content) ? Buffer.from(content.join("\r\n")) : content;
	return giveFile(button(page, "Choose a file"), {
		name,
		mimeType: "text/csv",
		buffer,
	});
}

/** `sheets` has each sheet's rows by its name. */
export const chooseWorkbook = (page, sheets) =>
	giveFile(button(page, "Choose a file"), {
		name: "costs.xlsx",
		mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
		buffer: workbookOf(sheets),
	});

export async function pasteRows(page, lines) {
	await button(page, "Paste rows").click();
	await page.getByLabel("Rows from your spreadsheet").fill(lines.join("\n"));
}

export const showSkipped = (page) => page.getByRole("tab", { name: /^Skipped/ }).click();

/** Taps a control, and returns the lines of the file that it shares. */
export async function sharedLines(control) {
	return (await readShared(control)).trim().split("\r\n");
}
