/** Working through a long import a slice at a time, with pauses, so that it holds up no other business. */
import { setImmediate } from "node:timers/promises";
import { parse } from "@awning/core/base/fields.js";
import { eachInSteps, finishWithPauses } from "@awning/core/importing/csv/steps.js";

const LINES_A_SLICE = 500;

export const withPauses = (steps) => finishWithPauses(steps, () => setImmediate());

export async function mapWithPauses(list, convert) {
	const results = [];
	await withPauses(eachInSteps(list, [0, 1], (entry) => results.push(convert(entry))));
	return results;
}

export const parseRows = (schema, rows) => mapWithPauses(rows, (row) => parse(schema, row));

function* slicesOf(entries, linesIn) {
	let slice = [];
	let lines = 0;
	for (const entry of entries) {
		slice.push(entry);
		lines += linesIn(entry);
		if (lines < LINES_A_SLICE) continue;
		yield slice;
		slice = [];
		lines = 0;
	}
	if (slice.length > 0) yield slice;
}

/** Runs and writes `rule(draft, slice)` for each slice, and resolves to the lists it returned, joined. */
export async function inSlices({ run, flush }, entries, linesIn, rule) {
	const results = [];
	for (const slice of slicesOf(entries, linesIn)) {
		results.push(...(await run((draft) => rule(draft, slice))));
		await flush();
		await setImmediate();
	}
	return results;
}
