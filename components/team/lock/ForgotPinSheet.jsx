/** Signs the owner in by email, which clears this phone's PIN. */
import { t } from "@awning/core/language/messages.js";
import { useForgottenPin } from "../../../hooks/team/useForgottenPin.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import { Button, Sheet, Text } from "../../ui/index.js";
import CodeField from "../signIn/CodeField.jsx";
import SubmitButton from "../signIn/SubmitButton.jsx";

export default function ForgotPinSheet({ onClose }) {
	const { email, isSent, sendCode, isSending, form } = useForgottenPin();
	const sending = { busy: isSending, onPress: sendCode };
	const footer = isSent ? (
		<SubmitButton form={form} label={t("team.pin.clear")} />
	) : (
		<Button label={t("signIn.sendCode")} {...sending} />
	);
	return (
		<Sheet title={t("team.pin.forgotten")} footer={footer} onClose={onClose}>
			<ConnectionNotice message={t("team.pin.needsConnection")} />
			{isSent ? (
				<>
					<CodeField form={form} email={email} />
					<Button variant="ghost" label={t("signIn.resend")} {...sending} />
				</>
			) : (
				<Text tone="secondary">
					{t("team.pin.howToClear", {
						email: (
							<Text key="email" bold>
								{email}
							</Text>
						),
					})}
				</Text>
			)}
		</Sheet>
	);
}
