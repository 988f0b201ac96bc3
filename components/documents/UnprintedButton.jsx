/** Stays in the header while something has failed to print, and leads to it. */
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SIZE } from "../../constants/scales.js";
import usePrintStore from "../../src/stores/usePrintStore.js";
import { Pill, Touchable } from "../ui/index.js";

export default function UnprintedButton() {
	const navigation = useNavigation();
	const count = usePrintStore(({ jobs }) => jobs.filter((job) => job.failure).length);
	if (count === 0) return null;
	return (
		<Touchable
			label={t("documents.jobs.failedCount", { count })}
			onPress={() => navigation.navigate("Printer")}
			style={styles.button}
		>
			<Pill label={String(count)} tone="error" icon="print" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { minWidth: SIZE.target, minHeight: SIZE.selling, justifyContent: "center" },
});
