/** The low-stock report, which is also a shopping list to share. */
import { amountToGet } from "@awning/core/stock/shopping.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRestockList } from "../../../hooks/stock/useLowStock.js";
import StockFlag from "../../stock/StockFlag.jsx";
import {
	Button,
	Card,
	Divider,
	EmptyState,
	LedgerRow,
	List,
	Row,
	Screen,
	Text,
} from "../../ui/index.js";

function LowItem({ row: { item, qty, toGet }, onPress }) {
	const format = useFormat();
	const level = item.lowStockLevel && ` · low at ${format.qty(item.lowStockLevel, item.unit)}`;
	return (
		<Card onPress={onPress}>
			<Row align="start">
				<Text variant="subtitle" grow>
					{item.name}
				</Text>
				<StockFlag item={item} qty={qty} />
			</Row>
			<Text tone="secondary">
				<Text variant="strong">{format.qty(qty, item.unit)} left</Text>
				{level}
			</Text>
			<Divider />
			<LedgerRow
				label={`${toGet.toMake ? "Make" : "Buy"} ${amountToGet(toGet, format)}`}
				value={toGet.toMake ? "" : format.money(toGet.cost)}
			/>
		</Card>
	);
}

export default function LowStockScreen({ navigation }) {
	const format = useFormat();
	const { location } = useLocation();
	const { rows, total, share } = useRestockList();
	const hasRows = rows.length > 0;
	const footer = (
		<>
			<LedgerRow total label="Estimated cost" value={format.money(total)} />
			<Button icon="share-outline" label="Share shopping list" onPress={share} />
		</>
	);
	const header = (
		<Text variant="caption" tone="secondary">
			At {location.name}. Each amount brings the item up to twice its low-stock level, in whole
			packs.
		</Text>
	);
	return (
		<Screen scroll={false} footer={hasRows && footer}>
			<List
				data={rows}
				initialNumToRender={5}
				keyExtractor={(row) => row.item.id}
				renderItem={({ item: row }) => (
					<LowItem row={row} onPress={() => navigation.push("Item", { itemId: row.item.id })} />
				)}
				header={hasRows && header}
				empty={
					<EmptyState
						icon="checkmark-circle-outline"
						tone="success"
						title="Nothing is running low"
						message="Give an item a low-stock level, and it shows here once it falls that far."
					/>
				}
			/>
		</Screen>
	);
}
