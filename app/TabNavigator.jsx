/** The bottom tabs. A phone that is locked to selling has its own set. */
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { can } from "@awning/core/team/rights.js";
import BusinessHeader from "../components/navigation/BusinessHeader.jsx";
import TabBar from "../components/navigation/TabBar.jsx";
import { useIsLocked, useMember } from "../hooks/account/useBusiness.js";
import { useServices } from "../hooks/data/useServices.js";
import { useScanOffer } from "../hooks/importing/useScanOffer.js";
import { LOCKED_TABS, TABS } from "./routes/tabs.js";
import { layoutOf } from "./screenLayout.jsx";

const Tabs = createBottomTabNavigator();
const screenOptions = { header: () => <BusinessHeader /> };
const tabBar = (props) => <TabBar {...props} tabs={[...TABS, ...LOCKED_TABS]} />;

export default function TabNavigator() {
	const member = useMember();
	const tabs = useIsLocked() ? LOCKED_TABS : TABS;
	// A browser's Back retraces every step. Android's goes to the first tab, and then out.
	const backBehavior = useServices().addressBar ? "fullHistory" : "firstRoute";
	useScanOffer();
	return (
		<Tabs.Navigator screenOptions={screenOptions} tabBar={tabBar} backBehavior={backBehavior}>
			{tabs
				.filter(({ right }) => !right || can(member, right))
				.map((tab) => (
					<Tabs.Screen
						key={tab.name}
						name={tab.name}
						component={tab.component}
						layout={layoutOf(tab)}
					/>
				))}
		</Tabs.Navigator>
	);
}
