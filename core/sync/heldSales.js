/**
 * A record of money or stock is never thrown away. A sale that can't apply is held for the owner to
 * decide. So is any other command that its definition calls `held`, if it wasn't allowed.
 */
import { moment } from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { Refusal } from "../base/refusal.js";
import { SELL_COMMAND } from "../sales/commands/sell.js";
import { isOwner } from "../team/rights.js";
import { COMMANDS, runCommand } from "./commands.js";
import {
	commandsOf,
	heldFor,
	readCommand,
	summarizeChange,
	summarizeSale,
} from "./heldSummaries.js";

const NOT_ALLOWED = ["forbidden", "plan"];
const COMMANDS_THAT_AMEND = Object.keys(COMMANDS).filter((type) => COMMANDS[type].amends);
const TRIAL_OVER = Symbol("a trial is always taken back");

// Commands are kept as text, as a refused one may hold characters that PostgreSQL's jsonb rejects.
function serialize(command, now) {
	const createdAt = Math.min(moment.catch(now).parse(command.createdAt), now);
	const { id, type, payload } = command;
	return { createdAt, text: JSON.stringify({ id, type, createdAt, payload }) };
}

function putHeld(draft, command, { reason, sale = null, change = null }, { memberId, now }) {
	const { createdAt: at, text } = serialize(command, now);
	draft.put("heldSale", {
		id: command.id,
		memberId,
		...heldFor(reason),
		sale,
		change,
		at,
		commands: [text],
	});
}

/** A record has the id that its command's payload gives it, or one made from the command's own. */
const wouldMake = (recordId) => (command) =>
	command.payload?.id === recordId || `${recordId}:`.startsWith(`${command.id}:`);

/** Adds a command to the held work of its author's that makes a record, and returns that, if any. */
function holdWith(draft, recordId, command, { memberId, now }) {
	const held =
		draft.get("heldSale", recordId) ??
		draft
			.all("heldSale")
			.find((work) => work.memberId === memberId && commandsOf(work).some(wouldMake(recordId)));
	if (held?.memberId !== memberId || held.commands.length >= LIMITS.lines) return null;
	draft.put("heldSale", { ...held, commands: [...held.commands, serialize(command, now).text] });
	return held;
}

/** What would still refuse a command if the owner approved it, or null. */
function obstacleTo(draft, command, sender) {
	try {
		draft.attempt(() => {
			runCommand(draft, command, { ...sender, approved: true });
			throw TRIAL_OVER;
		});
	} catch (error) {
		if (error instanceof Refusal) return error;
		if (error !== TRIAL_OVER) throw error;
	}
	return null;
}

function holdChange(draft, command, refusal, sender) {
	const read = readCommand(command);
	if (!read) return false;
	// It would run with the owner's authority if what it was held with were accepted.
	if (read.definition.right === "owner" && !isOwner(draft.need("member", sender.memberId))) {
		return false;
	}
	const wasNotAllowed = NOT_ALLOWED.includes(refusal.code);
	const obstacle = wasNotAllowed ? obstacleTo(draft, command, sender) : refusal;
	const missingId = obstacle?.recordId;
	if (missingId && holdWith(draft, missingId, command, sender)) return true;
	if (!wasNotAllowed || !read.definition.held) return false;
	const change = { ...summarizeChange(draft, read), feature: obstacle?.details.feature };
	if (change.locationId && !draft.get("location", change.locationId)) return false;
	putHeld(draft, command, { reason: refusal.phrase, change }, sender);
	return true;
}

/** The result of a command that can't apply: held if it is worth keeping, and else refused. */
export function turnDown(draft, command, refusal, sender) {
	const isSale = command.type === SELL_COMMAND;
	if (isSale) {
		const sale = summarizeSale(command.payload);
		putHeld(draft, command, { reason: refusal.phrase, sale }, sender);
	}
	const isHeld = isSale || holdChange(draft, command, refusal, sender);
	return { status: isHeld ? "held" : "refused", error: refusal.toReply() };
}

/** As `turnDown`, for a readable command that must be held whatever its type, and whatever it lacks. */
export function holdAnyway(draft, command, reason, sender) {
	const result = turnDown(draft, command, new Refusal("forbidden", reason), sender);
	if (result.status !== "held") {
		const change = summarizeChange(draft, readCommand(command));
		putHeld(draft, command, { reason, change }, sender);
	}
	return { ...result, status: "held" };
}

/** `queue.move` skips held sales, so each one's move is held with it, to apply if it is accepted. */
function holdMoves(draft, command, sender) {
	for (const payload of readCommand(command)?.payload.moves ?? []) {
		if (!draft.get("heldSale", payload.orderId)) continue;
		holdWith(draft, payload.orderId, { ...command, type: "order.status", payload }, sender);
	}
}

/** What amends held work is held with it, or the owner would accept the mistake without it. */
function holdAmendment(draft, command, sender) {
	const read = COMMANDS_THAT_AMEND.includes(command.type) && readCommand(command);
	for (const id of read ? read.definition.amends(read.payload, draft) : []) {
		const held = holdWith(draft, id, command, sender);
		if (held) return held;
	}
	return null;
}

/** Runs a command that a phone sent, and returns its result: applied, held or refused. */
export function settleCommand(draft, command, sender) {
	if (command.type === "queue.move") holdMoves(draft, command, sender);
	const amended = holdAmendment(draft, command, sender);
	if (amended) {
		const error = { code: "forbidden", message: amended.reason, phrase: amended.reasonPhrase };
		return { status: "held", error };
	}
	try {
		runCommand(draft, command, sender);
		return { status: "applied" };
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		return turnDown(draft, command, error, sender);
	}
}
