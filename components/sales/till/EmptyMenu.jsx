/** What the Sell tab shows until the location has something to sell. */
import { useNavigation } from "@react-navigation/native";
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
					message: "Your products are archived, or offered only at other locations.",
					action: { label: "Open the menu", onPress: () => navigate("Menu") },
				}
			: {
					message: "Add what you sell, or photograph your printed menu and let Awning read it.",
					action: { label: "Add a product", icon: "add", onPress: () => navigate("Product", {}) },
					secondaryAction: { label: "Scan a menu", onPress: () => navigate("MenuScan") },
				};
	return (
		<Screen centered>
			<EmptyState
				icon="storefront-outline"
				title="Nothing to sell here yet"
				message="Products show here as soon as the owner adds them to this location."
				{...(isOwner && forOwner)}
			/>
		</Screen>
	);
}
