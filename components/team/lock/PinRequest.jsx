/** Asks for the PIN for one thing, after which the phone is still locked. */
import { useEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import useLockStore from "../../../src/stores/useLockStore.js";
import { Sheet } from "../../ui/index.js";
import PinCheck from "./PinCheck.jsx";

export default function PinRequest() {
	const request = useLockStore((state) => state.request);
	const answer = useLockStore((state) => state.answer);
	// A request must not outlive the lock or the session that it was made in.
	useEffect(() => () => answer(false), [answer]);
	if (!request) return null;
	return (
		<Sheet title={t("team.pin.needed")} subtitle={request.purpose} onClose={() => answer(false)}>
			<PinCheck onRight={() => answer(true)} />
		</Sheet>
	);
}
