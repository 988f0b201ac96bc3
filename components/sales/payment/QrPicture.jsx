/** A payment QR code's `picture`, which is a JPEG in base 64. */
import { Image } from "expo-image";
import { t } from "@awning/core/language/messages.js";

export default function QrPicture({ picture, style }) {
	return (
		<Image
			source={{ uri: `data:image/jpeg;base64,${picture}` }}
			accessibilityLabel={t("payment.qr.label")}
			contentFit="contain"
			style={style}
		/>
	);
}
