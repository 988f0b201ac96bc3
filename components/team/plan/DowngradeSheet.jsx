/** Says what a smaller plan would change for this business, before the owner moves to it. */
import { useState } from "react";
import { FREE_HISTORY_DAYS, planWith } from "@awning/core/team/plans.js";
import { previewDowngrade } from "@awning/core/team/team.js";
import { usePlanPurchase } from "../../../hooks/account/usePlanPurchase.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Button, Icon, Notice, Row, SectionLabel, Sheet, Stack, Text } from "../../ui/index.js";

export default function DowngradeSheet({ plan, onClose }) {
	const records = useRecords("location", "member");
	const [{ features, readOnly }] = useState(() => previewDowngrade(records, plan, now()));
	const [purchase, busy] = usePlanPurchase(onClose);
	const footer = (
		<Row gap="sm">
			<Button grow variant="secondary" label="Keep my plan" onPress={onClose} />
			<Button grow variant="danger" label="Move down" busy={busy} onPress={() => purchase(plan)} />
		</Row>
	);
	return (
		<Sheet
			title={`Move down to ${plan.name}?`}
			subtitle="Nothing is deleted. It all comes back when you upgrade."
			onClose={onClose}
			footer={footer}
		>
			{readOnly.length > 0 ? (
				<Notice
					tone="warning"
					icon="lock-closed-outline"
					title={`Read-only: ${readOnly.map(({ name }) => name).join(", ")}`}
					message="Nothing new can be recorded at or by these. Afterwards, you can choose which ones the plan keeps in use."
				/>
			) : null}
			{features.includes("fullHistory") ? (
				<Notice
					icon="time-outline"
					title={`History goes back ${FREE_HISTORY_DAYS} days`}
					message="Older sales, expenses and stock movements are hidden."
				/>
			) : null}
			<SectionLabel>These will be locked</SectionLabel>
			<Stack gap="sm">
				{features.map((feature) => (
					<Row key={feature} gap="sm" align="start">
						<Icon name="close" size={18} tone="error" />
						<Text grow>{planWith(feature).adds[feature]}</Text>
					</Row>
				))}
			</Stack>
		</Sheet>
	);
}
