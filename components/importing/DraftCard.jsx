/** A scanned dish: a tick box, what was read, and anything to know before saving it. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../constants/scales.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Card, Checkbox, ListRow, Pill, Text } from "../ui/index.js";
import DraftStrip from "./DraftStrip.jsx";
import { describeRow } from "./wording.js";

function noteOn({ draft, product, isSame }, format) {
	if (!isSame) {
		const { category } = product;
		return category
			? t("scan.draft.inOtherCategory", { category })
			: t("scan.draft.withNoCategory");
	}
	if (product.basePrice === draft.price) return null;
	return t("scan.draft.otherPrice", { price: format.money(product.basePrice) });
}

function DraftCard({ draft, page, product, isSame, fault, onChange, onEdit }) {
	const format = useFormat();
	const note = fault ?? (product && noteOn({ draft, product, isSame }, format));
	return (
		<Card padding="none" gap="none">
			<View style={styles.dish}>
				<Checkbox
					hideLabel
					label={t("scan.draft.save", { name: draft.name })}
					value={draft.ticked}
					onChange={(ticked) => onChange(draft.id, { ticked })}
				/>
				<ListRow
					title={draft.name}
					subtitle={describeRow(draft, format)}
					trailing={format.money(draft.price)}
					onPress={() => onEdit(draft)}
					style={styles.row}
				>
					{draft.doubtful ? (
						<Pill tone="warning" icon="eye-outline" label={t("scan.draft.doubtful")} />
					) : null}
					{product ? <Pill tone="info" label={t("scan.draft.onMenu")} /> : null}
					{note ? (
						<Text variant="caption" tone={fault ? "error" : "secondary"}>
							{note}
						</Text>
					) : null}
				</ListRow>
			</View>
			{draft.doubtful && page && draft.area ? (
				<View style={styles.print}>
					<DraftStrip page={page} draft={draft} />
				</View>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	dish: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.xs },
	row: { flex: 1, paddingLeft: SPACE.xs },
	print: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});

export default memo(DraftCard);
