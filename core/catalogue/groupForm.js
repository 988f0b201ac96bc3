/** An option group as it is typed, with the other products that share it. */
import { z } from "zod";
import { fault } from "../base/faults.js";
import { groupSchema, sharersSchema } from "./productSchema.js";

export const groupWithSharers = groupSchema
	.safeExtend({ sharedWith: sharersSchema })
	.refine(({ max, options }) => options.filter(({ isDefault }) => isDefault).length <= max, {
		message: fault("menu.group.tooManyDefaults"),
		path: ["max"],
	});

export const optionFormValues = (
	{ id, name = "", price = "0", itemId = null, qty, isDefault, allergens = null },
	spell,
) => ({
	id,
	name,
	isDefault: Boolean(isDefault),
	allergens,
	price: price === "0" ? "" : spell(price),
	usesStock: itemId !== null,
	itemId,
	qty: qty ?? "",
});

function typedOption({ usesStock, price, ...option }, index, context) {
	if (usesStock && !option.itemId) {
		context.addIssue({
			code: "custom",
			message: fault("base.chooseOne"),
			path: ["options", index, "itemId"],
		});
	}
	return { ...option, price: price || "0", ...(!usesStock && { itemId: null, qty: null }) };
}

export const groupFormSchema = z.preprocess(
	(typed, context) => ({
		...typed,
		options: typed.options.map((option, index) => typedOption(option, index, context)),
	}),
	groupWithSharers,
);
