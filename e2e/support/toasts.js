/** A toast offers its Undo for a few real seconds, which a slow host can spend on one step. */

/** As in useToastStore.js, which Node can't import. */
const READ_AND_ACT_MS = 6000;

/** Runs in the page. Timers of that length never start, until the function that it returns is called. */
function skipTimers(length) {
	const { setTimeout } = globalThis;
	globalThis.setTimeout = (run, delay, ...values) =>
		delay === length ? undefined : setTimeout(run, delay, ...values);
	return () => void (globalThis.setTimeout = setTimeout);
}

/** An Undo that is offered during `steps` stays until it is pressed or replaced. */
export async function withLastingUndo(page, steps) {
	const restore = await page.evaluateHandle(skipTimers, READ_AND_ACT_MS);
	await steps();
	await restore.evaluate((restoreTimers) => restoreTimers());
}
