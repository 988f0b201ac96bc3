/** Chooses the other products that share an option group. */
import { useState } from "react";
import { plural } from "../../utils/format.js";
import { FieldButton } from "../ui/index.js";
import ProductsSheet from "./ProductsSheet.jsx";

const LABEL = "Shared with";

export default function SharedWithField({ productId, value, onChange, error }) {
	const [isChoosing, setChoosing] = useState(false);
	return (
		<FieldButton
			label={LABEL}
			text={value.length > 0 ? plural(value.length, "other product") : ""}
			placeholder="None"
			hint="A change here changes it for all of them. It replaces any group of the same name, and unticking a product takes it off."
			error={error}
			onPress={() => setChoosing(true)}
		>
			{isChoosing ? (
				<ProductsSheet
					title={LABEL}
					isListed={({ id }) => id !== productId}
					value={value}
					onChange={onChange}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</FieldButton>
	);
}
