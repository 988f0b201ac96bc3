/** The menu as a seller works it: search, categories, the grid, and the sheets that open from them. */
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { hasChoices } from "@awning/core/catalogue/choices.js";
import { isSoldOutAt } from "@awning/core/catalogue/soldOut.js";
import { SPACE } from "../../../constants/scales.js";
import { useProductFilters } from "../../../hooks/sales/useProductFilters.js";
import * as haptics from "../../../services/device/haptics.js";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import ShiftNotice from "../../notices/ShiftNotice.jsx";
import { Button, ChipGroup, Row, SearchField, Stack, toast } from "../../ui/index.js";
import EmptyMenu from "./EmptyMenu.jsx";
import LineSheet from "./LineSheet.jsx";
import ParkedCarts from "./ParkedCarts.jsx";
import ProductGrid from "./ProductGrid.jsx";
import SoldOutSheet from "./SoldOutSheet.jsx";

export default function Catalogue({ till, width, isClosed }) {
	const { products, categories, category, setCategory, query, setQuery } = useProductFilters(
		till.locationId,
	);
	const [choosing, setChoosing] = useState(null);
	const [isMarking, setMarking] = useState(false);

	const pick = useCallback(
		(product) => {
			if (isSoldOutAt(product, till)) {
				haptics.warn();
				toast(`${product.name} is sold out. Tap Sold out to bring it back.`, { tone: "warning" });
			} else if (hasChoices(product)) setChoosing(product);
			else till.add(till.lineOf(product));
		},
		[till],
	);

	if (categories.length === 0) return <EmptyMenu />;
	const chips = categories.map((name) => ({ value: name, label: name || "No category" }));
	return (
		<Stack grow gap="none">
			<Stack gap="sm" style={styles.tools}>
				{isClosed ? <ClosedNotice /> : <ShiftNotice />}
				<Row align="stretch">
					<SearchField grow value={query} onChange={setQuery} />
					<ParkedCarts till={till} />
					<Button variant="secondary" label="Sold out" onPress={() => setMarking(true)} />
				</Row>
				{chips.length > 1 && !query ? (
					<ChipGroup
						label="Category"
						options={[{ value: null, label: "All" }, ...chips]}
						value={category}
						onChange={setCategory}
					/>
				) : null}
			</Stack>
			{/* Each category, and a search, starts at its top and draws only its first rows. */}
			<ProductGrid
				key={JSON.stringify([category, Boolean(query)])}
				products={products}
				width={width}
				till={till}
				disabled={isClosed}
				onPress={pick}
			/>
			{choosing ? (
				<LineSheet till={till} product={choosing} onClose={() => setChoosing(null)} />
			) : null}
			{isMarking ? (
				<SoldOutSheet locationId={till.locationId} onClose={() => setMarking(false)} />
			) : null}
		</Stack>
	);
}

const styles = StyleSheet.create({
	tools: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
