/** Leads a new business from an empty menu to its next market. Each step ticks itself off. */
import { useNavigation } from "@react-navigation/native";
import useFirstStepsStore from "../../../src/stores/useFirstStepsStore.js";
import { ListRow, RowGroup, SectionLabel, Stack, toast } from "../../ui/index.js";

const STEPS = [
	["menu", "Scan your menu", "One photo adds every dish and price", "camera-outline", "MenuScan"],
	["sale", "Make your first sale", "It works with no signal too", "storefront-outline", "Sell"],
	["costs", "Cost your products", "A recipe shows each one's margin", "restaurant-outline", "Menu"],
	[
		"market",
		"Add your next market",
		"See what to bring, and whether it pays",
		"calendar-outline",
		"EventEditor",
	],
];

export default function FirstSteps({ steps }) {
	const navigation = useNavigation();
	const { isHidden, setHidden } = useFirstStepsStore();
	if (isHidden) return null;
	const done = STEPS.filter(([id]) => steps[id]).length;
	function hide() {
		setHidden(true);
		toast("First steps hidden", { undo: () => setHidden(false) });
	}
	return (
		<Stack role="region" aria-label="First steps">
			<SectionLabel action={{ label: "Hide", onPress: hide }}>
				{`First steps · ${done} of ${STEPS.length} done`}
			</SectionLabel>
			<RowGroup>
				{STEPS.map(([id, title, subtitle, icon, route]) => (
					<ListRow
						key={id}
						title={title}
						subtitle={steps[id] ? "Done" : subtitle}
						icon={steps[id] ? "checkmark" : icon}
						tone={steps[id] ? "success" : "accent"}
						onPress={() => navigation.navigate(route)}
					/>
				))}
			</RowGroup>
		</Stack>
	);
}
