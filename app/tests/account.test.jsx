/** Signing in, invites, plans, failing to start and deleting an account, in the production app. */
import { screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { useLinkingURL } from "expo-linking";
import { getItemAsync } from "expo-secure-store";
import { BackHandler, Platform } from "react-native";
import files from "../../services/device/files.js";
import tokenStore from "../../services/device/tokenStore.js";
import storage from "../../services/storage.js";
import { keepPhoto } from "../../src/stores/usePhotoStore.js";
import { disk } from "./support/asyncStorage.js";
import { demoStall, emptyStall } from "./support/demoStall.js";
import { network, requestsTo } from "./support/network.js";
import {
	control,
	expectText,
	launch,
	launchSignedIn,
	open,
	restart,
	step,
	takeComplaints,
	tap,
	TOKEN,
	type,
} from "./support/phone.jsx";

const NO_BUSINESS = { businessId: null, memberId: null };
const INVITE_LINK = "awning://join?code=ABCD2345";

async function askForCode() {
	await type("Email", "ana@example.com");
	await tap("Send code");
}

async function signIn() {
	await askForCode();
	await type("Six-digit code", "481516");
	await tap("Sign in");
}

test("a new owner signs in and starts a business, and only the keychain holds the token", async () => {
	const stall = emptyStall();
	await launch(stall, NO_BUSINESS);
	network.answers["POST /businesses"] = { account: stall.server.account };
	await signIn();
	await type("Business name", "Night Owl");
	await type("Your name", "Ana");
	await tap("Create business");

	expectText("Your menu, from a photo");
	expect(requestsTo("POST /businesses")).toMatchObject([
		{
			headers: { Authorization: `Bearer ${TOKEN}` },
			body: { name: "Night Owl", currency: "USD", timeZone: "America/New_York" },
		},
	]);
	expect(await tokenStore.read()).toBe(TOKEN);
	expect(String(await storage.multiGet(await storage.getAllKeys()))).not.toContain(TOKEN);
});

if (Platform.OS === "android") {
	test("the back button goes from the code to the email, not out of the app", async () => {
		const listen = jest.spyOn(BackHandler, "addEventListener");
		await launch(emptyStall());
		await askForCode();
		const [, pressBack] = listen.mock.lastCall;
		await step(() => expect(pressBack()).toBe(true));
		expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
	});
}

test("an invite's link carries its code through sign-in, and lands on Sell", async () => {
	const stall = demoStall();
	useLinkingURL.mockReturnValue(INVITE_LINK);
	await launch(stall, NO_BUSINESS);
	network.answers["POST /invites/accept"] = {
		account: { ...stall.server.account, memberId: "Ben" },
	};
	expectText("Sign in to accept your invite.");
	await signIn();
	await tap("Join");
	expect(requestsTo("POST /invites/accept")).toMatchObject([{ body: { code: "ABCD2345" } }]);
	expectText("Tap a product to start an order");
});

test("an invite's link says why it can't be used by someone in a business", async () => {
	await launchSignedIn(emptyStall());
	useLinkingURL.mockReturnValue(INVITE_LINK);
	await restart();
	expectText(/You're already in a business/);
});

test("buying a plan is refused in plain words, and the server is sent no receipt", async () => {
	await launchSignedIn(emptyStall());
	await open("Plan");
	await tap("Get Stall Pro");
	expectText(/Plans can't be bought in the app/);
	expect(requestsTo("POST /plan/receipt")).toEqual([]);
});

test("storage that can't be opened offers another try, which works", async () => {
	await launchSignedIn(emptyStall());
	await restart(() => (disk.opens = false));
	disk.opens = true;
	expectText("Something went wrong");
	expect(takeComplaints()).toEqual([expect.stringContaining("unable to open database file")]);
	await tap("Try again");
	expect(control("Sell", "tab")).toBeOnTheScreen();
});

test.each([
	["signing in again", signIn],
	["the next launch", () => restart()],
])("a keychain that can't be read shows sign-in, and a sale goes after %s", async (_, recover) => {
	const stall = demoStall();
	await launchSignedIn(stall);
	network.isDown = true;
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap("Exact cash");
	await restart(() => getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value")));
	expectText(/couldn't read your sign-in/, "Send code");

	network.isDown = false;
	await recover();
	expect(stall.records().all("order")).toContainEqual(expect.objectContaining({ number: "A1" }));
});

test("an invite's link whose code is refused says why, and lets another be typed", async () => {
	useLinkingURL.mockReturnValue(INVITE_LINK);
	await launch(emptyStall(), NO_BUSINESS);
	await signIn();
	network.refusal = {
		status: 400,
		error: { code: "invalid", message: "That invite has expired." },
	};
	await tap("Join");
	expectText("That invite has expired.");
	expect(control("Try again")).toBeEnabled();
});

test("deleting the account erases a photo that was never attached, and cached ones", async () => {
	const clearCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
	await launchSignedIn(emptyStall());
	network.answers["DELETE /account"] = {};
	const taken = new File(Paths.cache, "taken.jpg");
	taken.create();
	const name = `${await keepPhoto(taken.uri)}.jpg`;
	expect(await files.uriOf(name)).not.toBeNull();

	await open("Settings");
	await tap(/^Delete account/);
	await type("Type DELETE to confirm", "delete");
	await tap("Delete for good");

	expectText("Your account was deleted", "Send code");
	expect(await files.uriOf(name)).toBeNull();
	expect(clearCache).toHaveBeenCalled();
	expect((await storage.getAllKeys()).filter((key) => key.includes("/ana/"))).toEqual([]);
});
