/** A business's settings, and the records that a new one starts with. */
import { z } from "zod";
import { businessDay } from "../base/days.js";
import * as field from "../base/fields.js";

const DAY_RULES_KEPT = 10;

export const receiptSettingsSchema = z.object({
	receiptHeader: field.note,
	taxNumber: field.shortText,
	receiptFooter: field.note,
});

export const settingsSchema = z.object({
	name: field.name,
	currency: field.currency,
	timeZone: field.timeZone,
	dayStart: field.timeOfDay,
	dailyGoal: field.blankable(field.amount),
	takesTips: z.boolean(),
	offersPayLater: z.boolean(),
	takesPreOrders: z.boolean(),
	cashRounding: field.blankable(field.positiveAmount).unwrap(),
	asksEatIn: z.boolean(),
	...receiptSettingsSchema.shape,
});

/** Only what was changed, so that a phone that has been offline can't put the rest back. */
export const settingsChangeSchema = settingsSchema
	.extend({ dailyGoal: settingsSchema.shape.dailyGoal.unwrap() })
	.partial();

/**
 * The business with settings that were changed `at` one moment and arrive `now`. Other phones go by
 * the old day start and time zone until then, so those are kept, and today never moves back.
 */
export function withSettings(business, settings, { at, now }) {
	const changed = { ...business, ...settings };
	const { timeZone, dayStart, earlierDayRules } = business;
	if (changed.timeZone === timeZone && changed.dayStart === dayStart) return changed;
	const rule = {
		timeZone,
		dayStart,
		replacedAt: at,
		until: now,
		lastDay: businessDay(now, business),
	};
	return { ...changed, earlierDayRules: [...(earlierDayRules ?? []), rule].slice(-DAY_RULES_KEPT) };
}

export const newBusinessSchema = settingsSchema
	.pick({ name: true, currency: true, timeZone: true })
	.extend({ locationName: field.name, ownerName: field.name });

/** Payment, tax and receipt settings with nothing switched on. */
export const PLAIN_CHECKOUT = {
	payMethods: [],
	takesTips: false,
	offersPayLater: false,
	takesPreOrders: false,
	cashRounding: null,
	taxRates: [],
	defaultTaxRateId: null,
	asksEatIn: false,
	receiptHeader: "",
	taxNumber: "",
	receiptFooter: "",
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
			categories: [],
			...PLAIN_CHECKOUT,
			createdAt: now,
		},
		location: {
			id: newId(),
			name: locationName,
			active: true,
			readOnly: false,
			skipsQueue: false,
			showsPage: false,
			pageKey: null,
			createdAt: now,
		},
		member: owner,
	};
}
