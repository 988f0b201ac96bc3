/** A figure that is read out to the customer, in a tinted and outlined box. */
import { StyleSheet } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import { Card, Row, Text } from "../../ui/index.js";
import { useAnnouncement } from "../../ui/text/useAnnouncement.js";

export default function AmountBox({ label, value, tone }) {
	const spoken = `${label} ${value}`;
	useAnnouncement(spoken);
	return (
		<Card accessible role="status" aria-label={spoken} tone={tone} padding="sm">
			<Row gap="md" style={styles.row}>
				<Text variant="overline" tone={tone} style={styles.label}>
					{label}
				</Text>
				<Text variant="hero" tone={tone} align="right" fit grow>
					{value}
				</Text>
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACE.sm },
	label: { flexShrink: 0 },
});
