/** A product's choices, quantity and note: for a new line, or for a `line` of the cart with its discount. */
import { t } from "@awning/core/language/messages.js";
import { mostOf } from "@awning/core/sales/cart.js";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLineDraft } from "../../../hooks/sales/useLineDraft.js";
import { usePlace } from "../../../hooks/sales/usePlace.js";
import { dotted } from "../../../utils/format.js";
import { Button, Row, Sheet, Stepper, Text } from "../../ui/index.js";
import AllergenLine from "./AllergenLine.jsx";
import AskedFields from "./AskedFields.jsx";
import ChoiceFields from "./ChoiceFields.jsx";
import DiscountRow from "./DiscountRow.jsx";
import NoteFields from "./NoteFields.jsx";

export default function LineSheet({ till, product, line, onClose }) {
	const format = useFormat();
	const place = usePlace(till);
	const editor = useLineDraft({ till, place, product, line });
	const { draft, missing, choice, setChoice } = editor;
	const priced = till.priceInPlaceOf(line, draft);
	const isReady = !missing && draft.qty > 0;
	const save = () => isReady && editor.save() && onClose();
	const remove = () => till.replace(line, []) && onClose();

	const footer = (
		<>
			{missing ? (
				<Text variant="label" tone="accent" align="center" lines={2}>
					{missing}
				</Text>
			) : (
				<Text variant="label" tone="secondary" align="center" lines={1}>
					{dotted([
						t("till.line.each", { price: format.money(draft.unitPrice) }),
						choiceText(draft, format.number),
					])}
				</Text>
			)}
			<Row wrap>
				<Stepper
					large
					whole
					label={t("common.quantity")}
					min="1"
					max={line && mostOf(line, product, place)}
					value={editor.qty}
					onChange={editor.setQty}
				/>
				<Button
					large
					grow
					label={t(line ? "till.line.update" : "till.line.add", {
						total: format.money(priced.total),
					})}
					disabled={!isReady}
					onPress={save}
				/>
			</Row>
		</>
	);

	return (
		<Sheet title={draft.name} gap="md" footer={footer} dirty={editor.isDirty} onClose={onClose}>
			{product ? (
				<>
					<AskedFields
						till={till}
						product={product}
						editor={editor}
						isNew={!line}
						onSubmit={save}
					/>
					<ChoiceFields
						product={product}
						place={place}
						choice={choice}
						unmet={editor.unmet}
						onChange={setChoice}
					/>
					{draft.offMenu ? null : <AllergenLine product={product} choice={choice} />}
				</>
			) : null}
			<NoteFields
				{...editor.noting}
				qty={draft.qty}
				isOpenAtFirst={Boolean(line || draft.offMenu)}
			/>
			{line ? (
				<>
					<DiscountRow
						label={t("till.discount.onItem")}
						value={draft.discount}
						amount={priced.amountOff}
						totalWith={(other) => till.priceInPlaceOf(line, { ...draft, discount: other }).total}
						onChange={editor.setDiscount}
					/>
					<Button
						variant="danger"
						icon="trash-outline"
						label={t("till.line.remove")}
						onPress={remove}
					/>
				</>
			) : null}
		</Sheet>
	);
}
