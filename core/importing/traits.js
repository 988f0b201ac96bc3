/** What a menu file can say of a product besides its prices and cost. */
import { z } from "zod";
import * as field from "../base/fields.js";
import { isSameName } from "../base/fold.js";
import { Refusal } from "../base/refusal.js";
import { allergenList } from "../catalogue/allergens.js";
import { WEIGHT_UNITS } from "../catalogue/units.js";
import { phrase, say, t } from "../language/messages.js";
import { changedFields } from "../records/changedFields.js";
import { NO_TAX, taxRateOf } from "../catalogue/taxRates.js";
import settingsCommands from "../sales/commands/checkoutSettings.js";

/** A field that a row leaves out stays as it is. A `tax` of null is none. */
export const traitFields = {
	offSale: z.boolean().optional(),
	asksPrice: z.boolean().optional(),
	weightUnit: field.oneOf(WEIGHT_UNITS).nullish(),
	allergens: allergenList.nullish(),
	isWeighed: z.boolean().optional(),
	tax: z.object({ name: field.name, percent: field.percent }).nullish(),
};

export const isOffSale = (product) => product?.availableAt?.length === 0;

function rateLike({ business }, { name, percent }) {
	const alike = business.taxRates.filter((rate) => rate.percent === percent);
	return alike.find((rate) => isSameName(rate.name, name)) ?? alike[0];
}

export const needsNewRate = (records, { tax }) => Boolean(tax) && !rateLike(records, tax);

const askIfIncluded = ({ name, percent }) =>
	phrase("importing.ask.tax", { name, percent: Number(percent) });

/** No file says whether its prices include tax, and a wrong guess would change what customers pay. */
export const taxQuestion = (tax) => ({
	key: "tax",
	message: say(askIfIncluded(tax)),
	options: [
		{ value: "included", label: t("importing.ask.taxIncluded") },
		{ value: "added", label: t("importing.ask.taxAdded") },
		{ value: "ignored", label: t("importing.ask.taxIgnored") },
	],
});

export function addTaxRate(draft, tax, { taxIncluded: included, newId }) {
	if (included === undefined) {
		throw new Refusal("invalid", askIfIncluded(tax), { field: "taxIncluded" });
	}
	const { schema, apply } = settingsCommands["taxRate.save"];
	const rate = field.parse(schema, { ...tax, id: newId(), included });
	apply(draft, rate, { business: draft.business });
}

/** The fields of a product, which may be null for a new one, that a row's traits would change. */
export function changedTraits(records, product, row) {
	const { offSale, tax } = row;
	const changes = {};
	for (const key of ["asksPrice", "weightUnit", "allergens"]) {
		const isChanged = row[key] !== undefined && changedFields(product?.[key], row[key]).length > 0;
		if (isChanged) changes[key] = row[key];
	}
	if (row.isWeighed && !product?.weightUnit) changes.weightUnit = "kg";
	if (offSale !== undefined && offSale !== isOffSale(product)) {
		changes.availableAt = offSale ? [] : null;
	}
	if (tax !== undefined && tax?.percent !== taxRateOf(product ?? {}, records.business)?.percent) {
		changes.taxRateId = tax ? rateLike(records, tax)?.id : NO_TAX;
	}
	return changes;
}
