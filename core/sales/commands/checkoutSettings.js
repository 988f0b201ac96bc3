/** A business's payment methods and tax rates. Each is saved alone, so two phones' edits both stay. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { isSameName } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { LANGUAGES } from "../../language/languages.js";
import { phrase, wordsFor } from "../../language/messages.js";
import { taxRateSchema } from "../../catalogue/taxRates.js";
import { payMethodSchema } from "../payMethods.js";
import { KIND_PHRASES, PAY_METHODS } from "../pricing.js";

const change = (draft, settings) => draft.put("business", { ...draft.business, ...settings });

function withSaved(list, saved, whyFull) {
	if (list.some(({ id }) => id === saved.id)) {
		return list.map((other) => (other.id === saved.id ? saved : other));
	}
	if (list.length >= LIMITS.methodsOrRates) {
		throw new Refusal("limit", whyFull);
	}
	return [...list, saved];
}

export function requireFreeName(list, { id, name }) {
	if (list.some((other) => other.id !== id && isSameName(other.name, name))) {
		throw new Refusal("invalid", phrase("sales.nameTaken"), { field: "name" });
	}
}

const inEveryLanguage = (kind) =>
	Object.keys(LANGUAGES).map((language) => ({
		name: wordsFor({ language }).say(KIND_PHRASES[kind]),
	}));

/** A QR code is a record of its own, as the business is read on every request. */
const savePayMethod = {
	label: phrase("payment.method"),
	right: "owner",
	schema: payMethodSchema,
	saves: {
		kind: "payMethod",
		find: ({ business }, id) => business.payMethods.find((method) => method.id === id),
	},
	checkNew({ business }, method) {
		// It may be named after the plain Wallet or Bank that it replaces, and after no other kind.
		const kinds = Object.keys(PAY_METHODS).filter(
			(kind) => kind === "cash" || kind !== method.kind,
		);
		requireFreeName([...kinds.flatMap(inEveryLanguage), ...business.payMethods], method);
	},
	apply(draft, { qr, ...method }, { business }) {
		const whyFull = phrase("selling.methods.limit", { most: LIMITS.methodsOrRates });
		change(draft, { payMethods: withSaved(business.payMethods, method, whyFull) });
		if (qr === null || method.kind === "cash") draft.remove("paymentQr", method.id);
		else if (qr) draft.put("paymentQr", { id: method.id, picture: qr });
	},
};

const deletePayMethod = {
	label: phrase("sales.command.methodDeleted"),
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
	label: phrase("sales.command.taxRate"),
	right: "owner",
	schema: taxRateSchema,
	saves: {
		kind: "taxRate",
		find({ business }, id) {
			const rate = business.taxRates.find((other) => other.id === id);
			return rate && { ...rate, isDefault: business.defaultTaxRateId === id };
		},
	},
	apply(draft, { isDefault, ...rate }, { business }) {
		const before = business.taxRates.find(({ id }) => id === rate.id);
		const whyFull = phrase("selling.tax.limit", { most: LIMITS.methodsOrRates });
		change(draft, {
			taxRates: withSaved(business.taxRates, rate, whyFull),
			defaultTaxRateId: isDefault ? rate.id : defaultApartFrom(rate.id, business),
			asksEatIn: business.asksEatIn || (rate.eatInPercent !== null && !before?.eatInPercent),
		});
	},
};

const deleteTaxRate = {
	label: phrase("sales.command.taxRateDeleted"),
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
