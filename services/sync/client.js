/** One account's data on one phone: takes commands, keeps them safe and syncs when it is asked. */
import { createStore } from "zustand/vanilla";
import { businessDay } from "@awning/core/base/days.js";
import { phrase } from "@awning/core/language/messages.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { kilobytes, LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { withUnits } from "@awning/core/catalogue/enteredUnits.js";
import { createQueue } from "../queue.js";
import { accountPrefix } from "./accountPrefix.js";
import { createClock } from "./clock.js";
import { LocalCopy } from "./localCopy.js";
import { openOutbox } from "./outbox.js";
import { withCommands, withNewCommand } from "./overlay.js";
import { createPuller } from "./puller.js";
import { createPusher } from "./pusher.js";
import { openSentLog } from "./sentLog.js";
import { nextTicket } from "./tickets.js";

export async function openSyncClient({ storage, http, account, newId, deviceNow = Date.now }) {
	const prefix = accountPrefix(account);
	const copy = new LocalCopy(storage, prefix);
	await copy.load();
	const outbox = await openOutbox(storage, prefix, copy.coveredThrough);
	const clock = createClock(deviceNow, outbox);
	const sentLog = await openSentLog(storage, prefix, clock.now);
	const pusher = createPusher(http, outbox, sentLog);
	const puller = createPuller(http);
	const inSendOrder = createQueue();
	const inSyncOrder = createQueue();
	const inSaveOrder = createQueue();
	let nextSync = null;
	let isClosed = false;
	let answerCount = 0;

	const sender = () => ({ memberId: account.memberId, now: clock.now() });
	const outboxState = () => ({
		pending: outbox.unanswered().map(({ command }) => command),
		/** The pending commands, and those that were answered but that no pull includes yet. */
		unpulled: outbox.commands(),
		setbacks: outbox.setbacks(),
		/** How many confirmed commands wait to be sent again, after a restore. */
		repeating: sentLog.repeats().length,
	});
	const copyState = () => ({
		records: withCommands(copy.records, outbox.commands(), sender()),
		copyDay: copy.day,
		hasPast: copy.hasPast,
		hasToday: copy.hasToday,
	});
	const state = createStore(() => ({
		...copyState(),
		...outboxState(),
		lastSyncAt: outbox.notes().lastSyncAt,
		isDateInDoubt: clock.isInDoubt(),
		/** Its `reset`, and the ids `removed` by kind, among them older records that changed. */
		lastPull: null,
		error: null,
	}));

	async function settleClock() {
		if (isClosed || !(await clock.settle(state.getState().records.business))) return;
		state.setState({ ...copyState(), ...outboxState(), isDateInDoubt: clock.isInDoubt() });
	}

	function ticketAt(records, createdAt) {
		const day = businessDay(createdAt, records.business);
		const last = outbox.notes().ticket;
		return nextTicket(records, { letter: account.letter, day, last, isInDoubt: clock.isInDoubt() });
	}

	async function keep(command) {
		try {
			await sentLog
				.makingRoom(() => outbox.append(command))
				.catch(async () => {
					await copy.dropPast();
					await outbox.append(command);
				});
		} catch {
			throw new Refusal("storage", phrase("device.noRoom"));
		}
	}

	async function send(type, details, id) {
		await settleClock();
		const { records } = state.getState();
		if (records.get("order", id) || outbox.commands().some((command) => command.id === id))
			return id;
		const createdAt = clock.stamp();
		const ticket = COMMANDS[type]?.takesNumber && ticketAt(records, createdAt);
		const payload = ticket
			? { ...details, number: `${account.letter}${ticket.count}` }
			: withUnits(records, details, COMMANDS[type]);
		const text = JSON.stringify({ id, type, createdAt, payload });
		if (new TextEncoder().encode(text).length > LIMITS.commandBytes) {
			throw new Refusal(
				"limit",
				phrase("limits.saveSize", { size: kilobytes(LIMITS.commandBytes) }),
			);
		}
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

	async function takeAnswers(answered, results) {
		if (answered.length === 0) return;
		// What was refused may have been entered again, so it is never repeated.
		await sentLog.add(
			answered.flatMap(({ command, size }, index) => {
				const { status, receipt } = results[index];
				return status === "refused" ? [] : { command, size, receipt };
			}),
		);
		await outbox.answer(answered, results);
	}

	async function push() {
		while (pusher.hasUnanswered() && !isClosed) {
			const { answered, results } = await pusher.pushNext();
			if (isClosed) return;
			answerCount += 1;
			const repeated = answered.filter(({ command }) => command.repeat).length;
			sentLog.noteRepeated(repeated);
			await takeAnswers(answered.slice(repeated), results.slice(repeated));
			state.setState(outboxState());
		}
	}

	async function saveCopy(coveredThrough) {
		await sentLog
			.makingRoom(() => copy.save(coveredThrough))
			.catch(async () => {
				// The server has the covered commands, so they too can go to make room.
				await copy.dropPast();
				await outbox.eraseCovered();
				await copy.save(coveredThrough);
			});
		await outbox.eraseCovered();
	}

	/** Shows and stores pulled changes, which include the effect of every answered command. */
	async function takeIn(pulled, news) {
		copy.apply(pulled);
		const coveredThrough = outbox.cover();
		if (outbox.commands().length === 0) clock.rewind();
		state.setState({ ...copyState(), unpulled: outbox.commands(), error: null, ...news });
		await inSaveOrder(() => saveCopy(coveredThrough)).catch(() => {
			throw new Refusal("storage", phrase("device.noRoomForCopy"));
		});
		// A full phone may fail to store these, and takes them again at its next pull.
		await outbox.takeVerdicts(copy.records.all("heldVerdict")).catch(() => {});
		if (outbox.setbacks() !== state.getState().setbacks) state.setState(outboxState());
	}

	/** Resolves to whether there is more to pull. */
	async function pullPage() {
		const askedAt = deviceNow();
		const pulled = await puller.pullNext(copy.cursor, sentLog.confirmedId());
		if (isClosed) return false;
		answerCount += 1;
		clock.learn(pulled.now, askedAt);
		if (!pulled.more) {
			const lastSyncAt = clock.now();
			const lastPull = { reset: pulled.reset, removed: pulled.removed };
			await takeIn(pulled, { lastSyncAt, lastPull, isDateInDoubt: false });
			await outbox.note({ ...clock.toNotes(), lastSyncAt });
			await sentLog.expire();
		} else if (pulled.hasCatalogue && !copy.records.business) {
			// A new phone can sell while the rest arrives.
			await takeIn(pulled);
			await outbox.note(clock.toNotes());
		}
		return pulled.more;
	}

	/** A removed member may be selling until the session ends, and the server holds what it is offered. */
	async function offerTheRest() {
		await pusher.checkConfirmed();
		while (await inSendOrder(pusher.hasUnoffered)) await pusher.offerNext();
	}

	async function exchange() {
		try {
			// A sale that is made during a long pull goes out between its pages.
			do await push();
			while (!isClosed && (await pullPage()));
		} catch (error) {
			if (error.code === "removed") await offerTheRest();
			throw error;
		}
	}

	async function repeatIfRestored(error) {
		if (error.code !== "restored") throw error;
		await sentLog.repeatAll();
		state.setState(outboxState());
		await exchange();
	}

	async function syncOnce() {
		nextSync = null;
		try {
			await inSendOrder(settleClock);
			await exchange().catch(repeatIfRestored);
		} catch (error) {
			state.setState({ error });
			throw error;
		}
	}

	clock.watch(() => inSendOrder(settleClock));
	await inSendOrder(settleClock);

	return {
		state,
		now: clock.now,
		/** Takes the user's word for the time, while `isDateInDoubt`. */
		setTime(moment) {
			clock.set(moment);
			return inSendOrder(settleClock);
		},
		/** How many calls the server has answered. */
		answerCount: () => answerCount,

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
			await inSendOrder(() => inSaveOrder(() => copy.clear()));
		},
	};
}
