/** Opens a method's QR code, if it has one. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { Button } from "../../ui/index.js";
import QrSheet from "./QrSheet.jsx";

export default function QrButton(props) {
	const qr = useRecord("paymentQr", props.method.id);
	const [isOpen, setOpen] = useState(false);
	if (!qr) return null;
	return (
		<>
			<Button
				large
				variant="secondary"
				icon="qr-code-outline"
				label={t("payment.qr.show")}
				onPress={() => setOpen(true)}
			/>
			{isOpen ? <QrSheet {...props} qr={qr} onClose={() => setOpen(false)} /> : null}
		</>
	);
}
