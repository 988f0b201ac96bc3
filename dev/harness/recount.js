/**
 * Day totals worked out again from orders and imported rows. It shares no arithmetic with the
 * commands, so that the two can check each other.
 */
import createBig from "big.js";
import { CURRENCIES } from "@awning/core/base/currencies.js";

const Exact = createBig();
Exact.DP = 12;

const NOT_FROM_ORDERS = ["expenses", "purchases", "waste"];

/** `{ "location:day": figures }` from `[path, amount]` postings. As in the totals, no zero is kept. */
function nest(postings) {
	const sums = new Map();
	for (const [path, amount] of postings) {
		const key = JSON.stringify(path);
		sums.set(key, Exact(amount).plus(sums.get(key) ?? 0));
	}
	const days = {};
	for (const [key, amount] of sums) {
		if (amount.eq(0)) continue;
		const path = JSON.parse(key);
		const parent = path.slice(0, -1).reduce((node, step) => (node[step] ??= {}), days);
		parent[path.at(-1)] = amount.toFixed();
	}
	return days;
}

function* postLine(id, line, { qty, sales, tax = 0, cost }) {
	const product = [id, "products", line.productId];
	for (const [key, amount] of Object.entries({ sales, cost, uncosted: line.costed ? 0 : sales })) {
		yield [[id, key], amount];
		if (line.costed || key !== "cost") yield [[...product, key], amount];
	}
	yield [[...product, "qty"], qty];
	if (line.taxRate) {
		const { name, percent, exempt } = line.taxRate;
		const rate = [id, "taxes", `${exempt ? "exempt" : percent}:${name}`];
		yield [[id, "tax"], tax];
		yield [[...rate, "tax"], tax];
		yield [[...rate, "sales"], sales];
	}
	for (const option of line.options) yield [[...product, "options", option.id, "qty"], qty];
	if (!line.variantId) return;
	yield [[...product, "variants", line.variantId, "qty"], qty];
	yield [[...product, "variants", line.variantId, "sales"], sales];
}

function* postTakings(id, branches, { orders, sales }) {
	yield [[id, "orders"], orders];
	for (const [branch, key] of Object.entries(branches)) {
		yield [[id, branch, key, "orders"], orders];
		yield [[id, branch, key, "sales"], sales];
	}
}

/** `sign` is -1 for money that went back. */
function* postPayment(id, payment, { staffId }, sign) {
	const method = [id, "methods", [payment.kind, payment.name].filter(Boolean).join(":")];
	const signed = (amount = 0) => Exact(amount).times(sign);
	yield [[...method, "orders"], Math.max(sign, 0)];
	yield [[...method, "sales"], signed(payment.amount)];
	yield [[id, "staff", staffId, "tips"], signed(payment.tip)];
	const extras = { tips: payment.tip, rounding: payment.rounding, fees: payment.fee };
	for (const [key, amount] of Object.entries(extras)) {
		yield [[id, key], signed(amount)];
		yield [[...method, key], signed(amount)];
	}
}

/** A line's own discount and its share of the order's, each without the tax that was within it. */
function* postDiscounts(id, { unitPrice, qty, total, paid, tax = 0, taxRate }, currency) {
	const charged = taxRate?.included ? paid : Exact(paid).minus(tax);
	const percent = Exact(taxRate?.included ? taxRate.percent : 0);
	for (const off of [Exact(unitPrice).times(qty).minus(total), Exact(total).minus(charged)]) {
		const taxWithin = off.times(percent).div(percent.plus(100)).round(CURRENCIES[currency].digits);
		yield [[id, "discounts"], off.minus(taxWithin)];
	}
}

