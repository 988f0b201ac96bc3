/** A day's floats, counts and payments in and out, newest first. A tap corrects one. */
import { t } from "@awning/core/language/messages.js";
import { CASH_ENTRY_KINDS, whyCashEntryIsLocked } from "@awning/core/sales/cashUp.js";
import { businessDay } from "@awning/core/base/days.js";
import { useMember, useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { ListRow, Pill, RowSection, Text } from "../../ui/index.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

export default function CashEntries({ entries, onEdit }) {
	const records = useRecords("member");
	const format = useFormat();
	const member = useMember();
	const today = useToday();
	if (entries.length === 0) return null;
	const whoAndWhen = ({ memberId, at, day }) =>
		[
			records.get("member", memberId)?.name ?? t("common.formerStaff"),
			businessDay(at, records.business) === day ? format.time(at) : format.moment(at),
		].join(" · ");
	const mayEdit = (entry) => onEdit && !whyCashEntryIsLocked(entry, member, today);
	return (
		<RowSection title={t("cashUp.entries")}>
			{entries.map((entry) => (
				<ListRow
					key={entry.id}
					icon={ENTRY_LOOKS[entry.kind].icon}
					tone={entry.replaced ? "neutral" : ENTRY_LOOKS[entry.kind].tone}
					title={CASH_ENTRY_KINDS[entry.kind].name}
					subtitle={whoAndWhen(entry)}
					trailing={format.money(entry.amount)}
					onPress={mayEdit(entry) ? () => onEdit(entry) : undefined}
				>
					{entry.note ? <Text variant="caption">{entry.note}</Text> : null}
					{entry.log.map((change) => (
						<Text key={change.at} variant="caption" tone="warning">
							{t("cashUp.correctedFrom", {
								amount: format.money(change.amount),
								whoAndWhen: whoAndWhen({ ...entry, ...change }),
							})}
						</Text>
					))}
					{entry.replaced ? <Pill label={t("cashUp.replaced")} /> : null}
				</ListRow>
			))}
		</RowSection>
	);
}
