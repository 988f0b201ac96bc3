/** The tiles of deals and then products, laid out as `useTiles` says. */
import { memo } from "react";
import { Keyboard } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { List, NoMatch } from "../../ui/index.js";
import AllergenButton from "./AllergenButton.jsx";
import DealTile from "./DealTile.jsx";
import ProductTile from "./ProductTile.jsx";

const idOf = ({ id }) => id;

function ProductGrid({ deals, products, tiles: { columns, tileWidth, lookOf }, ...tile }) {
	const format = useFormat();
	return (
		<List
			key={columns}
			fullWidth
			numColumns={columns}
			data={[...deals, ...products]}
			keyExtractor={idOf}
			initialNumToRender={5}
			maxToRenderPerBatch={3}
			windowSize={5}
			// Not keyboardDismissMode, which in a browser also ends typing when the grid moves by itself.
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={{ paddingTop: 0 }}
			renderItem={({ item, index }) =>
				index < deals.length ? (
					<DealTile deal={item} format={format} width={tileWidth} {...tile} />
				) : (
					<ProductTile
						product={item}
						format={format}
						width={tileWidth}
						{...lookOf(item)}
						{...tile}
					/>
				)
			}
			footer={<AllergenButton locationId={tile.place.locationId} />}
			empty={<NoMatch title={t("till.noMatch")} message={t("common.checkSpelling")} />}
		/>
	);
}

export default memo(ProductGrid);
