/** A location's page for customers: its link, and switching it, replacing the link and sharing it. */
import { Linking } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { pageLink } from "@awning/core/team/customerPage.js";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useBusiness } from "../account/useBusiness.js";
import { useServices } from "../data/useServices.js";
import { useAction } from "../forms/useAction.js";

const confirmReplacing = () =>
	confirm({
		title: t("customerPage.replaceQuestion"),
		message: t("customerPage.replaceWarning"),
		action: t("customerPage.replaceAction"),
		danger: true,
	});

export function useCustomerPage(location) {
	const { apiUrl, sharing } = useServices();
	const business = useBusiness();
	const link = pageLink(location, apiUrl);
	const [switchPage, isSwitching] = useAction(async (showsPage) => {
		await teamService.switchPage(location.id, showsPage);
		await syncNow();
	});
	const [replaceLink] = useAction(async () => {
		if (!(await confirmReplacing())) return;
		await teamService.replacePageLink(location.id);
		await syncNow();
		toast(t("customerPage.replaced"));
	});
	const [share] = useAction(() => sharing.shareText({ title: business.name, text: link }));
	const [open] = useAction((address) => Linking.openURL(address));
	return { link, wideLink: `${link}?wide`, switchPage, isSwitching, replaceLink, share, open };
}
