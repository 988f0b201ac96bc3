/** Chooses between signing in, starting a business, the first sync and the app itself. */
import { NavigationContainer } from "@react-navigation/native";
import FirstSyncScreen from "../components/screens/sync/FirstSyncScreen.jsx";
import SignInScreen from "../components/screens/team/SignInScreen.jsx";
import StartScreen from "../components/screens/team/StartScreen.jsx";
import { useMember } from "../hooks/account/useBusiness.js";
import { useUnusableInviteNotice } from "../hooks/team/useInviteCode.js";
import { useTheme } from "../hooks/theme/useTheme.js";
import useSessionStore from "../src/stores/useSessionStore.js";
import BusinessNavigator from "./BusinessNavigator.jsx";
import HistoryProvider from "./HistoryProvider.jsx";

export default function RootNavigator() {
	const account = useSessionStore((state) => state.account);
	const member = useMember();
	const theme = useTheme();
	useUnusableInviteNotice();
	if (!account) return <SignInScreen />;
	if (!account.businessId) return <StartScreen />;
	if (!member) return <FirstSyncScreen />;
	return (
		<HistoryProvider>
			<NavigationContainer theme={theme.navigation}>
				<BusinessNavigator member={member} />
			</NavigationContainer>
		</HistoryProvider>
	);
}
