/** Holds a keystroke in its field until the field's owner has had time to hand it back. */
import { startTransition, useState } from "react";

/**
 * Props for a text input. What a portal draws gets its props one render late, and a
 * native input that is handed its old text in between moves the caret to the end.
 */
export function useTypedText(value, onChange) {
	const [typed, setTyped] = useState(null);
	return {
		value: typed ?? String(value ?? ""),
		onChangeText(text) {
			setTyped(text);
			onChange(text);
			startTransition(() => setTyped(null));
		},
	};
}
