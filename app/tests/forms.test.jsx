/** Forms in the production app: the phone's own pickers, and its ways of going back. */
import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { demoStall } from "./support/demoStall.js";
import { expectText, launchSignedIn, open, step, tap, type } from "./support/phone.jsx";

const isIos = Platform.OS === "ios";
const named = (stall, kind, name) =>
	stall
		.records()
		.all(kind)
		.find((record) => record.name === name);

async function select(label, position) {
	if (isIos) await tap(new RegExp(`^${label}: `));
	const picker = screen
		.UNSAFE_getAllByType(Picker)
		.find(({ props }) => props.accessibilityLabel === label);
	await step(() => fireEvent(picker, "valueChange", String(position)));
	if (isIos) await tap("Done");
}

async function pickDate(label, date) {
	if (!isIos) mockAndroidDialogDateChange(date);
	await tap(new RegExp(`^${label}: `));
	if (!isIos) return;
	const nativeEvent = { timestamp: date.getTime() };
	await step(() => fireEvent(screen.getByLabelText(`${label} picker`), "change", { nativeEvent }));
	await tap("Done");
}

test("an item is saved with a picked kind, and a cost typed with a decimal comma", async () => {
	const stall = demoStall();
	await launchSignedIn(stall);
	await tap("Stock", "tab");
	await tap(/^Add/);
	await type("Name", "Straw");
	await select("Kind", 1);
	await type("Cost", "0,05");
	await type("Per", "1");
	await tap("Save item");
	expect(named(stall, "item", "Straw")).toMatchObject({ kind: "packaging", unitCost: "0.05" });
	expectText("Straw");
});

test("an event is saved with a date from the phone's picker", async () => {
	const stall = demoStall();
	await launchSignedIn(stall);
	await open("EventEditor");
	await type("Name", "Moon Market");
	await pickDate("Starts", new Date(2027, 1, 6));
	await tap("Save event");
	expect(named(stall, "event", "Moon Market")).toMatchObject({
		startDate: "2027-02-06",
		endDate: "2027-02-06",
	});
	expect(screen.queryByText("Discard your changes?")).toBeNull();
});

test("leaving a changed screen asks first", async () => {
	await launchSignedIn(demoStall());
	await open("EventEditor");
	await type("Name", "Moon Market");
	await tap("Back");
	await tap("Keep editing");
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Moon Market");
	await tap("Back");
	await tap("Discard");
	expectText("Sales today");
});

test("a sheet's Close button asks once something is typed, and keeps it", async () => {
	await launchSignedIn(demoStall());
	await tap("Stock", "tab");
	await tap(/^Add/);
	await type("Name", "Straw");
	await tap("Close");
	await tap("Keep editing");
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Straw");
	await tap("Close");
	await tap("Discard");
	expect(screen.queryByLabelText("Name")).toBeNull();
});

if (!isIos) {
	test("the back button closes only the top layer, and asks before losing what was typed", async () => {
		const pressBack = () => step(() => DeviceEventEmitter.emit("hardwareBackPress"));
		await launchSignedIn(demoStall());
		await tap("Stock", "tab");
		await tap(/^Add/);
		await type("Name", "Straw");
		await pressBack();
		expectText("Discard your changes?");
		await pressBack();
		expect(screen.queryByText("Discard your changes?")).toBeNull();
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Straw");
	});
}
