/** A product's options and quantity: for a new line, or for a `line` of the cart with its discount. */
import { useState } from "react";
import { mostOf, priceLine } from "@awning/core/sales/cart.js";
import {
	choiceOf,
	choiceText,
	firstChoice,
	ruleOf,
	unmetGroups,
} from "@awning/core/catalogue/choices.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted } from "../../../utils/format.js";
import { Button, Row, Sheet, Stepper, Text } from "../../ui/index.js";
import ChoiceFields from "./ChoiceFields.jsx";
import DiscountRow from "./DiscountRow.jsx";

export default function LineSheet({ till, product, line, onClose }) {
	const format = useFormat();
	const [newChoice, setChoice] = useState(line ? null : firstChoice(product));
	const [qty, setQty] = useState(String(line?.qty ?? 1));
	const [discount, setDiscount] = useState(line?.discount ?? null);

	// Until its options are touched, a line keeps the price it was given, whatever the menu says now.
	const chosen = newChoice ? till.lineOf(product, newChoice) : line;
	const unmet = newChoice ? unmetGroups(product, newChoice) : [];
	const draft = { ...chosen, qty: Number(qty), discount };
	const priced = priceLine(draft, till.currency);

	function save(saved) {
		if (line ? till.replace(line, saved) : till.add(saved)) onClose();
	}

	const footer = (
		<>
			{unmet.length > 0 ? (
				<Text variant="label" tone="accent" align="center" lines={2}>
					{ruleOf(unmet[0])} from {unmet[0].name}
				</Text>
			) : (
				<Text variant="label" tone="secondary" align="center" lines={1}>
					{dotted([`${format.money(draft.unitPrice)} each`, choiceText(draft)])}
				</Text>
			)}
			<Row wrap>
				<Stepper
					large
					whole
					label="Quantity"
					min="1"
					max={line && mostOf(line, product, till)}
					value={qty}
					onChange={setQty}
				/>
				<Button
					large
					grow
					label={`${line ? "Update" : "Add"} ${format.money(priced.total)}`}
					disabled={unmet.length > 0 || draft.qty === 0}
					onPress={() => save(draft)}
				/>
			</Row>
		</>
	);

	return (
		<Sheet
			title={draft.name}
			footer={footer}
			dirty={Boolean(line) && discount !== line.discount}
			onClose={onClose}
		>
			{product ? (
				<ChoiceFields
					product={product}
					choice={newChoice ?? choiceOf(line)}
					unmet={unmet}
					onChange={setChoice}
				/>
			) : null}
			{line ? (
				<>
					<DiscountRow
						label="Item discount"
						value={discount}
						amount={priced.discount}
						totalWith={(other) => priceLine({ ...draft, discount: other }, till.currency).total}
						onChange={setDiscount}
					/>
					<Button
						variant="danger"
						icon="trash-outline"
						label="Remove from cart"
						onPress={() => save({ ...line, qty: 0 })}
					/>
				</>
			) : null}
		</Sheet>
	);
}
