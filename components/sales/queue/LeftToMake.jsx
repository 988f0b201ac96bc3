/** The running count of dishes to make. Its height is fixed, so it never moves the cards. */
import { Fragment, memo, useState } from "react";
import { StyleSheet } from "react-native";
import { countOf } from "@awning/core/sales/cart.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { lineName } from "../../../src/documents/receipt.js";
import { EmptyState, Icon, List, ListRow, Sheet, Stack, Text, Touchable } from "../../ui/index.js";
import QuantityChip from "./QuantityChip.jsx";

// In points, and under the average, so the dishes end in an ellipsis whenever some are left out.
const NARROW_LETTER = 4;

/** The first dishes, as far as the one that overflows two lines of `width`. */
function inBrief(dishes, width) {
	let room = (2 * width) / NARROW_LETTER;
	const last = dishes.findIndex((dish) => (room -= `${dish.qty} ${lineName(dish)}, `.length) < 0);
	return last < 0 ? dishes : dishes.slice(0, last + 1);
}

function LeftToMake({ dishes }) {
	const styles = useStyles(createStyles);
	const { width } = useLayout();
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Touchable onPress={() => setOpen(true)} style={styles.line}>
				<Stack gap="none" align="center" style={styles.total}>
					<Text variant="heading">{countOf(dishes)}</Text>
					<Text variant="tiny" tone="secondary">
						to make
					</Text>
				</Stack>
				<Text tone={dishes.length > 0 ? "text" : "secondary"} lines={2} grow>
					{dishes.length === 0 ? "All caught up" : null}
					{inBrief(dishes, width).map((dish, index) => (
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
					title="Left to make"
					subtitle="From orders that are queued or being prepared"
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
								title="All caught up"
								message="Dishes are counted here as orders are paid."
							/>
						}
					/>
				</Sheet>
			) : null}
		</>
	);
}

// Most moves leave the same dishes to make.
export default memo(LeftToMake, (a, b) => JSON.stringify(a.dishes) === JSON.stringify(b.dishes));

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
