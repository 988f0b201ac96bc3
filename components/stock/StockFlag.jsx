/** The pill on an item that is low, below zero or archived. */
import { stockFlag } from "@awning/core/stock/stock.js";
import { Pill } from "../ui/index.js";

const PILLS = {
	low: { label: "Low", tone: "warning", icon: "trending-down" },
	negative: { label: "Below zero", tone: "error", icon: "alert-circle" },
	archived: { label: "Archived", tone: "neutral", icon: "archive-outline" },
};

export default function StockFlag({ item, qty }) {
	const flag = item.archived ? "archived" : stockFlag(item, qty);
	return flag ? <Pill {...PILLS[flag]} /> : null;
}
