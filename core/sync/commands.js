/**
 * Every change that a phone can make offline is a command: `{ id, type, createdAt, payload }`.
 * The phone and the server run it through the same function.
 */
import { z } from "zod";
import { fault } from "../base/faults.js";
import { phrase, say } from "../language/messages.js";
import { settingsChangeSchema, withSettings } from "../team/business.js";
import { businessDay } from "../base/days.js";
import * as field from "../base/fields.js";
import { requireFeature } from "../team/plans.js";
import { Refusal } from "../base/refusal.js";
import { remember } from "../base/remember.js";
import { readSave } from "../records/edits.js";
import { requirePricesPayableIn } from "../catalogue/currencyChange.js";
import { requireRight, whyClosed, whyReadOnly, whyTooEarly } from "../team/rights.js";
import calls from "./calls.js";
import { rollUpAllergens } from "../catalogue/allergenRollUp.js";
import { keepRecipeHistory } from "../catalogue/recipeHistory.js";
import { reworkingCosts } from "../stock/costRework.js";
import { inCurrentUnits } from "../catalogue/enteredUnits.js";
import checkoutSettings from "../sales/commands/checkoutSettings.js";
import debts from "../sales/commands/debts.js";
import preOrders from "../sales/commands/preOrders.js";
import dealsAndDiscounts from "../sales/commands/dealsAndDiscounts.js";
import events from "../events/commands/events.js";
import eventPlans from "../events/commands/plans.js";
import daySteps from "../day/commands/daySteps.js";
import payOuts from "../expenses/commands/payOuts.js";
import prepaid from "../expenses/commands/prepaid.js";
import expenses from "../expenses/commands/expenses.js";
import items from "../stock/commands/items.js";
import layout from "../catalogue/commands/layout.js";
import offers from "../catalogue/commands/offers.js";
import orderChanges from "../sales/commands/orderChanges.js";
import productCosts from "../stock/commands/productCosts.js";
import categories from "../catalogue/commands/categories.js";
import optionGroups from "../catalogue/commands/optionGroups.js";
import products from "../catalogue/commands/products.js";
import queue from "../sales/commands/queue.js";
import sell from "../sales/commands/sell.js";
import soldOut from "../catalogue/commands/soldOut.js";
import stock from "../stock/commands/stock.js";
import supply from "../stock/commands/supply.js";

/**
 * Each type has a `label` phrase, a `schema`, the `right` and plan `feature` it needs, and `apply`.
 * It acts at its payload's `locationId`, unless `locations` says otherwise. One that `takesNumber` is
 * given the phone's next order number.
 *
 * One that records money or stock has `held(payload, draft)`. If it isn't allowed, it then waits for
 * the owner, and reads as that returns: any of `name`, `number`, `total` (negative for money that
 * left), `payMethod`, `lines` and `note`. A `name` is a phrase. A `note` is a phrase, what someone
 * typed, or a list of those. One that needs a record which is held waits with it, and so does one
 * that names it in `amends(payload, draft)`.
 *
 * One that `saves` a record can also edit just some of its fields: see `readSave`.
 * One with figures in an item's unit lists them in `quantities`: see `enteredUnits.js`.
 *
 * `checkNew` holds rules, such as unique names, that refuse a command only while it is being made.
 * Later, a refusal would also lose the sales and stock that an offline phone has built on it.
 */
export const COMMANDS = {
	...sell,
	...orderChanges,
	...debts,
	...preOrders,
	...queue,
	...checkoutSettings,
	...dealsAndDiscounts,
	...items,
	...products,
	...optionGroups,
	...categories,
	...productCosts,
	...offers,
	...soldOut,
	...layout,
	...stock,
	...supply,
	...expenses,
	...payOuts,
	...daySteps,
	...events,
	...eventPlans,
	...prepaid,
	...calls,
	"business.update": {
		label: phrase("sync.businessSettings"),
		right: "owner",
		schema: settingsChangeSchema,
		checkNew: (draft, { currency }) => currency && requirePricesPayableIn(draft, currency),
		apply: (draft, settings, context) =>
			draft.put("business", withSettings(draft.business, settings, context)),
	},
};

/** An outbox may hold a type that this release doesn't know. */
export const commandLabel = (type) => say(COMMANDS[type]?.label ?? phrase("sync.someChange"));

/** Shorter than other ids, so that there is room for those that derive from it. */
export const commandIdSchema = field.id.max(48);

const envelope = z.object({
	id: commandIdSchema,
	type: field.oneOf(COMMANDS, fault("sync.unknownChange")),
	createdAt: field.moment,
});

// The browser app turns compiling off, which `compile` doesn't look at.
const compiled = remember((schema) => (z.config().jitless ? schema : z.compile(schema)));

function authorize(draft, definition, payload, { member, business, at, day }, lastSyncAt) {
	const { right, feature, locations, backdatingRight = "owner" } = definition;
	requireRight(member, right);
	if (feature) requireFeature(business, feature);
	const locationIds =
		locations?.(payload, draft) ?? (payload.locationId ? [payload.locationId] : []);
	const reasons = locationIds.map((locationId) => whyClosed(draft, member, locationId, day));
	const reason =
		whyReadOnly(member) ??
		reasons.find(Boolean) ??
		whyTooEarly(member, backdatingRight, { at, lastSyncAt });
	if (reason) throw new Refusal("forbidden", reason);
}

function readPayload(draft, { schema, saves }, input, madeAt) {
	if (!saves) return field.parse(compiled(schema), input);
	return readSave(draft, { ...saves, schema: compiled(schema) }, { id: input?.id, input, madeAt });
}

/**
 * Applies a command to a draft as `memberId`, whole or not at all, and dates it no later than
 * `now`. One that the owner has `approved` runs with the owner's authority, and one `isNew` until
 * its phone has stored it. Throws a `Refusal`.
 */
export function runCommand(draft, command, { memberId, now, lastSyncAt, approved, isNew }) {
	const { id, type, createdAt } = field.parse(compiled(envelope), command);
	const definition = COMMANDS[type];
	const at = Math.min(createdAt, now);
	const input = inCurrentUnits(draft, command.payload, definition);
	const payload = readPayload(draft, definition, input, at);
	const { business } = draft;
	const author = draft.need("member", memberId);
	const member = approved ? { ...author, role: "owner" } : author;
	const day = businessDay(at, business);
	const context = { id, createdAt, at, now, day, member, business };
	if (!approved) authorize(draft, definition, payload, context, lastSyncAt);
	else if (definition.feature) requireFeature(business, definition.feature);
	if (isNew) definition.checkNew?.(draft, payload, context);
	draft.attempt(() => {
		const written = reworkingCosts(draft, { at, now }, () =>
			definition.apply(draft, payload, context),
		);
		keepRecipeHistory(draft, written, context);
		rollUpAllergens(draft, written);
	});
}
