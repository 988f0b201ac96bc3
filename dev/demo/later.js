/** The demo stall's regulars who pay later, and its trays of bao that are ordered ahead. */
import { addDays, businessDay, momentOf } from "@awning/core/base/days.js";
import { saleLine } from "@awning/core/catalogue/products.js";
import { chargeFor } from "@awning/core/sales/charged.js";

export async function takeOrdersForLater(owner, now) {
	const { locationId } = owner;
	const records = await owner.records();
	const { business } = records;
	const today = businessDay(now, business);
	// On days that had trade, so that these few sales don't pass for a market day of their own.
	const [earlier, later] = records
		.all("dayTotal")
		.filter((total) => total.locationId === locationId && total.figures.orders)
		.map(({ day }) => day)
		.filter((day) => day < today)
		.sort()
		.slice(-2);
	const at = (date, time) => momentOf({ date, time }, business);

	function baoFor(customer, qty) {
		const lines = [saleLine(records.get("product", "pork-bao"), { qty }, locationId, business)];
		const sale = { locationId, currency: business.currency, lines, customer };
		return { ...sale, charged: chargeFor(sale) };
	}
	function payLater(number, sale, soldAt) {
		const unpaid = { payMethod: "cash", payments: [], payLater: true, handedOver: true };
		return owner.send("order.sell", { ...sale, ...unpaid, number }, soldAt);
	}
	const cash = (amount) => [{ kind: "cash", amount }];

	await owner.send("business.update", { offersPayLater: true, takesPreOrders: true });
	const orderId = await payLater("E1", baoFor("Rosa (flowers)", 4), at(earlier, "18:10"));
	await payLater("E1", baoFor("Rosa (flowers)", 2), at(later, "18:20"));
	await payLater("E2", baoFor("Sam (security)", 3), at(later, "19:05"));
	await owner.send("order.collect", { orderId, payments: cash("10") }, at(later, "18:21"));

	const party = {
		pickupAt: at(addDays(today, 1), "17:30"),
		note: "Office party",
		payments: cash("40"),
	};
	await owner.send("preOrder.take", { ...baoFor("Priya", 24), ...party }, at(later, "19:30"));
	const supper = { pickupAt: at(addDays(today, 7), "18:00") };
	await owner.send("preOrder.take", { ...baoFor("Tom", 12), ...supper }, at(later, "19:45"));
}
