/** One item: its levels, movements, cost over time and uses. */
import { useLayoutEffect, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useItemDetail } from "../../../hooks/stock/useItemDetail.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { toast } from "../../../src/stores/useToastStore.js";
import ItemSheet from "../../catalogue/ItemSheet.jsx";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import CostHistory from "../../stock/CostHistory.jsx";
import ItemActions from "../../stock/ItemActions.jsx";
import ItemMovements from "../../stock/ItemMovements.jsx";
import ItemSummary from "../../stock/ItemSummary.jsx";
import ItemUses from "../../stock/ItemUses.jsx";
import { Button, Columns, EmptyState, Screen } from "../../ui/index.js";

function Item({ item, navigation }) {
	const detail = useItemDetail(item);
	const { closedReason } = useLocation();
	const [isEditing, setEditing] = useState(false);
	useLayoutEffect(() => {
		navigation.setOptions({
			title: item.name,
			headerRight: () => (
				<Button variant="ghost" label={t("common.edit")} onPress={() => setEditing(true)} />
			),
		});
	}, [navigation, item.name]);

	const footer = item.archived ? (
		<Button
			icon="arrow-undo-outline"
			label={t("stock.item.restore")}
			onPress={detail.toggleArchived}
		/>
	) : (
		!closedReason && <ItemActions item={item} />
	);
	return (
		<Screen spread footer={footer}>
			<ClosedNotice />
			<Columns>
				<>
					<ItemSummary item={item} detail={detail} />
					<ItemUses item={item} detail={detail} />
				</>
				<>
					<ItemMovements itemId={item.id} />
					<CostHistory item={item} />
					{item.archived ? null : (
						<Button
							variant="danger"
							icon="archive-outline"
							label={t("stock.item.archive")}
							onPress={detail.toggleArchived}
						/>
					)}
				</>
			</Columns>
			{isEditing ? (
				<ItemSheet
					item={item}
					onSaved={({ name }) => toast(t("common.saved", { name }))}
					onClose={() => setEditing(false)}
				/>
			) : null}
		</Screen>
	);
}

export default function ItemScreen({ navigation, route }) {
	const item = useRecord("item", route.params.itemId);
	if (item) return <Item key={item.id} item={item} navigation={navigation} />;
	return (
		<Screen centered>
			<EmptyState
				title={t("stock.item.gone")}
				message={t("stock.item.goneHint")}
				action={{ label: t("stock.item.openSync"), onPress: () => navigation.replace("Sync") }}
			/>
		</Screen>
	);
}
