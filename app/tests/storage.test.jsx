/** The app over storage that fails as a phone's does. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import storage from "../../services/storage.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import useSyncStore from "../../src/stores/useSyncStore.js";
import { disk } from "./support/asyncStorage.js";
import { demoStall } from "./support/demoStall.js";
import { network } from "./support/network.js";
import { expectText, launchSignedIn, restart, step, tap } from "./support/phone.jsx";

test("more keys than Android takes in a call are read in order, and removed", async () => {
	const pairs = Array.from({ length: 2500 }, (_, place) => [`outbox/${place}`, `sale ${place}`]);
	const keys = pairs.map(([key]) => key);
	await storage.multiSet(pairs);
	expect(await storage.multiGet(keys)).toEqual(pairs);
	await storage.multiRemove(keys);
	expect(await storage.getAllKeys()).toEqual([]);
});

test("a slow write is not overtaken by the next", async () => {
	AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
		await new Promise((resolve) => setTimeout(resolve, 10));
		await AsyncStorage.multiSet([[key, value]]);
	});
	storage.setItem("notes", "earlier");
	storage.setItem("notes", "later");
	await jest.advanceTimersByTimeAsync(10);
	expect(await storage.getItem("notes")).toBe("later");
});

async function fillUpOffline() {
	await launchSignedIn(demoStall());
	const manifest = (await storage.getAllKeys()).find((key) => key.endsWith("/copy/manifest"));
	await storage.setItem(manifest.replace("manifest", "9999"), "a piece that a kill left behind");
	network.isDown = true;
	disk.isFull = true;
}

test("a full phone starts with its menu, and a sale that it refuses stays unsold", async () => {
	await fillUpOffline();
	await restart();
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap("Exact cash");
	expectText(/storage is full, so that wasn't saved/);

	disk.isFull = false;
	await restart();
	expect(useSyncStore.getState().pending).toEqual([]);
});

test("a full phone signs out", async () => {
	await fillUpOffline();
	const done = jest.fn();
	await step(() => useSessionStore.getState().signOut().then(done));
	expect(done).toHaveBeenCalled();
	expectText("Send code");
	expect((await storage.getAllKeys()).filter((key) => key.includes("/copy/"))).toEqual([]);
});
