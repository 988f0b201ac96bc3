/** A card whose switch, a field of the form, reveals what is under it. */
import { useWatch } from "react-hook-form";
import { FormField, RowGroup, Stack, SwitchRow } from "../ui/index.js";

export default function SwitchCard({ control, name, padded = true, children, ...row }) {
	const isOn = useWatch({ control, name });
	return (
		<RowGroup>
			<FormField control={control} name={name} as={SwitchRow} {...row} />
			{isOn ? (
				<Stack gap={padded ? "lg" : "none"} padding={padded ? "lg" : "none"}>
					{children}
				</Stack>
			) : null}
		</RowGroup>
	);
}
