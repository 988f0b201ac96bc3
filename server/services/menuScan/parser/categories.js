/** Gives each item the heading that it stands under. */
import { centre, minBy, nearestAbove, overlap, width } from "./geometry.js";
import { findHeadings } from "./headings.js";
import { lookAlike, matchButForWeight } from "./style.js";
import { namesASection } from "./wording.js";

/** The rectangle around an entry's name and prices. */
function toBlock(entry) {
	const [title] = entry.lines;
	const parts = [...entry.lines, entry.anchor, ...entry.prices];
	return {
		entry,
		title,
		y: title.y,
		size: title.size,
		bottom: Math.max(...parts.map((part) => part.y)),
		left: Math.min(...parts.map((part) => part.left)),
		right: Math.max(...parts.map((part) => part.right)),
	};
}

/** Where an item's description ends. */
function endOf(block, descriptions) {
	let end = block.bottom;
	for (const text of descriptions) {
		if (text.y > end && text.y - end < 2.2 * block.size && overlap(text, block.title) > 0)
			end = text.y;
	}
	return end;
}

/** Whether another column runs on, at the heading's height, between the heading and the block. */
function isCutOff(heading, block, blocks) {
	const from = Math.min(heading.right, block.right);
	const to = Math.max(heading.left, block.left);
	return blocks.some(
		(other) =>
			other.left > from && other.right < to && Math.abs(other.y - heading.y) < 1.5 * heading.size,
	);
}

/** A heading also spans the columns that break off for it and resume level with its own. */
function spans(heading, block, previous, { blocks, descriptions, extent }) {
	const { first } = heading;
	if (first?.y < block.y - 2 * block.size || isCutOff(heading, block, blocks)) return false;
	const isCentredOn = (area) => Math.abs(centre(area) - centre(heading)) < width(area) / 10;
	const hasOwnColumn = first?.y < block.y + 2 * block.size;
	if (!hasOwnColumn && !isCentredOn(extent) && heading.left > block.left) return false;
	if (!previous) return true;
	if (hasOwnColumn && isCentredOn(first) && !isCentredOn(extent)) return false;
	const end = endOf(previous, descriptions);
	const size = Math.max(block.size, previous.size);
	return heading.y > end + size && block.y - end > (hasOwnColumn ? 3.5 : 2.5) * size;
}

/** A column's `own` heading beats a neighbour's that is a little lower, or much lower and its peer. */
function outranks(own, neighbouring) {
	const reach = own.isPlain && lookAlike(own, neighbouring) ? 7 : 3;
	return neighbouring.y - own.y < reach * neighbouring.size;
}

/** Of the headings since the item before, the nearest plain one, or else the nearest likely one. */
function headingOver(block, previous, current, page) {
	const since = page.headings.filter(
		(heading) =>
			heading.y < block.y - block.size / 2 && heading.y > (previous?.bottom ?? -Infinity),
	);
	const own = since.filter((heading) => overlap(heading, block) > 0);
	// A neighbouring panel's title doesn't take over a column whose own headings look different.
	const followsOn = (heading) =>
		!current ||
		overlap(heading, previous) > 0 ||
		namesASection(heading.text) ||
		matchButForWeight(heading, current);
	const spanning = since.filter(
		(heading) =>
			followsOn(heading) &&
			!own.some((other) => outranks(other, heading)) &&
			spans(heading, block, previous, page),
	);
	const headings = [...own, ...spanning];
	const plain = headings.filter((heading) => heading.isPlain);
	return minBy(
		plain.length > 0 ? plain : headings,
		(heading) => block.y - heading.y + 0.1 * Math.max(0, -overlap(heading, block.title)),
	);
}

/** Down each column from the left, keeping together a section that runs over several. */
function inReadingOrder(lists) {
	const column = (list) =>
		Math.min(
			...lists
				.filter((other) => overlap(other, list) > Math.max(width(other), width(list)) / 3)
				.map(centre),
		);
	const sorted = lists
		.map((list) => ({ ...list, column: column(list) }))
		.sort((a, b) => a.column - b.column || a.y - b.y);
	// A column that opens with no heading carries on from the foot of the one before.
	sorted.forEach((list, index) => {
		const before = sorted[index - 1];
		list.category ??= list.members.length > 2 && before?.y > list.y ? before.category : "";
	});
	const categories = [...new Set(sorted.map((list) => list.category))];
	return categories.flatMap((category) => sorted.filter((list) => list.category === category));
}

/** Adds `category` to the entries that have none, and puts them in reading order. */
export function categorise(entries, spare, texts) {
	const blocks = entries.map(toBlock).sort((a, b) => a.y - b.y);
	const headings = findHeadings(spare, blocks, texts);
	const descriptions = spare.filter(
		(text) => !headings.some((heading) => heading.line === text.line),
	);

	const extent = {
		left: Math.min(...texts.map((text) => text.left)),
		right: Math.max(...[...texts, ...blocks].map((piece) => piece.right)),
	};

	const page = { headings, blocks, descriptions, extent };
	const listOf = new Map();
	for (const block of blocks) {
		const previous = nearestAbove(block, blocks);
		const before = listOf.get(previous);
		const heading = headingOver(block, previous, before?.heading, page);
		const list =
			heading || !before ? { ...block, heading, category: heading?.wording, members: [] } : before;
		list.members.push(block.entry);
		listOf.set(block, list);
	}
	return inReadingOrder([...new Set(listOf.values())]).flatMap(({ category, members }) =>
		members.map((entry) => ({ category, ...entry })),
	);
}
