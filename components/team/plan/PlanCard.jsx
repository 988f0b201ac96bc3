/** One plan: whom it suits and what it gives. Its children are the way to it. */
import PlanFeatures from "./PlanFeatures.jsx";
import { Card, Divider, IconTile, Pill, Row, Stack, Text } from "../../ui/index.js";

const PITCHES = {
	free: { icon: "storefront-outline", suits: "Start selling and costing" },
	stallPro: { icon: "trending-up-outline", suits: "Know your real costs" },
	foodOpsPro: { icon: "calendar-outline", suits: "Plan events, with a helper" },
	multiStall: { icon: "map-outline", suits: "Several locations and a team" },
};

export default function PlanCard({ plan, isCurrent, children }) {
	const { icon, suits } = PITCHES[plan.id];
	return (
		<Card role="group" aria-label={plan.name} gap="md" stripe={isCurrent ? "accent" : undefined}>
			<Row gap="md">
				<IconTile icon={icon} size={44} />
				<Stack gap="none" grow>
					<Row justify="between" gap="xs" wrap>
						<Text role="heading" aria-level={2} variant="title">
							{plan.name}
						</Text>
						{isCurrent ? <Pill tone="accent" icon="checkmark-circle" label="Current" /> : null}
					</Row>
					<Text variant="caption" tone="secondary">
						{suits}
					</Text>
				</Stack>
			</Row>
			<Divider />
			<PlanFeatures plan={plan} />
			{children}
		</Card>
	);
}
