/** The menu as a seller works it: search, categories, the grid, and the sheets that open from them. */
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { canBeSoldAt, needsAnswers } from "@awning/core/catalogue/choices.js";
import { OFF_MENU } from "@awning/core/catalogue/products.js";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../../constants/scales.js";
import { usePlace } from "../../../hooks/sales/usePlace.js";
import { useTiles } from "../../../hooks/sales/useTiles.js";
import { useProductFilters } from "../../../hooks/sales/useProductFilters.js";
import * as haptics from "../../../services/device/haptics.js";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import ShiftNotice from "../../notices/ShiftNotice.jsx";
import { ChipGroup, Stack, toast } from "../../ui/index.js";
import DiscountLeftOn from "./DiscountLeftOn.jsx";
import EmptyMenu from "./EmptyMenu.jsx";
import LineSheet from "./LineSheet.jsx";
import ProductGrid from "./ProductGrid.jsx";
import SearchRow from "./SearchRow.jsx";
import SoldOutSheet from "./SoldOutSheet.jsx";

export default function Catalogue({ till, width, isClosed }) {
	const { shelves, deals, products, categories, category, setCategory, query, setQuery } =
		useProductFilters(till.locationId);
	const place = usePlace(till);
	const tiles = useTiles(shelves, width);
	const [choosing, setChoosing] = useState(null);
	const [isMarking, setMarking] = useState(false);

	const pick = useCallback(
		(product) => {
			if (!canBeSoldAt(product, place)) {
				haptics.warn();
				toast(t("till.soldOut.tapped", { name: product.name }), { tone: "warning" });
			} else if (needsAnswers(product)) setChoosing(product);
			else till.add(till.lineOf(product));
		},
		[till, place],
	);

	const pickFirstMatch = isClosed || products.length === 0 ? undefined : () => pick(products[0]);

	if (categories.length === 0) return <EmptyMenu />;
	const chips = categories.map((name) => ({ value: name, label: name || t("common.noCategory") }));
	return (
		<Stack grow gap="none">
			<Stack gap="sm" style={styles.tools}>
				{isClosed ? <ClosedNotice /> : <ShiftNotice />}
				<DiscountLeftOn till={till} place={place} />
				<SearchRow
					till={till}
					isClosed={isClosed}
					value={query}
					onChange={setQuery}
					onEnter={pickFirstMatch}
					onOffMenu={() => setChoosing(OFF_MENU)}
					onSoldOut={() => setMarking(true)}
				/>
				{chips.length > 1 && !query ? (
					<ChipGroup
						label={t("common.category")}
						options={[{ value: null, label: t("sales.all") }, ...chips]}
						value={category}
						onChange={setCategory}
					/>
				) : null}
			</Stack>
			{/* Each category, and a search, starts at its top and draws only its first rows. */}
			<ProductGrid
				key={JSON.stringify([category, Boolean(query)])}
				deals={deals}
				products={products}
				tiles={tiles}
				place={place}
				till={till}
				disabled={isClosed}
				onPress={pick}
			/>
			{choosing ? (
				<LineSheet till={till} product={choosing} onClose={() => setChoosing(null)} />
			) : null}
			{isMarking ? <SoldOutSheet place={place} onClose={() => setMarking(false)} /> : null}
		</Stack>
	);
}

const styles = StyleSheet.create({
	tools: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
