/** A method's QR code and the amount to send, as large as the screen allows, for the customer. */
import { StyleSheet } from "react-native";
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
		<Button large icon="checkmark" label="It has arrived" onPress={record} />
	) : (
		<Button large label="Done" onPress={onClose} />
	);
	return (
		<Sheet
			title={`Scan to pay by ${method.name}`}
			scroll={false}
			gap="md"
			footer={footer}
			onClose={onClose}
		>
			<AmountBox tone="accent" label="Send" value={format.money(amount)} />
			<QrPicture picture={qr.picture} style={styles.picture} />
		</Sheet>
	);
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
