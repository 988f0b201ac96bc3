/** Offers the plan that has what the owner just reached for. Staff are told whom to ask. */
import { PLANS } from "@awning/core/plans.js";
import { useCan } from "../../hooks/useBusiness.js";
import { usePurchase } from "../../hooks/usePurchase.js";
import useUpgradeStore from "../../src/stores/useUpgradeStore.js";
import PlanFeatures from "../shared/PlanFeatures.jsx";
import { Button, Notice, Sheet } from "../ui/index.js";

export default function UpgradeSheet() {
	const { offer, close } = useUpgradeStore();
	const isOwner = useCan("owner");
	const [purchase, busy] = usePurchase(close);
	if (!offer) return null;
	const plan = PLANS.find(({ id }) => id === offer.plan);
	const footer = isOwner ? (
		<Button label={`Get ${plan.name}`} busy={busy} onPress={() => purchase(plan)} />
	) : (
		<Notice tone="info" message="Only the owner can change the plan." />
	);
	return (
		<Sheet
			title={`Upgrade to ${plan.name}`}
			subtitle={offer.reason}
			onClose={close}
			footer={footer}
		>
			<PlanFeatures plan={plan} />
		</Sheet>
	);
}
