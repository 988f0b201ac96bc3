/** Picks out, from the lines that have no price, those that look like headings. */
import {
	areAligned,
	centre,
	median,
	minBy,
	nearestAbove,
	nearestLeft,
	nearestRight,
	onSameRow,
	overlap,
	width,
} from "./geometry.js";
import { tidy } from "./nameText.js";
import { differInColour, emphasis, lookAlike, matchButForWeight } from "./style.js";
import {
	countLetters,
	countWords,
	isColumnTitle,
	isNotice,
	isOrnamented,
	isProse,
	namesASection,
	withoutAsides,
} from "./wording.js";

const PLAINLY_A_HEADING = 0.2;
const PERHAPS_A_HEADING = 0.08;
const PAGE_TITLE = /^(our |the )?(men[uúù]|price ?list|thuc don|carte|carta|speisekarte)$/i;

const canBeHeading = ({ text, words }) =>
	countLetters(text) >= (/\p{Lo}/u.test(text) ? 2 : 3) &&
	countWords(text) <= 8 &&
	words.reduce((sum, word) => sum + word.confidence, 0) > 0.8 * words.length &&
	!/\d{3}|^\(/.test(text) &&
	!isColumnTitle(text) &&
	!isNotice(text) &&
	!PAGE_TITLE.test(text);

/** As a watermark or a badge does. */
const liesAcross = (text, block) =>
	onSameRow(text, block) && overlap(text, block) > 0.8 * width(text);

const firstItemBelow = (text, blocks) =>
	minBy(blocks, (block) => (block.y > text.y && overlap(block, text) > 0 ? block.y : Infinity));

/** How far a line's print stands out from that of the names nearest to it. */
function leadOverNames(text, blocks) {
	const distance = (block) => Math.abs(block.y - text.y) + Math.max(0, -overlap(block, text));
	const nearest = [...blocks].sort((a, b) => distance(a) - distance(b)).slice(0, 5);
	return median(
		nearest.map(
			({ title }) =>
				Math.max(emphasis(text, title), Math.log(text.size / title.size) - 0.05) +
				(differInColour(text, title) ? 0.15 : 0),
		),
	);
}

function strength(text, blocks, texts) {
	const above = nearestAbove(text, texts);
	const next = firstItemBelow(text, blocks);
	const room = above && next ? (text.y - above.y) / (next.y - text.y) : Infinity;
	const isClose = above && text.y - above.y < 2.3 * Math.max(above.size, text.size);
	const hugsNext = next && next.y - text.y < 1.8 * next.size;
	const clues = [
		[0.1, room > 1.3],
		[0.2, namesASection(text.text)],
		[0.45, isOrnamented(text.line.text)],
		[-0.25, isProse(text.text) || /^[\p{Ll}&]/u.test(text.text)],
		[-0.25, isClose && room < 0.9 && blocks.some((block) => block.entry.lines.includes(above))],
		[-0.25, isClose && room < 1.3 && isProse(above.text) && text.size < 1.2 * above.size],
		// A badge or an icon comes again and again, and a heading once.
		[-1, texts.filter((other) => other.text === text.text).length > (hugsNext ? 1 : 2)],
		// "Market price", where a price would be.
		[
			-1,
			next &&
				text.left > next.title.right &&
				next.right - centre(text) < width(next) / 5 &&
				Math.abs(next.right - text.right) < 2 * next.size,
		],
	];
	return clues.reduce(
		(sum, [weight, holds]) => sum + (holds ? weight : 0),
		leadOverNames(text, blocks),
	);
}

/** A heading's whole wording, which may take two lines or have been cut at a wide space. */
function wording(text, candidates, spare) {
	const above = nearestAbove(text, candidates);
	const isWrapped = above && areAligned(above, text) && text.y - above.y < 2.2 * text.size;
	const beside = (nearest) =>
		[nearest(text, spare)].filter((other) => other && -overlap(other, text) < 2 * text.size);
	const parts = [
		...(isWrapped ? [above] : []),
		...beside(nearestLeft),
		text,
		...beside(nearestRight),
	];
	const alike = parts.filter((part) => matchButForWeight(part, text));
	const whole = alike.map((part) => part.text + (part.runIn ?? "")).join(" ");
	const short = withoutAsides(alike.map((part) => part.text).join(" "));
	// A word or two more is a translation or a count, and anything longer a description.
	return tidy(countWords(whole) - countWords(short) > 2 ? short : whole);
}

/** The business's name stands over every item, and is far larger than the headings among them. */
function withoutMasthead(headings, blocks) {
	const amongItems = headings.filter(
		({ y, isPlain, first }) => isPlain && first && y > blocks[0].y,
	);
	const tallest = Math.max(...amongItems.map((heading) => heading.size));
	if (amongItems.length === 0) return headings;
	const banners = headings.filter(
		({ y, size, text }) => y < blocks[0].y && size > 1.35 * tallest && !namesASection(text),
	);
	// A slogan beside or above it is small, and further from the items than a heading would be.
	const isSlogan = ({ y, size, first }) =>
		size < tallest &&
		first?.y - y > 4 * size &&
		banners.some((banner) => y < banner.y + banner.size / 2);
	return headings.filter((heading) => !banners.includes(heading) && !isSlogan(heading));
}

/** Each heading has its `wording`, the `first` item under it, and whether it `isPlain` to see. */
export function findHeadings(spare, blocks, texts) {
	// Over the word "Menu" comes the business's name.
	const pageTitle = spare.find((text) => PAGE_TITLE.test(text.text) && text.y < blocks[0]?.y);
	const candidates = spare.filter(
		(text) =>
			canBeHeading(text) &&
			!blocks.some((block) => liesAcross(text, block)) &&
			(namesASection(text.text) || !(text.y < pageTitle?.y && overlap(text, pageTitle) > 0)),
	);
	const scores = new Map(candidates.map((text) => [text, strength(text, blocks, texts)]));
	const plain = candidates.filter((text) => scores.get(text) >= PLAINLY_A_HEADING);
	const headings = [...scores].flatMap(([text, score]) => {
		const isLikeNames = blocks.some(({ title }) => lookAlike(title, text));
		const isPlain =
			plain.includes(text) ||
			(score > 0 && !isLikeNames && plain.some((other) => lookAlike(other, text)));
		// Where headings stand out, a line printed like the names is an item whose price was missed.
		const isLikely = score >= PERHAPS_A_HEADING && !(isLikeNames && plain.length > 1);
		if (!isPlain && !isLikely) return [];
		const first = firstItemBelow(text, blocks);
		return [{ ...text, wording: wording(text, candidates, spare), first, isPlain }];
	});
	return withoutMasthead(headings, blocks);
}
