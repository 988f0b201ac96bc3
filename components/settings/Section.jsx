/** A heading over a group of rows. */
import { RowGroup, SectionLabel, Stack } from "../ui/index.js";

export default function Section({ title, children }) {
	return (
		<Stack gap="sm">
			<SectionLabel>{title}</SectionLabel>
			<RowGroup>{children}</RowGroup>
		</Stack>
	);
}
