/** The head of an item's line in a form: its name, a caption, and the button that removes it. */
import { t } from "@awning/core/language/messages.js";
import { IconButton, Row, Stack, Text } from "../ui/index.js";

export default function ItemLineHead({ item, caption, tone, onRemove }) {
	return (
		<Row>
			<Stack gap="none" grow>
				<Text variant="strong">{item.name}</Text>
				<Text variant="caption" tone={tone}>
					{caption}
				</Text>
			</Stack>
			<IconButton
				removesRow
				icon="trash-outline"
				label={t("ui.removeNamed", { name: item.name })}
				onPress={onRemove}
			/>
		</Row>
	);
}
