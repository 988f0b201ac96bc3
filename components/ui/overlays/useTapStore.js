/** The last tap, and whether the spot where it landed is shielded from another. */
import { create } from "zustand";

// From the start of the first tap to the start of the second.
const DOUBLE_TAP_MS = 500;

let freshTap = null;
let timer;

/** `shielded` is null, or `{ x, y, lastsWhileTapped }`. */
const useTapStore = create(() => ({ shielded: null }));

export function forgetTap() {
	clearTimeout(timer);
	freshTap = null;
	useTapStore.setState({ shielded: null });
}

export function prolongTap() {
	clearTimeout(timer);
	timer = setTimeout(forgetTap, DOUBLE_TAP_MS);
}

export function noteTap(spot) {
	forgetTap();
	freshTap = spot;
	prolongTap();
}

/** For a tap that has opened or closed a layer or a screen. */
export const shieldTap = () => useTapStore.setState({ shielded: freshTap });

/** For a tap that takes its row out of a list. The next row takes no tap until the thumb pauses. */
export function shieldNextRow() {
	freshTap &&= { ...freshTap, lastsWhileTapped: true };
	shieldTap();
}

export default useTapStore;
