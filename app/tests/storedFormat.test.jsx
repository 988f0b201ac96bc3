/**
 * What phones have in storage. format1.json is what released ones hold, so it is never edited:
 * a change that fails on it needs a new format, and a migration from this one.
 */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { MINUTE } from "@awning/core/base/days.js";
import { summarize } from "@awning/core/reports/summary.js";
import { createStall } from "../../dev/harness/stall.js";
import files from "../../services/device/files.js";
import tokenStore from "../../services/device/tokenStore.js";
import storage from "../../services/storage.js";
import useAppearanceStore from "../../src/stores/useAppearanceStore.js";
import useTillStore from "../../src/stores/useTillStore.js";
import useCountStore from "../../src/stores/useCountStore.js";
import useLocationStore from "../../src/stores/useLocationStore.js";
import useMatchStore from "../../src/stores/useMatchStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import useSyncStore, { syncNow } from "../../src/stores/useSyncStore.js";
import format1 from "./fixtures/format1.json";
import { network, requestsTo } from "./support/network.js";
import { expectText, launch, open, restart, step, tap, TOKEN } from "./support/phone.jsx";

const PHOTO_ID = "1x7FKGvgO1HNxtYy";
const FIGURES = {
	orders: ["A1 2.7 ready", "A2 3 queued", "B1 3 queued"],
	cups: "100",
	cupCost: "0.6",
	dailyGoal: "400",
	sales: "5.7",
	cogs: "2.5",
	expenses: "22",
	cashOut: "12.5",
};

const figuresOf = (records) => ({
	...summarize(records.all("dayTotal"), "USD"),
	orders: records
		.all("order")
		.map(({ number, total, status }) => `${number} ${total} ${status}`)
		.sort(),
	cups: records.get("level", "cup:main").qty,
	cupCost: records.get("item", "cup").unitCost,
	dailyGoal: records.business.dailyGoal,
});

/** Opens the app with no connection, and returns the stall as its server has it. */
async function launchFrom(fixture) {
	const stall = createStall();
	stall.wait(MINUTE);
	for (const command of fixture.onServer) stall.settle(command);
	await launch(stall);
	const picture = new File(Paths.cache, "taken.jpg");
	picture.create({ overwrite: true });
	await files.keep(picture.uri, `${PHOTO_ID}.jpg`);
	await storage.multiSet(Object.entries(fixture.storage));
	await tokenStore.write(TOKEN);
	await step(useAppearanceStore.persist.rehydrate);
	network.isDown = true;
	await restart();
	return stall;
}

async function reconnect(stall) {
	stall.wait(MINUTE);
	network.isDown = false;
	network.answers["POST /media"] = { path: `/media/${PHOTO_ID}` };
	await step(syncNow);
}

test("format 1 opens whole with no connection, and then syncs from its cursor", async () => {
	const stall = await launchFrom(format1);
	expect(figuresOf(useSyncStore.getState().records)).toMatchObject(FIGURES);
	expect(useAppearanceStore.getState().mode).toBe("light");
	expect(useLocationStore.getState().chosenId).toBe("main");
	expect(useMatchStore.getState().matches).toEqual([["chai", "tea"]]);
	await open("Sync");
	expectText("9 pending", "Refund · B1 · $3.00", /Tea has already been refunded/);

	await reconnect(stall);
	expect(requestsTo("GET /sync")[0].params.since).toBe("6");
	expect(figuresOf(stall.records())).toMatchObject(FIGURES);
	expect(useSyncStore.getState().records.tables).toEqual(stall.records().tables);
	expect(requestsTo("POST /media").map(({ body }) => body.get("id"))).toEqual([PHOTO_ID]);
	expectText("1 to check");
});

test("format 1's cart can be paid, and its half-done count saved", async () => {
	const stall = await launchFrom(format1);
	await tap("Sell", "tab");
	await tap("Exact cash");
	await open("StockCount");
	await tap(/^Save/);
	await reconnect(stall);
	expect(figuresOf(stall.records()).orders).toContain("A3 6 queued");
	expect(stall.records().all("stockCount")).toMatchObject([
		{ kind: "closing", lines: [{ itemId: "cup", expected: "100", counted: "98" }] },
	]);
	expect(stall.stock("cup")).toBe("94");
});

async function signInAgain(account) {
	const { clear, signIn } = useSessionStore.getState();
	await step(clear);
	network.isDown = false;
	Object.assign(network.answers["POST /auth/verify"].account, account);
	await step(() => signIn({ email: "ben@example.com", code: "123456" }));
}

/** Runs `action` while `instead` stands in for each read of an account's stores. */
async function withStoreReads(instead, action) {
	const read = AsyncStorage.getItem.getMockImplementation();
	AsyncStorage.getItem.mockImplementation((key) =>
		key.includes("/store/") ? instead() : read(key),
	);
	await action().finally(() => AsyncStorage.getItem.mockImplementation(read));
}

test("someone whose stores can't be read doesn't get the last user's cart or count", async () => {
	await launchFrom(format1);
	await withStoreReads(
		() => Promise.reject(new Error("disk I/O error")),
		() => signInAgain({ userId: "ben", email: "ben@example.com" }),
	);
	expect([useTillStore.getState().counters, useCountStore.getState().counts]).toEqual([{}, {}]);
});

test("a 401 that comes sooner than slow storage still ends the session", async () => {
	await launchFrom(format1);
	const refuse = jest.spyOn(XMLHttpRequest.prototype, "send");
	function answer401() {
		const error = { code: "signedOut", message: "You were signed out." };
		Object.assign(this, { status: 401, responseText: JSON.stringify({ protocol: 2, error }) });
		setTimeout(() => this.onloadend(), 10);
	}
	// Reads take turns, so they share one wait, however many stores there are.
	let wait;
	function readSlowly() {
		refuse.mockImplementation(answer401);
		wait ??= new Promise((resolve) => setTimeout(resolve, 50, null));
		return wait;
	}
	await withStoreReads(readSlowly, signInAgain).finally(() => refuse.mockRestore());
	expectText("You were signed out.", "Send code");
});
