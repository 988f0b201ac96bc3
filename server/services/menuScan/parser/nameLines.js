/** Finds the lines that make up each item's name, which is not always the line beside its price. */
import {
	areAligned,
	nearestAbove,
	nearestBelow,
	nearestLeft,
	overlap,
	shareOf,
	width,
} from "./geometry.js";
import { joinPieces } from "./pieces.js";
import { differInColour, emphasis, lookAlike } from "./style.js";
import {
	closesUnopenedBracket,
	countLetters,
	countWords,
	endsOpen,
	isColumnTitle,
	isCapitals,
	isOrnamented,
	isProse,
	spell,
	startsOpen,
} from "./wording.js";

const MAX_LINES_ABOVE = 5;
const STANDS_OUT = 0.12;
// From one line of a paragraph to the next, in letter heights.
const WIDEST_SPACING = { name: 2.7, sentence: 3.3 };

const step = (a, b) => Math.abs(a.y - b.y) / Math.max(a.size, b.size);

const isPricedBelow = ({ anchor, prices }) =>
	overlap(anchor, prices[0]) > 0 && prices[0].y - anchor.y > anchor.size;

const isPricedInline = ({ anchor, prices }) => prices[0].line === anchor.line;

const standsAlone = ({ text, line, confidence }) =>
	isProse(text) || isOrnamented(line.text) || confidence < 0.85;

/** Whether `line` starts with a name and goes on with a description that ends in `last`. */
const runsOnTo = (line, last) =>
	countWords(line.runIn ?? "") > 2 && !last.runIn && line.size < 1.25 * last.size;

/** The unpriced line right above or below, if it belongs to the same paragraph. */
function neighbour(line, nearest, { pieces, free }, spacing = WIDEST_SPACING.name) {
	const other = nearest(line, pieces);
	if (!free.has(other) || isColumnTitle(other.text) || step(line, other) > spacing)
		return undefined;
	return areAligned(line, other) || Math.abs(line.left - other.left) < 3 * line.size
		? other
		: undefined;
}

/** Ink measures badly in thin or blurred print, so a title is also known by its case and its length. */
function isSetAsTitle(line, description) {
	const [first] = description;
	if (line.size < 0.8 * first.size || /^\p{Ll}/u.test(line.text)) return false;
	if (isCapitals(line.text) && !isCapitals(first.text)) return countLetters(line.text) > 3;
	return isProse(spell(description)) && width(line) < 0.8 * width(first);
}

/** The line that heads the paragraph which `anchor` ends, if one stands out from the rest. */
function titleAbove(anchor, page) {
	const description = [anchor];
	const spacing = /^\p{Ll}/u.test(anchor.text) ? WIDEST_SPACING.sentence : WIDEST_SPACING.name;
	while (description.length <= MAX_LINES_ABOVE) {
		const line = neighbour(description[0], nearestAbove, page, spacing);
		if (!line || isOrnamented(line.line.text)) return undefined;
		if (isColumnTitle(anchor.text) && !isProse(line.text)) return line;
		const lead = emphasis(line, anchor) + (differInColour(line, anchor) ? 0.08 : 0);
		const readsOn = isProse(line.text) || endsOpen(line.text);
		if (lead > (readsOn ? 3 : 1) * STANDS_OUT) return line;
		if (!readsOn && isSetAsTitle(line, description)) return line;
		description.unshift(line);
	}
	return undefined;
}

/**
 * A bold line over a priced one is a heading when it is rare, and the item's name when most lines
 * like the priced one have one: those are then descriptions or translations.
 */
function findTitles(entries, page) {
	const titles = new Map(entries.map(({ anchor }) => [anchor, titleAbove(anchor, page)]));
	const anchors = [...titles.keys()];
	return entries.map((entry) => {
		const { anchor } = entry;
		const title = titles.get(anchor);
		if (!title) return anchor;
		const peers = anchors.filter((other) => lookAlike(other, anchor));
		const isLikeTitle = (other) => other && isCapitals(other.text) === isCapitals(title.text);
		const titled = peers.filter((peer) => isLikeTitle(titles.get(peer)));
		const isUsual = titled.length / peers.length > 0.6;
		const isLikeOtherNames =
			title.confidence > 0.85 &&
			shareOf(anchors, (other) => lookAlike(other, title)) > peers.length / anchors.length;
		const above = nearestAbove(anchor, page.pieces);
		const isNoName =
			isColumnTitle(anchor.text) ||
			(above !== title &&
				isProse(above.text) &&
				lookAlike(above, anchor) &&
				isPricedInline(entry)) ||
			(peers.length < anchors.length / 2 &&
				(/,.*,|^\p{Ll}.*\.$/u.test(anchor.text) || isProse(anchor.text)));
		// Two of them may only be the headings of a very short menu.
		const describes = isUsual && (titled.length > 2 || isProse(anchor.text));
		return runsOnTo(title, anchor) || isLikeOtherNames || isNoName || describes ? title : anchor;
	});
}

