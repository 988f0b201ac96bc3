/** Spots rows whose cells have slid under the wrong headers because of an unquoted delimiter. */
import { t } from "../../language/messages.js";

const isNumberHead = (cell = "") => /^[^\d.,]*\d+$/.test(cell);
const isNumberTail = (cell = "") => /^\d{1,3}(?:\.\d+)? ?\p{Sc}?$/u.test(cell);

/** Returns a function that gives the reason to skip a row's cells, or null. */
export function createShiftCheck(headers, columns, delimiter) {
	const numberColumns = ["price", "qty", "total", "stock", "yield"]
		.map((field) => columns[field])
		.filter(Number.isInteger);

	// "Tea,2,50" fits under name,price,category, but is not a tea at 2 in category 50.
	const isSplitAt = (cells, index) => {
		const next = index + 1;
		const outOfPlace =
			cells.length > headers.length ||
			(headers[index] && !headers[next]) ||
			(next === columns.category && next === cells.length - 1);
		return (
			outOfPlace &&
			!numberColumns.includes(next) &&
			isNumberHead(cells[index]) &&
			isNumberTail(cells[next])
		);
	};

	return (cells) => {
		if (cells.slice(headers.length).some((cell) => cell.trim())) {
			return delimiter === "\t"
				? t("importing.row.strayTab")
				: t("importing.row.strayDelimiter", { delimiter });
		}
		if (delimiter === "," && numberColumns.some((index) => isSplitAt(cells, index))) {
			return t("importing.row.splitNumber");
		}
		return null;
	};
}
