/** The check that every screen test relies on does find what it claims to. */
import { render, screen } from "@testing-library/react-native";
import { Pressable, View } from "react-native";
import { nativeFaults } from "./support/nativeFaults.js";

test("stray text, a browser's unit, a truthy state and a swallowed button are all found", () => {
	render(
		<View accessible style={{ width: "10px" }}>
			{0}
			<Pressable aria-label="Pay" disabled="Off duty" />
		</View>,
	);
	expect(nativeFaults(screen.toJSON())).toEqual([
		"View has width: 10px",
		"View has text outside <Text>: 0",
		"View has disabled: Off duty",
		"VoiceOver can't reach Pay",
	]);
});
