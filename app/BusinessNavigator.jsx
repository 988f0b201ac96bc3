/** The tabs, and the screens that open over them. A member has only those that their rights open. */
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import PinRequest from "../components/team/lock/PinRequest.jsx";
import UpgradeSheet from "../components/team/plan/UpgradeSheet.jsx";
import LocationKeeper from "../components/navigation/LocationKeeper.jsx";
import ScreenHeader from "../components/navigation/ScreenHeader.jsx";
import DateQuestion from "../components/sync/DateQuestion.jsx";
import { LayerGateContext, shieldTap } from "../components/ui/index.js";
import { useIsLocked, useMember } from "../hooks/account/useBusiness.js";
import { useQueueChime } from "../hooks/sales/useChime.js";
import routes, { openTo } from "./routes/index.js";
import { layoutOf } from "./screenLayout.jsx";
import SideBarFrame from "./SideBarFrame.jsx";
import TabNavigator from "./TabNavigator.jsx";

const Stack = createNativeStackNavigator();
const screenOptions = { header: (props) => <ScreenHeader {...props} /> };
const screenListeners = { focus: shieldTap };
const layout = Platform.select({ web: (props) => <SideBarFrame {...props} /> });

/** A session can end under an open sheet, and the business's records go with it. */
function WhileMember({ children }) {
	return useMember() ? children : null;
}

const whileMember = (layer) => <WhileMember>{layer}</WhileMember>;

export default function BusinessNavigator({ member }) {
	const isLocked = useIsLocked();
	useQueueChime();
	return (
		<LayerGateContext value={whileMember}>
			<Stack.Navigator
				screenOptions={screenOptions}
				screenListeners={screenListeners}
				layout={layout}
			>
				<Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
				{openTo(member, routes).map((route) => (
					<Stack.Screen
						key={route.name}
						name={route.name}
						component={route.component}
						layout={layoutOf(route, isLocked)}
						options={{ title: route.title }}
					/>
				))}
			</Stack.Navigator>
			<LocationKeeper />
			<DateQuestion />
			{isLocked ? <PinRequest /> : <UpgradeSheet />}
		</LayerGateContext>
	);
}
