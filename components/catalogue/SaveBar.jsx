/** An editor's Save button, beside its cost and margin as they stand. */
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { Button, Row, Stack, Text } from "../ui/index.js";

export default function SaveBar({ form: { submit, busy }, headline, tone, caption }) {
	return (
		<Row gap="md">
			<Stack gap="none" grow>
				{headline ? (
					<Text variant="strong" tone={tone} fit>
						{headline}
					</Text>
				) : null}
				<Text variant="caption" tone="secondary" lines={2}>
					{caption}
				</Text>
			</Stack>
			<Button label={t("common.save")} busy={busy} onPress={submit} style={styles.save} />
		</Row>
	);
}

const styles = StyleSheet.create({ save: { minWidth: 120 } });
