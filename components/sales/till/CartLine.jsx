/** One line of the cart: tap it to edit, or step its quantity, down to nothing. */
import { memo } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { mostOf } from "@awning/core/sales/cart.js";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { OFF_MENU } from "@awning/core/catalogue/products.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { usePlace } from "../../../hooks/sales/usePlace.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { dotted } from "../../../utils/format.js";
import { Icon, Row, shieldNextRow, Stepper, Text, Touchable } from "../../ui/index.js";
import { discountText } from "../deals/wording.js";

function CartLine({ till, line, amount, deals, onEdit }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const place = usePlace(till);
	const product = useRecord("product", line.productId) ?? (line.offMenu && OFF_MENU);
	const choices = choiceText(line, format.number);
	const name = [line.name, choices, line.note].filter(Boolean).join(", ");
	const discount = line.discount && discountText(line.discount, format);
	const total = format.money(amount);

	function setQty(qty, typed) {
		// Typing may pass through blank or 0. Only the minus key takes a line away.
		const isGone = Number(qty) === 0;
		if (isGone && typed !== undefined) return;
		if (isGone) shieldNextRow();
		till.replace(line, { ...line, qty: Number(qty) });
	}

	return (
		<Row style={styles.line}>
			<Touchable
				label={[t("till.line.edit", { name }), deals, discount, total].filter(Boolean).join(", ")}
				onPress={() => onEdit({ line, product })}
				style={styles.words}
			>
				<Text variant="strong" lines={3}>
					{line.name}
				</Text>
				{choices ? (
					<Text variant="caption" tone="secondary" lines={3}>
						{choices}
					</Text>
				) : null}
				{line.note ? (
					<Text variant="label" tone="info" lines={3}>
						{line.note}
					</Text>
				) : null}
				{deals || discount ? (
					<Text variant="label" tone="success">
						{dotted([deals, discount])}
					</Text>
				) : null}
				<Row>
					<Text variant="strong" bold tone="accent" fit>
						{total}
					</Text>
					<Icon name="create-outline" size={16} tone="muted" />
				</Row>
			</Touchable>
			<Stepper
				large
				whole
				edited={false}
				label={t("till.line.quantityOf", { name })}
				max={mostOf(line, product, place)}
				value={line.qty}
				onChange={setQty}
			/>
		</Row>
	);
}

export default memo(CartLine);

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		line: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
		words: { flex: 1, minHeight: size.selling, justifyContent: "center" },
	});
