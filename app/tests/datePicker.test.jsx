/** The date picker's contract, which is the same over Android's dialog and iOS's wheels. */
import {
	mockAndroidDialogDateChange,
	mockAndroidDialogDismissal,
} from "@react-native-community/datetimepicker/jest";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import DatePicker from "../../components/fields/DatePicker.jsx";
import { ThemeContext } from "../../hooks/theme/useTheme.js";
import { buildTheme } from "../../src/styles/buildTheme.js";

const theme = buildTheme({ scheme: "dark", textSize: "normal" });
const NOON = new Date(2026, 4, 9, 12);
const MORNING = new Date(2026, 4, 9, 9, 30);
const EVENING = new Date(2026, 4, 9, 19);

/** Opens a picker, chooses `choice` (or cancels on null), and gives the calls that it made. */
async function answer(choice, props) {
	const calls = [];
	if (Platform.OS === "android") {
		if (choice) mockAndroidDialogDateChange(choice);
		else mockAndroidDialogDismissal();
	}
	const picker = () => (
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
	// A sync can render the screen again at any moment.
	render(picker()).rerender(picker());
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
