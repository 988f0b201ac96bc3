/** The bottom tabs. A phone that is locked to selling has its own set. */
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { can } from "@awning/core/team/rights.js";
import ItemsScreen from "../components/screens/stock/ItemsScreen.jsx";
import MoreScreen from "../components/screens/MoreScreen.jsx";
import DashboardScreen from "../components/screens/reports/DashboardScreen.jsx";
import OrdersScreen from "../components/screens/sales/OrdersScreen.jsx";
import QueueScreen from "../components/screens/sales/QueueScreen.jsx";
import SellScreen from "../components/screens/sales/SellScreen.jsx";
import UnlockScreen from "../components/screens/team/UnlockScreen.jsx";
import BusinessHeader from "../components/navigation/BusinessHeader.jsx";
import TabBar from "../components/navigation/TabBar.jsx";
import { useIsLocked, useMember } from "../hooks/account/useBusiness.js";
import { useScanOffer } from "../hooks/importing/useScanOffer.js";
import { layoutOf } from "./screenLayout.jsx";

const SELLING_TABS = [
	{ name: "Sell", icon: "storefront", right: "sales", component: SellScreen },
	{ name: "Queue", icon: "receipt", right: "sales", component: QueueScreen },
];
const LOCKED_TABS = [
	...SELLING_TABS,
	{ name: "Today", icon: "today", right: "sales", component: OrdersScreen },
	{ name: "Unlock", icon: "lock-closed", component: UnlockScreen },
];
const TABS = [
	{ name: "Home", icon: "home", right: "owner", component: DashboardScreen },
	...SELLING_TABS,
	{ name: "Stock", icon: "cube", right: "inventory", component: ItemsScreen },
	{ name: "More", icon: "grid", component: MoreScreen },
];

const Tabs = createBottomTabNavigator();
const screenOptions = { header: () => <BusinessHeader /> };
const tabBar = (props) => <TabBar {...props} tabs={[...TABS, ...LOCKED_TABS]} />;

export default function TabNavigator() {
	const member = useMember();
	const tabs = useIsLocked() ? LOCKED_TABS : TABS;
	useScanOffer();
	return (
		<Tabs.Navigator screenOptions={screenOptions} tabBar={tabBar}>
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
