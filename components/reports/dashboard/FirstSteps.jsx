/** Leads a new business from an empty menu to its next market. Each step ticks itself off. */
import { useNavigation } from "@react-navigation/native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import useFirstStepsStore from "../../../src/stores/useFirstStepsStore.js";
import { ListRow, RowGroup, SectionLabel, Stack, toast } from "../../ui/index.js";

const STEPS = translated([
	{
		id: "menu",
		title: phrase("home.steps.menu"),
		subtitle: phrase("home.steps.menuHint"),
		icon: "camera-outline",
		route: "MenuScan",
	},
	{
		id: "sale",
		title: phrase("home.steps.sale"),
		subtitle: phrase("home.steps.saleHint"),
		icon: "storefront-outline",
		route: "Sell",
	},
	{
		id: "costs",
		title: phrase("home.steps.costs"),
		subtitle: phrase("home.steps.costsHint"),
		icon: "restaurant-outline",
		route: "Menu",
	},
	{
		id: "market",
		title: phrase("home.steps.market"),
		subtitle: phrase("home.steps.marketHint"),
		icon: "calendar-outline",
		route: "EventEditor",
	},
]);

export default function FirstSteps({ steps }) {
	const navigation = useNavigation();
	const { isHidden, setHidden } = useFirstStepsStore();
	if (isHidden) return null;
	const done = STEPS.filter(({ id }) => steps[id]).length;
	function hide() {
		setHidden(true);
		toast(t("home.steps.hidden"), { undo: () => setHidden(false) });
	}
	return (
		<Stack role="region" aria-label={t("home.steps.title")}>
			<SectionLabel action={{ label: t("home.steps.hide"), onPress: hide }}>
				{t("home.steps.progress", { done, count: STEPS.length })}
			</SectionLabel>
			<RowGroup>
				{STEPS.map(({ id, title, subtitle, icon, route }) => (
					<ListRow
						key={id}
						title={title}
						subtitle={steps[id] ? t("common.done") : subtitle}
						icon={steps[id] ? "checkmark" : icon}
						tone={steps[id] ? "success" : "accent"}
						onPress={() => navigation.navigate(route)}
					/>
				))}
			</RowGroup>
		</Stack>
	);
}
