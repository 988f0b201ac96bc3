/** Signs in, or up, with a code that is sent by email. */
import { useState } from "react";
import { say, t } from "@awning/core/language/messages.js";
import { usePrivacyPolicy } from "../../../hooks/account/usePrivacyPolicy.js";
import { useInviteCode } from "../../../hooks/team/useInviteCode.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import AuthPage from "../../team/signIn/AuthPage.jsx";
import CodeForm from "../../team/signIn/CodeForm.jsx";
import EmailForm from "../../team/signIn/EmailForm.jsx";
import { Button, Notice } from "../../ui/index.js";

export default function SignInScreen() {
	const notice = useSessionStore((state) => state.notice && say(state.notice));
	const isInvited = Boolean(useInviteCode());
	const openPrivacyPolicy = usePrivacyPolicy();
	const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });
	return (
		<AuthPage
			tagline={isInvited ? t("signIn.invitedTagline") : t("signIn.tagline")}
			below={
				<Button variant="ghost" label={t("settings.privacy.title")} onPress={openPrivacyPolicy} />
			}
		>
			{notice ? <Notice tone="warning" message={notice} /> : null}
			{isSent ? (
				<CodeForm email={email} onBack={() => setStep({ email, isSent: false })} />
			) : (
				<EmailForm email={email} onSent={(address) => setStep({ email: address, isSent: true })} />
			)}
		</AuthPage>
	);
}
