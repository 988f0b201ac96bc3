/** Spreads a price that is printed once, in a heading ("All tacos $3"), over the list below it. */
import { nearestBelow } from "./geometry.js";
import { tidy } from "./nameText.js";
import { emphasis, lookAlike } from "./style.js";
import { countWords, isNotice, withoutAsides } from "./wording.js";

const SHORTEST_LIST = 3;
// What is listed under one of these is its contents, not items for sale.
const BUNDLE = /\b(combo|set|meal|menu|platter|box|bundle|pack|paket|deal|thali|breakfast)\b/i;

const canBeListed = ({ text }) =>
	/^\p{Lu}[^,\d]+$/u.test(text) && countWords(text) <= 4 && !isNotice(text);

function listUnder(heading, spare, pieces) {
	const list = [];
	for (let above = heading; ;) {
		const line = nearestBelow({ ...heading, y: above.y, size: above.size }, pieces);
		if (!spare.includes(line) || line.y - above.y > 5 * above.size) return list;
		above = line;
		// A note in brackets.
		if (!withoutAsides(line.text)) continue;
		if (!canBeListed(line) || emphasis(heading, line) < 0.12 || !lookAlike(line, list[0] ?? line))
			return list;
		list.push(line);
	}
}

export function spreadSharedPrices(entries, spare, { texts, prices }) {
	const pieces = [...texts, ...prices];
	return entries.flatMap((entry) => {
		const list = BUNDLE.test(entry.anchor.text) ? [] : listUnder(entry.anchor, spare, pieces);
		if (list.length < SHORTEST_LIST) return [entry];
		const category = tidy(entry.anchor.text.replace(/^all /i, ""));
		return list.map((line) => ({
			...entry,
			anchor: line,
			lines: [line],
			category,
			sharesPrice: true,
		}));
	});
}
