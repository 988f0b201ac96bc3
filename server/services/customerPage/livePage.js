/** One location's page in this process. However many look at it, a change is read once. */
import { setTimeout as pause } from "node:timers/promises";

// In a rush, one reading takes in all the sales of this many milliseconds.
const READING_PAUSE = 200;

export class LivePage {
	/** Each has `show(view)`, which gets null once the link has ended. */
	watchers = new Set();
	#read;
	#reading = null;
	#latest = Promise.resolve();
	#rested = Promise.resolve();
	#isOutdated = true;
	#isDue = false;

	/** `read(last)` resolves to a reading, as `readPage` does. */
	constructor(address, read) {
		this.address = address;
		this.#read = read;
	}

	/** What the page shows as of the last change that was noted, or null once the link has ended. */
	view() {
		if (this.#isOutdated && !this.#isDue) {
			this.#isDue = true;
			this.#latest = this.#rested.then(() => this.#readAgain());
			const rest = () => pause(READING_PAUSE);
			this.#rested = this.#latest.then(rest, rest);
		}
		return this.#latest;
	}

	/** With nobody watching, the reading waits for the next visitor. */
	async noteChange() {
		this.#isOutdated = true;
		if (this.watchers.size > 0) await this.view();
	}

	async #readAgain() {
		this.#isDue = false;
		this.#isOutdated = false;
		try {
			this.#reading = await this.#read(this.#reading);
		} catch (error) {
			this.#isOutdated = true;
			throw error;
		}
		const view = this.#reading?.view ?? null;
		for (const watcher of this.watchers) watcher.show(view);
		return view;
	}
}
