/** Chooses between signing in, starting a business, the first sync and the app itself. */
import { NavigationContainer } from "@react-navigation/native";
import FirstSyncScreen from "../components/screens/FirstSyncScreen.jsx";
import SignInScreen from "../components/screens/SignInScreen.jsx";
import StartScreen from "../components/screens/StartScreen.jsx";
import { useMember } from "../hooks/useBusiness.js";
import { useUnusableInviteNotice } from "../hooks/auth/useInviteCode.js";
import { useTheme } from "../hooks/useTheme.js";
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
