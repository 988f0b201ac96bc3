/** Whole files: refusals, long files read in steps, and malformed input. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";

const read = (file, answers) => finish(readImport(finish(readTable(Buffer.from(file))), answers));
const longFile = (count) =>
	`name,price\n${Array.from({ length: count }, (_, index) => `"Item\n${index}",1`).join("\n")}`;

test("files that can't be read are refused with the cause", () => {
	assert.throws(() => read(Buffer.from("name,price\nCafé,1", "latin1")), /CSV UTF-8/);
	assert.throws(() => read(Buffer.from("\ufeffname,price", "utf16le")), /CSV UTF-8/);
	assert.throws(() => read(""), /no rows/);
	assert.throws(() => read("name,price\n"), /no rows/);
	assert.throws(() => read('"a"b,1\n'.repeat(200)), /stray quote/);
	assert.throws(() => read(Buffer.alloc(LIMITS.csvBytes + 1)), { code: "limit", message: /5 MB/ });
	assert.throws(() => read(longFile(LIMITS.csvRows + 1)), { code: "limit", message: /50,000/ });
});

test("the longest file is read in steps, with rising progress and real line numbers", () => {
	const watch = (steps) => {
		const progress = [];
		let step = steps.next();
		for (; !step.done; step = steps.next()) progress.push(step.value);
		assert.ok(progress.length > 10);
		assert.ok(progress.every((value, index) => value >= (progress[index - 1] ?? 0) && value <= 1));
		return step.value;
	};
	const { rows } = watch(readImport(watch(readTable(Buffer.from(longFile(LIMITS.csvRows))))));
	assert.equal(rows.length, LIMITS.csvRows);
	assert.ok(
		rows.every(({ line, name }, index) => line === 2 + 2 * index && name === `Item ${index}`),
	);
});

test("malformed input ends in rows or a refusal, once its questions are answered", () => {
	const piece = fc.constantFrom(
		..."\",,,;\t|\n\n\r '\0\ufeff\ud83d€-(:/.e",
		"Tea",
		"Total",
		"1",
		"1.234",
		"2,5",
		"03/04/27",
		"2026-02-30",
		"sep=",
		"\n1/2/2026,Tea,",
		"\nBun,",
	);
	const header = fc.constantFrom(
		"",
		"name,price,category\n",
		"date,product,qty,total\n",
		"Handle,Name,Option 1 value,Price\n",
	);
	const text = fc
		.tuple(header, fc.array(piece, { maxLength: 60, size: "max" }))
		.map(([top, pieces]) => top + pieces.join(""));
	const property = fc.property(fc.oneof(text, text, fc.string(), fc.uint8Array()), (file) => {
		const answers = {};
		let result;
		try {
			result = read(file);
		} catch (error) {
			if (error instanceof Refusal) return;
			throw error;
		}
		while (result.question?.options) {
			const { key, options } = result.question;
			assert.ok(!(key in answers), "no question is asked twice");
			answers[key] = options[0].value;
			result = read(file, answers);
		}
		for (const row of result.rows ?? []) assert.match(row.price ?? row.total, /^\d+(\.\d+)?$/);
	});
	fc.assert(property, { numRuns: 5000 });
});
