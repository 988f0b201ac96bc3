/** The movement log: every change to stock, by location, item, type and date. */
import { useState } from "react";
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

const TYPES = [{ value: null, label: "Any type" }, ...tableOptions(MOVEMENT_TYPES)];

export default function MovementsScreen({ route }) {
	const [itemId, setItemId] = useState(route.params?.itemId ?? null);
	const [type, setType] = useState(null);
	const { location, locations } = useLocation();
	const [locationId, setLocationId] = useState(location.id);
	const period = usePeriod("all");
	const log = useMovements({ locationId, itemId, type, from: period.from, to: period.to });
	const { open, shown, close } = useOpenMovement();

	const filters = (
		<Stack gap="sm">
			{locations.length > 1 ? (
				<SelectField
					hideLabel
					label="Location"
					options={[...recordOptions(locations), { value: null, label: "All locations" }]}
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
					label="Item"
					placeholder="Any item"
					value={itemId}
					onChange={setItemId}
				/>
				<SelectField grow hideLabel label="Type" options={TYPES} value={type} onChange={setType} />
			</Row>
			<PeriodPicker withAnyDay period={period} />
		</Stack>
	);
	const empty = (
		<EmptyState
			icon="swap-vertical-outline"
			title="No movements"
			message={
				itemId || type || period.from
					? "Try another item, type or date."
					: "Add stock or make a sale, and every change shows here."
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
