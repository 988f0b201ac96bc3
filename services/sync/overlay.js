/** What a phone shows: the server's last known records, with its own commands applied on top. */
import { COMMANDS, runCommand } from "@awning/core/sync/commands.js";
import { MINUTE } from "@awning/core/base/days.js";
import { Draft } from "@awning/core/records/draft.js";
import { isHistory } from "@awning/core/records/kinds.js";
import { Refusal } from "@awning/core/base/refusal.js";

/** An edit of a record that is too old to be here shows as its form had it, until the server merges it. */
function asShown(draft, command) {
	const kind = command.payload?.edit && COMMANDS[command.type]?.saves?.kind;
	if (!isHistory(kind) || draft.get(kind, command.payload.id)) return command;
	return { ...command, payload: { ...command.payload, edit: null } };
}

function apply(records, commands, { memberId, now, isNew }, isTolerated) {
	const draft = new Draft(records);
	for (const command of commands) {
		try {
			// Stamps made in quick succession run a little ahead of the clock.
			runCommand(draft, asShown(draft, command), { memberId, now: now + MINUTE, isNew });
		} catch (error) {
			if (!(error instanceof Refusal) || !isTolerated(error)) throw error;
		}
	}
	return records.with(draft.changes());
}

const needsOlderHistory = ({ code, details }) => code === "missing" && isHistory(details.kind);

/** Throws if the rules refuse the command. One on a record too old to be here is left to the server. */
export const withNewCommand = (records, command, sender) =>
	apply(records, [command], { ...sender, isNew: true }, needsOlderHistory);

/** A command that no longer applies is passed over, as the server has the last word on it. */
export const withCommands = (records, commands, sender) =>
	records.business ? apply(records, commands, sender, () => true) : records;
