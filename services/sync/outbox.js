/**
 * The commands that a phone has made, each under its own key. One stays until the local copy
 * includes its effect. One that the server turned down is kept as a setback until it is dismissed.
 */
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { pack, readValues, removeKeys } from "../stored/values.js";

const storageDamaged = () => new Refusal("storage", phrase("device.storageDamaged")).toReply();

export async function openOutbox(storage, prefix, coveredThrough) {
	const commandKey = (place) => `${prefix}outbox/${place}`;
	const setbackKey = (id) => `${prefix}setback/${id}`;
	const notesKey = `${prefix}notes`;
	const storedKeys = await storage.getAllKeys();
	const read = (name, start) =>
		readValues(
			storage,
			name,
			storedKeys.filter((key) => key.startsWith(start)),
		);

	const stored = (await read("command", commandKey("")))
		.map(({ key, value, size }) => ({ place: Number(key.split("/").at(-1)), ...value, size }))
		.sort((a, b) => a.place - b.place);
	const [storedNotes] = await read("notes", notesKey);
	let spent = stored.filter(({ place }) => place <= coveredThrough);
	let entries = stored.slice(spent.length).filter(({ command }) => command);
	let setbacks = (await read("setback", setbackKey(""))).flatMap(({ value }) => value ?? []);
	let notes = {
		answeredThrough: 0,
		clockOffset: 0,
		lastSyncAt: null,
		ticket: null,
		...storedNotes?.value?.notes,
	};
	let lastPlace = Math.max(coveredThrough, notes.answeredThrough, stored.at(-1)?.place ?? 0);

	// Losing a note costs a repeated push at most, so a full phone mustn't stop a sync over one.
	async function note(changes) {
		notes = { ...notes, ...changes };
		await storage.setItem(notesKey, pack("notes", { notes })).catch(() => {});
	}

	async function addSetbacks(turnedDown) {
		const fresh = turnedDown.filter(
			({ command }) => !setbacks.some((known) => known.command.id === command.id),
		);
		if (fresh.length === 0) return;
		setbacks = [...setbacks, ...fresh];
		await storage
			.multiSet(fresh.map((setback) => [setbackKey(setback.command.id), pack("setback", setback)]))
			.catch(() => {});
	}

	async function dismiss(ids) {
		if (ids.length === 0) return;
		await storage.multiRemove(ids.map(setbackKey));
		setbacks = setbacks.filter(({ command }) => !ids.includes(command.id));
	}

	// A command that can't be read must not stop the rest, nor go without a word.
	const damaged = stored.slice(spent.length).filter(({ command }) => !command);
	spent = [...spent, ...damaged];
	await addSetbacks(
		damaged
			.filter(({ place }) => place > notes.answeredThrough)
			.map(({ place }) => ({
				command: { id: `damaged.${place}`, payload: {} },
				status: "refused",
				error: storageDamaged(),
			})),
	);

	return {
		note,
		notes: () => notes,
		setbacks: () => setbacks,
		commands: () => entries.map(({ command }) => command),
		unanswered: () => entries.filter(({ place }) => place > notes.answeredThrough),

		async append(command) {
			const place = lastPlace + 1;
			const text = pack("command", { place, command });
			await storage.setItem(commandKey(place), text).catch(async (error) => {
				// An iPhone remembers a write that failed, and stores it with the next one that works.
				await storage.removeItem(commandKey(place));
				throw error;
			});
			lastPlace = place;
			entries.push({ place, command, size: text.length });
		},

		/** Replaces the unanswered commands with `change(commands)`. With no room, a restart undoes it. */
		async rewrite(change) {
			const waiting = entries.filter(({ place }) => place > notes.answeredThrough);
			const commands = change(waiting.map(({ command }) => command));
			const rewritten = waiting.map((entry, index) => ({ ...entry, command: commands[index] }));
			entries = [...entries.slice(0, entries.length - waiting.length), ...rewritten];
			for (const [index, { place, command }] of rewritten.entries()) {
				if (command === waiting[index].command) continue;
				await storage
					.setItem(commandKey(place), pack("command", { place, command }))
					.catch(() => {});
			}
		},

		async answer(answered, results) {
			await addSetbacks(
				answered.flatMap(({ command }, index) => {
					const { status, error } = results[index];
					return status === "applied" ? [] : { command, status, error };
				}),
			);
			// The next batch needn't wait for this to be stored.
			note({ answeredThrough: answered.at(-1).place });
		},

		/** Retires the answered commands, now that a pull includes them, and returns the last one's place. */
		cover() {
			const covered = entries.filter(({ place }) => place <= notes.answeredThrough);
			spent = [...spent, ...covered];
			entries = entries.slice(covered.length);
			return Math.max(coveredThrough, notes.answeredThrough);
		},

		async eraseCovered() {
			await removeKeys(
				storage,
				spent.map(({ place }) => commandKey(place)),
			);
			spent = [];
		},

		/** Drops entries that no pull will ever cover. */
		async erase(sent) {
			await removeKeys(
				storage,
				sent.map(({ place }) => commandKey(place)),
			);
			entries = entries.filter((entry) => !sent.includes(entry));
		},

		dismiss,

		/** A held command that the owner accepted is no longer a setback, and one they dismissed says so. */
		async takeVerdicts(verdicts) {
			const held = setbacks.filter(({ status }) => status === "held");
			if (held.length === 0) return;
			function heldAmong(key) {
				const ids = new Set(verdicts.flatMap((verdict) => verdict[key]));
				return held.filter(({ command }) => ids.has(command.id));
			}
			const dismissed = heldAmong("dismissedIds");
			await dismiss([...heldAmong("acceptedIds"), ...dismissed].map(({ command }) => command.id));
			await addSetbacks(dismissed.map((setback) => ({ ...setback, status: "dismissed" })));
		},
	};
}
