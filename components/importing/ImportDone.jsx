/** What an import saved, and where to go next. */
import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/data/useFormat.js";
import Finished from "./Finished.jsx";
import { counted } from "./wording.js";

export default function ImportDone({ flow: { kind, preview, skipped, startOver } }) {
	const navigation = useNavigation();
	const format = useFormat();
	const again = { label: "Import another file", onPress: startOver };
	const ending = skipped.length > 0 ? `, ${counted(format, skipped.length, "row")} skipped.` : ".";
	if (kind === "items") {
		const { added, updated, restored } = preview.counts;
		const message = `${format.number(added)} added, ${format.number(updated + restored)} updated${ending}`;
		return <Finished title="Menu imported" message={message} secondaryAction={again} />;
	}
	return (
		<Finished
			title="Sales imported"
			message={`${format.money(preview.total)} over ${counted(format, preview.days.length, "day")}${ending}`}
			action={{ label: "See insights", onPress: () => navigation.replace("Insights") }}
			secondaryAction={again}
		/>
	);
}
