/** How held work reads to the owner. */
import { sum } from "../base/decimal.js";
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
import { chargedSchema, totalsAddUp, totalsOf } from "../sales/charged.js";
import { linesInBrief } from "../sales/orders.js";
import { saleSchema } from "../sales/saleSchema.js";
import { inCurrentUnits } from "../catalogue/enteredUnits.js";
import { englishOf } from "../language/stored.js";
import { COMMANDS } from "./commands.js";

/** Drops totals that are unreadable or don't add up, so a sale is shown and accepted at its prices. */
export const heldSaleSchema = saleSchema
	.extend({ charged: chargedSchema.catch(null), payments: saleSchema.shape.payments.catch(null) })
	.transform((sale) => (totalsAddUp(sale) ? sale : { ...sale, charged: null }));

/** A summary's `note` in English and, unless someone typed all of it, as a `notePhrase`. */
function noted(note) {
	const parts = [note].flat().filter(Boolean);
	if (parts.length === 0) return {};
	const whole = parts.reduce((first, second) => phrase("sync.held.twoFacts", { first, second }));
	return typeof whole === "string"
		? { note: whole }
		: { note: englishOf(whole), notePhrase: whole };
}

/** Why work is held, as its record keeps that. */
export const heldFor = (reason) => ({ reason: englishOf(reason), reasonPhrase: reason });

/** A sale in brief, from its payload, or null when it can't be read. */
export function summarizeSale(payload) {
	const { data: sale } = heldSaleSchema.safeParse(payload);
	if (!sale) return null;
	const { number, locationId, payMethod, payments, currency, backdatedTo } = sale;
	const { total } = totalsOf(sale);
	return {
		number,
		locationId,
		payMethod,
		payments,
		currency,
		backdatedTo,
		lines: linesInBrief(sale),
		...(sale.payLater &&
			sale.customer &&
			noted(phrase("sync.held.willPayLater", { customer: sale.customer }))),
		total,
	};
}

/** A command with its `definition` and its payload parsed, or null when it can't be read. */
export function readCommand(command) {
	const definition = Object.keys(COMMANDS).includes(command.type) && COMMANDS[command.type];
	const payload = definition && definition.schema.safeParse(command.payload).data;
	return payload ? { ...command, definition, payload, units: command.payload.units } : null;
}

function detailsOf(draft, { definition, payload, units }) {
	try {
		const [locationId] = definition.locations?.(payload, draft) ?? [payload.locationId];
		const converted = inCurrentUnits(draft, { ...payload, units }, definition);
		return { locationId, ...definition.held?.(converted, draft) };
	} catch (error) {
		if (error instanceof Refusal) return { locationId: payload.locationId };
		throw error;
	}
}

/** Any other command in brief. One whose records are missing has only its label as its `name`. */
export function summarizeChange(draft, command) {
	const { name = command.definition.label, note, ...details } = detailsOf(draft, command);
	return {
		name: englishOf(name),
		namePhrase: name,
		currency: draft.business.currency,
		total: null,
		lines: [],
		...details,
		...noted(note),
	};
}

export const commandsOf = (held) => held.commands.map((text) => JSON.parse(text));

/** The readable commands that were held with the first. */
export const laterChanges = (held) =>
	commandsOf(held)
		.slice(1)
		.flatMap((command) => readCommand(command) ?? []);

/** What some held sales came to when they were rung up, as `{ currency, total }` for each currency. */
export function heldTotals(heldSales) {
	const sales = heldSales.flatMap(({ sale }) => sale ?? []);
	return [...new Set(sales.map(({ currency }) => currency))].map((currency) => ({
		currency,
		total: sum(sales.filter((sale) => sale.currency === currency).map(({ total }) => total)),
	}));
}
