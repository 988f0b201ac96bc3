/** The frame of a preview: a summary, the rows that go in or those skipped, and the Import button. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import ConnectionNotice from "../notices/ConnectionNotice.jsx";
import { EmptyState, List, ListRow, Screen, Segments, Stack } from "../ui/index.js";
import ColumnsButton from "./ColumnsButton.jsx";
import IgnoredColumns from "./IgnoredColumns.jsx";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const renderSkipped = ({ item: { line, reason } }) => (
	<ListRow title={t("importing.preview.line", { line })} subtitle={reason} />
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
		{ value: "skipped", label: t("importing.preview.skipped", { count: skipped.length }) },
	];
	const header = (
		<Stack gap="md">
			<StepHeading file={file} title={t("importing.preview.title")} message={message} />
			<ConnectionNotice message={t("importing.preview.offline")} />
			{children}
			<IgnoredColumns names={flow.ignored} />
			<ColumnsButton flow={flow} />
			{skipped.length > 0 ? (
				<Segments
					label={t("importing.preview.rows")}
					options={tabs}
					value={tab}
					onChange={setTab}
				/>
			) : null}
		</Stack>
	);
	const next = data.length > 0 ? action : { label: t("importing.preview.nothing"), disabled: true };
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
						title={t("importing.preview.emptyTitle")}
						message={t("importing.preview.emptyMessage")}
					/>
				}
			/>
		</Screen>
	);
}
