/** The Payments export: a row each time that money moves, on the day that it does, and for write-offs. */
import { isNegative, isZero, negate, subtract } from "../../base/decimal.js";
import { balanceHistory, paymentsInForce } from "../../sales/balance.js";
import { entriesInForce } from "../../sales/orders.js";
import { methodName, moneyOf, paymentsOf, returnedBy } from "../../sales/payments.js";
import { takerOf } from "../../sales/seller.js";
import { PAY_METHODS } from "../../sales/pricing.js";

const givenBack = ({ kind, name, amount, rounding = "0" }) => ({
	kind,
	name,
	amount: negate(amount),
	rounding: negate(rounding),
});

function typeOf({ day, amount }) {
	if (!day) return "Sale";
	return isNegative(amount) ? "Overpayment returned" : "Later payment";
}

function dealsAndDiscountsOn(order) {
	const names = [...order.lines, order].flatMap((one) => [one.deal?.name, one.namedDiscount?.name]);
	return [...new Set(names.filter(Boolean))].join("; ");
}

function* writeOffsOn(order) {
	let before = "0";
	for (const { day, writtenOff } of balanceHistory(order)) {
		const change = subtract(writtenOff, before);
		before = writtenOff;
		if (isZero(change)) continue;
		yield {
			type: isNegative(change) ? "Write-off reversed" : "Write-off",
			day,
			writtenOff: change,
		};
	}
}

/** As in the day's totals, a void takes its payments away, and a deposit counts with its pre-order. */
function* movesOnOrder(order) {
	const sale = { day: order.day, at: order.soldAt, memberId: order.staffId };
	const discounts = dealsAndDiscountsOn(order);
	for (const payment of paymentsInForce(order)) {
		if (!payment.deposit) yield { ...sale, ...payment, type: typeOf(payment), discounts };
	}
	for (const payment of order.voided ? paymentsOf(order) : []) {
		if (payment.deposit) yield { ...sale, ...givenBack(payment), type: "Deposit returned" };
	}
	for (const refund of entriesInForce(order, "refund")) {
		const { day, at, memberId } = refund;
		for (const payment of returnedBy(refund)) {
			yield { day, at, memberId, ...givenBack(payment), type: "Refund" };
		}
	}
	yield* writeOffsOn(order);
}

const movesOnPreOrder = ({ deposits }) =>
	deposits.map((deposit) => ({
		...deposit,
		type: isNegative(deposit.amount) ? "Deposit returned" : "Deposit",
	}));

/** What moved on an order or a pre-order within a period. */
export const moneyMoves = (order, { from, to }) =>
	[...(order.deposits ? movesOnPreOrder(order) : movesOnOrder(order))]
		.filter(({ day }) => (!from || day >= from) && (!to || day <= to))
		.map((move) => ({ ...move, order }));

// A write-off has no time, and goes at the end of its day.
const timeOf = ({ at = Number.MAX_SAFE_INTEGER }) => at;

export const earliestFirst = (moves) =>
	moves.sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day) || timeOf(a) - timeOf(b));

export function* paymentRows({ order, ...move }, { nameOf, timeAt }) {
	const { amount = "0", tip = "0", rounding = "0", fee = "0" } = move;
	const received = moneyOf({ amount, tip, rounding });
	yield {
		date: move.day,
		time: move.at && timeAt(move.at, order.timeZone),
		order: order.number,
		type: move.type,
		method: methodName(move),
		kind: PAY_METHODS[move.kind],
		amount,
		tip,
		rounding,
		received,
		fee,
		"after fee": subtract(received, fee),
		"written off": move.writtenOff,
		currency: order.currency,
		reference: move.reference,
		customer: order.customer,
		"deals and discounts": move.discounts,
		location: nameOf("location", order.locationId),
		"recorded by": nameOf("member", takerOf(move)),
	};
}
