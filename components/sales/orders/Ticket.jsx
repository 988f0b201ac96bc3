/** An order as a notched receipt ticket. */
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { t } from "@awning/core/language/messages.js";
import { givenBackOf, ORDER_STATUSES } from "@awning/core/sales/orders.js";
import { EAT_IN_LOOK, GIVEN_BACK_LOOKS, STATUS_LOOKS } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { dotted } from "../../../utils/format.js";
import { receiptOf } from "../../../src/documents/receipt.js";
import { LedgerRow, Pill, Row, Stack, Text } from "../../ui/index.js";
import DebtPill from "../owed/DebtPill.jsx";

const NOTCH = 22;

// Drawn as a line, since iOS can't dash one side of a border.
function Perforation() {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	return (
		<Row aria-hidden style={styles.perforation}>
			<View style={[styles.notch, { marginLeft: -NOTCH / 2 }]} />
			<Stack grow>
				<Svg width="100%" height={2}>
					<Line x2="100%" y1={1} y2={1} stroke={colors.outline} strokeDasharray="5 6" />
				</Svg>
			</Stack>
			<View style={[styles.notch, { marginRight: -NOTCH / 2 }]} />
		</Row>
	);
}

function Heading({ order }) {
	const records = useRecords("location");
	const format = useFormat();
	const givenBack = givenBackOf(order);
	const isServed = !givenBack || givenBack === "partRefunded";
	const place = records.get("location", order.locationId)?.name;
	return (
		<Stack gap="xs" align="center">
			<Text variant="brand" align="center" lines={2}>
				{records.business.name}
			</Text>
			<Text variant="caption" tone="secondary" align="center">
				{dotted([place, format.moment(order.soldAt)])}
			</Text>
			<Text variant="hero">{order.number}</Text>
			{order.customer ? (
				<Text variant="strong" align="center">
					{t("orders.forCustomer", { customer: order.customer })}
				</Text>
			) : null}
			<Row wrap justify="center">
				{isServed ? (
					<Pill label={ORDER_STATUSES[order.status].name} {...STATUS_LOOKS[order.status]} />
				) : null}
				{givenBack ? <Pill {...GIVEN_BACK_LOOKS[givenBack]} /> : null}
				<DebtPill order={order} />
				{order.preOrderId ? <Pill label={t("common.preOrder")} icon="calendar-outline" /> : null}
				{order.eatIn ? <Pill {...EAT_IN_LOOK} /> : null}
				{order.backdated ? <Pill label={t("orders.backdated")} icon="calendar-outline" /> : null}
			</Row>
		</Stack>
	);
}

function TicketLine({ label, value, details, reductions, refunded }) {
	const styles = useStyles(createStyles);
	return (
		<View accessible>
			<Row wrap gap="none" align="start" style={styles.line}>
				<Text style={styles.name}>{label}</Text>
				<Text variant="strong" style={styles.amount}>
					{value}
				</Text>
			</Row>
			{details.map((words, index) => (
				<Text key={index} variant="caption" tone="secondary">
					{words}
				</Text>
			))}
			{reductions.map((reduction, index) => (
				<Row key={index} align="start">
					<Text variant="caption" tone="success" grow>
						{dotted([reduction.label, reduction.hint])}
					</Text>
					<Text variant="label" tone="success">
						{reduction.value}
					</Text>
				</Row>
			))}
			{refunded ? (
				<Text variant="label" tone="error">
					{refunded}
				</Text>
			) : null}
		</View>
	);
}

export default function Ticket({ order }) {
	const styles = useStyles(createStyles);
	const { lines, totals, payment } = receiptOf(order, useFormat());
	return (
		<View role="group" aria-label={t("orders.receipt.title")}>
			<View style={[styles.paper, styles.top]}>
				<Heading order={order} />
			</View>
			<Perforation />
			<Stack style={styles.paper}>
				{lines.map((line, index) => (
					<TicketLine key={index} {...line} />
				))}
				{order.note ? (
					<Text variant="caption" tone="secondary">
						{t("orders.note", { note: order.note })}
					</Text>
				) : null}
			</Stack>
			<Perforation />
			<Stack gap="xs" style={[styles.paper, styles.foot]}>
				{[...totals, ...payment].map((row, index) => (
					<LedgerRow key={index} {...row} />
				))}
			</Stack>
		</View>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		paper: {
			paddingHorizontal: space.xl,
			paddingVertical: space.sm,
			borderLeftWidth: 1,
			borderRightWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		top: {
			paddingTop: space.xl,
			borderTopWidth: 1,
			borderTopLeftRadius: radius.xl,
			borderTopRightRadius: radius.xl,
		},
		foot: {
			paddingBottom: space.lg,
			borderBottomWidth: 1,
			borderBottomLeftRadius: radius.xl,
			borderBottomRightRadius: radius.xl,
		},
		perforation: { backgroundColor: colors.card, overflow: "hidden" },
		notch: {
			width: NOTCH,
			height: NOTCH,
			borderRadius: radius.pill,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.page,
		},
		line: { columnGap: space.md },
		name: { flexGrow: 1, flexBasis: "50%" },
		amount: { marginLeft: "auto" },
	});
