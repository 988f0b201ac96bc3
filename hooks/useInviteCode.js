/** The invite code in the link that opened the app, if one did. */
import { parse, useLinkingURL } from "expo-linking";

export function useInviteCode() {
	const url = useLinkingURL();
	const code = url && parse(url).queryParams?.code;
	return typeof code === "string" ? code : undefined;
}
