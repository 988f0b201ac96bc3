/** Says, while the phone is offline, that something needs the server. */
import { t } from "@awning/core/language/messages.js";
import { useIsOffline } from "../../hooks/account/useBusiness.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { Notice } from "../ui/index.js";

/** `message` says what for, as in "Connect to invite someone." */
export default function ConnectionNotice({ message }) {
	if (!useIsOffline()) return null;
	return (
		<Notice
			icon="cloud-offline-outline"
			title={t("ui.offline")}
			message={message}
			action={{ label: t("common.tryAgain"), onPress: syncNow }}
		/>
	);
}
