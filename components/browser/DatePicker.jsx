/** The browser's own date or time field, in place of the phone's picker. */
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useRef } from "react";
import { clampDate } from "../../utils/clampDate.js";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export default function DatePicker({
	mode,
	value,
	minimumDate,
	maximumDate,
	label,
	onPick,
	onClose,
}) {
	// Every keystroke is a change, so someone who types confirms with Enter or by leaving the field.
	const typing = useRef(false);
	const shown = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };
	const bound = (date) => (date && mode === "date" ? format(date, PATTERNS.date) : undefined);

	function pick(input) {
		if (!input.reportValidity()) return;
		typing.current = false;
		const { date, time } = { ...shown, [mode]: input.value };
		const picked = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
		onClose();
		onPick(clampDate(picked, minimumDate, maximumDate));
	}

	function handleKey({ key, target }) {
		if (key === "Enter") pick(target);
		else if (key === "Escape") onClose();
		else typing.current = true;
	}

	return (
		<input
			key={mode}
			type={mode}
			aria-label={`${label} picker`}
			autoFocus
			required
			defaultValue={shown[mode]}
			min={bound(minimumDate)}
			max={bound(maximumDate)}
			onKeyDown={handleKey}
			onChange={({ target }) => !typing.current && pick(target)}
			onBlur={({ target }) => typing.current && pick(target)}
			style={{ minHeight: 44, padding: "0 12px", borderRadius: 10, font: "17px system-ui" }}
		/>
	);
}
