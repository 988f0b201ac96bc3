/** The running count of dishes to make. Its height is fixed, so it never moves the cards. */
import { Fragment, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { countOf } from "@awning/core/sales/cart.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { lineName } from "../../../src/documents/receipt.js";
import { EmptyState, Icon, List, ListRow, Sheet, Stack, Text, Touchable } from "../../ui/index.js";
import QuantityChip from "./QuantityChip.jsx";

// More than two lines can show, so the text ends in an ellipsis whenever dishes are left out.
const MOST_LISTED = 60;

export default function LeftToMake({ dishes }) {
	const styles = useStyles(createStyles);
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Touchable onPress={() => setOpen(true)} style={styles.line}>
				<Stack gap="none" align="center" style={styles.total}>
					<Text variant="heading">{countOf(dishes)}</Text>
					<Text variant="tiny" tone="secondary">
						{t("queue.toMake.caption")}
					</Text>
				</Stack>
				<Text tone={dishes.length > 0 ? "text" : "secondary"} lines={2} grow>
					{dishes.length === 0 ? t("queue.toMake.none") : null}
					{dishes.slice(0, MOST_LISTED).map((dish, index) => (
						<Fragment key={dish.key}>
							{index > 0 ? ", " : null}
							<Text bold tone="accent">
								{dish.qty}
							</Text>
							&nbsp;{lineName(dish)}
						</Fragment>
					))}
				</Text>
				<Icon name="chevron-forward" size={16} tone="muted" />
			</Touchable>
			{isOpen ? (
				<Sheet
					title={t("queue.toMake.title")}
					subtitle={t("queue.toMake.about")}
					scroll={false}
					padded={false}
					onClose={() => setOpen(false)}
				>
					<List
						grouped
						data={dishes}
						renderItem={({ item }) => (
							<ListRow leading={<QuantityChip qty={item.qty} />} title={lineName(item)} />
						)}
						empty={
							<EmptyState
								icon="checkmark-done"
								title={t("queue.toMake.none")}
								message={t("queue.toMake.noneHint")}
							/>
						}
					/>
				</Sheet>
			) : null}
		</>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		line: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			minHeight: size.control,
			marginTop: space.sm,
			paddingHorizontal: space.lg,
		},
		total: { paddingRight: space.md, borderRightWidth: 1, borderColor: colors.hairline },
	});
