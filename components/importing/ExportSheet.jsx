/** Chooses the days of a history export, and shares it once every record is here. */
import { EXPORTS } from "@awning/core/importing/csv/exports.js";
import { t } from "@awning/core/language/messages.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { useFeature } from "../../hooks/account/useBusiness.js";
import { useCostedTotals } from "../../hooks/events/useCostedTotals.js";
import { useExport } from "../../hooks/importing/useExport.js";
import { statusOfAll, useWholeHistory } from "../../hooks/data/useHistory.js";
import HistoryStatus from "../history/HistoryStatus.jsx";
import PeriodPicker from "../history/PeriodPicker.jsx";
import { Button, Notice, ProgressBar, Sheet } from "../ui/index.js";

function PeriodSheet({ file: { name, heading, subtitle }, period, costedTotals, onClose }) {
	const { kind, andKind, withLater } = EXPORTS[name];
	const filter = { from: period.from, to: period.to, withLater };
	const main = useWholeHistory(kind, filter);
	const other = useWholeHistory(andKind ?? kind, filter);
	const histories = [main, andKind && other, costedTotals].filter(Boolean);
	const oldestFirst = () => histories.flatMap(({ records }) => [...records].reverse());
	const { share, busy, progress } = useExport(name);
	const { allowed, planName, offer } = useFeature("fullHistory");
	const footer = (
		<Button
			icon="share-outline"
			label={t("exporting.share")}
			busy={busy}
			disabled={histories.some(({ records }) => !records)}
			onPress={() => share(oldestFirst(), period)}
		/>
	);
	return (
		<Sheet title={heading} subtitle={subtitle} onClose={onClose} footer={footer}>
			<PeriodPicker wrap period={period} withAnyDay={allowed} />
			<HistoryStatus history={statusOfAll(histories)} />
			{busy ? <ProgressBar label={t("exporting.writing")} value={progress} /> : null}
			{allowed ? null : (
				<Notice
					icon="lock-closed-outline"
					message={t("exporting.freeWindow", { days: FREE_HISTORY_DAYS })}
					action={{ label: t("importing.seePlan", { plan: planName }), onPress: offer }}
				/>
			)}
		</Sheet>
	);
}

function WithCostedTotals(props) {
	const { from, to } = props.period;
	return <PeriodSheet {...props} costedTotals={useCostedTotals({ from, to })} />;
}

export default function ExportSheet(props) {
	return EXPORTS[props.file.name].andCostedTotals ? (
		<WithCostedTotals {...props} />
	) : (
		<PeriodSheet {...props} />
	);
}
