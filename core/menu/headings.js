/** Gives each item the heading that it stands under. */
import { areAligned, median, minBy, nearestAbove, overlap } from "./geometry.js";
import { tidy } from "./nameText.js";
import { differInColour, emphasis, lookAlike } from "./style.js";
import { countLetters, countWords, isColumnTitle, isNotice, isProse } from "./wording.js";

const PLAINLY_A_HEADING = 0.2;
const PERHAPS_A_HEADING = 0.08;
const PAGE_TITLE = /^(our |the )?(men[uúù]|price ?list|thuc don|carte|carta|speisekarte)$/i;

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

const canBeHeading = ({ text, confidence }) =>
	countLetters(text) >= (/\p{Lo}/u.test(text) ? 2 : 3) &&
	countWords(text) <= 8 &&
	confidence > 0.7 &&
	!/\d{3}|^\(/.test(text) &&
	!isColumnTitle(text) &&
	!isNotice(text) &&
	!PAGE_TITLE.test(text);

/** How far a line stands out from the names nearest to it, by its print and the room above it. */
function strength(text, blocks, texts) {
	const distance = (block) => Math.abs(block.y - text.y) + Math.max(0, -overlap(block, text));
	const names = [...blocks]
		.sort((a, b) => distance(a) - distance(b))
		.slice(0, 5)
		.map((block) => block.title);
	const lead = median(
		names.map(
			(name) =>
				Math.max(emphasis(text, name), Math.log(text.size / name.size) - 0.05) +
				(differInColour(text, name) ? 0.12 : 0),
		),
	);
	const above = nearestAbove(text, texts);
	const next = minBy(blocks, (block) =>
		block.y > text.y && overlap(block, text) > 0 ? block.y : Infinity,
	);
	const room = above && next ? (text.y - above.y) / (next.y - text.y) : Infinity;
	const hangsFromName = room < 0.9 && blocks.some((block) => block.entry.lines.includes(above));
	return (
		lead +
		(room > 1.3 ? 0.1 : 0) -
		(hangsFromName ? 0.2 : 0) -
		(isProse(text.text) || /^\p{Ll}/u.test(text.text) ? 0.25 : 0)
	);
}

/** The nearest plain heading, or failing that the nearest likely one. */
function choose(headings, block) {
	const plain = headings.filter((heading) => heading.strength >= PLAINLY_A_HEADING);
	return minBy(
		plain.length > 0 ? plain : headings,
		(heading) => block.y - heading.y + 0.1 * Math.max(0, -overlap(heading, block.title)),
	);
}

function headingOver(block, previous, { headings, blocks }) {
	const between = headings.filter(
		(heading) =>
			heading.y < block.y - block.size / 2 && heading.y > (previous?.bottom ?? -Infinity),
	);
	const own = between.filter((heading) => overlap(heading, block) > 0);
	// A heading also spans the columns that break off for it and resume level with its own.
	const spanning = between.filter(
		(heading) =>
			(!previous ||
				(heading.y - previous.bottom > block.size &&
					block.y - previous.end > 3.5 * block.size &&
					heading.y > previous.end)) &&
			!own.some((other) => other.y > heading.y - 3 * heading.size) &&
			!blocks.some(
				(other) =>
					other.y > heading.y && other.y < block.y - 2 * block.size && overlap(other, heading) > 0,
			),
	);
	return choose([...own, ...spanning], block);
}

function spellHeading(heading, spare) {
	const above = nearestAbove(heading, spare);
	const isWrapped =
		above &&
		canBeHeading(above) &&
		lookAlike(above, heading) &&
		areAligned(above, heading) &&
		heading.y - above.y < 2.2 * heading.size;
	return tidy(isWrapped ? `${above.text} ${heading.text}` : heading.text);
}

/** Where an item's description ends. */
function endOf(block, spare) {
	let end = block.bottom;
	for (const text of spare) {
		if (text.y > end && text.y - end < 2.2 * block.size && overlap(text, block.title) > 0)
			end = text.y;
	}
	return end;
}

/** Adds `category` to each entry, and puts them in reading order: section by section. */
export function categorise(entries, spare, texts) {
	const blocks = entries.map(toBlock).sort((a, b) => a.y - b.y);
	const headings = spare
		.filter(canBeHeading)
		.map((text) => ({ ...text, strength: strength(text, blocks, texts) }))
		.filter((heading) => heading.strength >= PERHAPS_A_HEADING);
	const descriptions = spare.filter(
		(text) => !headings.some((heading) => heading.line === text.line),
	);

	const lists = [];
	for (const block of blocks) {
		block.end = endOf(block, descriptions);
		const previous = nearestAbove(block, blocks);
		const heading = headingOver(block, previous, { headings, blocks });
		if (heading || !previous) {
			block.list = {
				category: heading ? spellHeading(heading, spare) : "",
				left: block.left,
				entries: [],
			};
			lists.push(block.list);
		} else {
			block.list = previous.list;
		}
		block.list.entries.push(block.entry);
	}
	const order = (list) => lists.findIndex((other) => other.category === list.category);
	return [...lists]
		.sort((a, b) => order(a) - order(b) || a.left - b.left)
		.flatMap(({ category, entries: listed }) => listed.map((entry) => ({ ...entry, category })));
}
