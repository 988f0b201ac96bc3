/** The scan's second step: tick, correct and save the dishes that were read. */
import { plural } from "../../utils/format.js";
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
					{`Found ${plural(drafts.length, "dish", "dishes")}`}
				</Text>
				<Text tone="secondary">
					{doubts > 0 ? `${plural(doubts, "was", "were")} hard to read. ` : ""}
					Check every name and price against your menu, and tap a dish to correct it.
				</Text>
			</Stack>
			<ScanPages scan={scan} />
			{scan.reading ? <ScanProgress /> : null}
			{scan.failure ? <ScanFailure scan={scan} /> : null}
			<ConnectionNotice to="save these dishes" />
			<SectionLabel
				action={{
					label: isAllTicked ? "Untick all" : "Tick all",
					onPress: () => scan.tickAll(!isAllTicked),
				}}
			>
				{`${tickedCount} ticked`}
			</SectionLabel>
		</Stack>
	);
	const footer = (
		<Button
			label={
				tickedCount > 0
					? `Save ${plural(tickedCount, "dish", "dishes")}`
					: "Tick the dishes to save"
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
				footer={<AddButton label="Add a missed dish" onPress={() => scan.edit(BLANK)} />}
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
