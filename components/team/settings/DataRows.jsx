/** The ways to bring records in, and to take them out. */
import { RowSection } from "../../ui/index.js";
import LinkRow from "./LinkRow.jsx";

export default function DataRows() {
	return (
		<RowSection title="Data">
			<LinkRow
				to="MenuScan"
				icon="scan-outline"
				title="Scan a menu"
				subtitle="Add products from a photo"
			/>
			<LinkRow
				to="Import"
				icon="download-outline"
				title="Import"
				subtitle="A menu, costs or past sales, from a file"
			/>
			<LinkRow to="Export" icon="share-outline" title="Export" subtitle="Your records, as CSV" />
		</RowSection>
	);
}
