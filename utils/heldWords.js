/** How many sales and other changes are held, such as "2 sales and 1 other change". */
import { t } from "@awning/core/language/messages.js";

export function heldWords(held) {
	const changes = held.filter(({ change }) => change).length;
	const sales = held.length - changes;
	if (changes === 0) return t("sync.held.saleCount", { sales });
	if (sales === 0) return t("sync.held.changeCount", { changes });
	return t("sync.held.saleAndChangeCount", { sales, changes });
}
