/** Under an unpaid order's card, so that it can be paid for as it is handed over. */
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../../constants/scales.js";
import { useMoneyLocks } from "../../../hooks/sales/useMoneyLocks.js";
import { Button } from "../../ui/index.js";

export default function CollectButton({ order, onCollect }) {
	const { lockedReason } = useMoneyLocks("order", order);
	if (lockedReason) return null;
	return (
		<View style={styles.underCard}>
			<Button
				variant="secondary"
				icon="cash-outline"
				label={t("queue.takePayment", { number: order.number })}
				onPress={() => onCollect(order.id)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ underCard: { marginVertical: SPACE.xs } });
