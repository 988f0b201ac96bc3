/** What an import saved, and where to go next. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import Finished from "./Finished.jsx";
import { countOutcomes, IMPORT_KINDS } from "./kinds.js";

export default function ImportDone({ flow }) {
	const { kind, file, preview, skipped, startOver, chooseSheet } = flow;
	const navigation = useNavigation();
	const format = useFormat();
	const title = IMPORT_KINDS[kind].done;
	const again =
		file.sheets?.length > 1
			? { label: t("importing.done.anotherSheet"), onPress: chooseSheet }
			: { label: t("importing.done.anotherFile"), onPress: startOver };
	if (kind === "sales") {
		return (
			<Finished
				title={title}
				message={t("importing.done.salesSummary", {
					total: format.money(preview.total),
					days: preview.days.length,
					skipped: skipped.length,
				})}
				action={{
					label: t("importing.done.seeInsights"),
					onPress: () => navigation.replace("Insights"),
				}}
				secondaryAction={again}
			/>
		);
	}
	const { added, updated } = countOutcomes(preview.matches);
	const message = t("importing.done.summary", { added, updated, skipped: skipped.length });
	return <Finished title={title} message={message} secondaryAction={again} />;
}
