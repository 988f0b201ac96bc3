/** The phone's own text input, on which every field is built. */
import { useState } from "react";
import { Platform, TextInput } from "react-native";

const IN_BROWSER = Platform.OS === "web";

/** Safari needs the second try. react-native-web makes it even over a key that was typed meanwhile. */
function selectUntilTyped(input) {
	input.select();
	const timer = setTimeout(() => input.matches(":focus") && input.select());
	input.addEventListener("input", () => clearTimeout(timer), { once: true });
}

export default function NativeInput({ selectTextOnFocus, onFocus, onBlur, ...props }) {
	const [isFocused, setFocused] = useState(false);
	// Android selects again at its first layout while focused, so the next key would erase the first.
	const hasSelected = Platform.OS === "android" && isFocused;
	return (
		<TextInput
			{...props}
			selectTextOnFocus={selectTextOnFocus && !hasSelected && !IN_BROWSER}
			onFocus={(event) => {
				setFocused(true);
				if (IN_BROWSER && selectTextOnFocus) selectUntilTyped(event.target);
				onFocus?.(event);
			}}
			onBlur={(event) => {
				setFocused(false);
				onBlur?.(event);
			}}
		/>
	);
}
