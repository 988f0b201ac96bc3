/** The date picker's contract, which is the same over Android's dialog and iOS's wheels. */
import {
	mockAndroidDialogDateChange,
	mockAndroidDialogDismissal,
} from "@react-native-community/datetimepicker/jest";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import DatePicker from "../../components/fields/DatePicker.jsx";
import { ThemeContext } from "../../hooks/theme/useTheme.js";
import useToastStore from "../../src/stores/useToastStore.js";
import { buildTheme } from "../../src/styles/buildTheme.js";

jest.mock("expo-localization", () => ({
	...jest.requireActual("expo-localization"),
	getCalendars: () => [{ uses24hourClock: true }],
}));

const theme = buildTheme({ scheme: "dark", textSize: "normal" });
const NOON = new Date(2026, 4, 9, 12);
const MORNING = new Date(2026, 4, 9, 9, 30);
const EVENING = new Date(2026, 4, 9, 19);

afterEach(() => jest.restoreAllMocks());

const picker = (calls, props) => (
	<ThemeContext value={theme}>
		<DatePicker
			mode="time"
			label="Sold at"
			value={NOON}
			onPick={(date) => calls.push(date)}
			onClose={() => calls.push("closed")}
			{...props}
		/>
	</ThemeContext>
);

/** Opens a picker, chooses `choice` (or cancels on null), and gives the calls that it made. */
async function answer(choice, props) {
	const calls = [];
	if (Platform.OS === "android") {
		if (choice) mockAndroidDialogDateChange(choice);
		else mockAndroidDialogDismissal();
	}
	// A sync can render the screen again at any moment.
	render(picker(calls, props)).rerender(picker(calls, props));
	if (Platform.OS === "ios") {
		const timestamp = (choice ?? EVENING).getTime();
		fireEvent(screen.getByLabelText("Sold at picker"), "change", { nativeEvent: { timestamp } });
		expect(calls).toEqual([]);
		fireEvent.press(screen.getByRole("button", { name: choice ? "Done" : "Cancel" }));
	}
	await waitFor(() => expect(calls).toContain("closed"));
	return calls;
}

test.each(["date", "time"])("choosing a %s closes the picker and reports it once", async (mode) => {
	expect(await answer(MORNING, { mode })).toEqual(["closed", MORNING]);
});

test("cancelling picks nothing", async () => {
	expect(await answer(null)).toEqual(["closed"]);
});

test("a time after the latest allowed becomes the latest", async () => {
	expect(await answer(EVENING, { maximumDate: NOON })).toEqual(["closed", NOON]);
});

test("a time before the earliest allowed becomes the earliest", async () => {
	expect(await answer(MORNING, { minimumDate: NOON })).toEqual(["closed", NOON]);
});

test("an earliest date after the latest opens all the same, and gives the latest", async () => {
	const crossed = { mode: "date", minimumDate: EVENING, maximumDate: NOON };
	expect(await answer(MORNING, crossed)).toEqual(["closed", NOON]);
});

if (Platform.OS === "android") {
	test("the dialog has the phone's clock, and one that fails to open is closed", async () => {
		const open = jest.spyOn(NativeModules.RNCTimePicker, "open");
		open.mockRejectedValue(new Error("E_NO_ACTIVITY"));
		const calls = [];
		render(picker(calls));
		await waitFor(() => expect(calls).toEqual(["closed"]));
		expect(open.mock.lastCall[0].is24Hour).toBe(true);
		useToastStore.getState().dismiss();
	});
}
