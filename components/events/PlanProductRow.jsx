/** A product in a plan, with its forecast and the quantity that the owner may set instead. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { compare, multiply, round, roundUp } from "@awning/core/base/decimal.js";
import { sellOutDays } from "@awning/core/events/sellOuts.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Row, Stepper, Text } from "../ui/index.js";
import { listDates } from "./wording.js";

/** What to bear in mind about a product's figure, a sentence each. */
function useNotes({ product, suggestion, planBy, pastDays = [] }) {
	const soldOut = sellOutDays(useRecords("sellOut", "stockTotal", "level"), product, pastDays);
	const isSuggested = planBy === "suggestion";
	const extra = isSuggested ? compare(roundUp(suggestion.qty), roundUp(suggestion.expected)) : 0;
	return [
		soldOut.length > 0 && t("eventPlan.product.soldOut", { days: listDates(soldOut.reverse()) }),
		product.weightUnit && t("eventPlan.product.weighed"),
		product.asksPrice && t("eventPlan.product.asksPrice"),
		isSuggested && suggestion.isNew && t("eventPlan.product.isNew"),
		extra > 0 && t("eventPlan.product.worthSpares"),
		extra < 0 && t("eventPlan.product.noSpares"),
	].filter(Boolean);
}

function PlanProductRow(props) {
	const { product, estimate, suggestion, planBy, planned, qty, left, costed, isSet, onChange } =
		props;
	const format = useFormat();
	const styles = useStyles(createStyles);
	const notes = useNotes(props);
	const { expected, low, high } = suggestion;
	const figure =
		planBy === "suggestion"
			? t("eventPlan.product.expect", { qty: format.number(round(expected)) })
			: t("eventPlan.product.estimate", { qty: format.number(round(estimate, 1)) });
	const facts = [
		estimate === "0" && high === 0 ? t("eventPlan.product.noSales") : figure,
		high > 0 &&
			t("eventPlan.product.likely", { low: format.number(low), high: format.number(high) }),
		left !== qty && t("eventPlan.product.left", { qty: format.number(left) }),
		props.weight &&
			t("eventPlan.product.weight", {
				weight: format.qty(round(multiply(props.weight, qty || 0), 2), product.weightUnit),
			}),
	];
	return (
		<Row wrap justify="end" style={styles.row}>
			<View style={styles.words}>
				<Text variant="strong">{product.name}</Text>
				{facts.filter(Boolean).map((fact) => (
					<Text key={fact} variant="caption" tone="secondary">
						{fact}
					</Text>
				))}
				{costed ? null : (
					<Text variant="caption" tone="warning">
						{t("eventPlan.product.noRecipe")}
					</Text>
				)}
			</View>
			<Stepper
				whole
				label={product.name}
				value={qty}
				start={planned}
				edited={isSet}
				onChange={(next) => onChange(product.id, next)}
			/>
			{notes.length > 0 ? (
				<Text variant="caption" tone="muted" style={styles.notes}>
					{notes.join(" ")}
				</Text>
			) : null}
		</Row>
	);
}

export default memo(PlanProductRow);

const createStyles = ({ space, type }) =>
	StyleSheet.create({
		row: { paddingHorizontal: space.lg, paddingVertical: space.md },
		// With large text the stepper drops to its own line, sooner than break a name mid-word.
		words: { flexGrow: 1, flexBasis: 7 * type.strong.fontSize, gap: 2 },
		notes: { width: "100%" },
	});
