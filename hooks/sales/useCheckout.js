/** A payment being entered: its method, cash, proof and date, and what stops it. */
import { useState } from "react";
import { readTender, whyNotBackdated } from "@awning/core/sales/checkout.js";
import { momentOf, wallClock } from "@awning/core/base/days.js";
import { now } from "../../src/stores/useSyncStore.js";
import { useBusiness, useCan } from "../account/useBusiness.js";
import { useTillState } from "./useTill.js";

export function useCheckout(till, total) {
	const business = useBusiness();
	const mayBackdate = useCan("backdate");
	const [payMethod, setPayMethod] = useState("cash");
	const [received, setReceived] = useState("");
	const [proofPhotoId, setProofPhotoId] = useState(null);
	const [backdate, setBackdate] = useState(null);

	const isCash = payMethod === "cash";
	const tender = readTender(isCash ? received : "", total, till.currency);
	const backdatedTo = mayBackdate && backdate ? momentOf(backdate, business) : null;
	const dateError = backdatedTo === null ? null : whyNotBackdated(backdatedTo, now());

	const busy = useTillState(till, ({ cart }) => !cart);

	function pay() {
		const details = isCash ? { tendered: tender.tendered } : { proofPhotoId };
		till.pay({ payMethod, backdatedTo, ...details });
	}

	return {
		payMethod,
		setPayMethod,
		isCash,
		tender,
		cash: { value: received, onChange: setReceived },
		proof: { value: proofPhotoId, onChange: setProofPhotoId },
		backdating: mayBackdate && {
			value: backdate,
			onChange: setBackdate,
			latest: wallClock(now(), business),
			error: dateError,
		},
		canPay: tender.change !== undefined && !dateError,
		dirty: Boolean(proofPhotoId || backdate),
		pay,
		busy,
	};
}
