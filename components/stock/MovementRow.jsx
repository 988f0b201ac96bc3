/** One movement of one item: what happened, who did it, when, and by how much. */
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { dotted } from "../../utils/format.js";
import FigureRow from "./FigureRow.jsx";
import { describeEntry, signed } from "./wording.js";

/** On an item's own page, `hideItem` leaves its name out. In the log, a heading gives the day. */
export default function MovementRow({ movement, hideItem, showLocation, onPress }) {
	const { entry, itemId, memberId, refId, qtyDelta, at } = movement;
	const format = useFormat();
	const item = useRecord("item", itemId);
	const member = useRecord("member", memberId);
	const what = describeEntry(entry, useRecord("location", refId));
	const location = useRecord("location", entry.locationId);
	const who = member?.name ?? t("stock.movement.someone");
	const details = hideItem
		? [who, format.moment(at)]
		: [what, who, format.time(at), showLocation && location?.name];
	return (
		<FigureRow
			title={hideItem ? what : item.name}
			details={[dotted(details)]}
			figure={signed(qtyDelta, format.qty(qtyDelta, item.unit))}
			tone={isPositive(qtyDelta) ? "success" : "text"}
			onPress={onPress}
		/>
	);
}
