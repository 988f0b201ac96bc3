/** A cart being paid: its payment, proof and date, and what stops it. */
import { useState } from "react";
import { say } from "@awning/core/language/messages.js";
import { whyNotBackdated } from "@awning/core/sales/checkout.js";
import { whyTooFarBack, historyStart } from "@awning/core/team/plans.js";
import { momentOf, wallClock } from "@awning/core/base/days.js";
import { now } from "../../src/stores/useSyncStore.js";
import { useBusiness, useCan, useToday } from "../account/useBusiness.js";
import { useAfterPhoto } from "../forms/useAfterPhoto.js";
import { usePayment } from "./usePayment.js";

export function useCheckout(till, total) {
	const business = useBusiness();
	const today = useToday();
	const mayBackdate = useCan("backdate");
	const payment = usePayment(total);
	const [proofPhotoId, setProofPhotoId] = useState(null);
	const [backdate, setBackdate] = useState(null);

	const takesProof = [payment.method, ...payment.typed.earlier].some(({ kind }) => kind !== "cash");
	const backdatedTo = mayBackdate && backdate ? momentOf(backdate, business) : null;
	const dateFault =
		backdatedTo === null
			? null
			: (whyNotBackdated(backdatedTo, now()) ?? whyTooFarBack(backdatedTo, business, today));
	const dateError = dateFault && say(dateFault);

	const canPay = Boolean(payment.paid) && !dateError;
	const record = (paid) => till.pay({ ...paid, backdatedTo, ...(takesProof && { proofPhotoId }) });
	const pay = () => canPay && record(payment.paid);
	const paying = useAfterPhoto(pay, proofPhotoId);

	return {
		payment,
		proof: takesProof && { value: proofPhotoId, onChange: setProofPhotoId, onBusy: paying.onBusy },
		backdating: mayBackdate && {
			value: backdate,
			onChange: setBackdate,
			firstDay: historyStart(business, today),
			latest: wallClock(now(), business),
			error: dateError,
		},
		canPay,
		record,
		dirty: Boolean(proofPhotoId || backdate || payment.dirty),
		pay: takesProof ? paying.run : pay,
		isWaitingForPhoto: takesProof && paying.isWaiting,
	};
}
