/** A tablet's queue: the four stages side by side. */
import { StyleSheet } from "react-native";
import { ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { STAGES } from "@awning/core/sales/queue.js";
import { STATUS_LOOKS } from "../../../constants/orderLooks.js";
import { RADIUS, SPACE } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { Icon, Row, Stack, Text } from "../../ui/index.js";
import { EMPTY_STAGES } from "./wording.js";
import OrderCards from "./OrderCards.jsx";

export default function QueueColumns({ columns, ...card }) {
	const { tones } = useTheme();
	return (
		<Row grow align="stretch" style={styles.board}>
			{STAGES.map((status) => {
				const { name } = ORDER_STATUSES[status];
				const { tone, icon } = STATUS_LOOKS[status];
				const orders = columns[status];
				return (
					<Stack key={status} grow gap="sm" role="group" aria-label={`${orders.length} ${name}`}>
						<Row gap="xs" style={[styles.head, { backgroundColor: tones[tone].tint }]}>
							<Icon name={icon} size={18} tone={tone} />
							<Text role="heading" aria-level={2} variant="strong" tone={tone} lines={1} grow>
								{name}
							</Text>
							<Text variant="subtitle" tone={tone}>
								{orders.length}
							</Text>
						</Row>
						<OrderCards
							{...card}
							orders={orders}
							empty={
								<Text variant="caption" tone="muted" align="center" style={styles.empty}>
									{EMPTY_STAGES[status]}
								</Text>
							}
						/>
					</Stack>
				);
			})}
		</Row>
	);
}

const styles = StyleSheet.create({
	board: { paddingHorizontal: SPACE.lg },
	head: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.md },
	empty: { padding: SPACE.xl },
});
