/** The owner's one list of voids, refunds, discounts, corrections and cash edits, newest first. */
import { t } from "@awning/core/language/messages.js";
import { AUDIT_TOPICS } from "@awning/core/records/auditLog.js";
import { useLocationOptions, useMemberOptions } from "../../../hooks/data/useFilterOptions.js";
import { useAuditLog } from "../../../hooks/sync/useAuditLog.js";
import { tableOptions } from "../../../utils/options.js";
import DayLog from "../../history/DayLog.jsx";
import FilterSelects from "../../history/FilterSelects.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import AuditRow from "../../sync/AuditRow.jsx";
import { EmptyState, NoMatch, Screen, Stack } from "../../ui/index.js";

function Filters({ filters }) {
	const selects = [
		{
			name: "topic",
			label: t("sync.audit.kind"),
			any: t("sync.audit.allChanges"),
			options: tableOptions(AUDIT_TOPICS),
		},
		{
			name: "memberId",
			label: t("sync.audit.madeBy"),
			any: t("sync.audit.everyone"),
			options: useMemberOptions(),
		},
		{
			name: "locationId",
			label: t("common.location"),
			any: t("common.allLocations"),
			options: useLocationOptions(),
		},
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
			title={history.error ? t("sync.audit.noMatchOnPhone") : t("sync.audit.noMatch")}
			message={t("sync.audit.noMatchAdvice")}
			action={{ label: t("common.clearFilters"), variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="shield-checkmark-outline"
			title={history.error ? t("sync.audit.emptyOnPhone") : t("sync.audit.empty")}
			message={t("sync.audit.emptyAdvice")}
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
