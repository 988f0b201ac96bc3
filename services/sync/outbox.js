/**
 * The commands that a phone has made, each under its own key. One stays until the local copy
 * includes its effect. One that the server turned down is kept as a setback until it is dismissed.
 */
const FORMAT = 1;

export async function openOutbox(storage, prefix, storedKeys, coveredThrough) {
	const commandKey = (place) => `${prefix}outbox/${place}`;
	const setbackKey = (id) => `${prefix}setback/${id}`;
	const notesKey = `${prefix}notes`;
	const pack = (value) => JSON.stringify({ format: FORMAT, ...value });
	async function readAll(start) {
		const keys = storedKeys.filter((key) => key.startsWith(start));
		const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
		return pairs.map(([, text]) => ({ ...JSON.parse(text), size: text.length }));
	}

	const stored = (await readAll(commandKey(""))).sort((a, b) => a.place - b.place);
	const [storedNotes] = await readAll(notesKey);
	let spent = stored.filter(({ place }) => place <= coveredThrough);
	let entries = stored.slice(spent.length);
	let setbacks = (await readAll(setbackKey(""))).map(({ command, status, error }) => ({
		command,
		status,
		error,
	}));
	let notes = {
		answeredThrough: 0,
		clockOffset: 0,
		lastSyncAt: null,
		ticket: null,
		...storedNotes?.notes,
	};
	let lastPlace = Math.max(coveredThrough, notes.answeredThrough, stored.at(-1)?.place ?? 0);

	// Losing a note costs a repeated push at most, so a full phone mustn't stop a sync over one.
	async function note(changes) {
		notes = { ...notes, ...changes };
		await storage.setItem(notesKey, pack({ notes })).catch(() => {});
	}

	return {
		note,
		notes: () => notes,
		setbacks: () => setbacks,
		commands: () => entries.map(({ command }) => command),
		unanswered: () => entries.filter(({ place }) => place > notes.answeredThrough),

		async append(command) {
			const place = lastPlace + 1;
			const text = pack({ place, command });
			await storage.setItem(commandKey(place), text);
			lastPlace = place;
			entries.push({ place, command, size: text.length });
		},

		async answer(answered, results) {
			const fresh = answered
				.map(({ command }, index) => ({
					command,
					status: results[index].status,
					error: results[index].error,
				}))
				.filter(
					({ command, status }) =>
						status !== "applied" && !setbacks.some((known) => known.command.id === command.id),
				);
			if (fresh.length > 0) {
				setbacks = [...setbacks, ...fresh];
				await storage
					.multiSet(fresh.map((setback) => [setbackKey(setback.command.id), pack(setback)]))
					.catch(() => {});
			}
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
			if (spent.length > 0) await storage.multiRemove(spent.map(({ place }) => commandKey(place)));
			spent = [];
		},

		async dismiss(ids) {
			await storage.multiRemove(ids.map(setbackKey));
			setbacks = setbacks.filter(({ command }) => !ids.includes(command.id));
		},
	};
}
