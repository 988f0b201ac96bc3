/** Runs one of `core`'s long jobs, pausing often enough for the screen to paint and answer taps. */
import { useState } from "react";
import { finishWithPauses } from "@awning/core/importing/csv/steps.js";

const WORK_BETWEEN_PAINTS = 30;

/** Returns `[work, progress]`. `work(steps, [from, to])` moves `progress` across that span. */
export function useProgress() {
	const [progress, setProgress] = useState(0);
	function work(steps, [from, to] = [0, 1]) {
		let paintedAt = Date.now();
		setProgress(from);
		return finishWithPauses(steps, async (share) => {
			if (Date.now() - paintedAt < WORK_BETWEEN_PAINTS) return;
			setProgress(from + (to - from) * share);
			await new Promise((resolve) => setTimeout(resolve));
			paintedAt = Date.now();
		});
	}
	return [work, progress];
}
