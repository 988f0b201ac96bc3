/** Discounts that the owner has named. `onAt` lists where, and on which day, one is left on. */
import { z } from "zod";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";

const flag = z.boolean().default(false);

export const savedDiscountSchema = z
	.object({
		id: field.id,
		name: field.name,
		type: z.enum(["percent", "amount"]),
		value: field.amount,
		asksId: flag,
		taxExempt: flag,
		staysOn: flag,
	})
	.refine(({ type, value }) => type === "amount" || Number(value) <= 100, {
		message: fault("deals.discount.overWhole"),
		path: ["value"],
	})
	.refine(({ value, taxExempt }) => taxExempt || Number(value) > 0, {
		message: fault("deals.discount.aboveZero"),
		path: ["value"],
	})
	.refine(({ staysOn, asksId }) => !(staysOn && asksId), {
		message: fault("deals.discount.idCannotStayOn"),
		path: ["staysOn"],
	});

export const customerIdSchema = z.object({
	idNumber: field.shortText.min(1, fault("till.discount.enterId")),
});

/** A saved discount as a cart or a line carries it. */
export const asGiven = ({ type, value, name, taxExempt }, idNumber) => ({
	type,
	value,
	name,
	...(idNumber && { idNumber }),
	...(taxExempt && { taxExempt }),
});

/** The saved discount that every new cart at a location starts with today, if any. */
export const discountLeftOn = (savedDiscounts, { locationId, day }) =>
	savedDiscounts.find(({ onAt }) =>
		onAt.some((mark) => mark.locationId === locationId && mark.day === day),
	);
