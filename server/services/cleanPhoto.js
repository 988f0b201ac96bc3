/** Re-encodes an upload as an upright JPEG within the size limit, which leaves no metadata. */
import sharp from "sharp";
import { LIMITS } from "@awning/core/limits.js";
import { Refusal } from "@awning/core/refusal.js";

const FORMATS = ["jpeg", "png", "webp"];

function refuseAsUnreadable() {
	throw new Refusal("invalid", "That file can't be opened as a photo. Use a JPEG, PNG or WebP.");
}

export async function cleanPhoto(bytes) {
	if (bytes.length === 0) refuseAsUnreadable();
	// The pixel limit is checked here, from the header, so that it gets its own message.
	const photo = sharp(bytes, { limitInputPixels: false, failOn: "error" });
	const { format, width, height } = await photo.metadata().catch(refuseAsUnreadable);
	if (!FORMATS.includes(format)) refuseAsUnreadable();
	if (width * height > LIMITS.imagePixels) {
		const megapixels = LIMITS.imagePixels / 1e6;
		throw new Refusal("limit", `That photo is too large. The limit is ${megapixels} megapixels.`);
	}
	return photo
		.autoOrient()
		.resize(LIMITS.imageSide, LIMITS.imageSide, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.jpeg()
		.toBuffer()
		.catch(refuseAsUnreadable);
}
