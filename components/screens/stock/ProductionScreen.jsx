/** The production log, searched by item and date, and the way to record a run. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { MADE_KINDS } from "@awning/core/stock/production.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useSupplyLog } from "../../../hooks/stock/useSupplyLog.js";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import DayLog from "../../history/DayLog.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import ItemField from "../../catalogue/ItemField.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import ProductionSheet from "../../stock/supply/ProductionSheet.jsx";
import RunRow from "../../stock/supply/RunRow.jsx";
import { Button, EmptyState, NoMatch, Screen, Stack } from "../../ui/index.js";

/** With an `itemId`, it opens with a run of that item ready to record. */
export default function ProductionScreen({ route: { params } }) {
	const { closedReason } = useLocation();
	const { history, period, itemId, setItemId, isFiltered, clear } = useSupplyLog("production");
	const [newRun, setNewRun] = useState(params?.itemId ? { itemId: params.itemId } : null);

	const header = (
		<Stack gap="sm">
			<ClosedNotice />
			<ItemField
				hideLabel
				clearable
				creatable={false}
				label={t("common.item")}
				placeholder={t("stock.log.anyItem")}
				kinds={MADE_KINDS}
				value={itemId}
				onChange={setItemId}
			/>
			<PeriodPicker withAnyDay period={period} />
		</Stack>
	);
	const empty = isFiltered ? (
		<NoMatch
			title={history.error ? t("supply.runs.noMatchOnPhone") : t("supply.runs.noMatch")}
			message={t("supply.runs.noMatchHint")}
			action={{ label: t("common.clearFilters"), variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="flame-outline"
			title={history.error ? t("supply.runs.emptyOnPhone") : t("supply.runs.empty")}
			message={t("supply.runs.emptyHint")}
		/>
	);
	const record = (
		<Button
			icon="add"
			label={t("supply.runs.record")}
			disabled={Boolean(closedReason)}
			onPress={() => setNewRun({ itemId })}
		/>
	);

	return (
		<Screen aside scroll={false} footer={record}>
			<DayLog
				records={history.records}
				renderRecord={(entry) => <RunRow record={entry} />}
				onEndReached={history.loadMore}
				loading={history.loading}
				header={header}
				empty={empty}
				footer={<HistoryFooter history={history} />}
			/>
			{newRun ? (
				<ProductionSheet like={newRun} onSaved={clear} onClose={() => setNewRun(null)} />
			) : null}
		</Screen>
	);
}
