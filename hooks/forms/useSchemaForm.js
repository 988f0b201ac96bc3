/** A form that is checked by one of `core`'s schemas. */
import { useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { toast } from "../../src/stores/useToastStore.js";
import { resolverFor } from "./resolverFor.js";
import { useAction } from "./useAction.js";

/**
 * react-hook-form's form, with `submit`, `busy` and `dirty`. `onSubmit` gets the parsed values, and
 * those that the form opened with. A refusal that it throws shows at the field that it names, if the
 * form has that field. Any other is a toast or, with `inline`, the message in `failure`.
 * `onUnchanged`, if given, takes the place of `onSubmit` when nothing was changed.
 */
export function useSchemaForm(
	schema,
	defaultValues,
	onSubmit,
	{ inline = false, onUnchanged } = {},
) {
	const form = useForm({ resolver: resolverFor(schema), defaultValues });
	const [first] = useState(defaultValues);
	const { isDirty, errors } = form.formState;
	// In a long form, the field at fault may have scrolled out of sight.
	const pointOut = () =>
		Object.keys(defaultValues).length > 3 && toast(t("base.checkMarkedFields"), { tone: "error" });

	async function save(values) {
		if (onUnchanged && !isDirty) return onUnchanged();
		try {
			await onSubmit(values, schema.safeParse(first).data ?? first);
		} catch (error) {
			const field = error.details?.field;
			const isAtField = Boolean(field) && form.getValues(field) !== undefined;
			if (!isAtField && !inline) throw error;
			form.setError(isAtField ? field : "root", { message: error.message }, { shouldFocus: true });
			if (isAtField) pointOut();
		}
	}
	const [submit, busy] = useAction(() => form.handleSubmit(save, pointOut)());
	return { ...form, submit, busy, dirty: isDirty, failure: errors.root?.message };
}
