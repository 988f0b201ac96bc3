/** Typing key by key, with the selection that each platform's text input makes. */
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { step } from "./phone.jsx";

export async function pressKeys(label, keys) {
	const input = () => screen.getAllByLabelText(label).at(-1);
	let isAllSelected = input().props.selectTextOnFocus;
	await step(() => fireEvent(input(), "focus"));
	for (const [index, key] of [...keys].entries()) {
		const text = isAllSelected ? key : input().props.value + key;
		await step(() => fireEvent.changeText(input(), text));
		// The first key lays the input out, and Android then selects once more.
		isAllSelected = Platform.OS === "android" && index === 0 && input().props.selectTextOnFocus;
	}
}
