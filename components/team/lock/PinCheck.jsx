/** Asks for this phone's PIN, and offers the way out of a forgotten one. */
import { useState } from "react";
import { usePinCheck } from "../../../hooks/team/usePinCheck.js";
import { plural } from "../../../utils/format.js";
import { Button, Stack, Text } from "../../ui/index.js";
import ForgotPinSheet from "./ForgotPinSheet.jsx";
import PinPad from "./PinPad.jsx";

export default function PinCheck({ onRight }) {
	const { tryPin, wasWrong, secondsToWait } = usePinCheck(onRight);
	const [hasForgotten, setForgotten] = useState(false);
	const mustWait = secondsToWait > 0;
	const mistake = wasWrong ? "That isn't the PIN. Try again." : null;
	return (
		<Stack gap="sm">
			<PinPad
				prompt="Enter the owner's PIN."
				error={mustWait ? "Too many wrong PINs." : mistake}
				disabled={mustWait}
				onEnter={tryPin}
			/>
			{mustWait ? (
				<Text role="timer" variant="strong" align="center">
					{`Try again in ${plural(secondsToWait, "second")}.`}
				</Text>
			) : null}
			<Button variant="ghost" label="Forgot the PIN?" onPress={() => setForgotten(true)} />
			{hasForgotten ? <ForgotPinSheet onClose={() => setForgotten(false)} /> : null}
		</Stack>
	);
}
