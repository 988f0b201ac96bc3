/** A phone's queue: every open order in one list, or one stage at a time. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { STAGES } from "@awning/core/sales/queue.js";
import { STATUS_LOOKS } from "../../../constants/orderLooks.js";
import { SPACE } from "../../../constants/scales.js";
import { EmptyState, Segments, Text } from "../../ui/index.js";
import { EMPTY_STAGES } from "./wording.js";
import OrderCards from "./OrderCards.jsx";

const NOBODY_WAITING = translated({
	icon: "receipt-outline",
	title: phrase("queue.empty.nobody"),
	message: phrase("queue.empty.nobodyHint"),
});

function emptyStage(status) {
	return {
		...STATUS_LOOKS[status],
		title: t("queue.empty.title", { status }),
		message: EMPTY_STAGES[status],
	};
}

export default function QueueSwitcher({ all, columns, openCount, ...cards }) {
	const [stage, setStage] = useState(null);
	const stages = STAGES.map((value) => ({
		value,
		label: ORDER_STATUSES[value].name,
		count: columns[value].length,
	}));
	return (
		<>
			<View style={styles.switcher}>
				<Segments
					label={t("queue.stage")}
					options={[{ value: null, label: t("sales.all"), count: openCount }, ...stages]}
					value={stage}
					onChange={setStage}
				/>
			</View>
			<OrderCards
				key={stage}
				{...cards}
				padded
				staysPut={!stage}
				orders={stage ? columns[stage] : all}
				empty={<EmptyState {...(stage ? emptyStage(stage) : NOBODY_WAITING)} />}
				footer={
					<Text variant="caption" tone="muted" align="center" style={styles.hint}>
						{t("queue.gestures")}
					</Text>
				}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	switcher: { paddingHorizontal: SPACE.lg },
	hint: { padding: SPACE.sm },
});
