/** A real sync client on a phone whose network, storage and clock all misbehave. */
import { Refusal } from "@awning/core/base/refusal.js";
import { openSyncClient } from "../../services/sync/client.js";
import { createMemoryStorage } from "../standIns/memoryStorage.js";

const FATES = { fine: 14, dropRequest: 2, dropReply: 2, repeat: 2, delayRequest: 2, delayReply: 2 };
const timeout = () => Promise.reject(new Refusal("timeout", "Lost on the way."));

export class FaultyPhone {
	storage = createMemoryStorage();
	isReliable = true;
	isOffline = false;
	wasFull = false;
	/** The type of each command that it made, by id. */
	madeTypes = new Map();
	skew = 0;
	writesUntilKill = Infinity;
	/** Requests that are still on their way, long after the phone gave up on them. */
	stragglers = [];

	/** `meanwhile` is whatever else happens while a reply is delayed. */
	constructor(actor, { random, now, newId, meanwhile }) {
		Object.assign(this, { actor, random, now, newId, meanwhile });
		this.storage.beforeWrite = () => {
			if (this.writesUntilKill-- <= 0) throw new Error("killed");
		};
	}

	get isKilled() {
		return this.writesUntilKill < 0;
	}

	get state() {
		return this.client.state.getState();
	}

	async start() {
		this.writesUntilKill = Infinity;
		const through =
			(method) =>
			(...call) =>
				this.transmit(() => this.actor.http[method](...call));
		this.client = await openSyncClient({
			storage: this.storage,
			http: { get: through("get"), post: through("post") },
			account: this.actor.account,
			newId: this.newId,
			deviceNow: () => this.now() + this.skew,
		});
	}

	async transmit(request) {
		if (this.isKilled || this.isOffline) return timeout();
		switch (this.isReliable ? "fine" : this.random.weighted(FATES)) {
			case "dropRequest":
				return timeout();
			case "dropReply":
				return request().finally(timeout);
			case "repeat":
				return request().then(request);
			case "delayRequest":
				this.stragglers.push(request);
				return timeout();
			case "delayReply":
				return request().finally(this.meanwhile);
			default:
				return request();
		}
	}

	/** Whether it has given up a sent command for room, and so couldn't repeat it after a restore. */
	hasGivenUp(id) {
		const holdsIt = ([key, text]) =>
			key.includes("/sent/") && text.includes(`{"command":{"id":"${id}"`);
		return this.wasFull && this.madeTypes.has(id) && ![...this.storage.values].some(holdsIt);
	}

	mend() {
		Object.assign(this, { isReliable: true, isOffline: false });
		this.storage.capacity = Infinity;
		return this.start();
	}
}
