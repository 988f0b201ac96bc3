/** The production log, searched by item and date, and the way to record a run. */
import { useState } from "react";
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
				label="Item"
				placeholder="Any item"
				kinds={MADE_KINDS}
				value={itemId}
				onChange={setItemId}
			/>
			<PeriodPicker withAnyDay period={period} />
		</Stack>
	);
	const where = history.error ? " on this phone" : "";
	const empty = isFiltered ? (
		<NoMatch
			title={`No runs match${where}`}
			message="Try another item or other dates."
			action={{ label: "Clear filters", variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="flame-outline"
			title={`No runs${where || " yet"}`}
			message="Record each batch of dough, sauce or rolls that you make, and it goes into stock."
		/>
	);
	const record = (
		<Button
			icon="add"
			label="Record production"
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
