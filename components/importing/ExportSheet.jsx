/** Chooses the days of a history export, and shares it once every record is here. */
import { EXPORTS } from "@awning/core/importing/csv/exports.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { useFeature } from "../../hooks/account/useBusiness.js";
import { useCostedTotals } from "../../hooks/events/useCostedTotals.js";
import { useExport } from "../../hooks/importing/useExport.js";
import { statusOfAll, useWholeHistory } from "../../hooks/data/useHistory.js";
import HistoryStatus from "../history/HistoryStatus.jsx";
import PeriodPicker from "../history/PeriodPicker.jsx";
import { Button, Notice, ProgressBar, Sheet } from "../ui/index.js";

function PeriodSheet({ file: { name, title, subtitle }, period, costedTotals, onClose }) {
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
			label="Share CSV"
			busy={busy}
			disabled={histories.some(({ records }) => !records)}
			onPress={() => share(oldestFirst(), period)}
		/>
	);
	return (
		<Sheet
			title={`Export ${title.toLowerCase()}`}
			subtitle={subtitle}
			onClose={onClose}
			footer={footer}
		>
			<PeriodPicker wrap period={period} withAnyDay={allowed} />
			<HistoryStatus history={statusOfAll(histories)} />
			{busy ? <ProgressBar label="Writing the file" value={progress} /> : null}
			{allowed ? null : (
				<Notice
					icon="lock-closed-outline"
					message={`Free exports the last ${FREE_HISTORY_DAYS} days.`}
					action={{ label: `See ${planName}`, onPress: offer }}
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