/** Each refund that stands, with its lines' `{ index, qty, paid, tax, cost }` as they were worked out then. */
function refundsOf(order) {
	let refunds = [];
	for (const entry of order.log) {
		if (entry.type === "undoRefund") refunds = refunds.filter(({ id }) => id !== entry.undoes);
		if (entry.type !== "refund") continue;
		const lines = entry.lines.map(({ index, qty }) => {
			const line = order.lines[index];
			const earlier = refunds
				.flatMap((refund) => refund.lines)
				.filter((part) => part.index === index);
			const given = (key) => earlier.reduce((total, part) => total.plus(part[key]), Exact(0));
			function owed(key, whole, places) {
				const rest = given("qty")
					.plus(qty)
					.times(whole)
					.div(line.qty)
					.round(places)
					.minus(given(key));
				return rest.lt(0) ? Exact(0) : rest;
			}
			const { digits } = CURRENCIES[order.currency];
			const money = {
				paid: owed("paid", line.paid, digits),
				tax: owed("tax", line.tax ?? 0, digits),
			};
			return { index, qty, ...money, cost: owed("cost", line.cost, Exact.DP) };
		});
		refunds.push({ ...entry, lines });
	}
	return refunds;
}

function* postRefunds(order, hourAt) {
	for (const refund of refundsOf(order)) {
		const id = `${order.locationId}:${refund.day}`;
		let amount = Exact(0);
		for (const { index, qty, paid, tax, cost } of refund.lines) {
			const sales = paid.minus(tax);
			yield* postLine(id, order.lines[index], {
				qty: -qty,
				sales: sales.neg(),
				tax: tax.neg(),
				cost: cost.neg(),
			});
			amount = amount.plus(sales);
		}
		const branches = { staff: order.staffId, hours: hourAt(refund.at) };
		for (const payment of refund.payments ?? [{ kind: refund.method, amount: refund.amount }]) {
			yield* postPayment(id, payment, order, -1);
		}
		yield* postTakings(id, branches, { orders: 0, sales: amount.neg() });
		yield [[id, "refunds"], amount];
	}
}

function* postOrder(order, hourAt) {
	const id = `${order.locationId}:${order.day}`;
	const branches = { staff: order.staffId, hours: hourAt(order.soldAt) };
	yield* postTakings(id, branches, { orders: 1, sales: 0 });
	for (const payment of order.payments ?? [{ kind: order.payMethod, amount: order.total }]) {
		yield* postPayment(id, payment, order, 1);
	}
	for (const line of order.lines) {
		const sales = Exact(line.paid).minus(line.tax ?? 0);
		yield* postTakings(id, branches, { orders: 0, sales });
		yield* postLine(id, line, { qty: line.qty, sales, tax: line.tax, cost: line.cost });
		yield* postDiscounts(id, line, order.currency);
	}
	yield* postRefunds(order, hourAt);
}

/** Within a file, rows of one day and product add up. Across files, the last one stands. */
function* postImports(imports) {
	const standing = new Map();
	for (const { locationId, rows } of imports) {
		const keyOf = ({ date, productId }) => `${locationId}:${date}/${productId}`;
		for (const row of rows)
			standing.set(
				keyOf(row),
				rows.filter((other) => keyOf(other) === keyOf(row)),
			);
	}
	for (const [key, rows] of standing) {
		const [id, productId] = key.split("/");
		const [{ costOf }] = rows;
		const total = (figure) => rows.reduce((sum, row) => sum.plus(row[figure]), Exact(0));
		const qty = total("qty");
		const sales = total("total");
		const line = { productId, options: [], costed: Boolean(costOf) };
		yield* postLine(id, line, { qty, sales, cost: costOf?.(qty) ?? 0 });
		yield [[id, "imported"], sales];
	}
}

/**
 * The figures that these orders add up to, by day total's id. Hours are those of `timeZone`.
 * `imports` are `{ locationId, rows }`, oldest first. A costed product's row has `costOf(qty)`.
 */
export function recountDays(orders, { timeZone = "UTC" } = {}, imports = []) {
	const clock = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "numeric", hourCycle: "h23" });
	const hourAt = (at) => Number(clock.format(at));
	const rungUp = orders.flatMap((order) => (order.voided ? [] : [...postOrder(order, hourAt)]));
	return nest([...rungUp, ...postImports(imports)]);
}

/** Day totals in the shape of `recountDays`, without what sales alone can't account for. */
export const orderFiguresOf = (dayTotals) =>
	Object.fromEntries(
		dayTotals.flatMap(({ id, figures }) => {
			const kept = Object.entries(figures).filter(([key]) => !NOT_FROM_ORDERS.includes(key));
			return kept.length > 0 ? [[id, Object.fromEntries(kept)]] : [];
		}),
	);
