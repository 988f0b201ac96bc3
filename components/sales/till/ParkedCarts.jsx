/** The count of parked carts, and the sheet that resumes or removes one. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { countOf, priceCart } from "@awning/core/sales/cart.js";
import { useCart, useTillState } from "../../../hooks/sales/useTill.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import {
	Icon,
	IconButton,
	ListRow,
	Row,
	RowGroup,
	Sheet,
	Text,
	Touchable,
} from "../../ui/index.js";
import { linesText } from "./wording.js";

function ParkedSheet({ till, parked, onClose }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const current = useCart(till);
	function resume(cart) {
		till.resume(cart);
		onClose();
	}
	function discard(cart) {
		till.discard(cart);
		if (parked.length === 1) onClose();
	}
	return (
		<Sheet
			title={t("till.parked.title")}
			subtitle={current ? t("till.parked.hintWithCart") : t("till.parked.hint")}
			onClose={onClose}
		>
			<RowGroup>
				{parked.map((cart) => {
					const title =
						cart.customer.trim() || t("common.itemCount", { count: countOf(cart.lines) });
					const total = format.money(priceCart(cart, till.currency).total);
					const contents = linesText(cart.lines);
					return (
						<Row key={cart.id} gap="none">
							<ListRow
								label={t("till.parked.resume", { title, contents, total })}
								title={title}
								subtitle={contents}
								trailing={total}
								chevron={false}
								onPress={() => resume(cart)}
								style={styles.row}
							/>
							<IconButton
								large
								removesRow
								icon="trash-outline"
								label={t("till.parked.remove", { title, contents })}
								onPress={() => discard(cart)}
							/>
						</Row>
					);
				})}
			</RowGroup>
		</Sheet>
	);
}

export default function ParkedCarts({ till }) {
	const styles = useStyles(createStyles);
	const parked = useTillState(till, (state) => state.parked);
	const [isOpen, setOpen] = useState(false);
	if (parked.length === 0) return null;
	return (
		<>
			<Touchable
				label={t("till.parked.count", { count: parked.length })}
				onPress={() => setOpen(true)}
				style={styles.button}
			>
				<Icon name="pause-circle-outline" size={22} tone="info" />
				<Text variant="subtitle" tone="info">
					{parked.length}
				</Text>
			</Touchable>
			{isOpen ? <ParkedSheet till={till} parked={parked} onClose={() => setOpen(false)} /> : null}
		</>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		button: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.xs,
			paddingHorizontal: space.md,
			borderRadius: radius.lg,
			backgroundColor: colors.infoTint,
		},
		row: { flex: 1, paddingRight: 0 },
	});
