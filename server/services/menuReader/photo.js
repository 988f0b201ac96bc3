/** Turns an uploaded photo into upright RGB pixels of the size that the phone sends. */
import { LIMITS } from "@awning/core/limits.js";
import { Refusal } from "@awning/core/refusal.js";
import sharp from "sharp";

const PHOTO_FORMATS = ["jpeg", "png", "webp", "heif", "gif", "tiff"];

sharp.concurrency(1);
sharp.cache(false);

function refuseAsUnreadable() {
	throw new Refusal("invalid", "That file can't be opened as a photo. Use a JPEG, PNG or WebP.");
}

export async function decodePhoto(bytes) {
	if (bytes.length === 0) refuseAsUnreadable();
	// The pixel limit is checked here, from the header, so that it gets its own message.
	const photo = sharp(bytes, { limitInputPixels: false, failOn: "error" });
	const { format, width, height } = await photo.metadata().catch(refuseAsUnreadable);
	if (!PHOTO_FORMATS.includes(format)) refuseAsUnreadable();
	if (width * height > LIMITS.imagePixels) {
		throw new Refusal("limit", `Use a photo under ${LIMITS.imagePixels / 1e6} megapixels.`);
	}
	const { data, info } = await photo
		.autoOrient()
		.resize(LIMITS.imageSide, LIMITS.imageSide, { fit: "inside" })
		.flatten({ background: "white" })
		.toColourspace("srgb")
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(refuseAsUnreadable);
	return { data, width: info.width, height: info.height };
}
