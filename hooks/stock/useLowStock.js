/** What is low at this location, and the shopping list that would put it right. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { restockOf, shoppingList, shoppingText } from "@awning/core/stock/shopping.js";
import { lowStock } from "@awning/core/stock/stock.js";
import { byName, formatDay } from "../../utils/format.js";
import { useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";

export function useLowStock() {
	const records = useRecords("item", "level");
	const { location } = useLocation();
	return useMemo(() => lowStock(records, location.id), [records, location.id]);
}

/** Each row is a low item's `{ item, qty, flag }` with its shopping line, `toGet`. */
export function useRestockList() {
	const low = useLowStock();
	const records = useRecords("item", "recipe");
	const format = useFormat();
	const today = useToday();
	const { location } = useLocation();
	const { sharing } = useServices();
	const { rows, list } = useMemo(() => {
		const sorted = [...low].sort((a, b) => byName(a.item, b.item));
		const list = shoppingList(records, sorted.map(restockOf));
		return { list, rows: sorted.map((row, index) => ({ ...row, toGet: list.lines[index] })) };
	}, [low, records]);
	const [share] = useAction(() => {
		const title = t("stock.shopping.title", { location: location.name, day: formatDay(today) });
		return sharing.shareText({ title, text: shoppingText(list, { title, format }) });
	});
	return { rows, total: list.total, share };
}
