/** Spots rows whose cells have slid under the wrong headers because of an unquoted delimiter. */
const isNumberHead = (cell = "") => /^[^\d.,]*\d+$/.test(cell);
const isNumberTail = (cell = "") => /^\d{1,3}(?:\.\d+)? ?\p{Sc}?$/u.test(cell);

/** Returns a function that gives the reason to skip a row's cells, or null. */
export function createShiftCheck(headers, columns, delimiter) {
	const numberColumns = ["price", "qty", "total", "stock", "yield"]
		.map((field) => columns[field])
		.filter(Number.isInteger);
	const mark = delimiter === "\t" ? "a tab" : `“${delimiter}”`;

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
			return `This row has more cells than there are columns. Put quotes around any value that holds ${mark}.`;
		}
		if (delimiter === "," && numberColumns.some((index) => isSplitAt(cells, index))) {
			return "A comma seems to have split a number in two. Write it like 1250.50.";
		}
		return null;
	};
}
