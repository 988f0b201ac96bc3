/** The rows of a plan's batches, materials and shopping list. */
import { isPositive, roundUp } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { amountToGet } from "@awning/core/stock/shopping.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { ListRow, Pill, Text } from "../ui/index.js";

// Thousandths of a gram would pass an estimate off as a measurement.
const roughly = (qty) => roundUp(qty, qty < 100 ? 2 : 0);

function NeedRow({ row: { item, need, stock, short }, onOpen, children }) {
	const format = useFormat();
	return (
		<ListRow
			title={item.name}
			subtitle={t("eventPlan.item.needAndStock", {
				need: format.qty(roughly(need), item.unit),
				stock: format.qty(stock, item.unit),
			})}
			onPress={() => onOpen(item)}
		>
			{isPositive(short) ? (
				children
			) : (
				<Pill tone="success" icon="checkmark" label={t("eventPlan.item.enough")} />
			)}
		</ListRow>
	);
}

export function BatchRow({ row, onOpen }) {
	const format = useFormat();
	return (
		<NeedRow row={row} onOpen={onOpen}>
			<Text variant="strong" tone="accent">
				{t("eventPlan.item.make", {
					count: Number(row.count),
					qty: format.qty(row.makes, row.item.unit),
				})}
			</Text>
		</NeedRow>
	);
}

export function MaterialRow({ row, onOpen }) {
	const format = useFormat();
	return (
		<NeedRow row={row} onOpen={onOpen}>
			<Pill
				tone="error"
				icon="alert-circle"
				label={t("eventPlan.item.short", { qty: format.qty(roughly(row.short), row.item.unit) })}
			/>
		</NeedRow>
	);
}

export function ShoppingRow({ row, onOpen }) {
	const format = useFormat();
	return (
		<ListRow
			title={row.item.name}
			subtitle={amountToGet(row, format)}
			trailing={format.money(row.cost)}
			onPress={() => onOpen(row.item)}
		/>
	);
}
