/** A line of a saved count: expected beside counted, and who has changed it since. */
import { UNKNOWN_ITEM } from "../../constants/unknownItem.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import { Pill, Text } from "../ui/index.js";
import FigureRow from "./FigureRow.jsx";
import { signed, varianceTone } from "./wording.js";

export default function CountedLine({ line, onPress }) {
	const { itemId, expected, counted, variance, value, corrected, removed } = line;
	const format = useFormat();
	const item = useRecord("item", itemId);
	const change = removed ?? corrected;
	const author = useRecord("member", change?.memberId);
	const { name, unit } = item ?? UNKNOWN_ITEM;
	const qty = (amount) => format.qty(amount, unit);
	const signature = change && dotted([author?.name, format.moment(change.at)]);
	if (removed) {
		return (
			<FigureRow title={name} details={[`Counted ${qty(counted)}`, signature]}>
				<Pill label="Removed" icon="trash-outline" />
			</FigureRow>
		);
	}
	const matches = variance === "0";
	const correction = corrected ? [`Corrected from ${qty(corrected.from)}`, signature] : [];
	return (
		<FigureRow
			title={name}
			details={[`Expected ${qty(expected)}`, `Counted ${qty(counted)}`, ...correction]}
			figure={matches ? null : signed(variance, qty(variance))}
			tone={varianceTone(variance)}
			onPress={item && onPress}
		>
			{matches ? (
				<Pill label="Matches" icon="checkmark" />
			) : (
				<Text variant="caption" tone="secondary">
					{signed(value, format.money(value))}
				</Text>
			)}
		</FigureRow>
	);
}
