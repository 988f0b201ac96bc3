/** How the owner has laid out the menu. A business's `categories` are `{ name, colour, position }`. */
import { phrase, translated } from "../language/messages.js";

export const CATEGORY_COLOURS = translated({
	red: phrase("menu.colour.red"),
	orange: phrase("menu.colour.orange"),
	lime: phrase("menu.colour.lime"),
	green: phrase("menu.colour.green"),
	teal: phrase("menu.colour.teal"),
	blue: phrase("menu.colour.blue"),
	violet: phrase("menu.colour.violet"),
	pink: phrase("menu.colour.pink"),
});

const COLOURS = Object.keys(CATEGORY_COLOURS);
const LAST = Number.MAX_SAFE_INTEGER;

/** For a stable sort: what hasn't been given a place comes last, in the order that it had. */
export const byPosition = (a, b) => (a.position ?? LAST) - (b.position ?? LAST);

/** A name always starts from the same colour, so that a new category seldom recolours the others. */
function freeColourFor(name, taken) {
	const start = [...name].reduce((total, letter) => total + letter.codePointAt(0), 0);
	const inTurn = COLOURS.map((_, step) => COLOURS[(start + step) % COLOURS.length]);
	return inTurn.find((colour) => !taken.has(colour)) ?? inTurn[0];
}

/** Gives each of `shelves`, which have a `name`, its `colour`, and puts them in the owner's order. */
export function laidOut(shelves, { categories }) {
	const chosen = new Map(categories.map((category) => [category.name, category]));
	const taken = new Set();
	return shelves
		.map((shelf) => {
			const { colour, position } = chosen.get(shelf.name) ?? {};
			const usual = shelf.name ? freeColourFor(shelf.name, taken) : null;
			taken.add(usual);
			return { ...shelf, position, colour: colour ?? usual };
		})
		.sort(byPosition);
}

/** A renamed category keeps its colour and place, unless it joins another. */
export function withCategoryRenamed(categories, from, to, isMerged) {
	const others = categories.filter(({ name }) => name !== from);
	const renamed = categories.find(({ name }) => name === from);
	if (!renamed || isMerged || !to) return others;
	return [...others.filter(({ name }) => name !== to), { ...renamed, name: to }];
}
