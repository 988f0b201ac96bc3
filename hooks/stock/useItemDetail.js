/** One item: its level and worth here, where it is used, and archiving it. */
import { useMemo } from "react";
import { usersOf } from "@awning/core/catalogue/recipes.js";
import { t } from "@awning/core/language/messages.js";
import { worthOf } from "@awning/core/reports/stockValue.js";
import { onHand } from "@awning/core/stock/stock.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useUnitCosts } from "./useItems.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords } from "../data/useRecords.js";

export function useItemDetail(item) {
	const stock = useRecords("level", "location");
	const menu = useRecords("item", "recipe", "product");
	const { location } = useLocation();
	const unitCost = useUnitCosts()(item.id);
	const qty = onHand(stock, item.id, location.id);
	const users = useMemo(() => usersOf(menu, item.id), [menu, item.id]);
	const [toggleArchived] = useAction(async () => {
		await send("item.archive", { itemId: item.id, archived: !item.archived });
		toast(t(item.archived ? "stock.item.restored" : "stock.item.archived", { name: item.name }));
	});
	return {
		qty,
		unitCost,
		worth: worthOf(qty, unitCost, stock.business.currency),
		levels: stock
			.all("location")
			.map((place) => ({ ...place, qty: onHand(stock, item.id, place.id) }))
			.filter((place) => place.active || place.qty !== "0")
			.sort((a, b) => a.createdAt - b.createdAt),
		recipe: menu.get("recipe", item.id),
		users,
		isSold: users.some(({ id }) => menu.get("product", id)?.itemId === item.id),
		toggleArchived,
	};
}
