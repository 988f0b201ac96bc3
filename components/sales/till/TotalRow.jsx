/** The cart's `total`, with children beside it. Any that would squeeze it move to a line above. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Row } from "../../ui/index.js";

export default function TotalRow({ total, style, children }) {
	const styles = useStyles(createStyles);
	return (
		<Row justify="end" style={[styles.row, style]}>
			<View style={styles.total}>{total}</View>
			{children}
		</Row>
	);
}

const createStyles = ({ textScale }) =>
	StyleSheet.create({
		row: { flexWrap: "wrap-reverse" },
		total: { flexGrow: 1, flexBasis: 124 * textScale },
	});
