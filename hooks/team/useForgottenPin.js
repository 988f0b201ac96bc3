/** Clears a forgotten PIN by an emailed code. The phone stays signed in, and selling, throughout. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { signInSchema } from "@awning/core/team/accounts.js";
import accountService from "../../services/accountService.js";
import signOuts from "../../services/signOuts.js";
import { phoneLock } from "../../src/stores/useLockStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useServices } from "../data/useServices.js";
import { useAction } from "../forms/useAction.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

export function useForgottenPin() {
	const services = useServices();
	const email = useSessionStore(({ account }) => account?.email);
	const [isSent, setSent] = useState(false);

	const [sendCode, isSending] = useAction(async () => {
		await useSessionStore.getState().requestCode(email);
		if (isSent) toast(t("signIn.resent"));
		setSent(true);
	});

	async function clearPin({ code }) {
		const { deviceId } = useSessionStore.getState();
		const { token } = await accountService.verifyCode({ email, code, deviceId });
		// The phone keeps the session that it has, so the new one is ended.
		await signOuts.add(services, token);
		signOuts.send(services);
		await phoneLock.forgetPin();
		toast(t("team.pin.cleared"));
	}
	const form = useSchemaForm(signInSchema, { email, code: "" }, clearPin, { inline: true });
	return { email, isSent, sendCode, isSending, form };
}
