/**
 * A paid sale is never thrown away: one that can't apply is held for the owner to decide. So is a
 * `change` that moved money, such as a refund, when its author was no longer allowed to make it.
 */
import { COMMANDS, runCommand } from "./commands.js";
import { sum } from "../base/decimal.js";
import { id as idSchema, moment, parse } from "../base/fields.js";
import { summarizeChange, targetsOf } from "./heldChanges.js";
import { LIMITS } from "../base/limits.js";
import { changeFrom } from "../sales/pricing.js";
import { Refusal } from "../base/refusal.js";
import { chargedSchema, totalsAddUp, totalsOf } from "../sales/charged.js";
import { SELL_COMMAND } from "../sales/commands/sell.js";

/** Drops totals that are unreadable or don't add up, so a sale is shown and accepted at its prices. */
const heldSaleSchema = COMMANDS[SELL_COMMAND].schema
	.extend({ charged: chargedSchema.catch(null) })
	.transform((sale) => (totalsAddUp(sale) ? sale : { ...sale, charged: null }));

/** A sale in brief, from its payload, or null when it can't be read. */
export function summarizeSale(payload) {
	const { data: sale } = heldSaleSchema.safeParse(payload);
	if (!sale) return null;
	const { number, locationId, payMethod, currency, backdatedTo } = sale;
	const lines = sale.lines.map(({ name, variantName, qty }) => ({ name, variantName, qty }));
	return {
		number,
		locationId,
		payMethod,
		currency,
		backdatedTo,
		lines,
		total: totalsOf(sale).total,
	};
}

// Commands are kept as text, as a refused one may hold characters that PostgreSQL's jsonb rejects.
function serialize(command, now) {
	const createdAt = Math.min(moment.catch(now).parse(command.createdAt), now);
	const { id, type, payload } = command;
	return { createdAt, text: JSON.stringify({ id, type, createdAt, payload }) };
}

/** Adds a command to what its author already has held under an id, if anything. */
function holdWith(draft, id, command, { memberId, now }) {
	const held = draft.get("heldSale", id);
	if (!held || held.memberId !== memberId || held.commands.length >= LIMITS.lines) return false;
	draft.put("heldSale", { ...held, commands: [...held.commands, serialize(command, now).text] });
	return true;
}

/** Holds a refused sale, a forbidden change to money or a later command on a held sale, and no other. */
function hold(draft, command, { code, message }, sender) {
	const change = code === "forbidden" ? summarizeChange(draft, command) : null;
	if (command.type === SELL_COMMAND || change) {
		const { createdAt, text } = serialize(command, sender.now);
		draft.put("heldSale", {
			id: command.id,
			memberId: sender.memberId,
			reason: message,
			sale: change ? null : summarizeSale(command.payload),
			change,
			at: createdAt,
			commands: [text],
		});
		return true;
	}
	const { data: orderId } = idSchema.safeParse(command.payload?.orderId);
	const isOrderChange = typeof command.type === "string" && command.type.startsWith("order.");
	return isOrderChange && Boolean(orderId) && holdWith(draft, orderId, command, sender);
}

/** `queue.move` skips held sales, so each one's move is held with it, to apply if it is accepted. */
function holdMoves(draft, command, sender) {
	const { data } = COMMANDS[command.type].schema.safeParse(command.payload);
	for (const payload of data?.moves ?? []) {
		holdWith(draft, payload.orderId, { ...command, type: "order.status", payload }, sender);
	}
}

/** Runs a command that a phone sent, and returns its result: applied, held or refused. */
export function settleCommand(draft, command, sender) {
	if (command.type === "queue.move") holdMoves(draft, command, sender);
	// An undo of a held change is held with it, or the owner would accept the mistake without it.
	const heldId = targetsOf(command).find((id) => holdWith(draft, id, command, sender));
	if (heldId) {
		return {
			status: "held",
			error: { code: "forbidden", message: draft.get("heldSale", heldId).reason },
		};
	}
	try {
		runCommand(draft, command, sender);
		return { status: "applied" };
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		return turnDown(draft, command, error, sender);
	}
}

export function turnDown(draft, command, { code, message, details }, sender) {
	const status = hold(draft, command, { code, message }, sender) ? "held" : "refused";
	return { status, error: { code, message, ...details } };
}

/** The held commands other than the sale itself, with parsed payloads. Unreadable ones are left out. */
export const laterChanges = (held) =>
	held.commands.slice(held.change ? 0 : 1).flatMap((text) => {
		const change = JSON.parse(text);
		const payload = COMMANDS[change.type]?.schema.safeParse(change.payload).data;
		return payload ? { ...change, payload } : [];
	});

/** What some held sales came to when they were rung up, as `{ currency, total }` for each currency. */
export function heldTotals(heldSales) {
	const sales = heldSales.flatMap(({ sale }) => sale ?? []);
	return [...new Set(sales.map(({ currency }) => currency))].map((currency) => ({
		currency,
		total: sum(sales.filter((sale) => sale.currency === currency).map(({ total }) => total)),
	}));
}

/** The owner vouches that it was paid, so bad totals, a short tender or a future date can't stop it. */
function vouchedFor(command) {
	const sale = parse(heldSaleSchema, command.payload);
	if (changeFrom(sale.tendered ?? 0, totalsOf(sale).total) === null) sale.tendered = null;
	if (sale.backdatedTo > command.createdAt) sale.backdatedTo = null;
	return { ...command, payload: sale };
}

/** Applies a held sale or change as it was made, then whichever of its later changes still apply. */
export function acceptHeldSale(draft, id, now) {
	const { memberId, change, commands } = draft.need("heldSale", id);
	const [first, ...later] = commands.map((text) => JSON.parse(text));
	const sender = { memberId, now, approved: true };
	runCommand(draft, change ? first : vouchedFor(first), sender);
	draft.need("location", (change ?? draft.need("order", id)).locationId);
	draft.remove("heldSale", id);
	for (const command of later) settleCommand(draft, command, sender);
}
