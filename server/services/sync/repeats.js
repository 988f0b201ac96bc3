/** What the server does, beyond settling each one, for a batch that repeats commands after a restore. */
import { NOTE_COMMAND, SIGN_OUT_OTHERS } from "@awning/core/sync/calls.js";
import { retryRepeat, waitingRepeats } from "@awning/core/sync/repeats.js";

const isSignOut = ({ type, payload }) => type === NOTE_COMMAND && payload.route === SIGN_OUT_OTHERS;

/** Ends the sessions that a repeated sign-out had ended: its user's others, as they were then. */
async function signOutAgain({ nudges }, db, { userId, tokenHash }, { createdAt }) {
	const { rows } = await db.query(
		`DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2 AND created_at < $3
		RETURNING token_hash`,
		[userId, tokenHash, new Date(createdAt)],
	);
	for (const ended of rows) nudges.dismiss(ended.token_hash);
}

/** `applied` has those of the batch's `commands` that have only now applied. */
export async function finishRepeats(context, session, { run, db }, { commands, applied }) {
	const signOut = applied.findLast((command) => command.repeat && isSignOut(command));
	if (signOut) await signOutAgain(context, db, session, signOut);
	if (!commands.some((command) => command?.repeat?.isLast)) return;
	const waiting = await run(waitingRepeats);
	await run((draft) => waiting.map(({ id }) => draft.get("heldSale", id)));
	for (const repeat of waiting) await run((draft) => retryRepeat(draft, repeat, context.now()));
}
