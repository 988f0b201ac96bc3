/** Opens a file that the owner chose, for `readImport`. */
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { finish } from "./steps.js";
import { checkFileSize, readTable } from "./table.js";
import { readWorkbook } from "./workbook.js";

const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

/** Resolves to a CSV file's table or a workbook's `sheets`, with its `name`. `run` finishes steps. */
export async function openFile({ name, bytes }, run = finish) {
	checkFileSize(bytes.length);
	if (/\.xls$/i.test(name)) {
		throw new Refusal("invalid", phrase("importing.file.oldExcel"));
	}
	const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
	if (!isWorkbook) return { name, ...(await run(readTable(bytes))) };
	const sheets = await readWorkbook(bytes);
	if (sheets.length === 0) throw new Refusal("invalid", phrase("importing.file.empty"));
	return { name, sheets };
}
