/** The owner's one list of voids, refunds, discounts, corrections and cash edits, newest first. */
import { AUDIT_TOPICS } from "@awning/core/records/auditLog.js";
import { useLocationOptions, useMemberOptions } from "../../../hooks/data/useFilterOptions.js";
import { useAuditLog } from "../../../hooks/sync/useAuditLog.js";
import DayLog from "../../history/DayLog.jsx";
import FilterSelects from "../../history/FilterSelects.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import AuditRow from "../../sync/AuditRow.jsx";
import { EmptyState, NoMatch, Screen, Stack } from "../../ui/index.js";

const TOPICS = Object.entries(AUDIT_TOPICS).map(([value, label]) => ({ value, label }));

function Filters({ filters }) {
	const selects = [
		{ name: "topic", label: "Kind of change", any: "All changes", options: TOPICS },
		{ name: "memberId", label: "Made by", any: "Everyone", options: useMemberOptions() },
		{ name: "locationId", label: "Location", any: "All locations", options: useLocationOptions() },
	];
	return (
		<Stack gap="sm">
			<PeriodPicker period={filters.period} withAnyDay />
			<FilterSelects filters={filters} selects={selects} />
		</Stack>
	);
}

export default function AuditLogScreen() {
	const { history, filters, isFiltered, clear } = useAuditLog();
	const empty = isFiltered ? (
		<NoMatch
			title={history.error ? "No changes match on this phone" : "No changes match"}
			message="Try other days, or another kind of change."
			action={{ label: "Clear filters", variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="shield-checkmark-outline"
			title={history.error ? "No changes on this phone" : "No changes to show"}
			message="Every void, refund, discount, correction and cash edit is listed here, with who made it and when."
		/>
	);
	return (
		<Screen aside scroll={false}>
			<DayLog
				records={history.records}
				renderRecord={(entry) => <AuditRow entry={entry} />}
				onEndReached={history.loadMore}
				loading={history.loading}
				header={<Filters filters={filters} />}
				empty={empty}
				footer={<HistoryFooter history={history} />}
			/>
		</Screen>
	);
}
