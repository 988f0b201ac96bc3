/** A titled part of Insights. On a plan without its `feature`, it says what it would show. */
import { useFeature } from "../../../hooks/account/useBusiness.js";
import LockedFeature from "../../notices/LockedFeature.jsx";
import { Card, SectionLabel, Stack } from "../../ui/index.js";

/** Children go on one card, unless they are `bare`. */
export default function Section({ title, feature = "summary", pitch, action, bare, children }) {
	const { allowed } = useFeature(feature);
	if (!allowed) return <LockedFeature feature={feature} title={title} message={pitch} />;
	return (
		<Stack role="region" aria-label={title}>
			<SectionLabel action={action}>{title}</SectionLabel>
			{bare ? children : <Card gap="md">{children}</Card>}
		</Stack>
	);
}
