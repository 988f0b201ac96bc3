/** A movement that has no page of its own, such as an adjustment or a transfer. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useMovementActions } from "../../hooks/stock/useMovementActions.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord, useRecords } from "../../hooks/data/useRecords.js";
import TransferSheet from "./TransferSheet.jsx";
import { Button, Card, LedgerRow, Notice, Row, Sheet, Stack, Text } from "../ui/index.js";
import AdjustSheet from "./AdjustSheet.jsx";
import { describeEntry, signed } from "./wording.js";

/** A new transfer, for stock that really did go and is now coming back. */
const wayBack = ({ itemId, fromLocationId, toLocationId, qty }) => ({
	itemId,
	fromLocationId: toLocationId,
	toLocationId: fromLocationId,
	qty,
});

export default function MovementSheet({ movement, isUndone, onClose }) {
	const { entry, itemId, memberId, refId, qtyDelta, note, at } = movement;
	const format = useFormat();
	const records = useRecords("location");
	const item = useRecord("item", itemId);
	const member = useRecord("member", memberId);
	const { transfer, lockedReason, canChange, undo, isUndoing } = useMovementActions(
		movement,
		isUndone,
		onClose,
	);
	const [opened, open] = useState(null);
	const footer = canChange && (
		<Row wrap>
			<Button
				grow
				compact
				variant="secondary"
				label={t("common.edit")}
				onPress={() => open("edit")}
			/>
			{transfer && !item.archived ? (
				<Button
					grow
					compact
					variant="secondary"
					label={t("stock.transfer.moveBack")}
					onPress={() => open("back")}
				/>
			) : null}
			<Button
				grow
				compact
				variant="danger"
				label={transfer ? t("stock.transfer.undo") : t("stock.adjust.undo")}
				busy={isUndoing}
				onPress={undo}
			/>
		</Row>
	);
	return (
		<Sheet
			title={describeEntry(entry, records.get("location", refId))}
			subtitle={item.name}
			onClose={onClose}
			footer={footer}
		>
			<Text variant="amount" fit>
				{signed(qtyDelta, format.qty(qtyDelta, item.unit))}
			</Text>
			<Stack gap="xs">
				<LedgerRow
					label={t("common.location")}
					value={records.get("location", entry.locationId)?.name}
				/>
				<LedgerRow
					label={t("stock.movement.by")}
					value={member?.name ?? t("stock.movement.someone")}
				/>
				<LedgerRow label={t("stock.when")} value={format.moment(at)} />
			</Stack>
			{note ? (
				<Card padding="md">
					<Text>{note}</Text>
				</Card>
			) : null}
			{isUndone ? (
				<Notice icon="arrow-undo-outline" message={t("stock.movement.wasUndone")} />
			) : null}
			{lockedReason ? <Notice message={lockedReason} /> : null}
			{opened === "back" ? <TransferSheet {...wayBack(transfer)} onClose={onClose} /> : null}
			{opened === "edit" && transfer ? (
				<TransferSheet {...transfer} replaces={transfer.id} onClose={onClose} />
			) : null}
			{opened === "edit" && !transfer ? (
				<AdjustSheet item={item} adds={isPositive(qtyDelta)} edited={movement} onClose={onClose} />
			) : null}
		</Sheet>
	);
}
