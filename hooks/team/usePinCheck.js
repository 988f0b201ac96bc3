/** Trying a PIN, and counting down the wait that wrong ones bring. */
import { useEffect, useState } from "react";
import * as haptics from "../../services/device/haptics.js";
import { phoneLock } from "../../src/stores/useLockStore.js";
import { useAction } from "../forms/useAction.js";

const SECOND = 1000;

const secondsLeft = () => Math.ceil(phoneLock.waitLeft() / SECOND);

export function usePinCheck(onRight) {
	const [secondsToWait, setSecondsToWait] = useState(secondsLeft);
	const [wasWrong, setWrong] = useState(false);

	useEffect(() => {
		const timer = setInterval(() => setSecondsToWait(secondsLeft()), SECOND);
		return () => clearInterval(timer);
	}, []);

	const [tryPin] = useAction(async (pin) => {
		setWrong(false);
		if (await phoneLock.check(pin)) return onRight();
		haptics.warn();
		setWrong(true);
		setSecondsToWait(secondsLeft());
	});
	return { tryPin, wasWrong, secondsToWait };
}
