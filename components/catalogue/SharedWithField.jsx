/** Chooses the other products that share an option group. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { FieldButton } from "../ui/index.js";
import ProductsSheet from "./ProductsSheet.jsx";

export default function SharedWithField({ productId, value, onChange, error }) {
	const [isChoosing, setChoosing] = useState(false);
	return (
		<FieldButton
			label={t("menu.group.sharedWith")}
			text={value.length > 0 ? t("menu.group.otherProducts", { count: value.length }) : ""}
			placeholder={t("menu.none")}
			hint={t("menu.group.sharedHint")}
			error={error}
			onPress={() => setChoosing(true)}
		>
			{isChoosing ? (
				<ProductsSheet
					title={t("menu.group.sharedWith")}
					isListed={({ id }) => id !== productId}
					value={value}
					onChange={onChange}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</FieldButton>
	);
}
