/** A supplier's name, typed or tapped from the latest ones. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { newestFirst } from "@awning/core/records/kinds.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { ChipGroup, Stack, TextField } from "../ui/index.js";

const MOST_SUGGESTED = 5;

/** `kind` is the kind of record whose suppliers are suggested. */
export default function SupplierField({ kind, ...field }) {
	const records = useRecords(kind);
	const options = useMemo(() => {
		const named = records.all(kind).filter(({ supplier }) => supplier);
		const names = new Set(named.sort(newestFirst).map(({ supplier }) => supplier));
		return [...names].slice(0, MOST_SUGGESTED).map((name) => ({ value: name, label: name }));
	}, [records, kind]);
	return (
		<Stack gap="sm">
			<TextField
				{...field}
				label={t("ui.supplier.label")}
				placeholder={t("common.optional")}
				autoCapitalize="words"
			/>
			{options.length > 0 && !field.value ? (
				<ChipGroup label={t("ui.supplier.recent")} options={options} onChange={field.onChange} />
			) : null}
		</Stack>
	);
}
