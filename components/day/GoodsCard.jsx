/** An item with its quantity, in the list of Open or Close. */
import { StyleSheet } from "react-native";
import { QUANTITY_STEPS } from "../../constants/quantitySteps.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Card, Row, Stack, Stepper, Text } from "../ui/index.js";

/** The rest of its props go to the `Stepper`. */
export default function GoodsCard({ item, facts, onEnter, children, ...stepper }) {
	const styles = useStyles(createStyles);
	return (
		<Card role="group" aria-label={item.name} padding="md" gap="sm">
			<Row wrap justify="end">
				<Stack gap="none" style={styles.words}>
					<Text variant="strong">{item.name}</Text>
					{facts.map((fact) => (
						<Text key={fact} variant="caption" tone="secondary">
							{fact}
						</Text>
					))}
				</Stack>
				<Stepper
					step={QUANTITY_STEPS[item.unit]}
					onChange={(qty, text) => onEnter(item.id, { qty, unread: (!qty && text) || null })}
					{...stepper}
				/>
			</Row>
			{children}
		</Card>
	);
}

const createStyles = ({ textScale }) =>
	StyleSheet.create({ words: { flexGrow: 1, flexBasis: 110 * textScale } });
