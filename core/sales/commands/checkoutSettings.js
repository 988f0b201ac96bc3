/** A business's payment methods and tax rates. Each is saved alone, so two phones' edits both stay. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { isSameName } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { taxRateSchema } from "../../catalogue/taxRates.js";
import { payMethodSchema } from "../payMethods.js";
import { PAY_METHODS } from "../pricing.js";

const change = (draft, settings) => draft.put("business", { ...draft.business, ...settings });

function withSaved(list, saved, plural) {
	if (list.some(({ id }) => id === saved.id)) {
		return list.map((other) => (other.id === saved.id ? saved : other));
	}
	if (list.length >= LIMITS.methodsOrRates) {
		throw new Refusal("limit", `The limit is ${LIMITS.methodsOrRates} ${plural}.`);
	}
	return [...list, saved];
}

export function requireFreeName(list, { id, name }) {
	if (list.some((other) => other.id !== id && isSameName(other.name, name))) {
		throw new Refusal("invalid", "That name is taken. Choose another.", { field: "name" });
	}
}

/** A QR code is a record of its own, as the business is read on every request. */
const savePayMethod = {
	label: "Payment method",
	right: "owner",
	schema: payMethodSchema,
	saves: {
		kind: "payMethod",
		noun: "payment method",
		find: ({ business }, id) => business.payMethods.find((method) => method.id === id),
	},
	checkNew({ business }, method) {
		// It may be named after the plain Wallet or Bank that it replaces, and after no other kind.
		const kinds = Object.keys(PAY_METHODS).filter(
			(kind) => kind === "cash" || kind !== method.kind,
		);
		requireFreeName(
			[...kinds.map((kind) => ({ name: PAY_METHODS[kind] })), ...business.payMethods],
			method,
		);
	},
	apply(draft, { qr, ...method }, { business }) {
		change(draft, { payMethods: withSaved(business.payMethods, method, "payment methods") });
		if (qr === null || method.kind === "cash") draft.remove("paymentQr", method.id);
		else if (qr) draft.put("paymentQr", { id: method.id, picture: qr });
	},
};

const deletePayMethod = {
	label: "Payment method deleted",
	right: "owner",
	schema: z.object({ id: field.id }),
	apply(draft, { id }, { business }) {
		change(draft, { payMethods: business.payMethods.filter((method) => method.id !== id) });
		draft.remove("paymentQr", id);
	},
};

const defaultApartFrom = (id, { defaultTaxRateId }) =>
	defaultTaxRateId === id ? null : defaultTaxRateId;

/** A rate that comes to depend on eating in switches that question on, or it could never apply. */
const saveTaxRate = {
	label: "Tax rate",
	right: "owner",
	schema: taxRateSchema,
	saves: {
		kind: "taxRate",
		noun: "tax rate",
		find({ business }, id) {
			const rate = business.taxRates.find((other) => other.id === id);
			return rate && { ...rate, isDefault: business.defaultTaxRateId === id };
		},
	},
	apply(draft, { isDefault, ...rate }, { business }) {
		const before = business.taxRates.find(({ id }) => id === rate.id);
		change(draft, {
			taxRates: withSaved(business.taxRates, rate, "tax rates"),
			defaultTaxRateId: isDefault ? rate.id : defaultApartFrom(rate.id, business),
			asksEatIn: business.asksEatIn || (rate.eatInPercent !== null && !before?.eatInPercent),
		});
	},
};

const deleteTaxRate = {
	label: "Tax rate deleted",
	right: "owner",
	schema: z.object({ id: field.id }),
	apply(draft, { id }, { business }) {
		change(draft, {
			taxRates: business.taxRates.filter((rate) => rate.id !== id),
			defaultTaxRateId: defaultApartFrom(id, business),
		});
	},
};

export default {
	"payMethod.save": savePayMethod,
	"payMethod.delete": deletePayMethod,
	"taxRate.save": saveTaxRate,
	"taxRate.delete": deleteTaxRate,
};
