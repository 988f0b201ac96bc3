/** Who is signed in. The token is in the phone's secure store, and the rest in its storage. */
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { phrase, t } from "@awning/core/language/messages.js";
import accountService from "../../services/accountService.js";
import api, { pointApiAt } from "../../services/api.js";
import { newId } from "../../services/device/ids.js";
import { eraseAccount } from "../../services/eraseAccount.js";
import { isUnauthorized } from "../../services/http.js";
import signOuts from "../../services/signOuts.js";
import storage, { openStorage, persistedAs } from "../../services/storage.js";
import { withStorageId } from "../../services/sync/accountPrefix.js";
import { handInFormerWork } from "../../services/sync/formerTeams.js";
import { loadAccountStores } from "./accountStore.js";
import { phoneLock } from "./useLockStore.js";
import { startPhotos, stopPhotos } from "./usePhotoStore.js";
import useSyncStore, { startSync, stopSync, wakeSync } from "./useSyncStore.js";
import { toast } from "./useToastStore.js";

let services;
let token = null;

const thisPhone = () => ({ storage, files: services.files, baseUrl: services.apiUrl, token });

/** Sends what the signed-in user left unsent for a team that has since removed them. */
export async function sendFormerWork() {
	const { account } = useSessionStore.getState();
	if (!token || !account) return;
	const sent = await handInFormerWork(thisPhone(), account);
	if (sent > 0) toast(t("sync.formerWorkSent"));
}

/** A token whose lock can't be read goes unused, or the phone would open unlocked. */
async function readKeychain() {
	const { tokenStore } = services;
	const [kept] = await Promise.all([tokenStore.read(), phoneLock.load(tokenStore)]);
	return kept;
}

function createSession(set, get) {
	async function enter(given, isNewBusiness = false) {
		const account = given && (await withStorageId(storage, given));
		pointApiAt(services.apiUrl, token);
		if (account?.businessId) {
			const sender = { baseUrl: services.apiUrl, token, account };
			await Promise.all([
				loadAccountStores(account),
				startPhotos({ ...sender, files: services.files }),
			]);
			// Sync starts last, so that its 401 can't clear a session that has yet to be set.
			await startSync(sender);
		}
		set({ account, isNewBusiness, isLoaded: true, notice: null });
		sendFormerWork();
	}

	return {
		isLoaded: false,
		account: null,
		/** Whose token couldn't be read. It stays stored, so that the next launch can try again. */
		lockedAccount: null,
		deviceId: null,
		/** True from creating a business until the menu scan has been offered. */
		isNewBusiness: false,
		/** A phrase that says why the last session ended, when the user didn't end it. */
		notice: null,

		async load(phoneServices) {
			services = phoneServices;
			services.files.emptyCache("shrunkPhotos", "documents");
			// Storage that won't open must not be taken for a new phone's, and then written over.
			await openStorage();
			const [reading] = await Promise.allSettled([
				readKeychain(),
				useSessionStore.persist.rehydrate(),
			]);
			token = reading.value ?? null;
			if (reading.status === "rejected") set({ lockedAccount: get().account });
			if (!get().deviceId) set({ deviceId: newId() });
			await enter(token ? get().account : null);
			if (get().lockedAccount) set({ notice: phrase("device.signInUnread") });
			signOuts.send(services);
		},

		requestCode: (email) => accountService.requestCode({ email, deviceId: get().deviceId }),

		async signIn({ email, code }) {
			set({ lockedAccount: null });
			const reply = await accountService.verifyCode({ email, code, deviceId: get().deviceId });
			await phoneLock.forgetPin();
			await services.tokenStore.write(reply.token);
			token = reply.token;
			await enter(reply.account);
		},

		createBusiness: async (details) => enter(await accountService.createBusiness(details), true),
		join: async (code) => enter(await accountService.acceptInvite(code)),
		joinOwnInvite: async (id) => enter(await accountService.acceptOwnInvite(id)),

		/** Forgets the token and the local copy. The outbox and photos stay for their author. */
		async clear(notice = null) {
			token = null;
			pointApiAt(services.apiUrl, null);
			set({ account: null, notice });
			stopPhotos();
			services.files.emptyCache("pickedPhotos", "shrunkPhotos", "documents", "shared");
			await Promise.all([stopSync(), services.tokenStore.clear()]);
		},

		async signOut() {
			await signOuts.add(services, token).finally(() => get().clear());
			signOuts.send(services);
		},

		async deleteAccount() {
			const { account, clear } = get();
			await accountService.deleteAccount();
			await clear();
			await eraseAccount(services, account, "account");
		},

		/** Follows a 401, which says so if the account or its business was deleted on another phone. */
		async endWith({ code, phrase: notice, details }) {
			const { account, clear } = get();
			const phone = thisPhone();
			await clear(notice);
			if (code === "removed") await handInFormerWork(phone, { ...account, businessId: null });
			if (details.deleted) await eraseAccount(services, account, details.deleted);
		},
	};
}

const useSessionStore = create(
	persist(createSession, {
		...persistedAs("session"),
		skipHydration: true,
		partialize: ({ account, lockedAccount, deviceId }) => ({
			account: account ?? lockedAccount,
			deviceId,
		}),
	}),
);

useSyncStore.subscribe(({ error }, before) => {
	if (error && error !== before.error && isUnauthorized(error))
		useSessionStore.getState().endWith(error);
});

// A member's 401 is left for sync to meet, as it offers the unsent sales before the session ends.
api.interceptors.response.use(null, (error) => {
	const { account, endWith } = useSessionStore.getState();
	if (isUnauthorized(error) && account) {
		if (account.businessId) wakeSync();
		else endWith(error);
	}
	throw error;
});

export const sendSignOuts = () => services && signOuts.send(services);

export const serverUrl = () => services.apiUrl;

export const printerService = () => services.printers;

export default useSessionStore;
