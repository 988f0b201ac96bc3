/** Open pre-orders come on top of a plan, so those that were sold must not be planned again. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { addEvent } from "../../../dev/harness/markets.js";
import { recipeOf } from "../../../dev/harness/stall.js";
import { DAY } from "../../base/days.js";
import { saleOfCart } from "../../sales/cart.js";
import { forecastEvent, planEvent } from "../eventPlan.js";

/** After four like Saturdays it is the fifth, whose `standing` pre-order is taken but not started. */
function weeklyMarket({ atTheStall, standing }) {
	const stall = createCheckoutStall();
	stall.addItem("flour");
	stall.addProduct("loaf", "5", { recipe: recipeOf({ flour: 1 }) });
	function takePreOrder() {
		const terms = { locationId: "main", currency: "USD", pickupAt: stall.now(), payments: [] };
		return stall.send(
			"preOrder.take",
			saleOfCart(stall.cartOf({ loaf: standing }, { customer: "Jo" }), terms),
		);
	}
	const start = (id) => stall.send("preOrder.start", { id, payments: [] });
	for (let week = 0; week < 4; week++) {
		start(takePreOrder());
		if (atTheStall > 0) stall.checkOut(stall.cartOf({ loaf: atTheStall }));
		stall.wait(7 * DAY);
	}
	const event = addEvent(stall, "market", [stall.today(), stall.today()]);
	const id = takePreOrder();
	const forecast = () => forecastEvent(stall.records(), event, stall.dayTotals(), stall.today());
	return {
		forecast,
		flourNeeded: () => planEvent(stall.records(), event, forecast()).materials[0].need,
		startPreOrder: () => start(id),
		refundOne: () => stall.refund({ id }),
	};
}

test("a standing pre-order is planned once, and the estimate still counts every sale", () => {
	for (const [atTheStall, standing] of [
		[40, 20],
		[100, 2],
		[0, 20],
	]) {
		const market = weeklyMarket({ atTheStall, standing });
		const {
			expected: [loaf],
			reason,
		} = market.forecast();
		assert.equal(Number(market.flourNeeded()), atTheStall + standing);
		assert.equal(Number(loaf.suggestion.expected), atTheStall);
		assert.equal(Number(loaf.estimate), atTheStall + standing);
		assert.equal(reason.cause, "preOrders");
	}
});

test("starting or refunding a pre-order leaves the rest of the day's plan as it was", () => {
	const market = weeklyMarket({ atTheStall: 40, standing: 20 });
	market.startPreOrder();
	assert.equal(market.flourNeeded(), "40");
	market.refundOne();
	assert.equal(market.flourNeeded(), "40");
});
