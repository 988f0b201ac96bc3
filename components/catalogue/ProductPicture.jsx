/** A product's `picture`, which is a JPEG in base 64. Its name is always beside it. */
import { Image } from "expo-image";

export default function ProductPicture({ picture, style }) {
	return (
		<Image
			source={{ uri: `data:image/jpeg;base64,${picture}` }}
			alt=""
			accessibilityLabel=""
			style={style}
		/>
	);
}
