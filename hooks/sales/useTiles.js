/** How the grid lays out its tiles in `width`, and how each product looks on its own. */
import { useMemo } from "react";
import { groupBy } from "@awning/core/base/groupBy.js";
import { SPACE } from "../../constants/scales.js";
import { shortenedNames } from "../../utils/tileNames.js";
import { useRecords } from "../data/useRecords.js";
import { useTheme } from "../theme/useTheme.js";

const NARROWEST_TILE = 100;
const ROOMY_TILE = 132;
const TILE_EDGES = 16;
const LETTER_WIDTH = 7.3;

/** `lookOf(product)` gives its tile's `title`, its `lines`, its `colour`, and any `picture` or `category`. */
export function useTiles(shelves, width) {
	const photos = useRecords("productPhoto");
	const { textScale } = useTheme();
	const room = width - 2 * SPACE.lg + SPACE.sm;
	const countOf = (tile) => Math.floor(room / (tile * textScale + SPACE.sm));
	const columns = Math.max(2, Math.min(3, countOf(NARROWEST_TILE)), countOf(ROOMY_TILE));
	const tileWidth = room / columns - SPACE.sm;
	const letters = Math.floor((tileWidth - TILE_EDGES) / (LETTER_WIDTH * textScale));

	return useMemo(() => {
		const products = shelves.flatMap((shelf) => shelf.products);
		const colours = new Map(shelves.map(({ name, colour }) => [name, colour]));
		const namesakes = groupBy(products, ({ name }) => name.toLowerCase());
		const hasNamesake = ({ name }) => namesakes.get(name.toLowerCase()).length > 1;
		const pictureOf = ({ id }) => photos.get("productPhoto", id)?.picture;
		const linesOf = (product) =>
			product.itemId || hasNamesake(product) || pictureOf(product) ? 2 : 3;
		const shortened = shortenedNames(
			products.map((product) => ({
				id: product.id,
				name: product.name,
				room: { letters, lines: linesOf(product) },
			})),
		);
		const lookOf = (product) => ({
			title: shortened.get(product.id) ?? product.name,
			lines: linesOf(product),
			colour: colours.get(product.category),
			picture: pictureOf(product),
			category: hasNamesake(product) ? product.category : "",
		});
		return { columns, tileWidth, lookOf };
	}, [shelves, photos, columns, tileWidth, letters]);
}
