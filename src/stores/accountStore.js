/** Stores that survive a restart and belong to one account, so the next user of a phone sees none. */
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persistedAs } from "../../services/storage.js";
import { accountPrefix } from "../../services/sync/accountPrefix.js";

const stores = new Map();

/** As zustand's `create`. `options` go to `persist`, such as `partialize`. */
export function createAccountStore(name, initializer, options) {
	const merge = (saved) => ({ ...store.getInitialState(), ...saved });
	const store = create(
		persist(initializer, { ...persistedAs(name), skipHydration: true, merge, ...options }),
	);
	stores.set(name, store);
	return store;
}

export const loadAccountStores = (account) =>
	Promise.all(
		[...stores].map(([name, store]) => {
			store.persist.setOptions({ name: `${accountPrefix(account)}store/${name}` });
			return store.persist.rehydrate();
		}),
	);
