/** Names the sizes of an item with several prices. */
import { centre, minBy, nearestAbove, nearestLeft, onSameRow, overlap } from "./geometry.js";
import { tidy } from "./nameText.js";
import { emphasis } from "./style.js";
import { countWords, isColumnTitle, splitSizes } from "./wording.js";

/** Takes "Small" in "Milk Tea   Small 50   Large 60" into its price, where OCR read them apart. */
export function withSizeLabels({ texts, prices }) {
	const sizes = texts.filter((text) => isColumnTitle(text.text));
	const others = [...texts.filter((text) => !sizes.includes(text)), ...prices];
	const labelsOf = new Map();
	for (const price of [...prices].sort((a, b) => a.left - b.left)) {
		const before = nearestLeft({ ...price, size: 2 * price.size }, others);
		if (!before) continue;
		const reach = Math.max(price.size, before.size);
		const labels = sizes.filter(
			(size) =>
				Math.abs(size.y - price.y) < 1.2 * reach &&
				size.left > centre(before) &&
				size.right < centre(price),
		);
		if (labels.length === 0 || -overlap(before, labels[0]) > 6 * reach) continue;
		if (before.amount ? labelsOf.has(before) : emphasis(before, labels[0]) > 0.15)
			labelsOf.set(price, labels);
	}
	const taken = [...labelsOf.values()].flat();
	return {
		texts: texts.filter((text) => !taken.includes(text)),
		prices: prices.map((price) => {
			const [label] = labelsOf.get(price) ?? [];
			return label ? { ...price, label: label.text, left: label.left } : price;
		}),
	};
}

/** Moves the sizes in "Biryani Half/Full   90/160" from the name to the prices. */
export function withSizesFromName(entry) {
	const last = entry.lines.at(-1);
	const { name, sizes } = splitSizes(last.text + (last.runIn ?? ""));
	if (sizes.length !== entry.prices.length) return entry;
	return {
		...entry,
		lines: entry.lines.with(-1, { ...last, text: last.text.slice(0, name.length) }),
		prices: entry.prices.map((price, index) => ({ ...price, label: sizes[index] })),
	};
}

/** A priced row that only describes, or offers a choice of, the item right above it. */
function continues(item, anchor, above) {
	if (anchor.y - above.y > 2.5 * above.size || emphasis(item.lines[0], anchor) < 0.15) return false;
	return (
		countWords(anchor.text) > 6 || (anchor.text.includes(":") && item.anchor.text.includes(":"))
	);
}

/** "Gluten free $11" in "$9 · Gluten free $11", a line that ends the item above it. */
const followsPriceOf = (item, anchor) =>
	item?.prices[0].line === anchor.line && item.anchor.line !== anchor.line;

/** Folds rows such as "Small 3.00" and "Large 4.00" into the item that they stand under. */
export function foldSizeRows(entries) {
	const anchors = entries.map((entry) => entry.anchor);
	const itemOf = new Map();
	for (const entry of entries) {
		const { anchor, lines } = entry;
		const above = nearestAbove(anchor, anchors);
		const isSize = isColumnTitle(anchor.text) || followsPriceOf(itemOf.get(above), anchor);
		const label = isSize ? anchor.text : anchor.text.match(/^([^:]+):/)?.[1];
		const prices = entry.prices.map((price) => ({ ...price, label: price.label ?? label }));
		const item = lines[0] === anchor && itemOf.get(above);
		if (item && (isSize || continues(item, anchor, above))) {
			item.prices.push(...prices);
			itemOf.set(anchor, item);
		} else {
			itemOf.set(anchor, { ...entry, prices });
		}
	}
	return [...new Set(itemOf.values())];
}

/** The row of texts that titles an entry's columns of prices. */
export function columnTitles({ lines: [name], prices }, spare) {
	if (prices.length < 2) return [];
	const span = { ...prices[0], right: prices.at(-1).right };
	const over = spare.filter(
		(text) =>
			overlap(text, span) > 0 &&
			text.left > Math.max(centre(name), span.left - 4 * span.size) &&
			(text.size < 1.4 * name.size || isColumnTitle(text.text)),
	);
	const nearest = nearestAbove(span, over);
	return nearest ? over.filter((text) => onSameRow(text, nearest)) : [];
}

/** A size is named beside its price, or at the top of its column, or else only numbered. */
export function sizeNames({ prices, titles }) {
	const words = titles.flatMap((title) => title.words).sort((a, b) => a.left - b.left);
	const columnOf = (word) => minBy(prices, (price) => Math.abs(centre(price) - centre(word)));
	const names = prices.map((price) =>
		tidy(
			price.label ??
				words
					.filter((word) => columnOf(word) === price && overlap(word, price) > -price.size / 2)
					.map((word) => word.text)
					.join(" "),
		),
	);
	return names.map((name, index) =>
		name && names.indexOf(name) === names.lastIndexOf(name) ? name : `Size ${index + 1}`,
	);
}
