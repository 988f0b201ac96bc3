/** The four plans' limits at a glance, with the current plan's row marked. */
import { StyleSheet, View } from "react-native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { FREE_HISTORY_DAYS, hasFeature, PLANS } from "@awning/core/team/plans.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Card, Text } from "../../ui/index.js";

const COLUMNS = translated([
	{ heading: phrase("screens.plan"), flex: 17, align: "left", cellOf: (plan) => plan.name },
	{
		heading: phrase("common.locations"),
		flex: 11,
		align: "center",
		cellOf: (plan) => plan.locations,
	},
	{ heading: phrase("common.staff"), flex: 10, align: "center", cellOf: (plan) => plan.staff },
	{
		heading: phrase("team.plan.history"),
		flex: 13,
		align: "right",
		cellOf: ({ id }) =>
			hasFeature({ plan: id }, "fullHistory")
				? t("team.plan.allHistory")
				: t("common.dayCount", { count: FREE_HISTORY_DAYS }),
	},
]);

export default function PlanTable({ current }) {
	const styles = useStyles(createStyles);
	return (
		<Card padding="sm" gap="xs">
			<View style={styles.top}>
				<Text variant="overline" tone="secondary">
					{t("team.plan.yours")}
				</Text>
				<Text variant="heading">{current.name}</Text>
			</View>
			<View role="table" aria-label={t("team.plan.limits")}>
				<View role="row" style={styles.row}>
					{COLUMNS.map(({ heading, flex, align }) => (
						<View key={heading} role="columnheader" style={{ flex }}>
							<Text
								variant="tiny"
								tone="secondary"
								align={align}
								fit
								style={align === "center" && styles.apart}
							>
								{heading}
							</Text>
						</View>
					))}
				</View>
				{PLANS.map((plan) => (
					<View key={plan.id} role="row" style={[styles.row, plan === current && styles.current]}>
						{COLUMNS.map(({ heading, flex, align, cellOf }) => (
							<Text
								key={heading}
								role="cell"
								variant="strong"
								tone={plan === current ? "accent" : "text"}
								align={align}
								style={{ flex }}
							>
								{cellOf(plan)}
							</Text>
						))}
					</View>
				))}
			</View>
		</Card>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		top: { paddingHorizontal: space.sm, paddingTop: space.sm },
		row: { flexDirection: "row", alignItems: "center", padding: space.sm, borderRadius: radius.md },
		apart: { paddingHorizontal: 2 },
		current: { backgroundColor: colors.accentTint },
	});
