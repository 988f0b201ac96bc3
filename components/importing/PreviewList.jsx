/** The frame of a preview: a summary, the rows that go in or those skipped, and the Import button. */
import { useState } from "react";
import ConnectionNotice from "../notices/ConnectionNotice.jsx";
import { EmptyState, List, ListRow, Screen, Segments, Stack } from "../ui/index.js";
import ColumnsButton from "./ColumnsButton.jsx";
import IgnoredColumns from "./IgnoredColumns.jsx";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const renderSkipped = ({ item: { line, reason } }) => (
	<ListRow title={`Line ${line}`} subtitle={reason} />
);

/** `listName` names `data`, and `action` takes `Button`'s props. Children are the summary. */
export default function PreviewList({
	flow,
	message,
	listName,
	data,
	renderItem,
	action,
	children,
}) {
	const { file, skipped } = flow;
	const [tab, setTab] = useState(data.length === 0 && skipped.length > 0 ? "skipped" : "rows");
	const tabs = [
		{ value: "rows", label: `${listName} (${data.length})` },
		{ value: "skipped", label: `Skipped (${skipped.length})` },
	];
	const header = (
		<Stack gap="md">
			<StepHeading file={file} title="Check, then import" message={message} />
			<ConnectionNotice to="save this import" />
			{children}
			<IgnoredColumns names={flow.ignored} />
			<ColumnsButton flow={flow} />
			{skipped.length > 0 ? (
				<Segments label="Rows" options={tabs} value={tab} onChange={setTab} />
			) : null}
		</Stack>
	);
	const next = data.length > 0 ? action : { label: "Nothing to import", disabled: true };
	return (
		<Screen scroll={false} footer={<StepButtons flow={flow} onPress={flow.save} {...next} />}>
			<List
				grouped
				data={tab === "rows" ? data : skipped}
				renderItem={tab === "rows" ? renderItem : renderSkipped}
				keyExtractor={(_row, index) => `${tab} ${index}`}
				header={header}
				empty={
					<EmptyState
						title="No rows are left"
						message="Go back a step, or mend the file and choose it again."
					/>
				}
			/>
		</Screen>
	);
}
