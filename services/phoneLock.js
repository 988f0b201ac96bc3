/** The PIN that locks this phone to selling. It is kept in the keychain, with its wrong tries. */
import { createStore } from "zustand/vanilla";
import { waitAfter } from "@awning/core/team/phoneLock.js";
import { createQueue } from "./queue.js";

const SECRET = "lock";
const NO_PIN = { pin: null, isLocked: false, misses: 0 };

/** Waits go by `uptime` and start again with the app, so setting the clock can't shorten one. */
export function createPhoneLock(uptime = () => performance.now()) {
	const state = createStore(() => ({ hasPin: false, isLocked: false }));
	const inTurn = createQueue();
	let keychain;
	let kept = NO_PIN;
	let waitEnds = 0;

	function show(lock) {
		kept = lock;
		waitEnds = uptime() + waitAfter(lock.misses);
		state.setState({ hasPin: lock.pin !== null, isLocked: lock.isLocked });
	}

	async function keep(changes) {
		const lock = { ...kept, ...changes };
		await keychain.write(JSON.stringify(lock), SECRET);
		show(lock);
	}

	const waitLeft = () => Math.max(0, waitEnds - uptime());

	async function check(pin) {
		if (waitLeft() > 0) return false;
		// Counted first, so that closing the app mid-try gains no guess.
		await keep({ misses: kept.misses + 1 });
		if (pin !== kept.pin) return false;
		await keep({ misses: 0 });
		return true;
	}

	const change = (changes) => inTurn(() => keep(changes));

	return {
		state,
		waitLeft,
		async load(phoneKeychain) {
			keychain = phoneKeychain;
			show(JSON.parse(await keychain.read(SECRET)) ?? NO_PIN);
		},
		/** Resolves to whether the PIN is right. During a wait, none is. */
		check: (pin) => inTurn(() => check(pin)),
		setPin: (pin) => change({ pin, misses: 0 }),
		lock: () => change({ isLocked: true }),
		unlock: () => change({ isLocked: false }),
		forgetPin: () => inTurn(() => keychain.clear(SECRET).then(() => show(NO_PIN))),
	};
}
