/** The invite code in the link that opened the app, if one did. */
import { parse, useLinkingURL } from "expo-linking";
import { useEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import { toast } from "../../src/stores/useToastStore.js";

export function useInviteCode() {
	const url = useLinkingURL();
	const code = url && parse(url).queryParams?.code;
	return typeof code === "string" ? code : undefined;
}

/** Says why an invite's link does nothing for someone who already has a business. */
export function useUnusableInviteNotice() {
	const code = useInviteCode();
	useEffect(() => {
		if (!code || !useSessionStore.getState().account?.businessId) return;
		toast(t("signIn.join.alreadyIn"), {
			tone: "info",
		});
	}, [code]);
}
