/** A method's QR code and the amount to send, as large as the screen allows, for the customer. */
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { methodName } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Button, Sheet } from "../../ui/index.js";
import AmountBox from "../till/AmountBox.jsx";
import QrPicture from "./QrPicture.jsx";

/** Without `onRecord`, it can only be closed. */
export default function QrSheet({ method, qr, amount, onRecord, onClose }) {
	const format = useFormat();
	function record() {
		onClose();
		onRecord();
	}
	const footer = onRecord ? (
		<Button large icon="checkmark" label={t("payment.qr.arrived")} onPress={record} />
	) : (
		<Button large label={t("common.done")} onPress={onClose} />
	);
	return (
		<Sheet
			title={t("payment.qr.title", { method: methodName(method) })}
			scroll={false}
			gap="md"
			footer={footer}
			onClose={onClose}
		>
			<AmountBox tone="accent" label={t("payment.qr.send")} value={format.money(amount)} />
			<QrPicture picture={qr.picture} style={styles.picture} />
		</Sheet>
	);
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
