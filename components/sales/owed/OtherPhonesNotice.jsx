/** Says that a shared list may be out of date while the phone is offline. */
import { t } from "@awning/core/language/messages.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { Notice } from "../../ui/index.js";

export default function OtherPhonesNotice() {
	return useIsOffline() ? (
		<Notice tone="warning" icon="cloud-offline-outline" message={t("owed.offline")} />
	) : null;
}
