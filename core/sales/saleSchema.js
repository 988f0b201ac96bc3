/** What `order.sell` carries. A line's optional fields are stored only when it has them. */
import { z } from "zod";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { chargedSchema } from "./charged.js";
import { paymentSchema } from "./payments.js";
import { PAY_METHODS } from "./pricing.js";

const text = field.forgivingText(LIMITS.nameLength);
const label = text.default("");
const note = field.forgivingText(LIMITS.noteLength);
const flag = z.boolean().optional();

export const discountSchema = z
	.object({
		type: z.enum(["percent", "amount"]),
		value: field.amount,
		name: text.optional(),
		idNumber: text.optional(),
		taxExempt: flag,
	})
	.refine(({ type, value }) => type === "amount" || Number(value) <= 100, {
		message: fault("deals.discount.overWhole"),
		path: ["value"],
	});

const lineRateSchema = z.object({
	name: label,
	percent: field.percent,
	eatInPercent: field.percent.optional(),
	included: z.boolean(),
});

const optionSchema = z.object({
	id: field.id,
	name: label,
	price: field.amount,
	groupName: text.optional(),
});

const lineSchema = z.object({
	productId: field.id,
	name: label,
	variantId: field.id.nullable().default(null),
	variantName: label,
	options: field.listOf(optionSchema).default([]),
	qty: field.wholeNumber(1),
	unitPrice: field.amount,
	discount: discountSchema.nullable().default(null),
	taxRate: lineRateSchema.optional(),
	deal: z.object({ id: field.id, name: label, amountOff: field.amount }).optional(),
	note: note.optional(),
	// Of each one, whose `unitPrice` is already its weight at `weightPrice`.
	weight: field.positiveQuantity.optional(),
	weightUnit: text.optional(),
	weightPrice: field.amount.optional(),
	askedPrice: flag,
	offMenu: flag,
	handedOver: flag,
});

export const saleSchema = z.object({
	locationId: field.id,
	number: label,
	currency: field.currency,
	lines: field.someOf(lineSchema, fault("sales.cartEmpty")),
	discount: discountSchema.nullable().default(null),
	eatIn: z.boolean().nullable().default(null),
	charged: chargedSchema.nullable().default(null),
	payMethod: field.oneOf(PAY_METHODS),
	payments: field.listOf(paymentSchema, LIMITS.payments).nullable().default(null),
	payLater: flag,
	tendered: field.amount.nullable().default(null),
	proofPhotoId: field.id.nullable().default(null),
	customer: label,
	note: note.default(""),
	backdatedTo: field.moment.nullable().default(null),
	handedOver: flag,
	sellerId: field.id.nullable().default(null),
});
