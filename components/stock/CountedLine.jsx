/** A line of a saved count: expected beside counted, and who has changed it since. */
import { t } from "@awning/core/language/messages.js";
import { UNKNOWN_ITEM } from "../../constants/unknownItem.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { Pill, Text } from "../ui/index.js";
import FigureRow from "./FigureRow.jsx";
import { signed, varianceTone } from "./wording.js";

export default function CountedLine({ line, onPress }) {
	const { itemId, expected, counted, variance, value, isFirst, corrected, removed } = line;
	const format = useFormat();
	const item = useRecord("item", itemId);
	const change = removed ?? corrected;
	const author = useRecord("member", change?.memberId);
	const { name, unit } = item ?? UNKNOWN_ITEM;
	const qty = (amount) => format.qty(amount, unit);
	const signature = change && dotted([author?.name, format.moment(change.at)]);
	if (removed) {
		return (
			<FigureRow
				title={name}
				details={[t("count.line.countedQty", { qty: qty(counted) }), signature]}
			>
				<Pill label={t("count.past.removed")} icon="trash-outline" />
			</FigureRow>
		);
	}
	const matches = variance === "0";
	const correction = corrected
		? [t("count.line.correctedFrom", { qty: qty(corrected.from) }), signature]
		: [];
	return (
		<FigureRow
			title={name}
			details={[
				...(isFirst ? [] : [t("count.line.expectedQty", { qty: qty(expected) })]),
				t("count.line.countedQty", { qty: qty(counted) }),
				...correction,
			]}
			figure={matches ? null : signed(variance, qty(variance))}
			tone={varianceTone(variance)}
			onPress={item && onPress}
		>
			{matches ? (
				<Pill label={t(isFirst ? "count.first" : "count.line.matches")} icon="checkmark" />
			) : (
				<Text variant="caption" tone="secondary">
					{signed(value, format.money(value))}
				</Text>
			)}
		</FigureRow>
	);
}
