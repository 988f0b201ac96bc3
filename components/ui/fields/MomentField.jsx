/** What the date and time fields share: text in a fixed pattern, chosen in the phone's picker. */
import { format } from "date-fns/format";
import { useState } from "react";
import { Platform } from "react-native";
import { useServices } from "../../../hooks/data/useServices.js";
import { clampDate } from "../../../utils/clampDate.js";
import FieldButton from "./FieldButton.jsx";
import Sheet from "../overlays/Sheet.jsx";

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

	const close = () => setOpensAt(null);

	const picker = opensAt && (
		<DatePicker
			mode={mode}
			label={label}
			value={opensAt}
			minimumDate={earliest}
			maximumDate={latest}
			onPick={(date) => onChange(format(date, pattern))}
			onClose={close}
		/>
	);

	return (
		<FieldButton
			{...field}
			fit
			label={label}
			onPress={() => setOpensAt(clampDate(moment ?? new Date(), earliest, latest))}
			onClear={clearable ? () => onChange(null) : undefined}
		>
			{/* The wheels on iOS are wider than a field that shares its row. */}
			{picker && Platform.OS === "ios" ? (
				<Sheet title={label} onClose={close}>
					{picker}
				</Sheet>
			) : (
				picker
			)}
		</FieldButton>
	);
}
