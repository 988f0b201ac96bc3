/** The product editor without its screen. */
import { parse } from "@awning/core/base/fields.js";
import { productFormSchema, productFormValues } from "@awning/core/catalogue/productForm.js";
import { productCommands } from "@awning/core/catalogue/productFormCommands.js";

/** Opens it on `known`, and returns `save(type, options)`, where `type` changes the form's values. */
export function openProductEditor(stall, known) {
	const records = stall.records();
	const locationIds = records.all("location").map(({ id }) => id);
	const first = productFormValues(records, known, { locationIds, spell: String });
	const opened = productFormSchema.safeParse(first).data ?? first;
	const stored = records.get("product", known.id);
	return (type, options) => {
		const typed = structuredClone(first);
		type(typed);
		const commands = productCommands(parse(productFormSchema, typed), { records, opened, stored });
		for (const command of commands) stall.send(...command, options);
	};
}
