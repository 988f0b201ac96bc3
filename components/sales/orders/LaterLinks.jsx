/** The ways to Owed and Pre-orders on a locked phone, which has no More tab. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useLaterLists } from "../../../hooks/sales/useLaterLists.js";
import { Button, Row } from "../../ui/index.js";

export default function LaterLinks() {
	const { navigate } = useNavigation();
	const { hasOwed, hasPreOrders } = useLaterLists();
	const links = [
		hasOwed && { route: "Owed", label: t("screens.owed"), icon: "hourglass-outline" },
		hasPreOrders && { route: "PreOrders", label: t("common.preOrders"), icon: "calendar-outline" },
	].filter(Boolean);
	if (links.length === 0) return null;
	return (
		<Row align="stretch">
			{links.map(({ route, ...look }) => (
				<Button key={route} grow variant="secondary" {...look} onPress={() => navigate(route)} />
			))}
		</Row>
	);
}
