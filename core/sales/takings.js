/** A till total in figures: what was sold, and the money that came by each method. */
import { negate, subtract, sum } from "../base/decimal.js";
import { methodName, methodOfKey } from "./payments.js";
import { PAY_METHODS } from "./pricing.js";

/** Its `sales` are what was paid towards orders, tax included, and `net` is all that it brought in. */
function takenBy(methods) {
	const total = (key) => sum(methods.map((figures) => figures?.[key] ?? 0));
	const taken = {
		sales: total("sales"),
		tips: total("tips"),
		rounding: total("rounding"),
		deposits: total("deposits"),
	};
	const refunds = total("refunds");
	const net = sum([...Object.values(taken), negate(refunds)]);
	return { orders: total("orders"), ...taken, refunds, net };
}

/** Cash is always listed, and any other method once money has moved by it. */
function methodsIn(byKey = {}) {
	return Object.keys(PAY_METHODS).flatMap((kind) => {
		const keys = Object.keys(byKey).filter((key) => methodOfKey(key).kind === kind);
		return (keys.length === 0 && kind === "cash" ? [kind] : keys.sort()).map((key) => ({
			method: key,
			kind,
			name: methodName(methodOfKey(key)),
			...takenBy([byKey[key]]),
		}));
	});
}

const PLAIN_FIGURES = [
	"orders",
	"discounts",
	"refunds",
	"voids",
	"voided",
	"tax",
	"tips",
	"rounding",
	"owed",
	"overpaid",
	"writtenOff",
	"deposits",
	"depositsKept",
];

/** `gross` and `net` are sales, without tax. `received` is the money of all `methods`. */
export function takingsOf(figures) {
	const { sales = "0" } = figures;
	const plain = Object.fromEntries(PLAIN_FIGURES.map((key) => [key, figures[key] ?? "0"]));
	const methods = methodsIn(figures.methods);
	return {
		...plain,
		gross: sum([sales, plain.discounts]),
		net: subtract(sales, plain.refunds),
		methods,
		cash: takenBy(methods.filter(({ kind }) => kind === "cash")),
		received: takenBy(methods).net,
	};
}
