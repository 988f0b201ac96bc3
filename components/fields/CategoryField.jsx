/** Picks one of the menu's categories, or names a new one. */
import { useMemo } from "react";
import { categoriesOf } from "@awning/core/catalogue/productNames.js";
import { t } from "@awning/core/language/messages.js";
import { useAll } from "../../hooks/data/useRecords.js";
import { byName } from "../../utils/format.js";
import { PickField } from "../ui/index.js";

/** `unsaved` are products not yet on the menu, whose categories are offered too. */
export default function CategoryField({ value, onChange, unsaved, ...field }) {
	const products = useAll("product");
	const options = useMemo(
		() =>
			categoriesOf([...products, ...(unsaved ?? []), { category: value }])
				.map((name) => ({ name, value: name, label: name }))
				.sort(byName),
		[products, unsaved, value],
	);
	return (
		<PickField
			{...field}
			options={options}
			value={value}
			placeholder={t("ui.category.none")}
			emptyTitle={t("ui.category.empty")}
			clearable
			onChange={(name) => onChange(name ?? "")}
			onCreate={onChange}
		/>
	);
}
