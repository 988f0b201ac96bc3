/** Each kind of recommendation in words, with the screen that acts on it and the data it `needs`. */
import { changePercent } from "@awning/core/reports/periods.js";
import { EVENT_HORIZON } from "@awning/core/reports/eventNeeds.js";
import { costWords } from "../../../utils/costWords.js";
import { formatDay, plural } from "../../../utils/format.js";

const MOST_NAMED = 3;

function shortLine({ item, stock, need, before }, format) {
	// These are estimates, so large amounts are shown without decimals.
	const amount = (qty) => format.qty(qty < 10 ? qty : Math.ceil(qty), item.unit);
	const sooner = before > 0 ? `, and about ${amount(before)} before then` : "";
	return `${item.name}: you have ${format.qty(stock, item.unit)}, and need ${amount(need)}${sooner}.`;
}

const product = ({ productId }) => ["Product", { productId }];

export const ADVICE = {
	runningOut: {
		name: "Stock for the next event",
		icon: "calendar-outline",
		tone: "error",
		needs: `Needs an event in the next ${EVENT_HORIZON} days, and some sales to go by.`,
		fine: "You have enough.",
		describe: ({ event, items }, format) => ({
			title: `${plural(items.length, "item")} won't last through ${event.name}`,
			lines: [
				...items.slice(0, MOST_NAMED).map((row) => shortLine(row, format)),
				...(items.length > MOST_NAMED ? [`And ${items.length - MOST_NAMED} more.`] : []),
			],
			action: "Open the plan",
			route: ["Event", { eventId: event.id, tab: "plan" }],
		}),
	},
	fallenMargin: {
		name: "Margin after a purchase",
		icon: "trending-down",
		tone: "warning",
		needs: "Needs a recorded purchase.",
		fine: "No purchase has cut a margin by much.",
		describe: ({ rise: { item, was, day }, ...row }, format) => ({
			title: `${row.name}'s margin fell from ${format.percent(row.marginBefore)} to ${format.percent(row.margin)}`,
			lines: [
				`${item.name} rose ${format.percent(changePercent(item.unitCost, was))} (${costWords(format, item, was, item.unitCost)}) after you bought it on ${formatDay(day)}. One now costs ${format.money(row.cost)} to make, up from ${format.money(row.costBefore)}.`,
			],
			action: "Review the price",
			route: product(row),
		}),
	},
	thinMargin: {
		name: "Best seller's margin",
		icon: "pricetag-outline",
		tone: "warning",
		needs: "Needs more sales of products that have a cost.",
		fine: "Your best sellers earn their keep.",
		describe: (row, format) => ({
			title: `${row.name} sells well but earns little`,
			lines: [
				`${row.product.name} is your number ${row.rank + 1}, with ${format.number(row.qty)} sold. It sells at ${format.money(row.netPrice)}${row.netPrice === row.price ? "" : " without tax"} and costs ${format.money(row.cost)}: a margin of ${format.percent(row.margin)}, against ${format.percent(row.usual)} across your menu.`,
			],
			action: "Change the price or recipe",
			route: product(row),
		}),
	},
	waste: {
		name: "Repeated waste",
		icon: "trash-outline",
		tone: "warning",
		needs: "Needs a few days of stock movements.",
		fine: "Nothing is wasted again and again.",
		describe: ({ item, qty, days, share, value }, format) => ({
			title: `${format.money(value)} of ${item.name} went unsold`,
			lines: [
				`${format.qty(qty, item.unit)} was wasted or given away, over ${days} days. That is ${format.percent(share)} of all that you used. Try buying or preparing less at a time.`,
			],
			action: "Open the item",
			route: ["Item", { itemId: item.id }],
		}),
	},
	slow: {
		name: "Slow product",
		icon: "hourglass-outline",
		tone: "info",
		needs: "Needs a few more days of sales.",
		fine: "Everything on the menu is selling.",
		describe: (row, format) => ({
			title: `${row.name} barely sells`,
			lines: [
				`${format.number(row.qty)} sold in ${row.sellingDays} selling days, where your average product sold ${format.number(row.average)}. Give it a push, or take it off the menu.`,
			],
			action: "Open the product",
			route: product(row),
		}),
	},
};
