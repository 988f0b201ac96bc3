/** The four plans side by side, the way between them, and what the current one has no room for. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { PLANS } from "@awning/core/team/plans.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { usePlan } from "../../../hooks/account/usePlan.js";
import { usePlanPurchase } from "../../../hooks/account/usePlanPurchase.js";
import DowngradeSheet from "../../team/plan/DowngradeSheet.jsx";
import PlanCard from "../../team/plan/PlanCard.jsx";
import PlanTable from "../../team/plan/PlanTable.jsx";
import ReadOnlyNotice from "../../team/plan/ReadOnlyNotice.jsx";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import { Button, Columns, Screen, Stack, Text } from "../../ui/index.js";

const PLAN_PAIRS = [PLANS.slice(0, 2), PLANS.slice(2)];

export default function PlanScreen() {
	const { plan: current, restore, isRestoring } = usePlan();
	const [purchase, isBuying] = usePlanPurchase();
	const [higher, setHigher] = useState(null);
	const [lower, setLower] = useState(null);
	const disabled = useIsOffline() || isBuying;

	function upgrade(plan) {
		setHigher(plan);
		purchase(plan);
	}

	function wayTo(plan) {
		if (plan === current) return null;
		return PLANS.indexOf(plan) > PLANS.indexOf(current) ? (
			<Button
				label={t("team.plan.get", { plan: plan.name })}
				busy={isBuying && plan === higher}
				disabled={disabled}
				onPress={() => upgrade(plan)}
			/>
		) : (
			<Button
				variant="secondary"
				label={t("team.plan.moveDownTo", { plan: plan.name })}
				disabled={disabled}
				onPress={() => setLower(plan)}
			/>
		);
	}

	return (
		<Screen spread>
			<ConnectionNotice message={t("team.plan.needsConnection")} />
			<ReadOnlyNotice />
			<PlanTable current={current} />
			{PLAN_PAIRS.map((pair) => (
				<Columns key={pair[0].id}>
					{pair.map((plan) => (
						<PlanCard key={plan.id} plan={plan} isCurrent={plan === current}>
							{wayTo(plan)}
						</PlanCard>
					))}
				</Columns>
			))}
			<Stack gap="none" align="center">
				<Text variant="caption" tone="secondary" align="center">
					{t("team.plan.restoreQuestion")}
				</Text>
				<Button
					variant="ghost"
					label={t("team.plan.restore")}
					busy={isRestoring}
					disabled={disabled}
					onPress={restore}
				/>
			</Stack>
			{lower ? <DowngradeSheet plan={lower} onClose={() => setLower(null)} /> : null}
		</Screen>
	);
}
