/** What the Sell tab shows until the location has something to sell. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useCan } from "../../../hooks/account/useBusiness.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { EmptyState, Screen } from "../../ui/index.js";

export default function EmptyMenu() {
	const { navigate } = useNavigation();
	const isOwner = useCan("owner");
	const products = useAll("product");
	const forOwner =
		products.length > 0
			? {
					message: t("till.empty.elsewhere"),
					action: { label: t("till.empty.openMenu"), onPress: () => navigate("Menu") },
				}
			: {
					message: t("till.empty.forOwner"),
					action: {
						label: t("till.empty.addProduct"),
						icon: "add",
						onPress: () => navigate("Product", {}),
					},
					secondaryAction: { label: t("screens.menuScan"), onPress: () => navigate("MenuScan") },
				};
	return (
		<Screen centered>
			<EmptyState
				icon="storefront-outline"
				title={t("till.empty.title")}
				message={t("till.empty.forStaff")}
				{...(isOwner && forOwner)}
			/>
		</Screen>
	);
}
