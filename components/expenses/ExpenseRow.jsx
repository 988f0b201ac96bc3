/** One expense, under its day's name when it is the day's first. */
import { memo } from "react";
import { eventOn } from "@awning/core/events/events.js";
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { Fact, ListRow, Text } from "../ui/index.js";

function ExpenseRow({ expense, onOpen }) {
	const { category, amount, supplier, note, receiptPhotoId, locationId, day } = expense;
	const format = useFormat();
	const event = eventOn(useRecords("event"), locationId, day);
	const words = dotted([supplier, note]);
	return (
		<ListRow
			title={EXPENSE_CATEGORIES[category]}
			trailing={format.money(amount)}
			onPress={() => onOpen(expense)}
		>
			{words ? (
				<Text variant="caption" tone="secondary" lines={2}>
					{words}
				</Text>
			) : null}
			{event ? (
				<Fact icon="calendar-outline" lines={1}>
					{event.name}
				</Fact>
			) : null}
			{receiptPhotoId ? <Fact icon="image-outline">{t("expenses.receipt")}</Fact> : null}
		</ListRow>
	);
}

export default memo(ExpenseRow);
