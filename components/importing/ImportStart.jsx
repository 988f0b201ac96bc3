/** The import's first step: what can come in, a template for each, and the file chooser. */
import { useState } from "react";
import { TEMPLATES } from "@awning/core/importing/csv/templates.js";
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
	const [share] = useAction(({ fileName, text }) =>
		sharing.shareFile({ name: fileName, text, mimeType: "text/csv" }),
	);
	const footer = (
		<>
			<Text variant="caption" tone="secondary" align="center">
				CSV or Excel. You see a preview first.
			</Text>
			<Row wrap>
				<Button grow variant="secondary" label="Paste rows" onPress={() => setSheet("paste")} />
				<Button grow label="Choose a file" onPress={flow.chooseFile} />
			</Row>
		</>
	);
	return (
		<Screen footer={footer}>
			<StepDots count={3} step={1} />
			{flow.problem ? (
				<Notice tone="error" title="That file can't be imported" message={flow.problem} />
			) : null}
			<ConnectionNotice to="save an import" />
			<RowSection title="What can come in, with templates">
				{Object.entries(IMPORT_KINDS).map(([kind, { icon, title, columns }]) => (
					<ListRow
						key={kind}
						icon={icon}
						title={title}
						subtitle={columns}
						trailing={
							<IconButton
								icon="share-outline"
								label={`Share the ${kind} template`}
								onPress={() => share(TEMPLATES[kind])}
							/>
						}
					/>
				))}
			</RowSection>
			<RowGroup>
				<ListRow
					icon="arrow-undo-outline"
					tone="neutral"
					title="Remove imported sales"
					subtitle="If the wrong file went in"
					onPress={() => setSheet("remove")}
				/>
			</RowGroup>
			{sheet === "paste" ? <PasteSheet flow={flow} onClose={() => setSheet(null)} /> : null}
			{sheet === "remove" ? <RemoveSalesSheet onClose={() => setSheet(null)} /> : null}
		</Screen>
	);
}
