/** Discounts that the owner has named. `onAt` lists where, and on which day, one is left on. */
import { z } from "zod";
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
		message: "A discount can't be more than 100%.",
		path: ["value"],
	})
	.refine(({ value, taxExempt }) => taxExempt || Number(value) > 0, {
		message: "Enter more than 0.",
		path: ["value"],
	})
	.refine(({ staysOn, asksId }) => !(staysOn && asksId), {
		message: "A discount that asks for an ID can't stay on for everyone.",
		path: ["staysOn"],
	});

export const customerIdSchema = z.object({
	idNumber: field.shortText.min(1, "Enter the number on the customer's ID."),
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
