/** Reads a QR code from a picture, as a customer's camera would. */
import jsQR from "jsqr";
import sharp from "sharp";

export async function readQrCode(picture) {
	const { data, info } = await sharp(picture)
		.resize({ width: 600 })
		.flatten({ background: "white" })
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	return jsQR(data, info.width, info.height)?.data;
}
