/** Says, while the phone is offline, that something needs the server. */
import { useIsOffline } from "../../hooks/account/useBusiness.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { Notice } from "../ui/index.js";

/** `to` ends the sentence "Connect to …". */
export default function ConnectionNotice({ to }) {
	if (!useIsOffline()) return null;
	return (
		<Notice
			icon="cloud-offline-outline"
			title="You're offline"
			message={`Connect to ${to}.`}
			action={{ label: "Try again", onPress: syncNow }}
		/>
	);
}
