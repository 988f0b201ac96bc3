/** Whether this phone is locked to selling, and the one request that waits for its PIN. */
import { create } from "zustand";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { createPhoneLock } from "../../services/phoneLock.js";

export const phoneLock = createPhoneLock();

const useLockStore = create((set, get) => ({
	...phoneLock.state.getState(),
	request: null,
	answer(isApproved) {
		const { request } = get();
		set({ request: null });
		request?.resolve(isApproved);
	},
}));

phoneLock.state.subscribe((lock) => useLockStore.setState(lock));

/** Resolves once `purpose` may go ahead: at once, unless the phone is locked. Throws if it may not. */
export async function requirePin(purpose) {
	const { isLocked, answer } = useLockStore.getState();
	if (!isLocked) return;
	answer(false);
	const isApproved = await new Promise((resolve) =>
		useLockStore.setState({ request: { purpose, resolve } }),
	);
	if (!isApproved) throw new Refusal("locked", phrase("device.needsPin"));
}

export default useLockStore;
