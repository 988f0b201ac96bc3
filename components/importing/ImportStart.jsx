/** The import's first step: what can come in, a template for each, and the file chooser. */
import { useState } from "react";
import { TEMPLATES } from "@awning/core/importing/csv/templates.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { useServices } from "../../hooks/data/useServices.js";
import ConnectionNotice from "../notices/ConnectionNotice.jsx";
import { Button, ListRow, Notice, RowGroup, Screen, StepDots, Text } from "../ui/index.js";
import RemoveSalesSheet from "./RemoveSalesSheet.jsx";

export default function ImportStart({ flow: { problem, chooseFile } }) {
	const { sharing } = useServices();
	const [isRemoving, setIsRemoving] = useState(false);
	const [share] = useAction(({ fileName, text }) =>
		sharing.shareFile({ name: fileName, text, mimeType: "text/csv" }),
	);
	const template = (kind) => (
		<Button
			variant="ghost"
			icon="share-outline"
			label={`Share the ${kind} template`}
			onPress={() => share(TEMPLATES[kind])}
		/>
	);
	const footer = (
		<>
			<Text variant="caption" tone="secondary" align="center">
				You see a preview before anything is saved.
			</Text>
			<Button icon="document-text-outline" label="Choose a CSV file" onPress={chooseFile} />
		</>
	);
	return (
		<Screen footer={footer}>
			<StepDots count={3} step={1} />
			{problem ? (
				<Notice tone="error" title="That file can't be imported" message={problem} />
			) : null}
			<ConnectionNotice to="save an import" />
			<RowGroup>
				<ListRow
					icon="restaurant-outline"
					title="Menu items"
					subtitle="Name, price and category. Exports from Loyverse and Square work as they are, variants included."
				/>
				{template("items")}
			</RowGroup>
			<RowGroup>
				<ListRow
					icon="stats-chart-outline"
					title="Past sales"
					subtitle="Date, product, qty and total. They feed your reports and event plans, and leave stock and cash alone."
				/>
				{template("sales")}
			</RowGroup>
			<RowGroup>
				<ListRow
					icon="arrow-undo-outline"
					tone="neutral"
					title="Remove imported sales"
					subtitle="If the wrong file went in"
					onPress={() => setIsRemoving(true)}
				/>
			</RowGroup>
			{isRemoving ? <RemoveSalesSheet onClose={() => setIsRemoving(false)} /> : null}
		</Screen>
	);
}
