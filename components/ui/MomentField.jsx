// What the date and time fields share: text in a fixed pattern, chosen in the phone's picker.
import { format } from "date-fns/format";
import { useState } from "react";
import { useServices } from "../../hooks/useServices.js";
import FieldButton from "./FieldButton.jsx";

export default function MomentField({
	mode,
	pattern,
	moment,
	earliest,
	latest,
	label,
	onChange,
	clearable,
	...field
}) {
	const { DatePicker } = useServices();
	const [opensAt, setOpensAt] = useState(null);

	function open() {
		const start = moment ?? new Date();
		setOpensAt(new Date(Math.min(Math.max(start, earliest ?? -Infinity), latest ?? Infinity)));
	}

	function pick(date) {
		setOpensAt(null);
		onChange(format(date, pattern));
	}

	return (
		<FieldButton
			{...field}
			label={label}
			onPress={open}
			onClear={clearable ? () => onChange(null) : undefined}
		>
			{opensAt ? (
				<DatePicker
					mode={mode}
					label={label}
					value={opensAt}
					minimumDate={earliest}
					maximumDate={latest}
					onPick={pick}
					onClose={() => setOpensAt(null)}
				/>
			) : null}
		</FieldButton>
	);
}
