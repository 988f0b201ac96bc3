/** A form that is filled in one page at a time, where any page can be skipped. */
import { useState } from "react";
import { useForm } from "react-hook-form";
import { resolverFor } from "../forms/resolverFor.js";
import { useAction } from "../forms/useAction.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";

/**
 * Each of `pages` is the name of the field that it asks for. Nothing is saved until the last, when
 * `onFinish(values, leave)` gets the form's values, with null for each page that was skipped.
 */
export function useGuide({ pages: offered, schema, defaultValues, onFinish }) {
	const [pages] = useState(offered);
	const [index, setIndex] = useState(0);
	const [skipped, setSkipped] = useState([]);
	const form = useForm({ resolver: resolverFor(schema), defaultValues, mode: "onTouched" });
	const leave = useLeaveGuard(form.formState.isDirty || index > skipped.length);
	const page = pages[index];
	const isLast = index === pages.length - 1;

	const [advance, busy] = useAction(async ({ isSkipping }) => {
		if (!isSkipping && !(await form.trigger(page, { shouldFocus: true }))) return;
		const left = pages.filter((name) => (name === page ? isSkipping : skipped.includes(name)));
		setSkipped(left);
		if (!isLast) return setIndex(index + 1);
		const blanks = Object.fromEntries(left.map((name) => [name, null]));
		await onFinish({ ...form.getValues(), ...blanks }, leave);
	});

	return {
		form,
		page,
		step: index + 1,
		count: pages.length,
		isLast,
		skipped,
		busy,
		next: () => advance({ isSkipping: false }),
		skip: () => advance({ isSkipping: true }),
		previous: index > 0 ? () => setIndex(index - 1) : null,
	};
}
