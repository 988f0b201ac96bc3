/** The tax on a product. A rate is `{ name, percent, included }`, and may have an `eatInPercent`. */
import { z } from "zod";
import { add, divide, multiply, subtract } from "../base/decimal.js";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { roundMoney } from "../base/money.js";

/** The `taxRateId` of a product that is never taxed. One with null takes the business's default. */
export const NO_TAX = "none";

export const taxRateSchema = z.object({
	id: field.id.refine((id) => id !== NO_TAX, fault("menu.tax.reservedId")),
	name: field.name,
	percent: field.percent,
	eatInPercent: field.blankable(field.percent),
	included: z.boolean(),
	isDefault: z.boolean().default(false),
});

/** The rate that a product's line carries, or null. A rate that was deleted gives way to the default. */
export function taxRateOf({ taxRateId }, { taxRates, defaultTaxRateId }) {
	if (taxRateId === NO_TAX) return null;
	const find = (wanted) => taxRates?.find(({ id }) => id === wanted);
	const rate = find(taxRateId) ?? find(defaultTaxRateId);
	if (!rate) return null;
	const { name, percent, eatInPercent, included } = rate;
	return { name, percent, included, ...(eatInPercent !== null && { eatInPercent }) };
}

/** The tax that is within an amount, or that goes on top of it. */
export const taxOn = (amount, { percent, included }, currency) =>
	roundMoney(divide(multiply(amount, percent), included ? add(100, percent) : 100), currency);

/** The price that leaves a stall `kept`. `rate` may be null. */
export const withTax = (kept, rate, currency) =>
	rate?.included ? add(kept, taxOn(kept, { ...rate, included: false }, currency)) : kept;

/** What a stall keeps of a price. `rate` may be null. */
export const withoutTax = (price, rate, currency) =>
	rate?.included ? subtract(price, taxOn(price, rate, currency)) : price;
