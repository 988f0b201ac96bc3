/** Signing out here or elsewhere, and deleting the account. Each returns `[run, busy]`. */
import accountService from "../../services/accountService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import usePhotoStore from "../../src/stores/usePhotoStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import useSyncStore from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { plural } from "../../utils/format.js";
import { useAction } from "../forms/useAction.js";

function signOutQuestion(unsent, email) {
	if (unsent === 0) {
		const message = "To sign in again you'll need a connection, and a code from your email.";
		return { title: "Sign out?", message, action: "Sign out" };
	}
	return {
		title: `${plural(unsent, "change hasn't", "changes haven't")} been sent`,
		message: `Unsent work stays on this phone, and goes out only when ${email} signs in here again. Until then it is in no report.`,
		action: "Sign out anyway",
		cancel: "Stay signed in",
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
			title: "Sign out your other phones?",
			message:
				"This one stays signed in. Anything unsent on another phone waits there until you sign in on it again.",
			action: "Sign them out",
		});
		if (!agreed) return;
		await accountService.signOutOthers();
		toast("Your other phones are signed out");
	});

export const useDeleteAccount = () =>
	useAction(async () => {
		await useSessionStore.getState().deleteAccount();
		toast("Your account was deleted");
	});
