/** The Stock tab: items in four kinds, and the way to everything else about stock. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useItemList } from "../../../hooks/stock/useItemList.js";
import { useUnitCosts } from "../../../hooks/stock/useItems.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { toast } from "../../../src/stores/useToastStore.js";
import ItemSheet from "../../catalogue/ItemSheet.jsx";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import ItemRow from "../../stock/ItemRow.jsx";
import LowStockLink from "../../stock/LowStockLink.jsx";
import NoItems from "../../stock/NoItems.jsx";
import StockShortcuts from "../../stock/StockShortcuts.jsx";
import ZeroCostReview from "../../stock/ZeroCostReview.jsx";
import { Button, List, Row, Screen, SearchField, Segments, Stack } from "../../ui/index.js";

export default function ItemsScreen() {
	const list = useItemList();
	const costOf = useUnitCosts();
	const { location } = useLocation();
	const [isAdding, setAdding] = useState(false);

	function reveal({ name, kind }) {
		list.setKind(kind);
		list.setQuery("");
		toast(t("stock.item.added", { name }));
	}

	const header = (
		<Stack gap="md">
			<ClosedNotice />
			<StockShortcuts />
			<LowStockLink />
			<ZeroCostReview />
			<Row>
				<SearchField
					grow
					label={t("stock.list.search")}
					value={list.query}
					onChange={list.setQuery}
				/>
				<Button
					icon="add"
					label={t("common.add")}
					aria-label={t("stock.list.add")}
					onPress={() => setAdding(true)}
				/>
			</Row>
			<Segments
				label={t("stock.list.kind")}
				options={list.tabs}
				value={list.kind}
				onChange={list.setKind}
			/>
		</Stack>
	);
	const archived = list.archivedCount > 0 && (
		<Button
			variant="ghost"
			icon="archive-outline"
			label={
				list.showsArchived
					? t("stock.list.hideArchived")
					: t("stock.list.showArchived", { count: list.archivedCount })
			}
			onPress={() => list.setShowsArchived(!list.showsArchived)}
		/>
	);

	return (
		<Screen aside scroll={false}>
			<List
				grouped
				data={list.items}
				initialNumToRender={8}
				keyExtractor={(item) => item.id}
				renderItem={({ item }) => (
					<ItemRow item={item} unitCost={costOf(item.id)} locationId={location.id} />
				)}
				header={header}
				footer={archived}
				empty={<NoItems list={list} onAdd={() => setAdding(true)} />}
			/>
			{isAdding ? (
				<ItemSheet
					kind={list.kind}
					name={list.items.length === 0 ? list.query.trim() : ""}
					onSaved={reveal}
					onClose={() => setAdding(false)}
				/>
			) : null}
		</Screen>
	);
}
