/** A field that opens a searchable list. */
import { useState } from "react";
import FieldButton from "./FieldButton.jsx";
import PickSheet from "../overlays/PickSheet.jsx";

export default function PickField({
	label,
	options,
	value,
	onChange,
	onCreate,
	emptyTitle,
	clearable,
	...field
}) {
	const [picking, setPicking] = useState(false);
	return (
		<FieldButton
			{...field}
			label={label}
			text={options.find((option) => option.value === value)?.label}
			onPress={() => setPicking(true)}
			onClear={clearable ? () => onChange(null) : undefined}
		>
			{picking ? (
				<PickSheet
					title={label}
					options={options}
					value={value}
					emptyTitle={emptyTitle}
					onPick={onChange}
					onCreate={onCreate}
					onClose={() => setPicking(false)}
				/>
			) : null}
		</FieldButton>
	);
}
