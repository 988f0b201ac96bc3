/** Where the user is in a short flow; `step` counts from 1. */
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Row from "../layout/Row.jsx";

export default function StepDots({ count, step }) {
	const styles = useStyles(createStyles);
	return (
		<Row accessible role="img" aria-label={t("ui.step", { step, count })} justify="center">
			{Array.from({ length: count }, (_, index) => (
				<View
					key={index}
					style={[styles.dot, index < step && styles.reached, index === step - 1 && styles.current]}
				/>
			))}
		</Row>
	);
}

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
		reached: { backgroundColor: colors.accentFill },
		current: { width: 24 },
	});
