/** A category's heading in the menu's list, with a button to rename or colour it. */
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../constants/scales.js";
import { IconButton, Row, Text } from "../ui/index.js";

export default function CategoryHeading({ category, onRename }) {
	return (
		<Row style={styles.row}>
			<Text role="heading" aria-level={2} variant="overline" tone="secondary" lines={2} grow>
				{category || t("common.noCategory")}
			</Text>
			<IconButton
				icon="create-outline"
				label={category ? t("menu.category.rename", { category }) : t("menu.category.giveName")}
				onPress={() => onRename(category)}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ row: { marginBottom: -SPACE.sm } });
