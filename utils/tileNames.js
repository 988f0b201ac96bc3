/** Shortens names that a tile would cut before they differ, so that each keeps what sets it apart. */
import { groupBy } from "@awning/core/base/groupBy.js";

// Chinese, Japanese and Korean letters are twice as wide, and a line may break after any.
const WIDE = /[\u3000-\ud7af]/g;
const WORD = /[\u3000-\ud7af]\s*|[^\s\u3000-\ud7af]{1,12}\s*/g;

const widthOf = (text) => text.trimEnd().length + (text.match(WIDE)?.length ?? 0);

/** The words that show in so many `lines` of so many `letters`. */
function wordsShown(words, { letters, lines }) {
	let line = "";
	let linesLeft = lines;
	for (const [index, word] of words.entries()) {
		const wraps = line !== "" && widthOf(line + word) > letters;
		if (wraps && --linesLeft === 0) return words.slice(0, index);
		line = wraps ? word : line + word;
	}
	return words;
}

/** As much of the start as fits before the words that aren't `common` to its like, by position. */
function keepingDifference({ words, room }, common) {
	const isOwn = (_, index) => !common[index];
	const own = words.filter(isOwn);
	if (own.length === 0) return words;
	for (let count = words.findIndex(isOwn) - 1; count > 0; count--) {
		const short = [...words.slice(0, count - 1), `${words[count - 1].trimEnd()}… `, ...own];
		if (wordsShown(short, room) === short) return short;
	}
	return ["…", ...own];
}

function toldApart(alike) {
	const common = alike[0].words.map((word, index) =>
		alike.every(({ words }) => words[index]?.trim() === word.trim()),
	);
	return alike
		.filter(({ words, shown }) => shown !== words)
		.map((tile) => [tile.id, keepingDifference(tile, common).join("").trim()]);
}

/** `tiles` are `{ id, name, room }`. Gives a Map by id of only the names that need shortening. */
export function shortenedNames(tiles) {
	const cut = tiles
		.filter(({ name, room }) => widthOf(name) > room.letters)
		.map(({ id, name, room }) => {
			const words = name.match(WORD);
			return { id, words, room, shown: wordsShown(words, room) };
		});
	const startOf = ({ words, room }) =>
		wordsShown(words, { ...room, lines: 2 })
			.join("")
			.trim();
	const groups = [...groupBy(cut, startOf).values()].filter((alike) => alike.length > 1);
	return new Map(groups.flatMap(toldApart));
}
