/** Leaves out the priced lines that sell no dish: small print, and notes such as "add bacon for 1". */
import { nearestAbove } from "./geometry.js";
import { emphasis } from "./style.js";
import { isNotice, isProse } from "./wording.js";

const OFFERS_AN_EXTRA =
	/^(sub|substitute|swap|upgrade|make it|supp|suppl?ement\w*|agrega\w*|a[nñ]ade|adicione|tambah)\b|^extras?:|\badd /i;
const LEADS_TO_PRICE = /\b(for|por|pour)( (only|just|solo|mais|an extra))?$/i;

/** Contact details, or a sentence with an amount in the middle. */
function isSmallPrint({ anchor, prices }) {
	const price = prices.at(-1);
	return (
		isNotice(anchor.line.text) ||
		(price.line === anchor.line &&
			isProse(price.line.text) &&
			/^( \p{Ll}+){2}/u.test(price.line.text.slice(price.end)) &&
			isProse(anchor.text))
	);
}

/** "Add bacon" is a note when it hangs from a dish, and an item when it is in a list of extras. */
function hangsFromDish(anchor, { entries, texts, notes }) {
	let isDescribed = false;
	for (let line = anchor; ;) {
		const above = nearestAbove(line, texts);
		if (!above || line.y - above.y > 2.7 * Math.max(line.size, above.size)) return false;
		isDescribed ||= isProse(above.text);
		if (entries.some((entry) => entry.anchor === above))
			return isDescribed || emphasis(above, anchor) > 0.12 || notes.includes(above);
		// This is the line's own name or heading, so the price may be that dish's only one.
		if (!isProse(above.text) && emphasis(above, anchor) > 0.12) return false;
		line = above;
	}
}

function isNote({ anchor, prices }, page) {
	const [price] = prices;
	const wording = anchor.text + (anchor.runIn ?? "");
	const isInline = price.line === anchor.line;
	if (page.notes.some((note) => note.line === anchor.line)) return true;
	const offersAnExtra = OFFERS_AN_EXTRA.test(anchor.text);
	const leadsToPrice = isInline && LEADS_TO_PRICE.test(wording);
	if (offersAnExtra && leadsToPrice) return true;
	const isAddedOn = /\+ ?$/.test(price.line.text.slice(0, price.start));
	return (offersAnExtra || leadsToPrice || isAddedOn) && hangsFromDish(anchor, page);
}

export function withoutNotes(entries, { texts }) {
	const notes = [];
	const inReadingOrder = entries.toSorted(
		(a, b) => a.anchor.y - b.anchor.y || a.anchor.left - b.anchor.left,
	);
	for (const entry of inReadingOrder) {
		if (isNote(entry, { entries, texts, notes })) notes.push(entry.anchor);
	}
	return entries.filter((entry) => !notes.includes(entry.anchor) && !isSmallPrint(entry));
}
