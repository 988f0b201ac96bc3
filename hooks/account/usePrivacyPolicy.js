/** Gives the action that opens the privacy policy in the phone's browser. */
import { Linking } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useServices } from "../data/useServices.js";
import { useAction } from "../forms/useAction.js";

export function usePrivacyPolicy() {
	const { privacyUrl } = useServices();
	const [open] = useAction(() =>
		Linking.openURL(privacyUrl).catch(() => {
			throw new Error(t("settings.privacy.noBrowser", { link: privacyUrl }));
		}),
	);
	return open;
}
