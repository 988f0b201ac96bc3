/** An order that was called off while it was being made. It stays until someone has seen that. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { cancellationOf, isForKitchen } from "@awning/core/sales/queue.js";
import { SPACE } from "../../../constants/scales.js";
import { Button, Card, Pill, Row, shieldNextRow, Text } from "../../ui/index.js";
import Dishes from "./Dishes.jsx";

function CancelledCard({ order, disabled, onSeen }) {
	const { number, customer, status, lines } = order;
	const { type, reason } = cancellationOf(order);
	const outcome = type === "void" ? t("ui.order.voided") : t("ui.order.refunded");

	function dismiss() {
		shieldNextRow();
		onSeen(order);
	}

	return (
		<View
			role="group"
			aria-label={t("queue.cancelled.spoken", { number, outcome })}
			style={styles.row}
		>
			<Card tone="error" padding="md">
				<Row wrap justify="between">
					<Text variant="heading">{number}</Text>
					<Pill label={outcome} tone="error" icon="ban" />
				</Row>
				<View>
					{customer ? <Text variant="strong">{customer}</Text> : null}
					<Text variant="strong">
						{status === "ready" ? t("queue.cancelled.keepBack") : t("queue.cancelled.stop")}
					</Text>
					<Text lines={3}>{reason}</Text>
				</View>
				<Dishes lines={lines.filter(isForKitchen)} />
				<Button
					variant="secondary"
					label={t("queue.cancelled.seen")}
					icon="eye-outline"
					disabled={disabled}
					onPress={dismiss}
				/>
			</Card>
		</View>
	);
}

export default memo(CancelledCard);

const styles = StyleSheet.create({ row: { marginBottom: SPACE.sm } });
