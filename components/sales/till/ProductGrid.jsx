/** The tiles, in as many columns as `width` has room for. */
import { memo } from "react";
import { Keyboard } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { List, NoMatch } from "../../ui/index.js";
import ProductTile from "./ProductTile.jsx";

const NARROWEST_TILE = 148;
const idOf = (product) => product.id;

function ProductGrid({ products, width, ...tile }) {
	const format = useFormat();
	const { textScale } = useTheme();
	const room = width - 2 * SPACE.lg + SPACE.sm;
	const columns = Math.max(2, Math.floor(room / (NARROWEST_TILE * textScale + SPACE.sm)));
	return (
		<List
			key={columns}
			fullWidth
			numColumns={columns}
			data={products}
			keyExtractor={idOf}
			initialNumToRender={7}
			maxToRenderPerBatch={4}
			windowSize={5}
			// Not keyboardDismissMode, which in a browser also ends typing when the grid moves by itself.
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={{ paddingTop: 0 }}
			renderItem={({ item }) => (
				<ProductTile product={item} format={format} width={room / columns - SPACE.sm} {...tile} />
			)}
			empty={
				<NoMatch title="No product matches" message="Check the spelling, or clear the search." />
			}
		/>
	);
}

export default memo(ProductGrid);
