/** The tabs, with their bar at the foot. On a laptop, the side bar takes its place. */
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BusinessHeader from "../components/navigation/BusinessHeader.jsx";
import TabBar from "../components/navigation/TabBar.jsx";
import { useIsLocked, useMember } from "../hooks/account/useBusiness.js";
import { useServices } from "../hooks/data/useServices.js";
import { useScanOffer } from "../hooks/importing/useScanOffer.js";
import { useLayout } from "../hooks/theme/useLayout.js";
import { openTo } from "./routes/index.js";
import { LOCKED_TABS, TABS } from "./routes/tabs.js";
import { layoutOf } from "./screenLayout.jsx";

const Tabs = createBottomTabNavigator();
const screenOptions = { header: () => <BusinessHeader /> };
const tabBar = (props) => <TabBar {...props} tabs={[...TABS, ...LOCKED_TABS]} />;
const noTabBar = () => null;

export default function TabNavigator() {
	const member = useMember();
	const tabs = useIsLocked() ? LOCKED_TABS : TABS;
	// A browser's Back retraces every step. Android's goes to the first tab, and then out.
	const backBehavior = useServices().addressBar ? "fullHistory" : "firstRoute";
	const { isLaptop } = useLayout();
	useScanOffer();
	return (
		<Tabs.Navigator
			screenOptions={screenOptions}
			tabBar={isLaptop ? noTabBar : tabBar}
			backBehavior={backBehavior}
		>
			{openTo(member, tabs).map((tab) => (
				<Tabs.Screen
					key={tab.name}
					name={tab.name}
					component={tab.component}
					layout={layoutOf(tab)}
					options={{ title: tab.title }}
				/>
			))}
		</Tabs.Navigator>
	);
}
