/** Says what a smaller plan would change for this business, before the owner moves to it. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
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
			<Button grow variant="secondary" label={t("team.plan.keep")} onPress={onClose} />
			<Button
				grow
				variant="danger"
				label={t("team.plan.moveDown")}
				busy={busy}
				onPress={() => purchase(plan)}
			/>
		</Row>
	);
	return (
		<Sheet
			title={t("team.plan.moveDownQuestion", { plan: plan.name })}
			subtitle={t("team.plan.moveDownHint")}
			onClose={onClose}
			footer={footer}
		>
			{readOnly.length > 0 ? (
				<Notice
					tone="warning"
					icon="lock-closed-outline"
					title={t("team.plan.readOnlyNames", {
						names: readOnly.map(({ name }) => name).join(", "),
					})}
					message={t("team.plan.readOnlyWarning")}
				/>
			) : null}
			{features.includes("fullHistory") ? (
				<Notice
					icon="time-outline"
					title={t("team.plan.shortHistory", { days: FREE_HISTORY_DAYS })}
					message={t("team.plan.shortHistoryWarning")}
				/>
			) : null}
			<SectionLabel>{t("team.plan.willLock")}</SectionLabel>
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
