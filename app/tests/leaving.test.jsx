/** Signing out with no signal, and an account that was deleted on another phone. */
import { File, Paths } from "expo-file-system";
import files from "../../services/device/files.js";
import storage from "../../services/storage.js";
import { keepPhoto } from "../../src/stores/usePhotoStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { emptyStall } from "./support/demoStall.js";
import { network, requestsTo } from "./support/network.js";
import { expectText, launchSignedIn, restart, step, tap, TOKEN, type } from "./support/phone.jsx";

const signOutTokens = () =>
	requestsTo("POST /auth/sign-out").map(({ headers }) => headers.Authorization);

test("a sign-out with no signal outlasts a restart, and ends the session once, when it can", async () => {
	await launchSignedIn(emptyStall());
	network.answers["POST /auth/sign-out"] = {};
	network.isDown = true;
	await step(() => useSessionStore.getState().signOut());
	await restart();
	expectText("Send code");

	Object.assign(network, { isDown: false, requests: [] });
	await step(() => jest.advanceTimersByTime(60_000));
	expect(signOutTokens()).toEqual([`Bearer ${TOKEN}`]);
	await restart();
	expect(signOutTokens()).toHaveLength(1);
});

test("a phone asks for its next code under the id that it signed in with", async () => {
	await launchSignedIn(emptyStall());
	network.answers["POST /auth/sign-out"] = {};
	await step(() => useSessionStore.getState().signOut());
	await type("Email", "ana@example.com");
	await tap("Send code");
	const { deviceId } = requestsTo("POST /auth/verify")[0].body;
	expect(deviceId).toHaveLength(16);
	expect(requestsTo("POST /auth/code")[0].body).toEqual({ email: "ana@example.com", deviceId });
});

// It leads to the user's work for any business, so it lasts as long as their account.
const EMAIL_MARK = "awning/ana/email/ana%40example.com";

test.each([
	["a deleted account erases", "account", false],
	["a deleted business erases", "business", false],
	["any other sign-out keeps", undefined, true],
])("%s the unsent work and photos on a second phone", async (title, deleted, isKept) => {
	await launchSignedIn(emptyStall());
	network.isDown = true;
	const taken = new File(Paths.cache, `${deleted}.jpg`);
	taken.create();
	const photo = `${await keepPhoto(taken.uri)}.jpg`;
	await step(() => send("business.update", { name: "Unsent name" }));

	network.isDown = false;
	network.refusal = { status: 401, error: { code: "signedOut", message: "It is over.", deleted } };
	await restart();
	expectText("It is over.", "Send code");
	const keys = (await storage.getAllKeys()).filter((key) => key.includes("/ana/"));
	expect(keys.includes(EMAIL_MARK)).toBe(deleted !== "account");
	expect(keys.some((key) => key !== EMAIL_MARK)).toBe(isKept);
	expect(String(await storage.multiGet(await storage.getAllKeys())).includes("Unsent name")).toBe(
		isKept,
	);
	expect(Boolean(await files.uriOf(photo))).toBe(isKept);
});
