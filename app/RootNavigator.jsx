/** Chooses between signing in, starting a business, the first sync and the app itself. */
import FirstSyncScreen from "../components/screens/sync/FirstSyncScreen.jsx";
import SignInScreen from "../components/screens/team/SignInScreen.jsx";
import StartScreen from "../components/screens/team/StartScreen.jsx";
import { useMember } from "../hooks/account/useBusiness.js";
import { useReaderKey } from "../hooks/data/useReaderKey.js";
import { useUnusableInviteNotice } from "../hooks/team/useInviteCode.js";
import useSessionStore from "../src/stores/useSessionStore.js";
import BusinessNavigator from "./BusinessNavigator.jsx";
import HistoryProvider from "./HistoryProvider.jsx";
import Navigation from "./Navigation.jsx";

export default function RootNavigator() {
	const account = useSessionStore((state) => state.account);
	const member = useMember();
	const readerKey = useReaderKey();
	useUnusableInviteNotice();
	if (!account) return <SignInScreen />;
	if (!account.businessId) return <StartScreen />;
	if (!member) return <FirstSyncScreen />;
	return (
		<HistoryProvider>
			<Navigation readerKey={readerKey}>
				<BusinessNavigator member={member} />
			</Navigation>
		</HistoryProvider>
	);
}
