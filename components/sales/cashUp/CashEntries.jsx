/** A day's floats, counts and payments in and out, newest first. A tap corrects one. */
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { businessDay } from "@awning/core/base/days.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { ListRow, Pill, RowSection, Text } from "../../ui/index.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

export default function CashEntries({ entries, onEdit }) {
	const records = useRecords("member");
	const format = useFormat();
	if (entries.length === 0) return null;
	const whoAndWhen = ({ memberId, at, day }) =>
		[
			records.get("member", memberId)?.name ?? "Former staff",
			businessDay(at, records.business) === day ? format.time(at) : format.moment(at),
		].join(" · ");
	return (
		<RowSection title="Entries">
			{entries.map((entry) => (
				<ListRow
					key={entry.id}
					icon={ENTRY_LOOKS[entry.kind].icon}
					tone={entry.replaced ? "neutral" : ENTRY_LOOKS[entry.kind].tone}
					title={CASH_ENTRY_KINDS[entry.kind].name}
					subtitle={whoAndWhen(entry)}
					trailing={format.money(entry.amount)}
					onPress={onEdit ? () => onEdit(entry) : undefined}
				>
					{entry.note ? <Text variant="caption">{entry.note}</Text> : null}
					{entry.replaced ? <Pill label="Replaced" /> : null}
				</ListRow>
			))}
		</RowSection>
	);
}