/** OCR may cut a row at a wide space, and a badge or an aside may stand between name and price. */
function startOfRow(line, page) {
	const before = nearestLeft(line, page.pieces);
	if (!page.free.has(before) || countLetters(before.text) < 2) return line;
	const gap = -overlap(before, line) / before.size;
	// Far off and no bolder, it belongs to another column.
	if (gap > 12 && emphasis(before, line) < STANDS_OUT) return line;
	const startsColumn = (piece) =>
		page.titles.filter(
			(title) =>
				title !== line &&
				step(title, piece) < 12 &&
				Math.abs(title.left - piece.left) < piece.size &&
				lookAlike(title, piece),
		).length;
	const isApart = gap > 1.5 || line.size < 0.75 * before.size;
	const lead = startsColumn(before) - startsColumn(line);
	const leadWhenApart = closesUnopenedBracket(line.text) ? 0 : 1;
	if (lead < (isApart ? leadWhenApart : -1) || (isColumnTitle(before.text) && lead < 0))
		return line;
	page.free.delete(before);
	if (isApart) return before;
	return startOfRow(joinPieces(before, line), page);
}

/** Whether `lower` carries on from `upper`, in a column of names laid out as `column` says. */
function wraps(upper, lower, column) {
	if (upper.runIn) return false;
	if (Math.abs(emphasis(upper, lower)) < 0.2 && (endsOpen(upper.text) || lower.text === "&"))
		return true;
	if (lookAlike(upper, lower) && /^(and|&) /i.test(lower.text)) return true;
	if (!lookAlike(upper, lower) || [upper, lower].some(standsAlone)) return false;
	const isIndented = column.isFlushLeft && lower.left - upper.left > 0.6 * upper.size;
	const isClose = lower.y - upper.y < 0.8 * column.pitch;
	const room = isClose ? column.widest : Math.max(column.widest, 0.7 * column.space);
	return startsOpen(lower.text) || isIndented || width(upper) + width(lower.words[0]) > room;
}

function measureColumn(title, entry, page) {
	const names = page.titles.filter((other) => areAligned(other, title) && step(other, title) < 25);
	const rows = names.map((name) => name.y).sort((a, b) => a - b);
	const isCaption = isPricedBelow(entry);
	return {
		widest: isCaption ? 0 : Math.max(...names.map(width)),
		space: isCaption ? 0 : entry.prices[0].left - title.left,
		pitch: Math.min(...rows.slice(1).map((y, index) => y - rows[index])),
		isFlushLeft:
			names.length > 2 &&
			shareOf(names, (name) => Math.abs(name.left - title.left) < 0.5 * title.size) > 0.7,
	};
}

/** Whether a line belongs with what is above it rather than with `lower`. */
function trails(line, lower, page) {
	const nearer = endsOpen(line.text) || startsOpen(lower.text) ? 0.7 : 0.85;
	const upper = nearestAbove(line, page.pieces);
	return /^\(|^[^(]*\)$/.test(line.text) || line.y - upper?.y < nearer * (lower.y - line.y);
}

/** Two lines in the same print, nearer to each other than to the like lines around them. */
function arePaired(upper, lower, page) {
	if (!lookAlike(upper, lower) || upper.runIn || standsAlone(upper)) return false;
	const isApart = (line, other) =>
		!other ||
		!(page.titles.includes(other) || lookAlike(line, other)) ||
		Math.abs(line.y - other.y) > 1.2 * (lower.y - upper.y);
	return (
		step(upper, lower) < 1.8 &&
		isApart(upper, nearestAbove(upper, page.pieces)) &&
		isApart(lower, nearestBelow(lower, page.pieces))
	);
}

function withWrappedLines(title, entry, page) {
	const column = measureColumn(title, entry, page);
	const lines = [title];
	while (lines.length < 4) {
		const above = neighbour(lines[0], nearestAbove, page);
		if (!above || !(wraps(above, lines[0], column) || arePaired(above, lines[0], page))) break;
		if (trails(above, lines[0], page)) break;
		page.free.delete(above);
		lines.unshift(above);
	}
	const below = lines.length === 1 && neighbour(title, nearestBelow, page);
	if (!below) return lines;
	const overflows =
		wraps(title, below, column) && (width(below) <= width(title) || endsOpen(title.text));
	const description = neighbour(below, nearestBelow, page);
	const precedesDescription =
		description && emphasis(below, description) > 2 * STANDS_OUT && !standsAlone(below);
	if (!overflows && !(precedesDescription && arePaired(title, below, page))) return lines;
	const next = nearestBelow(below, page.titles);
	const leadsNext =
		next &&
		lookAlike(below, next) &&
		(endsOpen(below.text) || next.y - below.y < 0.85 * (below.y - title.y));
	if (leadsNext) return lines;
	page.free.delete(below);
	return [title, below];
}

/** Adds `lines` to each entry, and gives the texts that no name took as `spare`. */
export function findNameLines(entries, { texts, prices }) {
	const page = { pieces: [...texts, ...prices], free: new Set(texts) };
	for (const { anchor } of entries) page.free.delete(anchor);
	page.titles = findTitles(entries, page);
	for (const title of page.titles) page.free.delete(title);
	page.titles = page.titles.map((title) => startOfRow(title, page));
	const named = entries.map((entry, index) => ({
		...entry,
		lines: withWrappedLines(page.titles[index], entry, page),
	}));
	return { named, spare: [...page.free] };
}
