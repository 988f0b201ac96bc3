/** What a plan gives, as a ticked list. */
import { PLANS } from "@awning/core/team/plans.js";
import { plural } from "../../../utils/format.js";
import { Icon, Row, Stack, Text } from "../../ui/index.js";

export default function PlanFeatures({ plan }) {
	const cheaper = PLANS[PLANS.indexOf(plan) - 1];
	const lines = Object.values({
		rest: cheaper && `Everything in ${cheaper.name}`,
		...plan.adds,
		locations: plural(plan.locations, "location"),
		staff: plan.staff > 0 && plural(plan.staff, "staff account"),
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
