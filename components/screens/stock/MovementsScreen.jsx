/** The movement log: every change to stock, by location, item, type and date. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { MOVEMENT_TYPES } from "@awning/core/stock/stock.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useMovements } from "../../../hooks/stock/useMovements.js";
import { useOpenMovement } from "../../../hooks/stock/useOpenMovement.js";
import { usePeriod } from "../../../hooks/data/usePeriod.js";
import { recordOptions, tableOptions } from "../../../utils/options.js";
import DayLog from "../../history/DayLog.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import ItemField from "../../catalogue/ItemField.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import MovementRow from "../../stock/MovementRow.jsx";
import MovementSheet from "../../stock/MovementSheet.jsx";
import { EmptyState, Row, Screen, SelectField, Stack } from "../../ui/index.js";

export default function MovementsScreen({ route }) {
	const [itemId, setItemId] = useState(route.params?.itemId ?? null);
	const [type, setType] = useState(null);
	const { location, locations } = useLocation();
	const [locationId, setLocationId] = useState(location.id);
	const period = usePeriod("all");
	const log = useMovements({ locationId, itemId, type, from: period.from, to: period.to });
	const { open, shown, close } = useOpenMovement();
	const types = [{ value: null, label: t("stock.log.anyType") }, ...tableOptions(MOVEMENT_TYPES)];

	const filters = (
		<Stack gap="sm">
			{locations.length > 1 ? (
				<SelectField
					hideLabel
					label={t("common.location")}
					options={[...recordOptions(locations), { value: null, label: t("common.allLocations") }]}
					value={locationId}
					onChange={setLocationId}
				/>
			) : null}
			<Row align="start">
				<ItemField
					grow
					hideLabel
					clearable
					creatable={false}
					label={t("common.item")}
					placeholder={t("stock.log.anyItem")}
					value={itemId}
					onChange={setItemId}
				/>
				<SelectField
					grow
					hideLabel
					label={t("stock.log.type")}
					options={types}
					value={type}
					onChange={setType}
				/>
			</Row>
			<PeriodPicker withAnyDay period={period} />
		</Stack>
	);
	const empty = (
		<EmptyState
			icon="swap-vertical-outline"
			title={t("stock.log.empty")}
			message={
				itemId || type || period.from ? t("stock.log.noMatchHint") : t("stock.log.emptyHint")
			}
		/>
	);

	return (
		<Screen aside scroll={false}>
			<DayLog
				records={log.rows}
				renderRecord={(item) => (
					<MovementRow movement={item} showLocation={!locationId} onPress={() => open(item)} />
				)}
				onEndReached={log.loadMore}
				header={filters}
				empty={log.history.loading || log.history.error ? null : empty}
				footer={<HistoryFooter history={log.history} />}
			/>
			{shown ? (
				<MovementSheet movement={shown} isUndone={log.isUndone(shown.entry)} onClose={close} />
			) : null}
		</Screen>
	);
}
