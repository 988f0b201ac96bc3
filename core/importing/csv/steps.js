/** Long reads are generators that yield their progress, from 0 to 1, so a screen can paint. */
const ROWS_A_STEP = 500;

/** Visits each row, yielding a progress that rises across the span `[from, to]`. */
export function* eachInSteps(rows, [from, to], visit) {
	for (let start = 0; start < rows.length; start += ROWS_A_STEP) {
		yield from + ((to - from) * start) / rows.length;
		rows.slice(start, start + ROWS_A_STEP).forEach((row) => visit(row));
	}
}

/** Runs every step at once and returns the result. */
export function finish(steps) {
	let step = steps.next();
	while (!step.done) step = steps.next();
	return step.value;
}

/** Runs every step and resolves to the result, awaiting `pause(progress)` between them. */
export async function finishWithPauses(steps, pause) {
	let step = steps.next();
	while (!step.done) {
		await pause(step.value);
		step = steps.next();
	}
	return step.value;
}

/** Returns a Map from each key to its rows. */
export function* groupRows(rows, keyOf, span = [0, 1]) {
	const groups = new Map();
	yield* eachInSteps(rows, span, (row) => {
		const key = keyOf(row);
		if (groups.has(key)) groups.get(key).push(row);
		else groups.set(key, [row]);
	});
	return groups;
}
