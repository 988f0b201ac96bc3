/** The owner's deals and saved discounts, and leaving a discount on until closing. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { dealSchema } from "../../catalogue/deals.js";
import { phrase } from "../../language/messages.js";
import { savedDiscountSchema } from "../savedDiscounts.js";
import { requireFreeName } from "./checkoutSettings.js";

/** Orders keep their own copy of a name and an amount, so nothing refers to what is deleted. */
const deletionOf = (kind, label) => ({
	label,
	right: "owner",
	schema: z.object({ id: field.id }),
	apply: (draft, { id }) => draft.remove(kind, id),
});

const saveDeal = {
	label: phrase("sales.command.deal"),
	right: "owner",
	schema: dealSchema,
	checkNew: (draft, deal) => requireFreeName(draft.all("deal"), deal),
	apply: (draft, deal) => draft.put("deal", deal),
};

const saveDiscount = {
	label: phrase("sales.command.savedDiscount"),
	right: "owner",
	schema: savedDiscountSchema,
	checkNew: (draft, discount) => requireFreeName(draft.all("savedDiscount"), discount),
	apply(draft, discount) {
		const { onAt = [] } = draft.get("savedDiscount", discount.id) ?? {};
		draft.put("savedDiscount", { ...discount, onAt: discount.staysOn ? onAt : [] });
	},
};

/** A location has one discount on at a time, and an `id` of null ends it. */
const leaveDiscountOn = {
	label: phrase("sales.command.discountLeftOn"),
	right: "sales",
	schema: z.object({ id: field.id.nullable(), locationId: field.id }),
	apply(draft, { id, locationId }, { day }) {
		const discounts = draft.all("savedDiscount").filter(({ staysOn }) => staysOn);
		const isHere = (mark) => mark.locationId === locationId;
		// A later day's choice outlives one that arrives late.
		if (discounts.some(({ onAt }) => onAt.some((mark) => isHere(mark) && mark.day > day))) return;
		for (const discount of discounts) {
			const onAt = discount.onAt.filter((mark) => !isHere(mark));
			if (discount.id === id) onAt.push({ locationId, day });
			draft.put("savedDiscount", { ...discount, onAt });
		}
	},
};

export default {
	"deal.save": saveDeal,
	"deal.delete": deletionOf("deal", phrase("sales.command.dealDeleted")),
	"discount.save": saveDiscount,
	"discount.delete": deletionOf("savedDiscount", phrase("sales.command.savedDiscountDeleted")),
	"discount.leaveOn": leaveDiscountOn,
};
