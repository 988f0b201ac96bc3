/** Ties each run of prices to its anchor: the text before it, after it or above it. */
import {
	areAligned,
	centre,
	minBy,
	nearestAbove,
	nearestBelow,
	nearestLeft,
	nearestRight,
	onSameRow,
	overlap,
	shareOf,
} from "./geometry.js";
import { toColumns, toRuns } from "./priceColumns.js";
import { emphasis } from "./style.js";
import { countLetters, isColumnTitle, withoutAsides } from "./wording.js";

// How far a column of prices may sit above or below its names, in letter heights: paper curls.
const DRIFTS = [0, -0.3, 0.3, -0.6, 0.6, -0.9, 0.9];
const ROW_REACH = 1.25;

const canBeName = (piece) => Boolean(piece?.text) && /\p{L}.*\p{L}|\p{Lo}|\d/u.test(piece.text);

/** The texts near a run's row, between it and the prices of the column before. */
function textsBefore(run, { texts, runs }) {
	const isNear = (piece) => Math.abs(piece.y - run.y) < 3 * Math.max(piece.size, run.size);
	const near = texts.filter(isNear);
	const fence = nearestLeft(run, runs)?.left ?? -Infinity;
	// The column before may have its prices on other rows, but this one's text starts after them.
	const columnEnds = runs.filter(
		(other) =>
			isNear(other) &&
			near.some(
				(text) =>
					text.line !== other.line &&
					text.y < run.y + run.size &&
					text.left > other.right &&
					text.left < run.left - 4 * run.size,
			),
	);
	return near.filter(
		(text) =>
			text.left > fence &&
			text.right < centre(run) &&
			(text.line === run.line || !columnEnds.some((end) => centre(text) < end.left)),
	);
}

const rowMiss = (text, run, drift) =>
	Math.abs(text.y - run.y - drift * run.size) / Math.max(text.size, run.size);

/** A few letters, or the end of a sentence. */
const isScrap = ({ text }) => countLetters(text) < 4 || /^\p{Ll}/u.test(text);

/** Of the texts on the run's row the nearest, and of two rows equally near the bolder. */
function pickOnRow(run, candidates, drift) {
	const level = candidates.filter(
		(text) => text.line === run.line || rowMiss(text, run, drift) < ROW_REACH,
	);
	// "(250 g)" may stand between a name and its price.
	const named = level.filter((text) => withoutAsides(text.text));
	const near = named.length > 0 ? named : level;
	const sameLine = near.filter((text) => text.line === run.line);
	if (sameLine.length > 0) return minBy(sameLine, (text) => -text.right);
	const cost = (text) =>
		rowMiss(text, run, drift) + 2 * (1 - text.confidence) + (isScrap(text) ? 0.5 : 0);
	const lowest = Math.min(...near.map(cost));
	const last = minBy(near, (text) => (cost(text) < lowest + 0.5 ? -text.right : Infinity));
	const stack = near.filter((text) => overlap(text, last) > 0);
	return minBy(stack, (text) => cost(text) - 0.3 * Math.tanh(4 * emphasis(text, last)));
}

function anchorsBefore(column, page) {
	const candidates = column.map((run) => textsBefore(run, page));
	const attempts = DRIFTS.map((drift) => {
		const anchors = column.map((run, row) => pickOnRow(run, candidates[row], drift));
		const misses = anchors.map((anchor, row) =>
			anchor && anchor !== anchors[row - 1] ? rowMiss(anchor, column[row], drift) : 2 * ROW_REACH,
		);
		return {
			anchors,
			cost: misses.reduce((sum, miss) => sum + miss + 0.4 * Math.abs(drift), 3 * Math.abs(drift)),
		};
	});
	return minBy(attempts, (attempt) => attempt.cost).anchors;
}

function anchorAfter(run, { pieces }) {
	const text = nearestRight(run, pieces);
	return canBeName(text) ? text : undefined;
}

