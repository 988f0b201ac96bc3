/** What the queue shows, and how its orders move. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../base/days.js";
import { withHandOver } from "../handOver.js";
import {
	byStage,
	cancellationOf,
	hasQueueNews,
	isLate,
	lastMovedAt,
	leftToMake,
	minutesWaited,
	moveTo,
	openOrJustClaimed,
	queueAt,
	staleOrders,
} from "../queue.js";
import { createStall, saleOf } from "../../../dev/harness/stall.js";

const GIVEN_BACK = { reason: "Changed their mind", made: false };

function createKitchen() {
	const stall = createStall();
	const current = ({ id }) => stall.get("order", id);
	return {
		stall,
		current,
		sell: (number, qty = 1, rest = {}) =>
			stall.sell([{ productId: "bao", unitPrice: "4", qty }], { number, ...rest }),
		move: (order, status, options) =>
			stall.send("order.status", moveTo(current(order), status), options),
		queue: () => queueAt(stall.records(), "main", stall.today()),
	};
}

const numbers = (orders) => orders.map((order) => order.number);

test("the queue holds this location's orders, oldest first", () => {
	const { stall, sell, queue } = createKitchen();
	stall.addLocation("pier");
	sell("A1");
	sell("A2", 1, { locationId: "pier" });
	sell("A3", 1, { backdatedTo: stall.now() - HOUR });
	sell("A4", 1, { backdatedTo: stall.now() - DAY });
	assert.deepEqual(numbers(queue()), ["A3", "A1"]);
});

test("voided orders leave, and what is refunded or ready isn't made", () => {
	const { stall, sell, move, queue } = createKitchen();
	const refund = ({ id }, qty) =>
		stall.send("order.refund", {
			orderId: id,
			lines: [{ index: 0, qty }],
			method: "cash",
			...GIVEN_BACK,
		});
	stall.send("order.void", { orderId: sell("A1").id, ...GIVEN_BACK });
	refund(sell("A2", 2), 2);
	refund(sell("A3", 3), 1);
	move(sell("A4", 5), "preparing");
	move(sell("A5", 9), "ready");
	stall.sell([{ productId: "bao", variantId: "big", unitPrice: "5" }], { number: "A6" });
	assert.deepEqual(numbers(queue()), ["A3", "A4", "A5", "A6"]);
	assert.deepEqual(
		leftToMake(queue()).map((dish) => dish.qty),
		[7, 1],
	);
});

test("a claimed order keeps its place until tidied, and its column for the day", () => {
	const { stall, sell, move, queue } = createKitchen();
	const [one, two] = [sell("A1"), sell("A2"), sell("A3")];
	move(one, "claimed");
	const tidiedAt = stall.now();
	move(two, "claimed");
	assert.deepEqual(numbers(openOrJustClaimed(queue(), tidiedAt)), ["A2", "A3"]);
	assert.deepEqual(numbers(byStage(queue()).claimed), ["A2", "A1"]);
	stall.wait(DAY);
	assert.deepEqual(numbers(queue()), ["A3"]);
});

test("an unmade order is late from 10 minutes, and any open one is stale from 30", () => {
	const { stall, sell, move, current, queue } = createKitchen();
	const order = sell("A1");
	const late = () => isLate(current(order), minutesWaited(order, stall.now()));
	stall.wait(10 * MINUTE - 1);
	assert.equal(late(), false);
	stall.wait(1);
	assert.equal(late(), true);
	move(order, "ready");
	assert.equal(late(), false);
	sell("A2");
	assert.equal(lastMovedAt(queue()), current(order).statusAt);
	stall.wait(20 * MINUTE);
	assert.deepEqual(numbers(staleOrders(queue(), stall.now())), ["A1"]);
});

test("a change made after seeing another wins, even from a slow clock", () => {
	const { stall, sell, move, current } = createKitchen();
	const order = sell("A1");
	move(order, "preparing");
	const slow = { createdAt: stall.now() - 5 * MINUTE };
	stall.send("order.status", moveTo(order, "claimed"), slow);
	assert.equal(current(order).status, "preparing");
	move(order, "ready", slow);
	assert.equal(current(order).status, "ready");
});

test("moving many orders passes over those that are missing or at another location", () => {
	const { stall, sell, current } = createKitchen();
	stall.addLocation("pier");
	const orders = [sell("A1"), sell("A2", 1, { locationId: "pier" }), sell("A3")];
	const moves = [{ id: "held", statusAt: 0 }, ...orders].map((order) => moveTo(order, "claimed"));
	stall.send("queue.move", { locationId: "main", moves });
	const statuses = orders.map((order) => current(order).status);
	assert.deepEqual(statuses, ["claimed", "queued", "claimed"]);
});

test("a product or a whole location can skip the queue, and by default none does", () => {
	const { stall, current, queue } = createKitchen();
	stall.addProduct("bao", "4");
	stall.addProduct("cookie", "2", { skipsQueue: true });
	function statusOfSale(number, ...productIds) {
		const lines = productIds.map((productId) => ({ productId, unitPrice: "2" }));
		const sale = withHandOver(saleOf("main", lines, { number }), stall.records());
		return current({ id: stall.send("order.sell", sale) }).status;
	}
	assert.equal(statusOfSale("A1", "bao"), "queued");
	assert.equal(statusOfSale("A2", "cookie"), "claimed");
	assert.equal(statusOfSale("A3", "bao", "cookie"), "queued");
	stall.send("location.skipQueue", { locationId: "main", skipsQueue: true });
	assert.equal(statusOfSale("A4", "bao", "off-menu"), "claimed");

	assert.deepEqual(numbers(queue()), ["A1", "A3"]);
	assert.deepEqual(
		leftToMake(queue()).map(({ name, qty }) => [name, qty]),
		[["bao", 2]],
	);
	assert.equal(stall.summary().sales, "12");
});

test("pieces of different weights are different things to make", () => {
	const { stall, queue } = createKitchen();
	const piece = (weight) => ({ productId: "pork", unitPrice: "45", weight, weightUnit: "kg" });
	stall.sell([piece("0.25"), piece("0.5")]);
	stall.sell([piece("0.25")]);
	assert.deepEqual(
		leftToMake(queue()).map(({ weight, qty }) => `${qty} × ${weight}`),
		["2 × 0.25", "1 × 0.5"],
	);
});

test("a started order that is voided stays, unmade and never stale, until that void is seen", () => {
	const { stall, sell, move, queue } = createKitchen();
	const order = sell("A1");
	const orderId = order.id;
	move(order, "preparing");
	const first = stall.send("order.void", { orderId, ...GIVEN_BACK });
	stall.wait(HOUR);
	assert.deepEqual(numbers(byStage(queue()).preparing), ["A1"]);
	assert.deepEqual([leftToMake(queue()), staleOrders(queue(), stall.now())], [[], []]);

	stall.send("order.undoVoid", { orderId, voidIds: [first] });
	assert.equal(leftToMake(queue()).length, 1);
	const second = stall.send("order.void", { orderId, ...GIVEN_BACK });
	stall.send("order.cancelSeen", { orderId, entryId: first });
	assert.deepEqual(numbers(queue()), ["A1"]);
	const slowClock = { createdAt: stall.now() - 5 * MINUTE };
	stall.send("order.cancelSeen", { orderId, entryId: second }, slowClock);
	assert.deepEqual(queue(), []);
});

test("a cook who started offline is told of a void, and of a refund of everything", () => {
	const { stall, sell, move, queue } = createKitchen();
	const voided = sell("A1");
	const refunded = sell("A2");
	const lines = [{ index: 0, qty: 1 }];
	stall.send("order.void", { orderId: voided.id, ...GIVEN_BACK });
	stall.send("order.refund", { orderId: refunded.id, lines, method: "cash", ...GIVEN_BACK });
	move(voided, "preparing");
	move(refunded, "ready");
	assert.deepEqual(
		queue().map((order) => cancellationOf(order).type),
		["void", "refund"],
	);
});

test("news is a fresh order to make here, or a started one to stop", () => {
	const { stall, sell, move } = createKitchen();
	stall.addLocation("pier");
	function isNews(change) {
		const before = stall.records();
		change();
		return hasQueueNews(stall.records(), before, { locationId: "main", now: stall.now() });
	}
	const order = sell("A1");
	const news = {
		elsewhere: isNews(() => sell("A2", 1, { locationId: "pier" })),
		old: isNews(() => sell("A3", 1, { backdatedTo: stall.now() - HOUR })),
		handedOver: isNews(() => sell("A4", 1, { handedOver: true })),
		fresh: isNews(() => sell("A5")),
		moved: isNews(() => move(order, "preparing")),
		voided: isNews(() => stall.send("order.void", { orderId: order.id, ...GIVEN_BACK })),
		nothing: isNews(() => stall.wait(MINUTE)),
	};
	assert.deepEqual(
		Object.keys(news).filter((key) => news[key]),
		["fresh", "voided"],
	);
});
