/** One of the colours that a category's tiles can take. */
import { StyleSheet } from "react-native";
import { CATEGORY_COLOURS } from "@awning/core/catalogue/menuLayout.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { useTheme } from "../../hooks/theme/useTheme.js";
import { FieldFrame, Row, Text, Touchable } from "../ui/index.js";

export default function ColourField({ label, value, onChange }) {
	const styles = useStyles(createStyles);
	const { categoryTints } = useTheme();
	return (
		<FieldFrame label={label}>
			<Row wrap role="radiogroup" aria-label={label}>
				{Object.entries(CATEGORY_COLOURS).map(([colour, name]) => (
					<Touchable
						key={colour}
						role="radio"
						label={name}
						aria-checked={colour === value}
						onPress={() => onChange(colour)}
						style={[
							styles.swatch,
							{ backgroundColor: categoryTints[colour] },
							colour === value && styles.chosen,
						]}
					>
						<Text variant="label" align="center" fit>
							{name}
						</Text>
					</Touchable>
				))}
			</Row>
		</FieldFrame>
	);
}

const createStyles = ({ colors, radius, size }) =>
	StyleSheet.create({
		swatch: {
			flexGrow: 1,
			flexBasis: "21%",
			minHeight: size.control,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: radius.md,
			borderWidth: 3,
			borderColor: "transparent",
		},
		chosen: { borderColor: colors.accentFill },
	});
