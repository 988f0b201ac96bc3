/** The app's real sync client in Node, on storage in memory. */
import { newId } from "../../server/services/secrets.js";
import { createHttp } from "../../services/http.js";
import { openSyncClient } from "../../services/sync/client.js";
import { keepInSync } from "../../services/sync/keepInSync.js";
import { createMemoryStorage } from "../standIns/memoryStorage.js";

/** An actor's phone, talking to the server at `baseUrl`, after its first sync. */
export async function openSyncedPhone(
	{ token, account },
	baseUrl,
	storage = createMemoryStorage(),
) {
	const http = createHttp({ baseUrl, token });
	const client = await openSyncClient({ storage, http, account, newId });
	await client.sync();
	return {
		...client,
		/** Syncs by itself, as the app does, until `stop`. */
		goLive: () => keepInSync(client, { baseUrl: http.defaults.baseURL, token }),

		/** Follows a server that has started again, as its old port may have been taken meanwhile. */
		follow: ({ url }) => (http.defaults.baseURL = url),

		/** Resolves as soon as the phone's state passes a test. */
		until: (passes) =>
			new Promise((resolve) => {
				const check = () => passes(client.state.getState()) && resolve(unsubscribe());
				const unsubscribe = client.state.subscribe(check);
				check();
			}),
	};
}
