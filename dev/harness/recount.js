/**
 * Day totals worked out again from orders and imported rows. It shares no arithmetic with the
 * commands, so that the two can check each other.
 */
import createBig from "big.js";
import { CURRENCIES } from "@awning/core/base/currencies.js";

const Exact = createBig();
Exact.DP = 12;

const GRAMS_IN = { g: "1", kg: "1000", oz: "28.349523125", lb: "453.59237" };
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

function* postLine(id, line, { qty, sales, tax = 0, cost, preOrderId }) {
	const product = [id, "products", line.productId];
	for (const [key, amount] of Object.entries({ sales, cost, uncosted: line.costed ? 0 : sales })) {
		yield [[id, key], amount];
		if (line.costed || key !== "cost") yield [[...product, key], amount];
	}
	const grams = line.weight ? Exact(line.weight).times(qty).times(GRAMS_IN[line.weightUnit]) : 0;
	yield [[...product, "qty"], qty];
	yield [[...product, "preOrdered"], preOrderId ? qty : 0];
	yield [[...product, "grams"], grams];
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
	yield [[...product, "variants", line.variantId, "grams"], grams];
	yield [[...product, "variants", line.variantId, "sales"], sales];
}

function* postTakings(id, branches, { orders, sales }) {
	yield [[id, "orders"], orders];
	for (const [branch, key] of Object.entries(branches)) {
		yield [[id, branch, key, "orders"], orders];
		yield [[id, branch, key, "sales"], sales];
	}
}

const methodPath = (id, { kind, name }) => [id, "methods", [kind, name].filter(Boolean).join(":")];

function* postExtras(id, payment, sellerId, sign) {
	const method = methodPath(id, payment);
	const signed = (amount = 0) => Exact(amount).times(sign);
	yield [[id, "staff", sellerId, "tips"], signed(payment.tip)];
	const extras = { tips: payment.tip, rounding: payment.rounding, fees: payment.fee };
	for (const [key, amount] of Object.entries(extras)) {
		yield [[id, key], signed(amount)];
		yield [[...method, key], signed(amount)];
	}
}

/** `sign` is -1 for money that a refund gave back. */
function* postPayment(id, payment, { staffId }, sign) {
	const amount = Exact(payment.amount).times(sign);
	yield [[...methodPath(id, payment), "orders"], sign > 0 && amount.gte(0) ? 1 : 0];
	yield [[...methodPath(id, payment), "sales"], amount];
	yield* postExtras(id, payment, payment.sellerId ?? payment.memberId ?? staffId, sign);
}

function* postPreOrder({ locationId, deposits, status, closed }) {
	for (const deposit of deposits) {
		const id = `${locationId}:${deposit.day}`;
		yield [[id, "deposits"], deposit.amount];
		yield [[...methodPath(id, deposit), "deposits"], deposit.amount];
		yield* postExtras(id, deposit, deposit.sellerId ?? deposit.memberId, 1);
		if (status !== "cancelled") continue;
		const keptOn = `${locationId}:${[deposit.day, closed.day].sort()[1]}`;
		yield [[keptOn, "deposits"], Exact(deposit.amount).neg()];
		yield [[keptOn, "depositsKept"], deposit.amount];
	}
}

