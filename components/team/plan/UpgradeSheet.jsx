/** Offers the plan that has what the owner just reached for. Staff are told whom to ask. */
import { t } from "@awning/core/language/messages.js";
import { PLANS } from "@awning/core/team/plans.js";
import { useCan, useIsOffline } from "../../../hooks/account/useBusiness.js";
import { usePlanChanges } from "../../../hooks/account/usePlan.js";
import { usePlanPurchase } from "../../../hooks/account/usePlanPurchase.js";
import useUpgradeStore from "../../../src/stores/useUpgradeStore.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import PlanFeatures from "./PlanFeatures.jsx";
import { Button, Notice, Sheet } from "../../ui/index.js";

export default function UpgradeSheet() {
	const { offer, close } = useUpgradeStore();
	const isOwner = useCan("owner");
	const [purchase, busy] = usePlanPurchase(close);
	const isOffline = useIsOffline();
	usePlanChanges();
	if (!offer) return null;
	const plan = PLANS.find(({ id }) => id === offer.plan);
	const footer = isOwner ? (
		<Button
			label={t("team.plan.get", { plan: plan.name })}
			busy={busy}
			disabled={isOffline}
			onPress={() => purchase(plan)}
		/>
	) : (
		<Notice tone="info" message={t("team.plan.ownerOnly")} />
	);
	return (
		<Sheet
			title={t("team.plan.upgradeTo", { plan: plan.name })}
			subtitle={offer.reason}
			onClose={close}
			footer={footer}
		>
			{isOwner ? <ConnectionNotice message={t("team.plan.upgradeNeedsConnection")} /> : null}
			<PlanFeatures plan={plan} />
		</Sheet>
	);
}
