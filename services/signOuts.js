/** Signing out works offline, so each token waits in the keychain until the server has ended it. */
import { createHttp, isUnauthorized } from "./http.js";
import { createQueue } from "./queue.js";

const SECRET_NAME = "signedOutTokens";
const RETRY_DELAY = 60_000;

const inTurn = createQueue();
let retry;

const read = async (tokenStore) => (await tokenStore.read(SECRET_NAME))?.split(" ") ?? [];

const update = (tokenStore, change) =>
	inTurn(async () => {
		const tokens = change(await read(tokenStore));
		if (tokens.length > 0) await tokenStore.write(tokens.join(" "), SECRET_NAME);
		else await tokenStore.clear(SECRET_NAME);
	});

async function end({ tokenStore, apiUrl }, token) {
	try {
		await createHttp({ baseUrl: apiUrl, token }).post("/auth/sign-out");
	} catch (error) {
		if (!isUnauthorized(error)) throw error;
	}
	await update(tokenStore, (tokens) => tokens.filter((other) => other !== token));
}

const signOuts = {
	add: ({ tokenStore }, token) => update(tokenStore, (tokens) => [...tokens, token]),

	/** Tells the server of each one that waits, and keeps trying if it can't. */
	async send(services) {
		try {
			for (const token of await read(services.tokenStore)) await end(services, token);
		} catch {
			clearTimeout(retry);
			retry = setTimeout(() => signOuts.send(services), RETRY_DELAY);
		}
	},
};

export default signOuts;
