/**
 * The commands that the server has confirmed, kept for a while in case it is restored from an
 * earlier backup. They are stored in bundles, and are the first thing to go when room runs out.
 */
import { DAY } from "@awning/core/base/days.js";
import { REPEAT_DAYS } from "@awning/core/sync/restoreReport.js";
import { PIECE_LENGTH } from "../stored/chunkStore.js";
import { pack, readValues, removeKeys } from "../stored/values.js";

// A bundle is rewritten as it grows, so one with this many takes no more from later answers.
const FULL_BUNDLE = 50;

export async function openSentLog(storage, prefix, now) {
	const keyStart = `${prefix}sent/`;
	const keyOf = ({ number, startedAt }) => `${keyStart}${number}/${startedAt}`;
	let bundles = (await storage.getAllKeys())
		.filter((key) => key.startsWith(keyStart))
		.map((key) => key.slice(keyStart.length).split("/").map(Number))
		.map(([number, startedAt]) => ({ number, startedAt }))
		.sort((a, b) => a.number - b.number);
	/** The `entries` of the newest `bundle`, and their `size`, if this launch began it. */
	let growing = null;
	let repeats = [];
	let confirmedId = await findLastId();

	async function read(some) {
		const stored = await readValues(storage, "sent", some.map(keyOf));
		return stored.flatMap(({ value }) => value?.entries ?? []);
	}

	async function findLastId() {
		for (const bundle of [...bundles].reverse()) {
			const last = (await read([bundle]).catch(() => [])).at(-1);
			if (last) return last.command.id;
		}
		return undefined;
	}

	async function drop(count) {
		await removeKeys(storage, bundles.slice(0, count).map(keyOf));
		bundles = bundles.slice(count);
		if (bundles.length === 0) growing = null;
	}

	/** Tries a write until it fits, giving up the older half of the log each time. */
	async function makingRoom(write) {
		for (;;) {
			try {
				return await write();
			} catch (error) {
				if (bundles.length === 0) throw error;
				await drop(Math.ceil(bundles.length / 2));
			}
		}
	}

	function newBundle() {
		const bundle = { number: (bundles.at(-1)?.number ?? 0) + 1, startedAt: now() };
		return { bundle, entries: [], size: 0 };
	}

	/** Stores as many of the entries as fit in one bundle, and resolves to the rest. */
	async function storeSome(entries) {
		const canGrow =
			growing &&
			growing.entries.length < FULL_BUNDLE &&
			growing.size + entries[0].size <= PIECE_LENGTH &&
			growing.bundle.startedAt > now() - DAY;
		const before = canGrow ? growing : newBundle();
		let { size } = before;
		let count = 0;
		do size += entries[count++].size;
		while (count < entries.length && size + entries[count].size <= PIECE_LENGTH);

		const next = { ...before, size, entries: [...before.entries, ...entries.slice(0, count)] };
		const text = pack("sent", { entries: next.entries });
		await makingRoom(() => storage.setItem(keyOf(next.bundle), text));
		if (!bundles.includes(next.bundle)) bundles.push(next.bundle);
		growing = next;
		return entries.slice(count);
	}

	return {
		makingRoom,

		/** The last command that the server should have. If it doesn't, it was restored. */
		confirmedId: () => confirmedId,

		/** Takes entries of `{ command, size, receipt }`. A full phone goes on without them. */
		async add(entries) {
			if (entries.length === 0) return;
			confirmedId = entries.at(-1).command.id;
			let left = entries;
			while (left.length > 0) left = await storeSome(left).catch(() => []);
		},

		// A bundle takes commands for a day.
		expire() {
			const kept = bundles.findIndex(
				({ startedAt }) => startedAt > now() - (REPEAT_DAYS + 1) * DAY,
			);
			return drop(kept < 0 ? bundles.length : kept).catch(() => {});
		},

		/** What waits to be sent again, as outbox entries whose places come before all others. */
		repeats: () => repeats,

		async repeatAll() {
			const entries = await read(bundles);
			confirmedId = undefined;
			repeats = entries.map(({ command, size, receipt }, index) => ({
				place: index - entries.length,
				size,
				command: { ...command, repeat: { receipt, isLast: index === entries.length - 1 } },
			}));
		},

		noteRepeated(count) {
			confirmedId = repeats[count - 1]?.command.id ?? confirmedId;
			repeats = repeats.slice(count);
		},
	};
}
