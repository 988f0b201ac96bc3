/** Asks for this phone's PIN, and offers the way out of a forgotten one. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { usePinCheck } from "../../../hooks/team/usePinCheck.js";
import { Button, Stack, Text } from "../../ui/index.js";
import ForgotPinSheet from "./ForgotPinSheet.jsx";
import PinPad from "./PinPad.jsx";

export default function PinCheck({ onRight }) {
	const { tryPin, wasWrong, secondsToWait } = usePinCheck(onRight);
	const [hasForgotten, setForgotten] = useState(false);
	const mustWait = secondsToWait > 0;
	const mistake = wasWrong ? t("team.pin.wrong") : null;
	return (
		<Stack gap="sm">
			<PinPad
				prompt={t("team.pin.enter")}
				error={mustWait ? t("team.pin.tooManyTries") : mistake}
				disabled={mustWait}
				onEnter={tryPin}
			/>
			{mustWait ? (
				<Text role="timer" variant="strong" align="center">
					{t("team.pin.wait", { seconds: secondsToWait })}
				</Text>
			) : null}
			<Button variant="ghost" label={t("team.pin.forgot")} onPress={() => setForgotten(true)} />
			{hasForgotten ? <ForgotPinSheet onClose={() => setForgotten(false)} /> : null}
		</Stack>
	);
}
