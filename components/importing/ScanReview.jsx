/** The scan's second step: tick, correct and save the dishes that were read. */
import { t } from "@awning/core/language/messages.js";
import ConnectionNotice from "../notices/ConnectionNotice.jsx";
import {
	AddButton,
	Button,
	List,
	Screen,
	SectionLabel,
	Stack,
	StepDots,
	Text,
} from "../ui/index.js";
import DraftCard from "./DraftCard.jsx";
import DraftSheet from "./DraftSheet.jsx";
import ScanFailure from "./ScanFailure.jsx";
import ScanPages from "./ScanPages.jsx";
import ScanProgress from "./ScanProgress.jsx";

const BLANK = { name: "", price: "", category: "", variants: [] };

export default function ScanReview({ scan }) {
	const { drafts, tickedCount, editing, faults } = scan;
	const isAllTicked = tickedCount === drafts.length;
	const doubts = drafts.filter((draft) => draft.doubtful).length;
	const header = (
		<Stack gap="md">
			<StepDots count={3} step={2} />
			<Stack gap="xs">
				<Text role="heading" aria-level={2} variant="heading">
					{t("scan.review.found", { count: drafts.length })}
				</Text>
				<Text tone="secondary">
					{doubts > 0 ? `${t("scan.review.hardToRead", { count: doubts })} ` : ""}
					{t("scan.review.check")}
				</Text>
			</Stack>
			<ScanPages scan={scan} />
			{scan.reading ? <ScanProgress /> : null}
			{scan.failure ? <ScanFailure scan={scan} /> : null}
			<ConnectionNotice message={t("scan.review.offline")} />
			<SectionLabel
				action={{
					label: isAllTicked ? t("common.untickAll") : t("common.tickAll"),
					onPress: () => scan.tickAll(!isAllTicked),
				}}
			>
				{t("scan.review.ticked", { count: tickedCount })}
			</SectionLabel>
		</Stack>
	);
	const footer = (
		<Button
			label={
				tickedCount > 0 ? t("scan.review.save", { count: tickedCount }) : t("scan.review.tickSome")
			}
			disabled={tickedCount === 0 || Boolean(scan.reading)}
			busy={scan.isSaving}
			onPress={scan.save}
		/>
	);
	return (
		<Screen scroll={false} footer={footer}>
			<List
				data={drafts}
				initialNumToRender={8}
				header={header}
				footer={<AddButton label={t("scan.review.addMissed")} onPress={() => scan.edit(BLANK)} />}
				renderItem={({ item: draft }) => (
					<DraftCard
						draft={draft}
						page={scan.pageOf(draft)}
						{...scan.onMenu(draft)}
						fault={faults.get(draft.id)}
						onChange={scan.change}
						onEdit={scan.edit}
					/>
				)}
			/>
			{editing ? (
				<DraftSheet
					draft={editing}
					page={scan.pageOf(editing)}
					drafts={drafts}
					fault={faults.get(editing.id)}
					onDone={scan.finishEdit}
					onClose={() => scan.edit(null)}
				/>
			) : null}
		</Screen>
	);
}
