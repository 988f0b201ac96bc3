/** A payment QR code's `picture`, which is a JPEG in base 64. */
import { Image } from "expo-image";

export default function QrPicture({ picture, style }) {
	return (
		<Image
			source={{ uri: `data:image/jpeg;base64,${picture}` }}
			accessibilityLabel="Payment QR code"
			contentFit="contain"
			style={style}
		/>
	);
}
