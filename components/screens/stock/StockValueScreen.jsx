/** What the stock at this location is worth, by kind and by item. */
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useStockValue } from "../../../hooks/stock/useStockReports.js";
import { plural } from "../../../utils/format.js";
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
						On hand at {location.name}, at current costs
					</Text>
				</Stack>
				<Divider />
				<Stack gap="xs">
					{kinds.map(({ kind, value }) => (
						<LedgerRow key={kind} label={ITEM_KINDS[kind].plural} value={format.money(value)} />
					))}
				</Stack>
			</Card>
			{uncosted > 0 ? (
				<Notice
					message={`${plural(uncosted, "item has", "items have")} no cost yet, so your stock is worth more than this.`}
				/>
			) : null}
			{belowZero > 0 ? (
				<Notice
					tone="warning"
					message={`${plural(belowZero, "item is", "items are")} below zero, and left out.`}
					action={{ label: "Count stock", onPress: () => navigation.navigate("StockCount") }}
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
						title={item.archived ? `${item.name} (archived)` : item.name}
						details={[`${format.qty(qty, item.unit)} · ${costEach(format, unitCost, item)}`]}
						figure={format.money(value)}
						onPress={() => navigation.push("Item", { itemId: item.id })}
					/>
				)}
				header={header}
				empty={
					<EmptyState
						icon="cube-outline"
						title="No stock here"
						message="Open an item and add stock, or take a count."
					/>
				}
			/>
		</Screen>
	);
}
