/** The import's first step: what can come in, a template for each, and the file chooser. */
import { useState } from "react";
import { templateOf } from "@awning/core/importing/csv/templates.js";
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { useServices } from "../../hooks/data/useServices.js";
import ConnectionNotice from "../notices/ConnectionNotice.jsx";
import {
	Button,
	IconButton,
	ListRow,
	Notice,
	Row,
	RowGroup,
	RowSection,
	Screen,
	StepDots,
	Text,
} from "../ui/index.js";
import { IMPORT_KINDS } from "./kinds.js";
import PasteSheet from "./PasteSheet.jsx";
import RemoveSalesSheet from "./RemoveSalesSheet.jsx";

export default function ImportStart({ flow }) {
	const { sharing } = useServices();
	const [sheet, setSheet] = useState(null);
	const [share] = useAction((kind) =>
		sharing.shareFile({ ...templateOf(kind), mimeType: "text/csv" }),
	);
	const footer = (
		<>
			<Text variant="caption" tone="secondary" align="center">
				{t("importing.start.formats")}
			</Text>
			<Row wrap>
				<Button
					grow
					variant="secondary"
					label={t("importing.paste.title")}
					onPress={() => setSheet("paste")}
				/>
				<Button grow label={t("importing.start.chooseFile")} onPress={flow.chooseFile} />
			</Row>
		</>
	);
	return (
		<Screen footer={footer}>
			<StepDots count={3} step={1} />
			{flow.problem ? (
				<Notice tone="error" title={t("importing.start.failed")} message={flow.problem} />
			) : null}
			<ConnectionNotice message={t("importing.start.offline")} />
			<RowSection title={t("importing.start.kinds")}>
				{Object.entries(IMPORT_KINDS).map(([kind, { icon, title, columns }]) => (
					<ListRow
						key={kind}
						icon={icon}
						title={title}
						subtitle={columns}
						trailing={
							<IconButton
								icon="share-outline"
								label={t("importing.start.shareTemplate", { kind })}
								onPress={() => share(kind)}
							/>
						}
					/>
				))}
			</RowSection>
			<RowGroup>
				<ListRow
					icon="arrow-undo-outline"
					tone="neutral"
					title={t("importing.remove.title")}
					subtitle={t("importing.remove.subtitle")}
					onPress={() => setSheet("remove")}
				/>
			</RowGroup>
			{sheet === "paste" ? <PasteSheet flow={flow} onClose={() => setSheet(null)} /> : null}
			{sheet === "remove" ? <RemoveSalesSheet onClose={() => setSheet(null)} /> : null}
		</Screen>
	);
}
