/** Lets one tab at a time run the app. Two would write their sales under the same keys. */
import { createStore } from "zustand/vanilla";
import { createQueue } from "../queue.js";
import { claimDatabase } from "./database.js";

const LOCK = "awning";
// The page that a reload replaces may take a moment to let go.
const RELOAD_MS = 500;

const inTurn = createQueue();
let hasHadLock = false;

/** `status` is "opening", "open", "elsewhere", or "unable" in a browser that can't store or lock. */
export const tabState = createStore(() => ({ status: "opening" }));

/** A tab that has been taken over does this too, as all that it holds in memory is out of date. */
export function restartTab() {
	tabState.setState({ status: "opening" });
	// Once the app has closed, no unsaved form can ask to stay on a page that no longer works.
	setTimeout(() => location.reload());
}

/** Resolves to whether the lock was granted. It is held until the page goes or another tab takes it. */
const holdLock = (options) =>
	new Promise((resolve, reject) => {
		let isHeld = false;
		navigator.locks
			.request(LOCK, options, (lock) => {
				isHeld = lock !== null;
				resolve(isHeld);
				return isHeld && new Promise(() => {});
			})
			.catch((error) => {
				if (isHeld) restartTab();
				else if (options.signal?.aborted) resolve(false);
				else reject(error);
			});
	});

const holdFreeLock = async () =>
	(await holdLock({ ifAvailable: true })) || holdLock({ signal: AbortSignal.timeout(RELOAD_MS) });

async function open(getLock, beforeOpening) {
	if (hasHadLock) return;
	try {
		hasHadLock = await getLock();
		if (hasHadLock) {
			await claimDatabase(restartTab);
			await beforeOpening?.();
		}
		tabState.setState({ status: hasHadLock ? "open" : "elsewhere" });
	} catch {
		tabState.setState({ status: "unable" });
	}
}

/** Opens the app as soon as this tab is in sight and no other has it. */
export function openWhenFree(beforeOpening) {
	const attempt = () => document.hidden || inTurn(() => open(holdFreeLock, beforeOpening));
	document.addEventListener("visibilitychange", attempt);
	attempt();
}

/** What the other tab has stored is kept, and it can store no more. */
export const takeOver = () => inTurn(() => open(() => holdLock({ steal: true })));
