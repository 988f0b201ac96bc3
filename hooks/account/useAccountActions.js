/** Signing out here or elsewhere, and deleting the account. Each returns `[run, busy]`. */
import { t } from "@awning/core/language/messages.js";
import accountService from "../../services/accountService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import usePhotoStore from "../../src/stores/usePhotoStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import useSyncStore from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";

function signOutQuestion(unsent, email) {
	if (unsent === 0) {
		const message = t("settings.signOut.warning");
		return { title: t("settings.signOut.question"), message, action: t("settings.signOut.action") };
	}
	return {
		title: t("settings.signOut.unsent", { count: unsent }),
		message: t("settings.signOut.unsentWarning", { email }),
		action: t("settings.signOut.anyway"),
		cancel: t("settings.signOut.stay"),
		danger: true,
	};
}

export const useSignOut = () =>
	useAction(async () => {
		const { account, signOut } = useSessionStore.getState();
		const unsent = useSyncStore.getState().pending.length + usePhotoStore.getState().waiting.length;
		if (await confirm(signOutQuestion(unsent, account.email))) await signOut();
	});

export const useSignOutOthers = () =>
	useAction(async () => {
		const agreed = await confirm({
			title: t("settings.otherPhones.question"),
			message: t("settings.otherPhones.warning"),
			action: t("settings.otherPhones.action"),
		});
		if (!agreed) return;
		await accountService.signOutOthers();
		toast(t("settings.otherPhones.done"));
	});

export const useDeleteAccount = () =>
	useAction(async () => {
		await useSessionStore.getState().deleteAccount();
		toast(t("settings.delete.done"));
	});
