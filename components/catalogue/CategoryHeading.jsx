/** A category's heading in the menu's list, with a button to rename or colour it. */
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/scales.js";
import { IconButton, Row, Text } from "../ui/index.js";

export default function CategoryHeading({ category, onRename }) {
	return (
		<Row style={styles.row}>
			<Text role="heading" aria-level={2} variant="overline" tone="secondary" lines={2} grow>
				{category || "No category"}
			</Text>
			<IconButton
				icon="create-outline"
				label={category ? `Rename ${category}` : "Name this category"}
				onPress={() => onRename(category)}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ row: { marginBottom: -SPACE.sm } });
