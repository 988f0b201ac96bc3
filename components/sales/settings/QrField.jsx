/** The picture of a method's QR code, or null. It is kept small, as every phone holds a copy. */
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import PhotoChooser from "../../photos/PhotoChooser.jsx";
import { FieldFrame, IconButton, Row } from "../../ui/index.js";
import QrPicture from "../payment/QrPicture.jsx";

const INLINE = { longSide: 1000, quality: 0.5, base64: true };

export default function QrField({ label, hint, error, value, onChange }) {
	return (
		<FieldFrame label={label} hint={hint} error={error}>
			{value ? (
				<Row align="start">
					<QrPicture picture={value} style={styles.picture} />
					<IconButton
						filled
						icon="trash-outline"
						tone="error"
						label={t("selling.methods.removeQr")}
						onPress={() => onChange(null)}
					/>
				</Row>
			) : (
				<PhotoChooser format={INLINE} onPick={({ base64 }) => onChange(base64)} />
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ picture: { flex: 1, height: 160 } });
