/** What the demo stall's customers order, and how they pay. */
import { piecesOfLines, dealsOn } from "@awning/core/sales/cartDeals.js";
import { paidBy } from "@awning/core/sales/checkout.js";
import { paymentBy } from "@awning/core/sales/payments.js";
import { methodsOf } from "@awning/core/sales/payMethods.js";
import { priceOrder } from "@awning/core/sales/pricing.js";
import { asGiven } from "@awning/core/sales/savedDiscounts.js";
import { saleLine } from "@awning/core/catalogue/products.js";

const MAINS = {
	"pork-bao": 28,
	"prawn-bao": 26,
	"chicken-bao": 14,
	"tofu-bao": 8,
	"chicken-bowl": 13,
	"pork-bowl": 11,
};
const EXTRAS = { "milk-tea": 46, limeade: 26, "sesame-cookie": 16, water: 10, "mango-pudding": 1 };
const METHODS = { cash: 55, wallet: 15, bank: 30 };
const TIPPED_FROM = 15;
const NAMES = ["Maya", "Tom", "Priya", "Luis", "Hana", "Omar", "Grace", "Theo"];
const NOTES = { "": 28, "No chilli": 1, "Sauce on the side": 1 };

/** The payload of a sale, but for its location and number. */
export function randomOrder(records, random) {
	const { business } = records;
	const { currency } = business;
	function lineFrom(weights, quantities) {
		const product = records.get("product", random.weighted(weights));
		const choice = {
			qty: Number(random.weighted(quantities)),
			variantId: random.weighted({ "tea-regular": 3, "tea-large": 2 }),
			optionIds: [random.weighted({ "with-pearls": 5, "less-sugar": 1, none: 4 })],
		};
		return saleLine(product, choice, null, business);
	}
	const ordered = [lineFrom(MAINS, { 1: 3, 2: 4, 3: 2, 4: 1 })];
	if (random.chance(0.7)) ordered.push(lineFrom(EXTRAS, { 1: 3, 2: 2 }));
	const deals = dealsOn(ordered, records, null);
	const lines = piecesOfLines({ lines: ordered, deals }, currency).flat();
	const usual = records.get("savedDiscount", "stallholder") ?? { type: "percent", value: "10" };
	const discount = random.chance(0.06) ? asGiven(usual) : null;
	const payMethod = random.weighted(METHODS);
	const { total } = priceOrder({ lines, discount, currency });
	const method = methodsOf(business).find(({ kind }) => kind === payMethod);
	const tip = payMethod !== "cash" && total >= TIPPED_FROM ? "2" : "0";
	return {
		currency,
		lines,
		discount,
		...paidBy([paymentBy(method, { amount: total, tip }, business)]),
		tendered: payMethod === "cash" ? Math.ceil(total / 5) * 5 : null,
		customer: random.chance(0.5) ? NAMES[random.between(0, NAMES.length - 1)] : "",
		note: random.weighted(NOTES),
	};
}
