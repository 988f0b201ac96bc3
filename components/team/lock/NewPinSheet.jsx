/** Takes a new PIN twice, so that a slip of the thumb can't lock the owner out. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { PIN_LENGTH } from "@awning/core/team/phoneLock.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { phoneLock } from "../../../src/stores/useLockStore.js";
import { Sheet } from "../../ui/index.js";
import PinPad from "./PinPad.jsx";

export default function NewPinSheet({ onSet, onClose }) {
	const [{ first, error }, setStep] = useState({});
	const [enter] = useAction(async (pin) => {
		if (!first) return setStep({ first: pin });
		if (pin !== first) return setStep({ error: t("team.pin.mismatch") });
		await phoneLock.setPin(pin);
		onClose();
		await onSet();
	});
	return (
		<Sheet title={t("team.pin.choose")} subtitle={t("team.pin.thisPhoneOnly")} onClose={onClose}>
			<PinPad
				prompt={first ? t("team.pin.repeat") : t("team.pin.enterDigits", { length: PIN_LENGTH })}
				error={error}
				onEnter={enter}
			/>
		</Sheet>
	);
}
