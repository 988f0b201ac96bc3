/** Takes a new PIN twice, so that a slip of the thumb can't lock the owner out. */
import { useState } from "react";
import { PIN_LENGTH } from "@awning/core/team/phoneLock.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { phoneLock } from "../../../src/stores/useLockStore.js";
import { Sheet } from "../../ui/index.js";
import PinPad from "./PinPad.jsx";

export default function NewPinSheet({ onSet, onClose }) {
	const [{ first, error }, setStep] = useState({});
	const [enter] = useAction(async (pin) => {
		if (!first) return setStep({ first: pin });
		if (pin !== first) return setStep({ error: "Those didn't match. Start again." });
		await phoneLock.setPin(pin);
		onClose();
		await onSet();
	});
	return (
		<Sheet title="Choose a PIN" subtitle="It is for this phone only." onClose={onClose}>
			<PinPad
				prompt={first ? "Enter it once more." : `Enter ${PIN_LENGTH} digits.`}
				error={error}
				onEnter={enter}
			/>
		</Sheet>
	);
}
