/** The queue's reminder of today's pre-orders, which opens the only one or their list. */
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useDuePreOrders } from "../../../hooks/sales/usePreOrders.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { dotted } from "../../../utils/format.js";
import { Icon, Text, Touchable } from "../../ui/index.js";

export default function DuePreOrders({ locationId }) {
	const navigation = useNavigation();
	const format = useFormat();
	const styles = useStyles(createStyles);
	const due = useDuePreOrders(locationId);
	if (due.length === 0) return null;
	const [{ id, customer, pickupAt }] = due;
	const open = () =>
		due.length > 1
			? navigation.navigate("PreOrders")
			: navigation.navigate("PreOrder", { preOrderId: id });
	return (
		<Touchable onPress={open} style={styles.strip}>
			<Icon name="calendar-outline" size={18} tone="info" />
			<Text variant="label" lines={1} grow>
				{dotted([
					t("preOrders.count", { count: due.length }),
					t("preOrders.timeFor", { time: format.time(pickupAt), customer }),
				])}
			</Text>
			<Icon name="chevron-forward" size={16} tone="info" />
		</Touchable>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		strip: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.sm,
			minHeight: size.target,
			marginHorizontal: space.lg,
			paddingHorizontal: space.md,
			borderRadius: radius.md,
			backgroundColor: colors.infoTint,
		},
	});