/** Sizes may be named between a caption and its prices. */
function anchorAbove(run, { pieces }) {
	const nearest = nearestAbove(run, pieces);
	const isSize = canBeName(nearest) && isColumnTitle(nearest.text);
	const text = isSize ? nearestAbove({ ...run, y: nearest.y }, pieces) : nearest;
	if (!canBeName(text) || (isSize && !areAligned(text, run))) return undefined;
	return run.y - text.y < 4.5 * Math.max(text.size, run.size) ? text : undefined;
}

/** Whether a run is centred under a text, and only by chance level with one further off. */
function endsCaption(run, above, before, { pieces }) {
	return (
		above &&
		Math.abs(centre(above) - centre(run)) < run.size &&
		run.y - above.y < 2.5 * run.size &&
		-overlap(before, run) > 3 * run.size &&
		!nearestBelow(run, pieces)?.prices
	);
}

/** A whole column reads one way, so its runs vote on where their names are. */
function chooseAnchors(column, page, taken) {
	const free = (text) => (taken.has(text) ? undefined : text);
	const before = anchorsBefore(column, page).map(free);
	const after = column.map((run) => free(anchorAfter(run, page)));
	const above = column.map((run) => free(anchorAbove(run, page)));
	const beforeVotes = shareOf(before, Boolean);
	const aboveVotes = shareOf(
		column,
		(run, row) => above[row] && areAligned(run, above[row]) && before[row]?.line !== run.line,
	);
	const afterVotes = shareOf(
		column,
		(run, row) => after[row] && -overlap(run, after[row]) < 8 * run.size,
	);
	const neighbours = column.map((run) => nearestLeft(run, page.pieces));
	const sizeVotes = shareOf(neighbours, (piece) => piece?.prices && taken.has(piece));
	const pricesComeFirst =
		shareOf(
			[...taken.values()],
			({ anchor, prices }) => prices[0].right < centre(anchor) && onSameRow(anchor, prices[0]),
		) > 0.5;

	if (aboveVotes > 0.6 && (aboveVotes > beforeVotes || (column.length > 1 && aboveVotes === 1)))
		return above;
	if (sizeVotes > 0.5) return before;
	if (afterVotes > 0.6 && (afterVotes > beforeVotes + 0.5 || (pricesComeFirst && taken.size > 4)))
		return after;
	return column.map((run, row) => {
		// What stands over a stack of prices is the title of their column.
		if (nearestBelow(run, page.pieces)?.prices && taken.has(neighbours[row])) return before[row];
		return !before[row] || endsCaption(run, above[row], before[row], page)
			? above[row]
			: before[row];
	});
}

/** Gives entries, `{ anchor, prices }`, from the top of the page down. */
export function pairPrices({ texts, prices }) {
	const runs = toRuns({ texts, prices });
	const wordy = texts.filter(canBeName);
	const page = { texts: wordy, runs, pieces: [...wordy, ...runs] };
	const entryOf = new Map();
	for (const column of toColumns(runs)) {
		const pairs = chooseAnchors(column, page, entryOf)
			.map((anchor, row) => ({ anchor, run: column[row] }))
			.filter(({ anchor }) => anchor)
			.sort((a, b) => rowMiss(a.anchor, a.run, 0) - rowMiss(b.anchor, b.run, 0));
		for (const { anchor, run } of pairs) {
			if (entryOf.has(anchor)) continue;
			const entry = { anchor, prices: [...run.prices] };
			entryOf.set(anchor, entry).set(run, entry);
		}
	}
	// What is left to the right of a priced row is that row's further sizes.
	for (const run of runs.filter((other) => !entryOf.has(other)).sort((a, b) => a.left - b.left)) {
		const previous = nearestLeft(run, page.pieces);
		const entry = previous?.prices && onSameRow(previous, run) && entryOf.get(previous);
		if (!entry) continue;
		entry.prices.push(...run.prices);
		entryOf.set(run, entry);
	}
	return [...new Set(entryOf.values())].sort((a, b) => a.anchor.y - b.anchor.y);
}
