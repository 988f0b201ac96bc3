/** A form's list of named entries, which are edited one at a time, in a sheet. */
import { useState } from "react";
import { useController } from "react-hook-form";
import { LIMITS } from "@awning/core/base/limits.js";
import { requireOwnName } from "@awning/core/catalogue/productNames.js";
import { newId } from "../../services/device/ids.js";

/** `sheet` is null, or the sheet's `{ entry, onSave, onRemove, onClose }`. */
export function useListEditing(control, name) {
	const { field, fieldState } = useController({ control, name });
	const { value: entries, onChange } = field;
	const [entry, edit] = useState(null);
	const others = entries.filter(({ id }) => id !== entry?.id);
	const isNew = others.length === entries.length;

	function finish(next) {
		onChange(next);
		edit(null);
	}

	function save(saved) {
		requireOwnName(saved, others);
		finish(isNew ? [...entries, saved] : entries.map((old) => (old.id === entry.id ? saved : old)));
	}

	const sheet = entry && {
		entry,
		onSave: save,
		onRemove: isNew ? undefined : () => finish(others),
		onClose: () => edit(null),
	};
	const isFull = entries.length >= LIMITS.lines;
	return {
		entries,
		setEntries: onChange,
		errors: fieldState.error,
		isFull,
		sheet,
		edit,
		add: () => edit({ id: newId() }),
	};
}
