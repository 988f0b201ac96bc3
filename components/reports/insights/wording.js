/** Each kind of recommendation in words, with the screen that acts on it and the data it `needs`. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { changePercent } from "@awning/core/reports/periods.js";
import { EVENT_HORIZON } from "@awning/core/reports/eventNeeds.js";
import { costWords } from "../../../utils/costWords.js";
import { formatDay } from "../../../utils/format.js";

const MOST_NAMED = 3;

function shortLine({ item, before, ...row }, format) {
	// These are estimates, so large amounts are shown without decimals.
	const amount = (qty) => format.qty(qty < 10 ? qty : Math.ceil(qty), item.unit);
	const { name } = item;
	const stock = format.qty(row.stock, item.unit);
	const need = amount(row.need);
	return before > 0
		? t("advice.runningOut.itemUsedSooner", { name, stock, need, before: amount(before) })
		: t("advice.runningOut.item", { name, stock, need });
}

const product = ({ productId }) => ["Product", { productId }];

export const ADVICE = translated({
	runningOut: {
		name: phrase("advice.runningOut.name"),
		icon: "calendar-outline",
		tone: "error",
		needs: phrase("advice.runningOut.needs", { days: EVENT_HORIZON }),
		fine: phrase("advice.runningOut.fine"),
		describe: ({ event, items }, format) => ({
			title: t("advice.runningOut.title", { count: items.length, event: event.name }),
			lines: [
				...items.slice(0, MOST_NAMED).map((row) => shortLine(row, format)),
				...(items.length > MOST_NAMED
					? [t("advice.runningOut.more", { count: items.length - MOST_NAMED })]
					: []),
			],
			action: t("advice.runningOut.action"),
			route: ["Event", { eventId: event.id, tab: "plan" }],
		}),
	},
	fallenMargin: {
		name: phrase("advice.fallenMargin.name"),
		icon: "trending-down",
		tone: "warning",
		needs: phrase("advice.fallenMargin.needs"),
		fine: phrase("advice.fallenMargin.fine"),
		describe: ({ rise: { item, was, day }, ...row }, format) => ({
			title: t("advice.fallenMargin.title", {
				name: row.name,
				before: format.percent(row.marginBefore),
				margin: format.percent(row.margin),
			}),
			lines: [
				t("advice.fallenMargin.detail", {
					name: item.name,
					rise: format.percent(changePercent(item.unitCost, was)),
					costs: costWords(format, item, was, item.unitCost),
					day: formatDay(day),
					cost: format.money(row.cost),
					before: format.money(row.costBefore),
				}),
			],
			action: t("advice.fallenMargin.action"),
			route: product(row),
		}),
	},
	thinMargin: {
		name: phrase("advice.thinMargin.name"),
		icon: "pricetag-outline",
		tone: "warning",
		needs: phrase("advice.thinMargin.needs"),
		fine: phrase("advice.thinMargin.fine"),
		describe: (row, format) => ({
			title: t("advice.thinMargin.title", { name: row.name }),
			lines: [
				t(
					row.netPrice === row.price
						? "advice.thinMargin.detail"
						: "advice.thinMargin.detailWithoutTax",
					{
						name: row.product.name,
						rank: row.rank + 1,
						qty: format.number(row.qty),
						price: format.money(row.netPrice),
						cost: format.money(row.cost),
						margin: format.percent(row.margin),
						usual: format.percent(row.usual),
					},
				),
			],
			action: t("advice.thinMargin.action"),
			route: product(row),
		}),
	},
	waste: {
		name: phrase("advice.waste.name"),
		icon: "trash-outline",
		tone: "warning",
		needs: phrase("advice.waste.needs"),
		fine: phrase("advice.waste.fine"),
		describe: ({ item, qty, days, share, value }, format) => ({
			title: t("advice.waste.title", { amount: format.money(value), name: item.name }),
			lines: [
				t("advice.waste.detail", {
					qty: format.qty(qty, item.unit),
					days,
					percent: format.percent(share),
				}),
			],
			action: t("advice.waste.action"),
			route: ["Item", { itemId: item.id }],
		}),
	},
	slow: {
		name: phrase("advice.slow.name"),
		icon: "hourglass-outline",
		tone: "info",
		needs: phrase("advice.slow.needs"),
		fine: phrase("advice.slow.fine"),
		describe: (row, format) => ({
			title: t("advice.slow.title", { name: row.name }),
			lines: [
				t("advice.slow.detail", {
					qty: format.number(row.qty),
					days: row.sellingDays,
					average: format.number(row.average),
				}),
			],
			action: t("advice.slow.action"),
			route: product(row),
		}),
	},
});
