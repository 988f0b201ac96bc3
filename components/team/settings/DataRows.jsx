/** The ways to bring records in, and to take them out. */
import { t } from "@awning/core/language/messages.js";
import { RowSection } from "../../ui/index.js";
import LinkRow from "./LinkRow.jsx";

export default function DataRows() {
	return (
		<RowSection title={t("settings.data")}>
			<LinkRow
				to="MenuScan"
				icon="scan-outline"
				title={t("screens.menuScan")}
				subtitle={t("settings.menuScanHint")}
			/>
			<LinkRow
				to="Import"
				icon="download-outline"
				title={t("screens.import")}
				subtitle={t("settings.importHint")}
			/>
			<LinkRow
				to="Export"
				icon="share-outline"
				title={t("screens.export")}
				subtitle={t("settings.exportHint")}
			/>
		</RowSection>
	);
}
