/** The phone's own text input, on which every field is built. */
import { useState } from "react";
import { Platform, TextInput } from "react-native";

export default function NativeInput({ selectTextOnFocus, onFocus, onBlur, ...props }) {
	const [isFocused, setFocused] = useState(false);
	// Android selects again at its first layout while focused, so the next key would erase the first.
	const hasSelected = Platform.OS === "android" && isFocused;
	return (
		<TextInput
			{...props}
			selectTextOnFocus={selectTextOnFocus && !hasSelected}
			onFocus={(event) => {
				setFocused(true);
				onFocus?.(event);
			}}
			onBlur={(event) => {
				setFocused(false);
				onBlur?.(event);
			}}
		/>
	);
}
