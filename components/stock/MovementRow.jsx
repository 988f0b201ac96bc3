/** One movement of one item: what happened, who did it, when, and by how much. */
import { isPositive } from "@awning/core/decimal.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { ListRow, Text } from "../ui/index.js";
import { describeEntry, signed } from "./wording.js";

/** On an item's own page, `hideItem` leaves its name out. */
export default function MovementRow({ movement, hideItem, showLocation, onPress }) {
	const { entry, itemId, memberId, refId, qtyDelta, at } = movement;
	const format = useFormat();
	const [item, member] = [useRecord("item", itemId), useRecord("member", memberId)];
	const what = describeEntry(entry, useRecord("location", refId));
	const location = useRecord("location", entry.locationId);
	const who = member?.name ?? "Someone";
	return (
		<ListRow
			title={hideItem ? what : item.name}
			subtitle={hideItem ? `${who} · ${format.moment(at)}` : `${what} · ${who}`}
			trailing={
				<Text variant="strong" align="right" tone={isPositive(qtyDelta) ? "success" : "text"}>
					{signed(qtyDelta, format.qty(qtyDelta, item.unit))}
				</Text>
			}
			onPress={onPress}
		>
			{hideItem ? null : (
				<Text variant="caption" tone="muted">
					{format.moment(at)}
					{showLocation && location ? ` · ${location.name}` : ""}
				</Text>
			)}
		</ListRow>
	);
}
