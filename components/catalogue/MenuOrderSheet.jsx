/** Puts the categories, or the products of one, in the order in which the till shows them. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useShelves } from "../../hooks/catalogue/useShelves.js";
import { showFailure } from "../../hooks/forms/useAction.js";
import { send } from "../../src/stores/useSyncStore.js";
import { ChipGroup } from "../ui/index.js";
import ArrangeSheet from "./ArrangeSheet.jsx";

export default function MenuOrderSheet({ category, onClose }) {
	const shelves = useShelves();
	const [chosen, choose] = useState(category || null);
	const shelf = shelves.length === 1 ? shelves[0] : shelves.find(({ name }) => name === chosen);
	const categories = shelves.map(({ name }) => ({
		id: `/${name}`,
		value: name,
		name: name || t("common.noCategory"),
	}));

	function save(rows) {
		const saving = shelf
			? send("menu.arrangeProducts", { productIds: rows.map(({ id }) => id) })
			: send("menu.arrangeCategories", { names: rows.map(({ value }) => value) });
		return saving.catch(showFailure);
	}

	const options = categories.map(({ value, name }) => ({ value, label: name }));
	return (
		<ArrangeSheet
			title={t("menu.arrange.title")}
			rows={shelf?.products ?? categories}
			header={
				shelves.length > 1 ? (
					<ChipGroup
						label={t("menu.arrange.what")}
						options={[{ value: null, label: t("menu.arrange.categories") }, ...options]}
						value={shelf?.name ?? null}
						onChange={choose}
					/>
				) : null
			}
			onChange={save}
			onClose={onClose}
		/>
	);
}
