/** The last step of a scan or an import. Unless told otherwise, it leads to the first sale. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { EmptyState, Screen, StepDots } from "../ui/index.js";

export default function Finished(state) {
	const navigation = useNavigation();
	const sell = {
		label: t("importing.done.startSelling"),
		icon: "storefront-outline",
		onPress: () => navigation.popTo("Tabs", { screen: "Sell" }),
	};
	return (
		<Screen>
			<StepDots count={3} step={3} />
			<EmptyState icon="checkmark" tone="success" action={sell} {...state} />
		</Screen>
	);
}
