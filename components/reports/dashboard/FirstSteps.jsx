/** Leads a new business from an empty menu to its first costed sale. */
import { useNavigation } from "@react-navigation/native";
import { ListRow, RowSection } from "../../ui/index.js";

const STEPS = [
	["menu", "Scan your menu", "One photo adds every dish and price", "camera-outline", "MenuScan"],
	["stock", "Add your stock", "What you buy, and what it costs", "cube-outline", "Stock"],
	["costs", "Cost your products", "A recipe shows each one's margin", "restaurant-outline", "Menu"],
	["sale", "Make your first sale", "It works with no signal too", "storefront-outline", "Sell"],
];

export default function FirstSteps({ steps }) {
	const navigation = useNavigation();
	const done = STEPS.filter(([id]) => steps[id]).length;
	return (
		<RowSection title={`First steps · ${done} of ${STEPS.length} done`}>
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
		</RowSection>
	);
}
