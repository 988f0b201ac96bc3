/** What an import saved, and where to go next. */
import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/data/useFormat.js";
import Finished from "./Finished.jsx";
import { countOutcomes, IMPORT_KINDS } from "./kinds.js";
import { counted } from "./wording.js";

export default function ImportDone({ flow }) {
	const { kind, file, preview, skipped, startOver, chooseSheet } = flow;
	const navigation = useNavigation();
	const format = useFormat();
	const title = IMPORT_KINDS[kind].done;
	const again =
		file.sheets?.length > 1
			? { label: "Import another sheet", onPress: chooseSheet }
			: { label: "Import another file", onPress: startOver };
	const ending = skipped.length > 0 ? `, ${counted(format, skipped.length, "row")} skipped.` : ".";
	if (kind === "sales") {
		return (
			<Finished
				title={title}
				message={`${format.money(preview.total)} over ${counted(format, preview.days.length, "day")}${ending}`}
				action={{ label: "See insights", onPress: () => navigation.replace("Insights") }}
				secondaryAction={again}
			/>
		);
	}
	const { added, updated } = countOutcomes(preview.matches);
	const message = `${format.number(added)} added, ${format.number(updated)} updated${ending}`;
	return <Finished title={title} message={message} secondaryAction={again} />;
}
