/** Offers the plan that has a feature. It draws nothing once the business is on such a plan. */
import { useFeature } from "../../hooks/account/useBusiness.js";
import { LockedCard } from "../ui/index.js";

export default function LockedFeature({ feature, title, message }) {
	const { allowed, planName, offer } = useFeature(feature);
	if (allowed) return null;
	return <LockedCard title={title} message={message} plan={planName} onPress={offer} />;
}
