/** The product editor's Save button, beside the cost and margin as they stand. */
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { draftMargins } from "@awning/core/productForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords } from "../../hooks/useRecords.js";
import { Button, Row, Stack, Text } from "../ui/index.js";
import { marginWords } from "./marginWords.js";

export default function ProductFooter({ form: { control, submit, busy } }) {
	const [records, format] = [useRecords("recipe", "item"), useFormat()];
	const typed = useWatch({ control });
	const { cost, margin, tone } = marginWords(draftMargins(records, typed), format);
	return (
		<Row gap="md">
			<Stack gap="none" grow>
				{margin ? (
					<Text variant="strong" tone={tone} fit>
						{margin}
					</Text>
				) : null}
				<Text variant="caption" tone="secondary" lines={2}>
					{cost}
				</Text>
			</Stack>
			<Button label="Save" busy={busy} onPress={submit} style={styles.save} />
		</Row>
	);
}

const styles = StyleSheet.create({ save: { minWidth: "36%" } });
