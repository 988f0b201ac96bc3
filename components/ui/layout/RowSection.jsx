/** A heading over a group of rows. */
import RowGroup from "./RowGroup.jsx";
import SectionLabel from "../text/SectionLabel.jsx";
import Stack from "./Stack.jsx";

export default function RowSection({ title, children }) {
	return (
		<Stack gap="sm">
			<SectionLabel>{title}</SectionLabel>
			<RowGroup>{children}</RowGroup>
		</Stack>
	);
}
