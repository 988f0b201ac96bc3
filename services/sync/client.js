/** One account's data on one phone: takes commands, keeps them safe and syncs when it is asked. */
import { createStore } from "zustand/vanilla";
import { businessDay } from "@awning/core/days.js";
import { SALE } from "@awning/core/heldSales.js";
import { LIMITS } from "@awning/core/limits.js";
import { Refusal } from "@awning/core/refusal.js";
import { accountPrefix } from "./accountPrefix.js";
import { createClock } from "./clock.js";
import { BATCH_LENGTH, pullChanges, pushBatch } from "./exchange.js";
import { LocalCopy } from "./localCopy.js";
import { openOutbox } from "./outbox.js";
import { withCommands, withNewCommand } from "./overlay.js";
import { nextTicket } from "./tickets.js";

const NO_ROOM =
	"This phone's storage is full, so that wasn't saved. Free some space, or connect to send what is waiting.";

/** Runs tasks one at a time, in the order given. */
function createQueue() {
	let last = Promise.resolve();
	return (task) => {
		const result = last.then(task);
		last = result.catch(() => {});
		return result;
	};
}

export async function openSyncClient({ storage, http, account, newId, deviceNow = Date.now }) {
	const prefix = accountPrefix(account);
	const storedKeys = await storage.getAllKeys();
	const copy = new LocalCopy(storage, prefix);
	await copy.load(storedKeys);
	const outbox = await openOutbox(storage, prefix, storedKeys, copy.manifest.coveredThrough);
	const clock = createClock(deviceNow, {
		offset: outbox.notes().clockOffset,
		lastStamp: outbox.commands().at(-1)?.createdAt ?? 0,
	});
	const [inSendOrder, inSyncOrder] = [createQueue(), createQueue()];
	let batchSize = LIMITS.batchCommands;
	let nextSync = null;
	let isClosed = false;

	const sender = () => ({ memberId: account.memberId, now: clock.now() });
	const outboxState = () => ({
		pending: outbox.unanswered().map(({ command }) => command),
		setbacks: outbox.setbacks(),
	});
	const copyState = () => ({
		records: withCommands(copy.records, outbox.commands(), sender()),
		copyDay: copy.day,
		hasPast: copy.hasPast,
	});
	/** `pastRevision` rises whenever history that is older than the copy may have changed. */
	const state = createStore(() => ({
		...copyState(),
		...outboxState(),
		lastSyncAt: outbox.notes().lastSyncAt,
		pastRevision: 0,
		error: null,
	}));

	async function keep(command) {
		try {
			await outbox.append(command).catch(async () => {
				await copy.dropPast();
				await outbox.append(command);
			});
		} catch {
			throw new Refusal("storage", NO_ROOM);
		}
	}

	async function send(type, details, id) {
		const { records } = state.getState();
		if (records.get("order", id) || outbox.commands().some((command) => command.id === id))
			return id;
		const createdAt = clock.stamp();
		const ticket =
			type === SALE &&
			nextTicket(
				records,
				account.letter,
				businessDay(createdAt, records.business),
				outbox.notes().ticket,
			);
		const payload = ticket ? { ...details, number: `${account.letter}${ticket.count}` } : details;
		const text = JSON.stringify({ id, type, createdAt, payload });
		if (text.length > BATCH_LENGTH) throw new Refusal("limit", "That is too much to save at once.");
		const command = JSON.parse(text);
		const changed = withNewCommand(records, command, sender());
		await keep(command);
		// A pull may have landed while the command was being stored.
		state.setState({
			...(state.getState().records === records ? { records: changed } : copyState()),
			...outboxState(),
		});
		if (ticket) outbox.note({ ticket });
		return id;
	}

	/** A removed member's pushes are refused, but the server holds the sales in them for the owner. */
	async function offerTheRest() {
		const rest = outbox.unanswered();
		for (let start = batchSize; start < rest.length; start += batchSize) {
			await pushBatch(http, rest.slice(start), batchSize).catch((error) => {
				if (error.code !== "removed") throw error;
			});
		}
	}

	async function push() {
		while (outbox.unanswered().length > 0 && !isClosed) {
			try {
				const { answered, results } = await pushBatch(http, outbox.unanswered(), batchSize);
				if (isClosed) return;
				await outbox.answer(answered, results);
				state.setState(outboxState());
			} catch (error) {
				// On a weak signal, a smaller batch may get through in time.
				if (error.code === "timeout") batchSize = Math.ceil(batchSize / 4);
				if (error.code === "removed") await offerTheRest();
				throw error;
			}
		}
		batchSize = LIMITS.batchCommands;
	}

	async function saveCopy(coveredThrough) {
		await copy.save(coveredThrough).catch(async () => {
			// The server has the covered commands, so they too can go to make room.
			await copy.dropPast();
			await outbox.eraseCovered();
			await copy.save(coveredThrough);
		});
		await outbox.eraseCovered();
	}

	async function pull() {
		const askedAt = deviceNow();
		const pulled = await pullChanges(http, copy.cursor);
		if (isClosed) return;
		const clockOffset = clock.learn(pulled.now, askedAt);
		const lastSyncAt = clock.now();
		copy.apply(pulled);
		const coveredThrough = outbox.cover();
		if (outbox.commands().length === 0) clock.rewind();
		const pastRevision = state.getState().pastRevision + Number(pulled.reset || pulled.hasRemovals);
		state.setState({ ...copyState(), lastSyncAt, pastRevision, error: null });
		await saveCopy(coveredThrough).catch(() => {
			throw new Refusal(
				"storage",
				"This phone's storage is full. Free some space to keep working offline.",
			);
		});
		await outbox.note({ clockOffset, lastSyncAt });
	}

	async function syncOnce() {
		nextSync = null;
		try {
			await push();
			if (!isClosed) await pull();
		} catch (error) {
			state.setState({ error });
			throw error;
		}
	}

	return {
		state,
		now: clock.now,

		/** Resolves to the command's id once it is stored and shown. Sending an id again does nothing. */
		send: (type, payload, id = newId()) => inSendOrder(() => send(type, payload, id)),

		/** Pushes, then pulls. Calls made while a sync runs share the one after it. */
		sync: () => (nextSync ??= inSyncOrder(syncOnce)),

		async dismissSetbacks(ids) {
			await outbox.dismiss(ids);
			state.setState(outboxState());
		},

		/** Clears the local copy, for a sign-out. The outbox stays for its author's return. */
		async close() {
			isClosed = true;
			await copy.clear();
		},
	};
}
