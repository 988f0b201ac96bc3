/** The number to call out and the change to hand back, large enough to read at arm's length. */
import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { isPositive, sum } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { debtOn } from "@awning/core/sales/balance.js";
import { orderLink } from "@awning/core/sales/nowServing.js";
import { isAtSale, methodNames, moneyOf, paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSynced } from "../../../hooks/data/useRecords.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { useIsCramped } from "../../../hooks/theme/useIsCramped.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Row, shieldTap, Text, Touchable } from "../../ui/index.js";
import { useAnnouncement } from "../../ui/text/useAnnouncement.js";
import LastSaleActions from "./LastSaleActions.jsx";
import OrderCode from "./OrderCode.jsx";

/** Beside a QR code it `isNarrow`, and has the change under the number. */
function Figures({ sale, isNarrow }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const money = (amount) => format.money(amount, sale.currency);
	const payments = paymentsOf(sale);
	const paid = isPositive(debtOn(sale))
		? t("till.lastSale.unpaid", { amount: money(debtOn(sale)) })
		: t("till.lastSale.paid", {
				amount: money(sum(payments.map(moneyOf))),
				methods: methodNames(payments),
			});
	const tookCash = payments.some((payment) => payment.kind === "cash" && isAtSale(payment));
	const change = tookCash ? money(sale.change) : null;
	const changeTone = isPositive(sale.change) ? "success" : "secondary";
	const spoken = [
		t("orders.numbered", { number: sale.number }),
		paid,
		change && t("till.lastSale.change", { change }),
	]
		.filter(Boolean)
		.join(". ");
	useAnnouncement(spoken);
	const changeLabel = change ? (
		<Text variant="overline" tone={changeTone} fit={isNarrow}>
			{t("payment.change")}
		</Text>
	) : null;
	if (isNarrow) {
		const showsChange = change && !isPositive(debtOn(sale));
		return (
			<View accessible role="status" aria-label={spoken} style={styles.narrowFigures}>
				<Text variant={showsChange ? "amount" : "hero"} fit>
					{sale.number}
				</Text>
				{showsChange ? changeLabel : null}
				{showsChange ? (
					<Text variant="amount" tone={changeTone} fit>
						{change}
					</Text>
				) : (
					<Text variant="label">{paid}</Text>
				)}
			</View>
		);
	}
	return (
		<View accessible role="status" aria-label={spoken} style={styles.figures}>
			<Row wrap gap="none" justify="end" style={styles.captions}>
				<Text variant="label" style={styles.paid}>
					{paid}
				</Text>
				{changeLabel}
			</Row>
			<Row gap="md">
				<Text variant="hero" style={styles.number}>
					{sale.number}
				</Text>
				{change ? (
					<Text variant="hero" tone={changeTone} align="right" fit grow>
						{change}
					</Text>
				) : null}
			</Row>
		</View>
	);
}

export default function LastSale({ sale, style }) {
	const navigation = useNavigation();
	const styles = useStyles(createStyles);
	// It takes the place of the button that was just tapped.
	useLayoutEffect(() => {
		shieldTap();
	}, []);
	// A sale that was backdated far enough isn't on the phone, which then has only its figures.
	const isWhole = Boolean(sale.lines);
	const { apiUrl } = useServices();
	const link = useSynced(({ records }) => (isWhole ? orderLink(records, sale, apiUrl) : null));
	const isStacked = useIsCramped() && Boolean(link);
	return (
		<View style={[styles.box, isStacked && styles.stacked, style]}>
			{link ? <OrderCode key={link} number={sale.number} link={link} /> : null}
			<View style={styles.order}>
				<Touchable
					label={t("till.lastSale.open", { number: sale.number })}
					onPress={() => navigation.navigate("Order", { orderId: sale.id })}
					style={StyleSheet.absoluteFill}
					pressedStyle={styles.pressed}
				/>
				<Figures sale={sale} isNarrow={Boolean(link)} />
			</View>
			{isWhole ? <LastSaleActions order={sale} isBelow={isStacked} /> : null}
		</View>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		box: {
			flexDirection: "row",
			overflow: "hidden",
			borderRadius: radius.lg,
			backgroundColor: colors.successTint,
		},
		stacked: { flexWrap: "wrap", alignContent: "stretch" },
		order: { flex: 1, justifyContent: "center" },
		pressed: { backgroundColor: colors.hairline },
		figures: {
			gap: 2,
			paddingHorizontal: space.md,
			paddingVertical: space.sm,
			pointerEvents: "none",
		},
		narrowFigures: { paddingHorizontal: space.md, pointerEvents: "none" },
		captions: { columnGap: space.xs },
		paid: { flexGrow: 1 },
		number: { flexShrink: 0 },
	});
