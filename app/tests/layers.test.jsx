/** What a phone needs of a sheet that is drawn in a portal. */
import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Commands as androidInput } from "react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent";
import { Commands as iosInput } from "react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent";
import { demoStall } from "./support/demoStall.js";
import { control, launchSignedIn, step, tap } from "./support/phone.jsx";

// The real input, as it is the one that overwrites what the phone shows.
jest.unmock("react-native/Libraries/Components/TextInput/TextInput");

test("typing in a sheet never writes the old text back, which would move the caret", async () => {
	const commands = Platform.select({ ios: iosInput, android: androidInput });
	const overwrite = jest.spyOn(commands, "setTextAndSelection").mockImplementation(() => {});
	await launchSignedIn(demoStall());
	await tap("Stock", "tab");
	await tap("Movements");
	await tap(/^Item: /);
	const keystroke = { nativeEvent: { text: "f", eventCount: 1 } };
	await step(() => fireEvent(screen.getByLabelText("Search"), "change", keystroke));
	expect(control("Clear search")).toBeOnTheScreen();
	expect(overwrite.mock.calls.map(([, , text]) => text)).toEqual([]);
});

test("a screen reader moves to the title of whichever layer comes on top", async () => {
	const layOut = (title) => step(() => fireEvent(control(title, "heading"), "layout"));
	const focused = () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.children;
	await launchSignedIn(demoStall());
	await tap("Stock", "tab");
	await tap("Purchases");
	await tap("Record purchase");
	await layOut("New purchase");
	expect(focused()).toBe("New purchase");
	await tap(/^Add an item: /);
	await layOut("Add an item");
	expect(focused()).toBe("Add an item");
	await tap("Close");
	expect(focused()).toBe("New purchase");
});
