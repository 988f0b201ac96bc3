/** One plan: whom it suits and what it gives. Its children are the way to it. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import PlanFeatures from "./PlanFeatures.jsx";
import { Card, Divider, IconTile, Pill, Row, Stack, Text } from "../../ui/index.js";

const PITCHES = translated({
	free: { icon: "storefront-outline", suits: phrase("team.plan.suitsFree") },
	stallPro: { icon: "trending-up-outline", suits: phrase("team.plan.suitsStallPro") },
	foodOpsPro: { icon: "calendar-outline", suits: phrase("team.plan.suitsFoodOpsPro") },
	multiStall: { icon: "map-outline", suits: phrase("team.plan.suitsMultiStall") },
});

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
						{isCurrent ? (
							<Pill tone="accent" icon="checkmark-circle" label={t("team.plan.current")} />
						) : null}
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
