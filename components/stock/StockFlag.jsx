/** The pill on an item that is low, below zero or archived. */
import { phrase, translated } from "@awning/core/language/messages.js";
import { stockFlag } from "@awning/core/stock/stock.js";
import { Pill } from "../ui/index.js";

const PILLS = translated({
	low: { label: phrase("stock.flag.low"), tone: "warning", icon: "trending-down" },
	negative: { label: phrase("stock.flag.belowZero"), tone: "error", icon: "alert-circle" },
	archived: { label: phrase("stock.flag.archived"), tone: "neutral", icon: "archive-outline" },
});

export default function StockFlag({ item, qty }) {
	const flag = item.archived ? "archived" : stockFlag(item, qty);
	return flag ? <Pill {...PILLS[flag]} /> : null;
}
