/** What the stock at this location is worth, by kind and by item. */
import { t } from "@awning/core/language/messages.js";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useStockValue } from "../../../hooks/stock/useStockReports.js";
import FigureRow from "../../stock/FigureRow.jsx";
import { costEach } from "../../stock/wording.js";
import {
	Card,
	Divider,
	EmptyState,
	LedgerRow,
	List,
	Notice,
	Screen,
	Stack,
	Text,
} from "../../ui/index.js";

export default function StockValueScreen({ navigation }) {
	const format = useFormat();
	const { location } = useLocation();
	const { lines, kinds, total, uncosted, belowZero } = useStockValue();
	const header = (
		<Stack gap="md">
			<Card gap="md">
				<Stack gap="none">
					<Text variant="hero" fit>
						{format.money(total)}
					</Text>
					<Text variant="caption" tone="secondary">
						{t("stock.value.caption", { location: location.name })}
					</Text>
				</Stack>
				<Divider />
				<Stack gap="xs">
					{kinds.map(({ kind, value }) => (
						<LedgerRow key={kind} label={ITEM_KINDS[kind].plural} value={format.money(value)} />
					))}
				</Stack>
			</Card>
			{uncosted > 0 ? <Notice message={t("stock.value.uncosted", { count: uncosted })} /> : null}
			{belowZero > 0 ? (
				<Notice
					tone="warning"
					message={t("stock.value.belowZero", { count: belowZero })}
					action={{ label: t("count.start"), onPress: () => navigation.navigate("StockCount") }}
				/>
			) : null}
		</Stack>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={lines}
				initialNumToRender={7}
				keyExtractor={(line) => line.item.id}
				renderItem={({ item: { item, qty, unitCost, value } }) => (
					<FigureRow
						title={item.archived ? t("stock.value.archivedItem", { name: item.name }) : item.name}
						details={[`${format.qty(qty, item.unit)} · ${costEach(format, unitCost, item)}`]}
						figure={format.money(value)}
						onPress={() => navigation.push("Item", { itemId: item.id })}
					/>
				)}
				header={header}
				empty={
					<EmptyState
						icon="cube-outline"
						title={t("stock.value.empty")}
						message={t("stock.value.emptyHint")}
					/>
				}
			/>
		</Screen>
	);
}
