/** A product in a plan, with its forecast and the quantity that the owner may set instead. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { compare, multiply, round, roundUp } from "@awning/core/base/decimal.js";
import { sellOutDays } from "@awning/core/events/sellOuts.js";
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
		soldOut.length > 0 && `It sold out on ${listDates(soldOut.reverse())}, so it may sell more.`,
		product.weightUnit && "It is sold by weight, so this counts sales of its usual weight.",
		product.asksPrice && "Its price is asked, so this counts how many, whatever each sells for.",
		isSuggested && suggestion.isNew && "It is new, so it is judged from its first sale.",
		extra > 0 && "It doesn't keep, but its margin is worth a few spare.",
		extra < 0 && "It doesn't keep, and its margin is too thin for spares.",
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
			? `Expect ${format.number(round(expected))}`
			: `Estimate ${format.number(round(estimate, 1))}`;
	const facts = [
		estimate === "0" && high === 0 ? "No sales to go by" : figure,
		high > 0 && `Likely ${format.number(low)}–${format.number(high)}`,
		left !== qty && `${format.number(left)} to go`,
		props.weight &&
			`About ${format.qty(round(multiply(props.weight, qty || 0), 2), product.weightUnit)} in all`,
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
						No recipe yet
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
