/** Spreads a price that is printed once, in a heading ("All tacos $3"), over the list below it. */
import { median, nearestBelow } from "./geometry.js";
import { tidy } from "./nameText.js";
import { emphasis, lookAlike } from "./style.js";
import {
	countWords,
	isNotice,
	isProse,
	namesASection,
	startsOpen,
	withoutAsides,
} from "./wording.js";

// Two short lines under an ordinary name are more often its description than a list.
const SHORTEST_LIST = { underHeading: 2, underName: 3 };
// What is listed under one of these is its contents, not items for sale.
const BUNDLE = /\b(combo|set|meal|menu|platter|box|bundle|pack|paket|deal|thali|breakfast)\b/i;
const EVERY = /^(all|any|tod[oa]s( l?[oa]s)?|semua) | (all|each|all at|serba)$/i;
const SEPARATOR = / ?[,|/•] ?| \. | or /;

const canBeListed = ({ text }) =>
	/^\d?\p{L}[^,\d]+$/u.test(withoutAsides(text)) &&
	countWords(withoutAsides(text)) <= 4 &&
	!isProse(text) &&
	!isNotice(text);

/** The unpriced lines that follow a heading, less notes in brackets. */
function linesUnder(heading, spare, pieces) {
	const lines = [];
	for (let above = heading; ;) {
		const line = nearestBelow({ ...heading, y: above.y, size: above.size }, pieces);
		if (!spare.includes(line) || line.y - above.y > 5 * above.size) return lines;
		if (withoutAsides(line.text)) {
			if (emphasis(heading, line) < 0.12) return lines;
			lines.push(line);
		}
		above = line;
	}
}

/** The lines that are printed like the first, past the descriptions between them. */
function stackedList(lines) {
	const names = lines.filter((line) => emphasis(lines[0], line) < 0.2);
	const end = names.findIndex((line) => !canBeListed(line) || !lookAlike(line, lines[0]));
	return end < 0 ? names : names.slice(0, end);
}

/** "Cola, Lemonade or Ginger Beer" */
function runOnList(lines) {
	if (!lines.every(({ text }) => SEPARATOR.test(text) && !startsOpen(text))) return [];
	const names = lines.flatMap((line) =>
		line.text
			.split(SEPARATOR)
			.filter(Boolean)
			.map((text) => ({ ...line, text })),
	);
	return names.every(canBeListed) ? names : [];
}

function listUnder(entry, { entries, spare, pieces }) {
	const { anchor } = entry;
	if (BUNDLE.test(anchor.text) || !entry.lines.includes(anchor)) return [];
	const others = entries.filter((other) => other !== entry);
	const standsOut = median(others.map((other) => emphasis(anchor, other.lines[0]))) > 0.2;
	const isSection =
		EVERY.test(anchor.text) ||
		(namesASection(anchor.text) && (standsOut || countWords(anchor.text) === 1));
	const isOwnPrice = (piece) => entry.prices.some((price) => price.line === piece.line);
	const lines = linesUnder(
		anchor,
		spare,
		pieces.filter((piece) => !isOwnPrice(piece)),
	);
	const followsClosely = lines[0]?.y - entry.prices[0].y < 2.7 * anchor.size;
	const runOn = isSection && followsClosely ? runOnList(lines) : [];
	const stacked = stackedList(lines).filter(({ text }) => isSection || !/^\p{Ll}/u.test(text));
	const list = runOn.length > 0 ? runOn : stacked;
	const shortest = isSection || standsOut ? SHORTEST_LIST.underHeading : SHORTEST_LIST.underName;
	return list.length < shortest ? [] : list;
}

export function spreadSharedPrices(entries, spare, { texts, prices }) {
	const page = { entries, spare, pieces: [...texts, ...prices] };
	return entries.flatMap((entry) => {
		const list = listUnder(entry, page);
		if (list.length === 0) return [entry];
		const category = tidy(withoutAsides(entry.anchor.text).replace(EVERY, ""));
		return list.map((line) => ({
			...entry,
			anchor: line,
			lines: [line],
			category,
			sharesPrice: true,
		}));
	});
}
