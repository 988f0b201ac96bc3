/** The low-stock report, which is also a shopping list to share. */
import { t } from "@awning/core/language/messages.js";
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
	const level =
		item.lowStockLevel && t("stock.low.lowAt", { qty: format.qty(item.lowStockLevel, item.unit) });
	return (
		<Card onPress={onPress}>
			<Row align="start">
				<Text variant="subtitle" grow>
					{item.name}
				</Text>
				<StockFlag item={item} qty={qty} />
			</Row>
			<Text tone="secondary">
				<Text variant="strong">{t("stock.low.left", { qty: format.qty(qty, item.unit) })}</Text>
				{level ? ` · ${level}` : null}
			</Text>
			<Divider />
			<LedgerRow
				label={t(toGet.toMake ? "stock.low.make" : "stock.low.buy", {
					qty: amountToGet(toGet, format),
				})}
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
			<LedgerRow total label={t("stock.low.estimatedCost")} value={format.money(total)} />
			<Button icon="share-outline" label={t("stock.low.share")} onPress={share} />
		</>
	);
	const header = (
		<Text variant="caption" tone="secondary">
			{t("stock.low.explanation", { location: location.name })}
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
						title={t("stock.low.empty")}
						message={t("stock.low.emptyHint")}
					/>
				}
			/>
		</Screen>
	);
}
