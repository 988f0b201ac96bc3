/** Lets a text input show a number as it was typed, while its owner holds a plain decimal. */
import { useState } from "react";
import { readNumber, spellNumber } from "./typedNumbers.js";

/** `spelled` is how to show a value that wasn't typed, if not as a decimal. */
export function useNumberInput({ value, onChange, error, placeholder }, { places, spelled }) {
	const [entry, setEntry] = useState(null);
	// What was typed is dropped once the owner sets another value.
	const typed = entry?.value === value ? entry : null;

	function change(text) {
		const reading = readNumber(text, places);
		// A doubtful "15.000" goes on with a question mark, so that no schema takes it for 15.
		const next = reading.value ?? `${text}?`;
		setEntry({ text, value: next, error: reading.error });
		onChange(next);
	}

	return {
		value: typed?.text ?? spelled ?? spellNumber(value),
		onChange: change,
		error: error && (typed?.error ?? error),
		placeholder: placeholder && spellNumber(placeholder),
	};
}
