/** A product in a plan, with its estimate and the quantity that the owner may set instead. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { round } from "@awning/core/base/decimal.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { dotted } from "../../utils/format.js";
import { Row, Stepper, Text } from "../ui/index.js";

function PlanProductRow({ product, estimate, planned, qty, left, costed, isSet, onChange }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const facts = [
		estimate === "0" ? "No sales to go by" : `Estimate ${format.number(round(estimate, 1))}`,
		left !== qty && `${format.number(left)} to go`,
	];
	return (
		<Row wrap justify="end" style={styles.row}>
			<View style={styles.words}>
				<Text variant="strong">{product.name}</Text>
				<Text variant="caption" tone="secondary">
					{dotted(facts)}
				</Text>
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
		</Row>
	);
}

export default memo(PlanProductRow);

const createStyles = ({ space, type }) =>
	StyleSheet.create({
		row: { paddingHorizontal: space.lg, paddingVertical: space.md },
		// With large text the stepper drops to its own line, sooner than break a name mid-word.
		words: { flexGrow: 1, flexBasis: 7 * type.strong.fontSize, gap: 2 },
	});
