/** Takes a batch of a phone's commands. Each gets its own result, and a repeat gets it again. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { phrase } from "@awning/core/language/messages.js";
import { commandIdSchema } from "@awning/core/sync/commands.js";
import { settleCommand, turnDown } from "@awning/core/sync/heldSales.js";
import { kilobytes, LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { settleRepeat } from "@awning/core/sync/repeats.js";
import { changeBusiness } from "./changeBusiness.js";
import { inTurn } from "./pushOrder.js";
import { receiptsFor } from "./receipts.js";
import { finishRepeats } from "./repeats.js";

const NO_ID = {
	id: null,
	status: "refused",
	error: new Refusal("invalid", phrase("server.push.noId")).toReply(),
};
const OVERSIZED = {
	status: "refused",
	error: new Refusal(
		"limit",
		phrase("limits.commandSize", { size: kilobytes(LIMITS.commandBytes) }),
	).toReply(),
};
const UNEXPECTED = new Refusal("invalid", phrase("server.push.failed"));

// From this many commands, one read of the catalogue beats looking up what each one needs.
const LARGE_BATCH = 20;
// A batch of very large orders takes seconds, and other businesses' sales mustn't wait for it.
const LONGEST_TURN = 50;

const validId = (id) => (typeof id === "string" && commandIdSchema.safeParse(id).data) || null;

/** Reads in one go what most of the batch will ask for. The commands haven't been checked yet. */
function preload(draft, commands) {
	const catalogue = commands.length >= LARGE_BATCH ? ["product", "recipe", "item", "level"] : [];
	for (const kind of ["business", "member", "location", ...catalogue]) draft.all(kind);
	const ask = (kind, id) => validId(id) && draft.get(kind, id);
	for (const command of commands) {
		const { orderId, lines } = command?.payload ?? {};
		ask("order", orderId);
		for (const line of Array.isArray(lines) ? lines.slice(0, LIMITS.lines) : []) {
			ask("product", line?.productId);
			ask("recipe", line?.productId);
			ask("recipe", line?.variantId);
		}
	}
}

/** No phone can have stored such a command, so it is never held, even if it calls itself a sale. */
const isOversized = ({ type, payload }) =>
	Buffer.byteLength(JSON.stringify([type, payload])) > LIMITS.commandBytes;

const settleAny = (draft, command, sender) =>
	(command.repeat ? settleRepeat : settleCommand)(draft, command, sender);

async function settleAll(context, session, commands, settle = settleAny) {
	const receipts = await receiptsFor(context, session);
	const now = context.now();
	const ids = commands.map((command) => validId(command?.id));
	return changeBusiness(context, session, async ({ run, db }) => {
		const answers = await run((draft) => {
			preload(draft, commands);
			return new Map(ids.map((id) => [id, id && draft.get("commandResult", id)]));
		});
		const applied = [];
		let turnStart = performance.now();
		for (const [index, id] of ids.entries()) {
			const command = commands[index];
			// Commands from a fast clock are dated at their arrival, a millisecond apart to keep their order.
			const arrival = now - (commands.length - 1 - index);
			const sender = {
				memberId: session.memberId,
				lastSyncAt: session.lastSyncAt,
				now: arrival,
				answeredAt: receipts.answeredAtOf(command),
			};
			const answer = (draft) => {
				const { status, error = null } = isOversized(command)
					? OVERSIZED
					: settle(draft, command, sender);
				// The receipt is stored, as a repeat of this id may come with other contents.
				const receipt =
					status === "applied" ? receipts.sign(command, sender.answeredAt ?? arrival) : null;
				const result = { id, status, error, receipt };
				// An error may name its sender, so it must be found again if they delete their account.
				draft.put("commandResult", { ...result, memberId: error && session.memberId });
				return result;
			};
			if (id && !answers.get(id)) {
				answers.set(id, await run(answer));
				if (answers.get(id).status === "applied") applied.push(command);
			}
			if (performance.now() - turnStart > LONGEST_TURN) {
				await nextTurn();
				turnStart = performance.now();
			}
		}
		await finishRepeats(context, session, { run, db }, { commands, applied });
		return ids.map((id) => answers.get(id) ?? NO_ID).map(({ memberId, ...result }) => result);
	});
}

/** A fault in the data or in our rules, which trying again won't mend, unlike a lost connection. */
const isPermanent = (error) =>
	/^(22|23|54)/.test(error.code) || error instanceof TypeError || error instanceof RangeError;

async function settleBatch(context, session, commands) {
	let reason = UNEXPECTED;
	try {
		return await settleAll(context, session, commands);
	} catch (error) {
		if (error.code === "tooLarge") reason = error;
		else if (isPermanent(error))
			context.logger.error({ err: error }, "a command failed unexpectedly");
		else throw error;
	}
	// One command must never block the rest, so find it by taking them singly.
	if (commands.length === 1) {
		const settle = (draft, command, sender) => turnDown(draft, command, reason, sender);
		return settleAll(context, session, commands, settle);
	}
	const results = [];
	for (const command of commands) results.push(...(await settleBatch(context, session, [command])));
	return results;
}

export function push(context, session, { after, commands }) {
	const lastId = validId(commands.at(-1)?.id);
	return inTurn(context, session, { after, lastId }, () => settleBatch(context, session, commands));
}
