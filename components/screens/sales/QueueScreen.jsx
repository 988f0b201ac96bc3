/** Orders on their way from Queued to Claimed, live across the location's phones. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../../constants/scales.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useQueue } from "../../../hooks/sales/useQueue.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import CollectSheet from "../../sales/owed/CollectSheet.jsx";
import DuePreOrders from "../../sales/preOrders/DuePreOrders.jsx";
import LeftToMake from "../../sales/queue/LeftToMake.jsx";
import QueueColumns from "../../sales/queue/QueueColumns.jsx";
import QueueSwitcher from "../../sales/queue/QueueSwitcher.jsx";
import StaleOrders from "../../sales/queue/StaleOrders.jsx";
import StayAwake from "../../sales/queue/StayAwake.jsx";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import { Notice, Screen } from "../../ui/index.js";

// In narrower columns, a dish's name breaks mid-word.
const FOUR_COLUMNS_FROM = 720;
const OfflineNotice = () => (
	<Notice tone="warning" icon="cloud-offline-outline" message={t("queue.offline")} />
);

export default function QueueScreen() {
	const { location, closedReason } = useLocation();
	const { width } = useLayout();
	const { textScale } = useTheme();
	const isOffline = useIsOffline();
	const wide = width >= FOUR_COLUMNS_FROM * textScale;
	const { all, columns, openCount, toMake, staleCount, onMove, onSeen, claimStale } = useQueue(
		location.id,
	);
	const [payingId, setPayingId] = useState(null);
	const paying = useRecord("order", payingId);
	const cards = {
		columns,
		onMove,
		onSeen,
		onCollect: setPayingId,
		disabled: Boolean(closedReason),
	};
	const staleNotice =
		staleCount > 0 && !closedReason ? (
			<StaleOrders
				count={staleCount}
				location={location}
				isUnworked={columns.queued.length === openCount && columns.claimed.length === 0}
				onClaim={claimStale}
			/>
		) : null;

	return (
		<Screen scroll={false} fullWidth gap="sm">
			<StayAwake />
			<LeftToMake dishes={toMake} />
			<DuePreOrders locationId={location.id} />
			{closedReason || (wide && staleNotice) ? (
				<View style={styles.gutters}>{staleNotice ?? <ClosedNotice />}</View>
			) : null}
			{wide ? (
				<QueueColumns {...cards} />
			) : (
				<QueueSwitcher {...cards} all={all} openCount={openCount} header={staleNotice} />
			)}
			{/* At the foot, so that a signal that comes and goes doesn't move the cards. */}
			{isOffline ? (
				<View style={[styles.gutters, styles.foot]}>
					<OfflineNotice />
				</View>
			) : null}
			{paying ? <CollectSheet order={paying} onClose={() => setPayingId(null)} /> : null}
		</Screen>
	);
}

const styles = StyleSheet.create({
	gutters: { paddingHorizontal: SPACE.lg },
	foot: { paddingBottom: SPACE.sm },
});
