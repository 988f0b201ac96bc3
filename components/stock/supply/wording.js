/** How batches and bought costs are put into words. */
import { t } from "@awning/core/language/messages.js";
import { costWords } from "../../../utils/costWords.js";

/** How a purchase or run that no longer counts is marked. */
export const undoneLook = ({ replacedById }) =>
	replacedById
		? { label: t("supply.record.replaced"), icon: "create-outline" }
		: { label: t("stock.amendment.undone"), icon: "arrow-undo-outline" };

export const batchWords = (format, batches) =>
	t("supply.run.batchCount", { count: Number(batches), figure: format.number(batches) });

/** What a purchase does to a unit cost. `unitCost` is missing while its line is being typed. */
export function costChangeWords(format, item, { previous, unitCost }) {
	const costs = [previous, unitCost].filter(Boolean);
	return costs.length > 0
		? t("supply.purchase.unitCost", { cost: costWords(format, item, ...costs) })
		: t("common.noCostYet");
}