/** A line's deal, its own discount and its share of the order's, each without the tax that was within it. */
function* postDiscounts(id, line, { namedDiscount, currency }, counted) {
	const { unitPrice, qty, total, paid, tax = 0, taxRate, deal, exempted = 0 } = line;
	const charged = taxRate?.included ? paid : Exact(paid).minus(tax);
	const percent = Exact(taxRate?.included ? taxRate.percent : 0);
	const dealOff = Exact(deal?.amountOff ?? 0);
	const ownOff = Exact(unitPrice).times(qty).minus(dealOff).minus(exempted).minus(total);
	const reductions = [
		[dealOff, "deal", deal?.name],
		[ownOff, "saved", line.namedDiscount?.name],
		[Exact(total).minus(charged), "saved", namedDiscount?.name],
	];
	for (const [off, kind, name] of reductions) {
		const taxWithin = off.times(percent).div(percent.plus(100)).round(CURRENCIES[currency].digits);
		yield [[id, "discounts"], off.minus(taxWithin)];
		if (!name || off.eq(0)) continue;
		const key = `${kind}:${name}`;
		yield [[id, "discountsByName", key, "amount"], off.minus(taxWithin)];
		if (!counted.has(key)) yield [[id, "discountsByName", key, "orders"], 1];
		counted.add(key);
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
				preOrderId: order.preOrderId,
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

const amountOf = (payments) => payments.reduce((total, { amount }) => total.plus(amount), Exact(0));

/** Money pays off what is owed, then what was written off, and the rest is overpaid. */
function changesTo({ owed, writtenOff, overpaid }, { type, amount }) {
	if (type === "writeOff") return { owed: owed.neg(), writtenOff: owed };
	const money = Exact(amount);
	const least = (a, b) => (a.lt(b) ? a : b);
	if (money.lt(0)) {
		const returned = least(overpaid, money.neg());
		return { overpaid: returned.neg(), owed: money.neg().minus(returned) };
	}
	const settled = least(owed, money);
	const recovered = least(writtenOff, money.minus(settled));
	return {
		owed: settled.neg(),
		writtenOff: recovered.neg(),
		overpaid: money.minus(settled).minus(recovered),
	};
}

function* postBalance(order, payments) {
	const undone = order.log.map(({ undoes }) => undoes);
	const later = [
		...payments.filter(({ day }) => day),
		...refundsOf(order).map((refund) => ({
			...refund,
			amount: Exact(refund.amount).minus(amountOf(refund.payments ?? [refund])),
		})),
		...order.log.filter(({ type, id }) => type === "writeOff" && !undone.includes(id)),
	].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
	const paidAtFirst = amountOf(payments.filter(({ day }) => !day));
	const sale = { day: order.day, amount: paidAtFirst.minus(order.voided ? 0 : order.total) };
	const pots = { owed: Exact(0), writtenOff: Exact(0), overpaid: Exact(0) };
	for (const event of [sale, ...later]) {
		for (const [pot, change] of Object.entries(changesTo(pots, event))) {
			pots[pot] = pots[pot].plus(change);
			yield [[`${order.locationId}:${event.day}`, pot], change];
		}
	}
}

function* postMoney(order) {
	const id = `${order.locationId}:${order.day}`;
	const voidedAt = order.voided && order.log.findLast(({ type }) => type === "void").at;
	const payments = order.payments ?? [{ kind: order.payMethod, amount: order.total }];
	const standing = payments.filter(({ at }) => !order.voided || at > voidedAt);
	for (const payment of payments) {
		if (payment.deposit) {
			const used = Exact(payment.amount).neg();
			yield [[id, "deposits"], used];
			if (order.voided) yield [[...methodPath(id, payment), "deposits"], used];
		} else if (standing.includes(payment)) {
			yield* postPayment(`${order.locationId}:${payment.day ?? order.day}`, payment, order, 1);
		}
	}
	yield* postBalance(order, standing);
}

function* postOrder(order, hourAt) {
	yield* postMoney(order);
	if (order.voided) return;
	const id = `${order.locationId}:${order.day}`;
	const branches = { staff: order.staffId, hours: hourAt(order.soldAt) };
	yield* postTakings(id, branches, { orders: 1, sales: 0 });
	const countedNames = new Set();
	for (const line of order.lines) {
		const sales = Exact(line.paid).minus(line.tax ?? 0);
		yield* postTakings(id, branches, { orders: 0, sales });
		yield* postLine(id, line, { ...line, sales, preOrderId: order.preOrderId });
		yield* postDiscounts(id, line, order, countedNames);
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
 * The figures that these orders and `preOrders` add up to, by day total's id. Hours are those of `timeZone`.
 * `imports` are `{ locationId, rows }`, oldest first. A costed product's row has `costOf(qty)`.
 */
export function recountDays(orders, { timeZone = "UTC", preOrders = [] } = {}, imports = []) {
	const clock = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "numeric", hourCycle: "h23" });
	const hourAt = (at) => Number(clock.format(at));
	const rungUp = orders.flatMap((order) => [...postOrder(order, hourAt)]);
	const deposits = preOrders.flatMap((preOrder) => [...postPreOrder(preOrder)]);
	return nest([...rungUp, ...deposits, ...postImports(imports)]);
}

/** Day totals in the shape of `recountDays`, without what sales alone can't account for. */
export const orderFiguresOf = (dayTotals) =>
	Object.fromEntries(
		dayTotals.flatMap(({ id, figures }) => {
			const kept = Object.entries(figures).filter(([key]) => !NOT_FROM_ORDERS.includes(key));
			return kept.length > 0 ? [[id, Object.fromEntries(kept)]] : [];
		}),
	);
