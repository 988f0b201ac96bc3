/**
 * After a restore, phones repeat the commands that the server had confirmed. One whose receipt
 * proves when it was `answeredAt` applies as it did then. Any other is held for the owner.
 */
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
import { SELL_COMMAND } from "../sales/commands/sell.js";
import { isOwner } from "../team/rights.js";
import { CALLS, NOTE_COMMAND } from "./calls.js";
import { runCommand } from "./commands.js";
import { releaseHeld } from "./heldDecisions.js";
import { holdAnyway, settleCommand } from "./heldSales.js";
import { commandsOf, readCommand } from "./heldSummaries.js";
import { attachmentsOf } from "./photos.js";
import { addToReport, LOST_PHOTO } from "./restoreReport.js";

/** Runs `work`, whole or not at all, and returns its refusal if it has one. */
function refusalOf(draft, work) {
	try {
		draft.attempt(work);
		return null;
	} catch (error) {
		if (error instanceof Refusal) return error;
		throw error;
	}
}

/** A sale or a move passes over what is missing, but another phone may be about to bring that back. */
function requireRecords(draft, type, { lines, moves = [] }) {
	for (const { productId } of type === SELL_COMMAND ? lines : []) {
		if (productId) draft.need("product", productId);
	}
	for (const { orderId } of moves) {
		if (!draft.get("heldSale", orderId)) draft.need("order", orderId);
	}
}

function reportReturn(draft, command, sender) {
	addToReport(draft, sender, "cameBack", command.type);
	// A phone erases a photo once it is uploaded.
	if (attachmentsOf([command]).length > 0) addToReport(draft, sender, "lost", LOST_PHOTO);
}

function repeatCall(draft, note, sender) {
	const { again } = CALLS[note.route];
	const at = sender.answeredAt ?? sender.now;
	const isMade = again && !refusalOf(draft, () => again(draft, note, at));
	addToReport(draft, sender, isMade ? "cameBack" : "lost", note.route);
	return { status: "applied" };
}

const asFirstSent = (memberId, answeredAt) => ({ memberId, now: answeredAt, lastSyncAt: null });

export function settleRepeat(draft, command, sender) {
	const { memberId, answeredAt } = sender;
	const { definition, payload } = readCommand(command) ?? {};
	const isFromOwner = isOwner(draft.need("member", memberId));
	// What could never have applied gets its usual answer, and no place among the owner's decisions.
	if (!payload || (definition.right === "owner" && !isFromOwner)) {
		return settleCommand(draft, command, sender);
	}
	if (command.type === NOTE_COMMAND) return repeatCall(draft, payload, sender);
	if (answeredAt || isFromOwner) addToReport(draft, sender);
	if (!answeredAt) return holdAnyway(draft, command, phrase("sync.held.unproven"), sender);

	const firstSender = asFirstSent(memberId, answeredAt);
	const missing = refusalOf(draft, () => requireRecords(draft, command.type, payload));
	const result = missing ? { error: missing } : settleCommand(draft, command, firstSender);
	if (result.status === "applied") {
		reportReturn(draft, command, sender);
		return result;
	}
	draft.put("waitingRepeat", { id: command.id, answeredAt });
	return result.status === "held"
		? result
		: holdAnyway(draft, command, result.error.phrase, firstSender);
}

/** The proven repeats that were held, in the order in which they first applied. */
export const waitingRepeats = (records) =>
	[...records.all("waitingRepeat")].sort((a, b) => a.answeredAt - b.answeredAt);

/** Applies a held repeat if what it lacked has come back since, so that the phones' order is no matter. */
export function retryRepeat(draft, { id, answeredAt }, now) {
	const held = draft.get("heldSale", id);
	if (!held) return;
	const { memberId } = held;
	const [first] = commandsOf(held);
	const refusal = refusalOf(draft, () => {
		requireRecords(draft, first.type, first.payload);
		runCommand(draft, first, asFirstSent(memberId, answeredAt));
	});
	if (refusal) return;
	draft.remove("waitingRepeat", id);
	reportReturn(draft, first, { memberId, now });
	releaseHeld(draft, held, now, (command) => {
		const proof = draft.get("waitingRepeat", command.id);
		draft.remove("waitingRepeat", command.id);
		return proof
			? settleRepeat(draft, command, { memberId, now, answeredAt: proof.answeredAt })
			: settleCommand(draft, command, { memberId, now, lastSyncAt: now });
	});
}
