/** Where the code from a sign-in email is typed. */
import { FormField, Text } from "../../ui/index.js";

export default function CodeField({ form, email }) {
	return (
		<>
			<Text tone="secondary">
				We sent a code to <Text bold>{email}</Text>.
			</Text>
			<FormField
				control={form.control}
				name="code"
				label="Six-digit code"
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				onSubmitEditing={form.submit}
			/>
		</>
	);
}
