/** For someone with no business yet: start one, or join a team. */
import { useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useInviteCode } from "../../../hooks/team/useInviteCode.js";
import AuthPage from "../../team/signIn/AuthPage.jsx";
import JoinForm from "../../team/signIn/JoinForm.jsx";
import NewBusinessForm from "../../team/signIn/NewBusinessForm.jsx";
import OwnInvites from "../../team/signIn/OwnInvites.jsx";
import SignedInAs from "../../team/signIn/SignedInAs.jsx";
import { Segments } from "../../ui/index.js";

const WAYS = translated([
	{ value: "create", label: phrase("signIn.start.newBusiness") },
	{ value: "join", label: phrase("signIn.start.joinTeam") },
]);

export default function StartScreen() {
	const code = useInviteCode();
	const [chosen, choose] = useState(null);
	const way = chosen ?? (code ? "join" : "create");
	return (
		<AuthPage tagline={t("signIn.start.tagline")} below={<SignedInAs />}>
			{code ? null : <OwnInvites />}
			<Segments label={t("signIn.start.how")} options={WAYS} value={way} onChange={choose} />
			{way === "join" ? <JoinForm key={code} code={code} /> : <NewBusinessForm />}
		</AuthPage>
	);
}
