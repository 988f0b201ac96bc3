/** A location's queue, and the ways to move its orders. */
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import {
	byStage,
	cancellationOf,
	lastMovedAt,
	leftToMake,
	moveTo,
	openOrJustClaimed,
	queueAt,
	staleOrders,
} from "@awning/core/sales/queue.js";
import * as haptics from "../../services/device/haptics.js";
import useSyncStore, { now, send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure, useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useRecords, useSynced } from "../data/useRecords.js";
import { useDuePreOrders } from "./usePreOrders.js";

/** Claimed cards leave together once nothing has moved for this long, so none goes mid-tap. */
const LULL = 10_000;

const latest = (order) => useSyncStore.getState().records.get("order", order.id) ?? order;
const moveBack = (order) => moveTo(latest(order), order.status);

async function move(order, status) {
	haptics.tap();
	const undo = () => send("order.status", moveBack(order)).catch(showFailure);
	await send("order.status", moveTo(order, status)).then(
		() => toast(t("queue.moved", { number: order.number, status }), { undo }),
		showFailure,
	);
}

function markSeen(order) {
	haptics.tap();
	const entryId = cancellationOf(order).id;
	send("order.cancelSeen", { orderId: order.id, entryId }).catch(showFailure);
}

async function moveMany(locationId, moves) {
	for (let start = 0; start < moves.length; start += LIMITS.lines) {
		await send("queue.move", { locationId, moves: moves.slice(start, start + LIMITS.lines) });
	}
}

export function useQueue(locationId) {
	const records = useRecords("order");
	const today = useToday();
	const queue = useMemo(() => queueAt(records, locationId, today), [records, locationId, today]);
	const columns = useMemo(() => byStage(queue), [queue]);
	const due = useDuePreOrders(locationId);
	const toMake = useMemo(() => leftToMake(queue, due), [queue, due]);
	const staleCount = useSynced(() => staleOrders(queue, now()).length);

	const [tidiedAt, setTidiedAt] = useState(now);
	const movedAt = useMemo(() => lastMovedAt(queue), [queue]);
	const tidy = useCallback(() => {
		// Another phone's clock may run a little ahead of this one's.
		const orders = useSyncStore.getState().records.all("order");
		setTidiedAt(orders.reduce((last, { statusAt }) => Math.max(last, statusAt), 0));
	}, []);
	const all = useMemo(() => openOrJustClaimed(queue, tidiedAt), [queue, tidiedAt]);
	const isUntidy = columns.claimed[0]?.statusAt > tidiedAt;
	useFocusEffect(tidy);
	useEffect(() => {
		if (!isUntidy) return undefined;
		const timer = setTimeout(tidy, LULL);
		return () => clearTimeout(timer);
	}, [isUntidy, movedAt, tidy]);

	const [claimStale] = useAction(async () => {
		const stale = staleOrders(queue, now());
		await moveMany(
			locationId,
			stale.map((order) => moveTo(order, "claimed")),
		);
		tidy();
		toast(t("queue.stale.marked", { count: stale.length }), {
			undo: () => moveMany(locationId, stale.map(moveBack)).catch(showFailure),
		});
	});

	const openCount = queue.length - columns.claimed.length;
	return {
		all,
		columns,
		openCount,
		toMake,
		staleCount,
		onMove: move,
		onSeen: markSeen,
		claimStale,
	};
}
