/** What the production app asks of the phone itself: keyboard, screen reader, theme and browser. */
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Appearance, Linking, Share } from "react-native";
import { readPrivacyUrl } from "../../src/config/privacy.js";
import useAppearanceStore from "../../src/stores/useAppearanceStore.js";
import useToastStore from "../../src/stores/useToastStore.js";
import { demoStall, emptyStall } from "./support/demoStall.js";
import { pressKeys } from "./support/keyboard.js";
import { expectText, launch, launchSignedIn, open, step, tap } from "./support/phone.jsx";

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test("typing 1450 gives 1450 in a field, and an error is spoken", async () => {
	await launchSignedIn(demoStall());
	await tap("Stock", "tab");
	await tap(/^Add/);
	await pressKeys("Cost", "1450");
	expect(screen.getByLabelText("Cost")).toHaveDisplayValue("1450");
	await tap("Save item");
	expect(spoken()).toContain(screen.getByLabelText("Name").props.accessibilityHint);
});

test("typing 1450 gives 1450 in a stepper", async () => {
	await launchSignedIn(demoStall());
	await open("StockCount");
	const increase = screen.getAllByLabelText(/^Increase /)[0].props.accessibilityLabel;
	const label = increase.replace("Increase ", "");
	await pressKeys(label, "1450");
	expect(screen.getByLabelText(label)).toHaveDisplayValue("1450");
});

test("a sale's number and change are spoken", async () => {
	await launchSignedIn(demoStall());
	await tap("Sell", "tab");
	await tap(/^Limeade, /);
	await tap("Exact cash");
	expect(spoken()).toContainEqual(expect.stringMatching(/^Order A1\..* Change \$0\.00/));
});

test("the phone's own dialogs follow the chosen theme", async () => {
	const setScheme = jest.spyOn(Appearance, "setColorScheme");
	await launch(emptyStall());
	setScheme.mockClear();
	for (const mode of ["light", "system", "dark"]) {
		await step(() => useAppearanceStore.setState({ mode }));
	}
	expect(setScheme.mock.calls.flat()).toEqual(["light", "unspecified", "dark"]);
});

test("the privacy policy opens before signing in", async () => {
	Linking.openURL.mockResolvedValueOnce(true);
	await launch(emptyStall());
	await tap("Privacy policy");
	expect(Linking.openURL).toHaveBeenLastCalledWith("https://awning.test/privacy");
});

test("with no browser, Settings gives the privacy policy's address", async () => {
	Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
	await launchSignedIn(emptyStall());
	await open("Settings");
	await tap(/^Privacy policy/);
	expectText(/The privacy policy is at https:\/\/awning.test\/privacy/);
});

test.each(["", "http://example.com", "https://"])("the privacy policy can't be at %j", (url) => {
	process.env.EXPO_PUBLIC_PRIVACY_URL = url;
	expect(readPrivacyUrl).toThrow("EXPO_PUBLIC_PRIVACY_URL");
});

async function shareReceipt() {
	await tap("Receipt");
	await tap(/^Share as text/);
}

test("closing the share sheet says nothing, and one that fails says so", async () => {
	const share = jest.spyOn(Share, "share");
	const stall = demoStall();
	await launchSignedIn(stall);
	await open("Order", { orderId: stall.ids.order });
	const before = useToastStore.getState();
	share.mockResolvedValueOnce({ action: Share.dismissedAction });
	await shareReceipt();
	expect(share.mock.lastCall[0].title).toBe("Receipt B1");
	expect(useToastStore.getState()).toBe(before);

	share.mockRejectedValueOnce(new Error("E_UNABLE_TO_OPEN_DIALOG"));
	await shareReceipt();
	expectText(/couldn't be shared/);
});
