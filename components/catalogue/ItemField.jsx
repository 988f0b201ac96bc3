/** Picks an item by search, or creates a missing one without leaving the form. */
import { useEffect, useMemo, useRef, useState } from "react";
import { canStandIn } from "@awning/core/catalogue/recipeCopy.js";
import { t } from "@awning/core/language/messages.js";
import { ITEM_KINDS, onHand } from "@awning/core/stock/stock.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useRecord, useRecords } from "../../hooks/data/useRecords.js";
import { byName } from "../../utils/format.js";
import ItemSheet from "./ItemSheet.jsx";
import { FieldButton, PickSheet } from "../ui/index.js";

const ALL_KINDS = Object.keys(ITEM_KINDS);

function ItemChoices({ kinds, standsInFor, ...sheet }) {
	const records = useRecords("item", "level");
	const format = useFormat();
	const { location } = useLocation();
	const options = useMemo(
		() =>
			records
				.all("item")
				.filter((item) => !item.archived && kinds.includes(item.kind))
				.filter((item) => !standsInFor || canStandIn(item, standsInFor))
				.sort(byName)
				.map((item) => ({
					value: item.id,
					label: item.name,
					subtitle: ITEM_KINDS[item.kind].name,
					// Worked out only for the rows that are drawn.
					get trailing() {
						return format.qty(onHand(records, item.id, location.id), item.unit);
					},
				})),
		[records, kinds, standsInFor, format, location.id],
	);
	return <PickSheet {...sheet} options={options} emptyTitle={t("menu.item.noneYet")} />;
}

/**
 * `value` is an item's id. `kinds` narrows the choice, as does the item that it `standsInFor`. A filter
 * sets `creatable={false}`.
 */
export default function ItemField({
	label,
	value,
	onChange,
	kinds = ALL_KINDS,
	standsInFor,
	creatable = true,
	clearable,
	...field
}) {
	const item = useRecord("item", value);
	const [isPicking, setPicking] = useState(false);
	const [newName, setNewName] = useState(null);
	const chosenId = useRef(null);

	// The form hears of a choice once the sheets have gone, as it can't focus a field under them.
	useEffect(() => {
		if (isPicking || newName || !chosenId.current) return;
		onChange(chosenId.current);
		chosenId.current = null;
	});

	return (
		<FieldButton
			{...field}
			label={label}
			text={item?.name}
			onPress={() => setPicking(true)}
			onClear={clearable ? () => onChange(null) : undefined}
		>
			{isPicking ? (
				<ItemChoices
					title={label}
					standsInFor={standsInFor}
					kinds={kinds}
					value={value}
					onPick={(id) => (chosenId.current = id)}
					onCreate={creatable ? setNewName : undefined}
					onClose={() => setPicking(false)}
				/>
			) : null}
			{newName ? (
				<ItemSheet
					name={newName}
					unit={standsInFor?.unit}
					kind={standsInFor?.kind}
					kinds={kinds}
					onSaved={({ id }) => (chosenId.current = id)}
					onClose={() => setNewName(null)}
				/>
			) : null}
		</FieldButton>
	);
}
