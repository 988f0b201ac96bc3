/** An order as the cook sees it. A tap or a swipe moves it on. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { debtOn } from "@awning/core/sales/balance.js";
import { ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { isLate, linesOwed, minutesWaited, stageBefore } from "@awning/core/sales/queue.js";
import { DEBT_LOOKS, EAT_IN_LOOK, STATUS_LOOKS } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSynced } from "../../../hooks/data/useRecords.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { listLines } from "../../../src/documents/receipt.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Card, Icon, Pill, Row, shieldNextRow, Text, toast } from "../../ui/index.js";
import CollectButton from "./CollectButton.jsx";
import Dishes from "./Dishes.jsx";
import { useCardMotion } from "../../../hooks/sales/useCardMotion.js";

function ageText(minutes) {
	if (minutes < 1) return t("queue.justNow");
	return minutes < 60
		? t("queue.minutes", { minutes })
		: t("queue.hoursAndMinutes", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

function handedOverText({ lines }) {
	const given = lines.filter((line) => line.handedOver);
	return given.length > 0 && t("queue.handedOver", { lines: listLines(given) });
}

function Destination({ status }) {
	if (!status) return <View />;
	return <Icon name={STATUS_LOOKS[status].icon} tone={STATUS_LOOKS[status].tone} size={32} />;
}

/** Unless it `staysPut`, as in a list of every stage, a card that moves gives its place to the next. */
function OrderCard({ order, disabled, staysPut, onMove, onCollect }) {
	const styles = useStyles(createStyles);
	const { tones } = useTheme();
	const minutes = useSynced(() => minutesWaited(order, now()));
	const { number, customer, note, status } = order;
	const { name, next } = ORDER_STATUSES[status];
	const { tone, icon } = STATUS_LOOKS[status];
	const lines = linesOwed(order);
	const handedOver = handedOverText(order);
	const format = useFormat();
	const unpaid =
		debtOn(order) !== "0" &&
		t("queue.unpaid", { amount: format.money(debtOn(order), order.currency) });
	const late = isLate(order, minutes);
	const back = stageBefore(status);
	const age = late ? t("queue.late", { age: ageText(minutes) }) : ageText(minutes);
	const moveTo = (target) => onMove(order, target);
	const motion = useCardMotion({ status, next, back, enabled: !disabled, onSwipe: moveTo });

	function advance() {
		if (motion.isSwiping()) return;
		if (next && !staysPut) shieldNextRow();
		if (next) moveTo(next);
		else toast(t("queue.alreadyClaimed", { number }), { tone: "info", undo: () => moveTo(back) });
	}

	const dishes = lines.flatMap((line) => [
		`${line.qty} ${line.name} ${choiceText(line, format.number)}`.trim(),
		line.note,
	]);
	const spoken = [
		t("orders.numbered", { number }),
		name,
		customer,
		age,
		unpaid,
		order.eatIn && EAT_IN_LOOK.label,
		...dishes,
		handedOver,
		note,
	].filter(Boolean);
	const backAction = back && {
		name: "back",
		label: t("queue.moveBack", { stage: ORDER_STATUSES[back].name }),
	};

	return (
		<View style={styles.row}>
			<Animated.View aria-hidden style={[styles.behind, motion.behind]}>
				<Destination status={next} />
				<Destination status={back} />
			</Animated.View>
			<GestureDetector gesture={motion.swipe} touchAction="pan-y">
				<Animated.View style={motion.card}>
					<Card
						label={spoken.join(", ")}
						accessibilityHint={
							next ? t("queue.moveHint", { stage: ORDER_STATUSES[next].name }) : undefined
						}
						accessibilityActions={back ? [backAction] : undefined}
						onAccessibilityAction={() => moveTo(back)}
						disabled={disabled}
						onPress={advance}
						pressedStyle={styles.pressed}
						padding="md"
						style={[styles.card, { borderLeftColor: tones[tone].color }]}
					>
						<Animated.View
							style={[styles.flash, { backgroundColor: tones[tone].tint }, motion.flash]}
						/>
						<View>
							<Row wrap justify="between">
								<Text variant="heading">{number}</Text>
								<Pill label={name} tone={tone} icon={icon} />
							</Row>
							<Row wrap gap="xs" style={styles.about}>
								{customer ? (
									<Text variant="strong" lines={2} style={styles.customer}>
										{customer}
									</Text>
								) : null}
								<Row gap="xs">
									{late ? <Icon name="alert-circle" size={16} tone="error" /> : null}
									<Text variant="label" tone={late ? "error" : "secondary"}>
										{age}
									</Text>
								</Row>
							</Row>
						</View>
						{unpaid ? <Pill {...DEBT_LOOKS.unpaid} label={unpaid} /> : null}
						{order.eatIn ? <Pill {...EAT_IN_LOOK} /> : null}
						<Dishes lines={lines} />
						{handedOver ? (
							<Text variant="caption" tone="secondary">
								{handedOver}
							</Text>
						) : null}
						{note ? (
							<Row align="start" style={styles.note}>
								<Icon name="chatbox-ellipses-outline" size={18} tone="accent" />
								<Text grow>{note}</Text>
							</Row>
						) : null}
					</Card>
				</Animated.View>
			</GestureDetector>
			{unpaid ? <CollectButton order={order} onCollect={onCollect} /> : null}
		</View>
	);
}

export default memo(OrderCard);

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		// A `gap` on the list instead would make it draw every card.
		row: { marginBottom: space.sm },
		card: { borderLeftWidth: 4 },
		pressed: { backgroundColor: colors.raised },
		behind: {
			position: "absolute",
			inset: 0,
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "space-between",
			paddingHorizontal: space.xl,
			borderRadius: radius.lg,
			backgroundColor: colors.neutralTint,
		},
		flash: { position: "absolute", inset: 0, pointerEvents: "none" },
		about: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
		customer: { marginRight: space.xs },
		note: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.accentTint },
	});
