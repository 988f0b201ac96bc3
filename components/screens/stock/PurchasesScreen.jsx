/** The history of purchases, and the way to record one. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useFeature } from "../../../hooks/account/useBusiness.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useSupplyLog } from "../../../hooks/stock/useSupplyLog.js";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import DayLog from "../../history/DayLog.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import PurchaseRow from "../../stock/supply/PurchaseRow.jsx";
import PurchaseSheet from "../../stock/supply/PurchaseSheet.jsx";
import { Button, EmptyState, Screen, Stack, Text } from "../../ui/index.js";

export default function PurchasesScreen({ navigation }) {
	const { closedReason } = useLocation();
	const { allowed } = useFeature("purchases");
	const { history, period, isFiltered, clear } = useSupplyLog("purchase");
	const [isRecording, setRecording] = useState(false);

	function show(id) {
		clear();
		navigation.navigate("Purchase", { id });
	}

	const lock = allowed ? null : (
		<>
			<LockedFeature
				feature="purchases"
				title={t("supply.purchases.lockedTitle")}
				message={t("supply.purchases.purpose")}
			/>
			<Text variant="caption" tone="secondary">
				{t("supply.purchases.withoutPlan")}
			</Text>
		</>
	);
	// Purchases from before a downgrade stay on show.
	if (lock && !isFiltered && history.records.length === 0) return <Screen>{lock}</Screen>;

	const header = (
		<Stack gap="md">
			<ClosedNotice />
			{lock}
			<PeriodPicker withAnyDay period={period} />
		</Stack>
	);
	const empty = isFiltered ? (
		<EmptyState
			icon="search-outline"
			title={history.error ? t("supply.purchases.noMatchOnPhone") : t("supply.purchases.noMatch")}
			action={{ label: t("supply.purchases.showAnyDay"), variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="cart-outline"
			title={history.error ? t("supply.purchases.emptyOnPhone") : t("supply.purchases.empty")}
			message={t("supply.purchases.purpose")}
		/>
	);
	const record = (
		<Button
			icon="add"
			label={t("supply.purchases.record")}
			disabled={Boolean(closedReason)}
			onPress={() => setRecording(true)}
		/>
	);

	return (
		<Screen aside scroll={false} footer={allowed ? record : null}>
			<DayLog
				records={history.records}
				renderRecord={(entry) => <PurchaseRow record={entry} />}
				onEndReached={history.loadMore}
				loading={history.loading}
				header={header}
				empty={empty}
				footer={<HistoryFooter history={history} />}
			/>
			{isRecording ? <PurchaseSheet onSaved={show} onClose={() => setRecording(false)} /> : null}
		</Screen>
	);
}
