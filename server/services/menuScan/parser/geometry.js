/** Small measures on level rectangles: `{ left, right, y, size }`, `size` being a capital's height. */

export const centre = (piece) => (piece.left + piece.right) / 2;

export const width = (piece) => piece.right - piece.left;

/** The width that two pieces share; negative, it is the gap between them. */
export const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const onSameRow = (a, b) => Math.abs(a.y - b.y) < 0.6 * Math.max(a.size, b.size);

/** Whether two pieces start at the same place or are centred on each other. */
export function areAligned(a, b) {
	const slack = 1.5 * Math.max(a.size, b.size);
	return Math.abs(a.left - b.left) < slack || Math.abs(centre(a) - centre(b)) < slack;
}

export function minBy(list, cost) {
	let best;
	let lowest = Infinity;
	for (const entry of list) {
		const value = cost(entry);
		if (value < lowest) {
			best = entry;
			lowest = value;
		}
	}
	return best;
}

export const quantile = (numbers, share) =>
	[...numbers].sort((a, b) => a - b)[Math.floor(numbers.length * share)];

export const median = (numbers) => quantile(numbers, 0.5);

export const shareOf = (list, test) => list.filter(test).length / (list.length || 1);

const nearestStacked = (direction) => (piece, others) =>
	minBy(others, (other) => {
		const distance = direction * (other.y - piece.y);
		return distance > 0 && !onSameRow(piece, other) && overlap(piece, other) > 0
			? distance
			: Infinity;
	});

const nearestBeside = (direction) => (piece, others) =>
	minBy(others, (other) => {
		const isBeside = direction * (centre(other) - centre(piece)) > 0 && onSameRow(piece, other);
		return isBeside ? -overlap(piece, other) : Infinity;
	});

export const nearestAbove = nearestStacked(-1);
export const nearestBelow = nearestStacked(1);
export const nearestLeft = nearestBeside(-1);
export const nearestRight = nearestBeside(1);
