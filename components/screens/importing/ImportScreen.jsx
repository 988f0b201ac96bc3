/** Brings in menu items, ingredients, recipes or past sales from a spreadsheet, one step at a time. */
import { t } from "@awning/core/language/messages.js";
import { useImport } from "../../../hooks/importing/useImport.js";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard.js";
import CataloguePreview from "../../importing/CataloguePreview.jsx";
import ChoiceQuestion from "../../importing/ChoiceQuestion.jsx";
import ColumnsQuestion from "../../importing/ColumnsQuestion.jsx";
import DayQuestion from "../../importing/DayQuestion.jsx";
import ImportDone from "../../importing/ImportDone.jsx";
import ImportStart from "../../importing/ImportStart.jsx";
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
					<Text variant="strong">{t("importing.start.reading")}</Text>
					<ProgressBar label={t("importing.start.readingProgress")} value={flow.progress} />
				</Card>
			</Screen>
		);
	}
	if (stage === "start") return <ImportStart flow={flow} />;
	if (stage === "match") return <MatchProducts flow={flow} />;
	if (stage === "done") return <ImportDone flow={flow} />;
	if (question?.key === "columns") return <ColumnsQuestion key={kind} flow={flow} />;
	if (question?.key === "day") return <DayQuestion flow={flow} />;
	if (question) return <ChoiceQuestion key={question.key} flow={flow} />;
	return kind === "sales" ? <SalesPreview flow={flow} /> : <CataloguePreview flow={flow} />;
}
