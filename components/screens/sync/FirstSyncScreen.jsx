/** The wait for a phone's first copy of the business, which is the one time it needs a connection. */
import { t } from "@awning/core/language/messages.js";
import { messageOf } from "@awning/core/language/stored.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import useSyncStore, { syncNow } from "../../../src/stores/useSyncStore.js";
import AuthPage from "../../team/signIn/AuthPage.jsx";
import SignedInAs from "../../team/signIn/SignedInAs.jsx";
import SubmitButton from "../../team/signIn/SubmitButton.jsx";
import { Spinner } from "../../ui/index.js";

export default function FirstSyncScreen() {
	const failure = useSyncStore(({ error }) => error && messageOf(error));
	const [submit, busy] = useAction(syncNow);
	return (
		<AuthPage tagline={t("sync.first.tagline")} below={<SignedInAs />}>
			{failure ? (
				<SubmitButton form={{ submit, busy, failure }} />
			) : (
				<Spinner label={t("sync.first.loading")} large />
			)}
		</AuthPage>
	);
}
