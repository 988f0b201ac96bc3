/** Signs the owner in by email, which clears this phone's PIN. */
import { useForgottenPin } from "../../../hooks/team/useForgottenPin.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import { Button, Sheet, Text } from "../../ui/index.js";
import CodeField from "../signIn/CodeField.jsx";
import SubmitButton from "../signIn/SubmitButton.jsx";

export default function ForgotPinSheet({ onClose }) {
	const { email, isSent, sendCode, isSending, form } = useForgottenPin();
	const sending = { busy: isSending, onPress: sendCode };
	const footer = isSent ? (
		<SubmitButton form={form} label="Clear the PIN" />
	) : (
		<Button label="Send code" {...sending} />
	);
	return (
		<Sheet title="Forgotten PIN" footer={footer} onClose={onClose}>
			<ConnectionNotice to="clear the PIN" />
			{isSent ? (
				<>
					<CodeField form={form} email={email} />
					<Button variant="ghost" label="Send a new code" {...sending} />
				</>
			) : (
				<Text tone="secondary">
					Sign in with a code that we email to <Text bold>{email}</Text>, and the PIN is cleared.
					Your sales stay as they are.
				</Text>
			)}
		</Sheet>
	);
}
