/** Brings in menu items or past sales from a CSV file, one step at a time. */
import { useImport } from "../../../hooks/importing/useImport.js";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard.js";
import ColumnsQuestion from "../../importing/ColumnsQuestion.jsx";
import FormatQuestion from "../../importing/FormatQuestion.jsx";
import ImportDone from "../../importing/ImportDone.jsx";
import ImportStart from "../../importing/ImportStart.jsx";
import ItemsPreview from "../../importing/ItemsPreview.jsx";
import MatchProducts from "../../importing/MatchProducts.jsx";
import SalesPreview from "../../importing/SalesPreview.jsx";
import { Card, ProgressBar, Screen, Text } from "../../ui/index.js";

export default function ImportScreen() {
	const flow = useImport();
	const { stage, kind, question } = flow;
	useLeaveGuard(flow.hasAnswers);

	if (flow.isReading) {
		return (
			<Screen centered>
				<Card gap="md">
					<Text variant="strong">Reading your file…</Text>
					<ProgressBar label="Reading your file" value={flow.progress} />
				</Card>
			</Screen>
		);
	}
	if (stage === "start") return <ImportStart flow={flow} />;
	if (stage === "match") return <MatchProducts flow={flow} />;
	if (stage === "done") return <ImportDone flow={flow} />;
	if (question?.key === "columns") return <ColumnsQuestion key={kind} flow={flow} />;
	if (question) return <FormatQuestion key={question.key} flow={flow} />;
	return kind === "items" ? <ItemsPreview flow={flow} /> : <SalesPreview flow={flow} />;
}
