/** A note on one line of a cart. */
import { isPositive, min, multiply, subtract } from "../base/decimal.js";
import { isSameName } from "../base/fold.js";

const MOST_RECENT = 6;

export function withNote({ note: _old, ...line }, note) {
	return note.trim() ? { ...line, note: note.trim() } : line;
}

/** Splits one off a line to take a note. An amount off stays the same in all. */
export function withNoteOnOne(line, note) {
	const rest = { ...line, qty: line.qty - 1 };
	const one = withNote({ ...line, qty: 1 }, note);
	if (line.discount?.type !== "amount") return [rest, one];
	const amountOff = (value) => (isPositive(value) ? { ...line.discount, value } : null);
	const offRest = min(line.discount.value, multiply(line.unitPrice, rest.qty));
	return [
		{ ...rest, discount: amountOff(offRest) },
		{ ...one, discount: amountOff(subtract(line.discount.value, offRest)) },
	];
}

/** The notes to offer again, newest first. */
export const withRecentNote = (notes, note) =>
	[note, ...notes.filter((other) => !isSameName(other, note))].slice(0, MOST_RECENT);
