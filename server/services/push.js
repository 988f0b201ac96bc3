/** Takes a batch of a phone's commands. Each gets its own result, and a repeat gets it again. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { commandIdSchema } from "@awning/core/commands/index.js";
import { settleCommand, turnDown } from "@awning/core/heldSales.js";
import { Refusal } from "@awning/core/refusal.js";
import { changeBusiness } from "./changeBusiness.js";

const NO_ID = {
	id: null,
	status: "refused",
	error: { code: "invalid", message: "This change has no id." },
};
const UNEXPECTED = new Refusal("invalid", "The server couldn't apply this change.");

// From this many commands, one read of the catalogue beats looking up what each one needs.
const LARGE_BATCH = 20;
// The rows that each sale adds are written as the batch goes. Levels and totals wait for its end.
const COMMANDS_A_WRITE = 25;
const WRITTEN_EARLY = ["order", "stockEntry", "commandResult"];
// A batch of very large orders takes seconds, and other businesses' sales mustn't wait for it.
const LONGEST_TURN = 50;

const validId = (id) => (typeof id === "string" && commandIdSchema.safeParse(id).data) || null;

/** Reads in one go what most of the batch will ask for. */
function preload(draft, commands, ids) {
	const catalogue = commands.length >= LARGE_BATCH ? ["product", "recipe", "item", "level"] : [];
	for (const kind of ["business", "member", "location", ...catalogue]) draft.all(kind);
	commands.forEach((command, index) => {
		const orderId = validId(command?.payload?.orderId);
		if (orderId) draft.get("order", orderId);
		if (ids[index]) draft.get("commandResult", ids[index]);
	});
}

function settleAll(context, session, commands, settle) {
	const now = context.now();
	const ids = commands.map((command) => validId(command?.id));
	return changeBusiness(context, session, async ({ run, flush }) => {
		await run((draft) => preload(draft, commands, ids));
		const results = [];
		let turnStart = performance.now();
		for (const [index, id] of ids.entries()) {
			// Commands from a fast clock are dated at their arrival, a millisecond apart to keep their order.
			const arrival = now - (commands.length - 1 - index);
			const sender = { memberId: session.memberId, lastSyncAt: session.lastSyncAt, now: arrival };
			const answer = (draft) => {
				const earlier = draft.get("commandResult", id);
				if (earlier) return earlier;
				const result = { id, error: null, ...settle(draft, commands[index], sender) };
				draft.put("commandResult", result);
				return result;
			};
			results.push(id ? await run(answer) : NO_ID);
			if (results.length % COMMANDS_A_WRITE === 0) await flush(WRITTEN_EARLY);
			if (performance.now() - turnStart > LONGEST_TURN) {
				await nextTurn();
				turnStart = performance.now();
			}
		}
		return results;
	});
}

/** A fault in the data or in our rules, which trying again won't mend, unlike a lost connection. */
const isPermanent = (error) =>
	/^(22|23|54)/.test(error.code) || error instanceof TypeError || error instanceof RangeError;

export async function push(context, session, commands) {
	try {
		return await settleAll(context, session, commands, settleCommand);
	} catch (error) {
		if (!isPermanent(error)) throw error;
		context.logger.error({ err: error }, "a command failed unexpectedly");
	}
	// One command must never block the rest, so find it by taking them singly.
	if (commands.length === 1) {
		return settleAll(context, session, commands, (draft, command, sender) =>
			turnDown(draft, command, UNEXPECTED, sender),
		);
	}
	const results = [];
	for (const command of commands) results.push(...(await push(context, session, [command])));
	return results;
}
