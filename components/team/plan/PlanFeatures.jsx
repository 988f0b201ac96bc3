/** What a plan gives, as a ticked list. */
import { t } from "@awning/core/language/messages.js";
import { PLANS } from "@awning/core/team/plans.js";
import { Icon, Row, Stack, Text } from "../../ui/index.js";

export default function PlanFeatures({ plan }) {
	const cheaper = PLANS[PLANS.indexOf(plan) - 1];
	const lines = Object.values({
		rest: cheaper && t("team.plan.everythingIn", { plan: cheaper.name }),
		...plan.adds,
		locations: t("team.plan.locationCount", { count: plan.locations }),
		staff: plan.staff > 0 && t("team.plan.staffCount", { count: plan.staff }),
	});
	return (
		<Stack gap="sm">
			{lines.filter(Boolean).map((line) => (
				<Row key={line} gap="sm" align="start">
					<Icon name="checkmark" size={18} tone="success" />
					<Text grow>{line}</Text>
				</Row>
			))}
		</Stack>
	);
}
