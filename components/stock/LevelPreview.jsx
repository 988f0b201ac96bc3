/** An item's level where stock leaves and where it arrives, now and once a typed quantity moves. */
import { add, isNegative, subtract } from "@awning/core/base/decimal.js";
import { positiveQuantity } from "@awning/core/base/fields.js";
import { t } from "@awning/core/language/messages.js";
import { onHand } from "@awning/core/stock/stock.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { Card, LedgerRow } from "../ui/index.js";

export default function LevelPreview({ item, qty, fromLocationId, toLocationId }) {
	const records = useRecords("level", "location");
	const format = useFormat();
	const { data: moved } = positiveQuantity.safeParse(qty);

	function rowFor(locationId, move) {
		if (!locationId) return null;
		const before = onHand(records, item.id, locationId);
		const after = move(before, moved ?? 0);
		return (
			<LedgerRow
				label={records.get("location", locationId).name}
				hint={isNegative(after) ? t("stock.flag.belowZero") : undefined}
				tone={isNegative(after) ? "error" : undefined}
				value={`${moved ? `${format.number(before)} → ` : ""}${format.qty(after, item.unit)}`}
			/>
		);
	}

	return (
		<Card padding="md" gap="xs">
			{rowFor(fromLocationId, subtract)}
			{rowFor(toLocationId, add)}
		</Card>
	);
}
