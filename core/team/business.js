/** A business's settings, and the records that a new one starts with. */
import { z } from "zod";
import * as field from "../base/fields.js";

export const settingsSchema = z.object({
	name: field.name,
	currency: field.currency,
	timeZone: field.timeZone,
	dayStart: field.timeOfDay,
	dailyGoal: field.blankable(field.amount),
	takesTips: z.boolean(),
	cashRounding: field.blankable(field.positiveAmount).unwrap(),
	asksEatIn: z.boolean(),
});

/** Only what was changed, so that a phone that has been offline can't put the rest back. */
export const settingsChangeSchema = settingsSchema
	.extend({ dailyGoal: settingsSchema.shape.dailyGoal.unwrap() })
	.partial();

export const newBusinessSchema = settingsSchema
	.pick({ name: true, currency: true, timeZone: true })
	.extend({ locationName: field.name, ownerName: field.name });

/** Payment and tax settings with nothing switched on. */
export const PLAIN_CHECKOUT = {
	payMethods: [],
	takesTips: false,
	cashRounding: null,
	taxRates: [],
	defaultTaxRateId: null,
	asksEatIn: false,
};

export function foundBusiness(
	{ locationName, ownerName, ...settings },
	{ user, plan = "free", now, newId },
) {
	const owner = {
		id: newId(),
		userId: user.id,
		email: user.email,
		name: ownerName,
		role: "owner",
		rights: {},
		assignments: [],
		status: "active",
		readOnly: false,
		inviteExpiresAt: null,
		createdAt: now,
	};
	return {
		business: {
			id: newId(),
			...settings,
			plan,
			dayStart: "04:00",
			dailyGoal: null,
			...PLAIN_CHECKOUT,
			createdAt: now,
		},
		location: { id: newId(), name: locationName, active: true, readOnly: false, createdAt: now },
		member: owner,
	};
}
