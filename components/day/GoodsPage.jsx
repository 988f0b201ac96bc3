/** The page of Open or Close that lists goods. */
import { useCallback } from "react";
import { useController } from "react-hook-form";
import GuidePage from "./GuidePage.jsx";

const idOf = ({ item }) => item.id;

/** `Line` draws a `row`, given whatever was entered for it and `onEnter(itemId, changes)`. */
export default function GoodsPage({ rows, Line, ...page }) {
	const { control, getValues, setValue, clearErrors } = page.guide.form;
	const { field, fieldState } = useController({ control, name: "goods" });
	const enter = useCallback(
		(itemId, changes) => {
			const goods = getValues("goods");
			const entered = { ...goods, [itemId]: { ...goods[itemId], ...changes } };
			setValue("goods", entered, { shouldDirty: true });
			clearErrors("goods");
		},
		[getValues, setValue, clearErrors],
	);
	const list = {
		data: rows,
		keyExtractor: idOf,
		renderItem: ({ item: row }) => <Line row={row} {...field.value[idOf(row)]} onEnter={enter} />,
	};
	return <GuidePage {...page} error={fieldState.error?.message} list={list} />;
}
