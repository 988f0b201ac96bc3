/** The Purchases, Options and Events exports. */
import { divide, round } from "../../base/decimal.js";

export const QUANTITY_PLACES = 6;

export function* purchaseRows(purchase, { records, nameOf, timeAt }) {
	if (purchase.undone) return;
	for (const { itemId, qty, total } of purchase.lines) {
		yield {
			date: purchase.day,
			time: timeAt(purchase.at),
			supplier: purchase.supplier,
			item: nameOf("item", itemId),
			qty: round(qty, QUANTITY_PLACES),
			unit: records.get("item", itemId)?.unit,
			total,
			"unit cost": round(divide(total, qty), QUANTITY_PLACES),
			location: nameOf("location", purchase.locationId),
			"recorded by": nameOf("member", purchase.memberId),
		};
	}
}

export function* optionRows(product, { records, nameOf }) {
	if (product.archived) return;
	for (const group of product.modifierGroups) {
		for (const option of group.options) {
			yield {
				product: product.name,
				category: product.category,
				group: group.name,
				minimum: group.min,
				maximum: group.max,
				option: option.name,
				price: option.price,
				default: option.isDefault ? "yes" : "no",
				item: nameOf("item", option.itemId),
				qty: option.itemId && option.qty,
				unit: records.get("item", option.itemId)?.unit,
			};
		}
	}
}

export function* eventRows(event, { nameOf }) {
	yield {
		name: event.name,
		location: nameOf("location", event.locationId),
		start: event.startDate,
		end: event.endDate,
		"daily goal": event.dailyGoal,
		fee: event.fee,
		"commission percent": event.commissionPercent,
		"hourly pay": event.hourlyPay,
		"hours a shift": event.hours,
		shifts: event.shifts
			.map(({ date, memberId }) => `${date} ${nameOf("member", memberId)}`)
			.sort()
			.join("; "),
	};
}
