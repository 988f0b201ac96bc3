/** A movement that has no page of its own, such as an adjustment or a transfer. */
import { useState } from "react";
import { isNegative, negate } from "@awning/core/decimal.js";
import { isUndoable } from "@awning/core/stock.js";
import { useAction } from "../../hooks/useAction.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useClosedReason, useLocation } from "../../hooks/useLocation.js";
import { useRecord, useRecords } from "../../hooks/useRecords.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import TransferSheet from "../modals/TransferSheet.jsx";
import { Button, Card, LedgerRow, Notice, Sheet, Stack, Text } from "../ui/index.js";
import { describeEntry, signed } from "./wording.js";

/** The transfer that puts back what either end of an earlier one moved. */
const wayBack = ({ entry, itemId, refId, qtyDelta }) =>
	isNegative(qtyDelta)
		? { itemId, fromLocationId: refId, toLocationId: entry.locationId, qty: negate(qtyDelta) }
		: { itemId, fromLocationId: entry.locationId, toLocationId: refId, qty: qtyDelta };

export default function MovementSheet({ movement, isUndone, onClose }) {
	const { entry, itemId, memberId, refId, qtyDelta, note, at } = movement;
	const [format, records] = [useFormat(), useRecords("location")];
	const closedReason = useClosedReason(entry.locationId);
	const [item, member] = [useRecord("item", itemId), useRecord("member", memberId)];
	const { locations } = useLocation();
	const [isMovingBack, setMovingBack] = useState(false);
	const title = describeEntry(entry, records.get("location", refId));
	const [undo, busy] = useAction(async () => {
		await send("stock.undoAdjust", { id: entry.id });
		toast("Adjustment undone");
		onClose();
	});
	const canUndo = isUndoable(entry) && !isUndone && !closedReason;
	const canMoveBack = !closedReason && !item.archived && locations.some(({ id }) => id === refId);
	return (
		<Sheet
			title={title}
			subtitle={item.name}
			onClose={onClose}
			footer={
				canUndo ? (
					<Button variant="danger" label="Undo this adjustment" busy={busy} onPress={undo} />
				) : (
					canMoveBack && (
						<Button variant="secondary" label="Move it back" onPress={() => setMovingBack(true)} />
					)
				)
			}
		>
			<Text variant="amount" fit>
				{signed(qtyDelta, format.qty(qtyDelta, item.unit))}
			</Text>
			<Stack gap="xs">
				<LedgerRow label="Location" value={records.get("location", entry.locationId)?.name} />
				<LedgerRow label="By" value={member?.name ?? "Someone"} />
				<LedgerRow label="When" value={format.moment(at)} />
			</Stack>
			{note ? (
				<Card padding="md">
					<Text>{note}</Text>
				</Card>
			) : null}
			{isUndone ? <Notice icon="arrow-undo-outline" message="This has been undone." /> : null}
			{isMovingBack ? <TransferSheet {...wayBack(movement)} onClose={onClose} /> : null}
		</Sheet>
	);
}
