/** Takes or chooses a photo, and shrinks it for upload. */
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const FOR_UPLOAD = { longSide: 1600, quality: 0.8 };
const PICKER_OPTIONS = { mediaTypes: ["images"] };

function cameraDenied() {
	const message = "Awning can't use the camera. Allow it in Settings, or choose a photo instead.";
	return Object.assign(new Error(message), { code: "camera-denied" });
}

async function openCamera() {
	const { granted } = await ImagePicker.requestCameraPermissionsAsync();
	if (!granted) throw cameraDenied();
	try {
		return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
	} catch (error) {
		// Before Android 10, opening the camera also asks for storage, which can be refused too.
		throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? cameraDenied() : error;
	}
}

// Measures the decoded image: the picker's own figures can be zero, or ignore the rotation.
async function shrink(uri, { longSide, quality, ...saving }) {
	const context = ImageManipulator.manipulate(uri);
	let original, resized;
	try {
		original = await context.renderAsync();
		const { width, height } = original;
		if (Math.max(width, height) > longSide) {
			context.resize(width >= height ? { width: longSide } : { height: longSide });
			resized = await context.renderAsync();
		}
		const image = resized ?? original;
		return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, ...saving });
	} finally {
		for (const bitmap of [context, original, resized]) bitmap?.release();
	}
}

const photos = {
	/**
	 * `source` is "camera" or "library". Gives a JPEG's `{ uri }`, with its `base64` if the format asks
	 * for that, or null if cancelled.
	 */
	async pick(source, format = FOR_UPLOAD) {
		const result =
			source === "camera"
				? await openCamera()
				: await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
		if (result.canceled) return null;
		const { uri, base64 } = await shrink(result.assets[0].uri, format);
		return { uri, base64 };
	},
};

export default photos;
