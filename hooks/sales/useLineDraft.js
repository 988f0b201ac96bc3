/** A line as it is chosen: a new one of `product`, or a change to a `line` of the cart. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { firstFault } from "@awning/core/base/faults.js";
import * as field from "@awning/core/base/fields.js";
import { choiceOf, firstChoice, unmetGroups } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { withNote, withNoteOnOne } from "@awning/core/sales/lineNotes.js";
import useNoteStore from "../../src/stores/useNoteStore.js";

/** A field's `text`, with the `value` that it reads as, or its `error`. A blank has neither. */
function read(schema, text = "") {
	const { data, error } = schema.safeParse(text);
	return { text, value: data, error: text ? firstFault(error) : undefined };
}

function whatIsMissing(product, { price, weight, unmet }) {
	if (product.weightUnit && !weight.value) return t("till.line.enterWeight");
	if (product.asksPrice && !price.value) return t("till.line.enterPrice");
	if (unmet.length === 0) return null;
	const [{ name, min, max }] = unmet;
	return min === max
		? t("till.line.chooseFrom", { min, name })
		: t("till.line.chooseRangeFrom", { min, max, name });
}

export function useLineDraft({ till, place, product, line }) {
	const [newChoice, setChoice] = useState(line ? null : firstChoice(product, place));
	const [qty, setQty] = useState(String(line?.qty ?? 1));
	const [discount, setDiscount] = useState(line?.discount ?? null);
	const [note, setNote] = useState(line?.note ?? "");
	const [isNoteForOne, setNoteForOne] = useState(Boolean(line) && line.qty > 1 && !line.note);

	const choice = newChoice ?? choiceOf(line);
	const usual = product && till.lineOf(product, { variantId: choice.variantId }).unitPrice;
	const price = read(field.amount, choice.price ?? (usual && isPositive(usual) ? usual : ""));
	const weight = read(field.positiveQuantity, choice.weight);
	const unmet = newChoice ? unmetGroups(product, choice) : [];

	// Until its choice is touched, a line keeps the price it was given, whatever the menu says now.
	const chosen = newChoice
		? till.lineOf(product, { ...choice, price: price.value, weight: weight.value })
		: line;
	const draft = withNote({ ...chosen, qty: Number(qty), discount }, line?.note ?? "");
	const isNoteChanged = note.trim() !== (line?.note ?? "");
	const maySplit = isNoteChanged && draft.qty > 1;

	/** Says whether the cart took it. */
	function save() {
		const lines = maySplit && isNoteForOne ? withNoteOnOne(draft, note) : withNote(draft, note);
		const isSaved = line ? till.replace(line, lines) : till.add(lines);
		if (isSaved && isNoteChanged && note.trim()) useNoteStore.getState().remember(note.trim());
		return isSaved;
	}

	return {
		draft,
		save,
		missing: newChoice && whatIsMissing(product, { price, weight, unmet }),
		isDirty: isNoteChanged || (Boolean(line) && discount !== line.discount),
		choice,
		setChoice,
		unmet,
		price,
		weight,
		qty,
		setQty,
		setDiscount,
		noting: { note, setNote, maySplit, isNoteForOne, setNoteForOne },
	};
}
