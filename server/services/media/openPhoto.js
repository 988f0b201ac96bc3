/** Opens an upload as a photo, once its header shows a format and a size that we take. */
import sharp from "sharp";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";

export function refuseAsUnreadable() {
	throw new Refusal("invalid", "That file can't be opened as a photo. Use a JPEG, PNG or WebP.");
}

/** Gives a sharp pipeline for the photo, upright and on white. Its pixels may yet prove damaged. */
export async function openPhoto(bytes, formats) {
	if (bytes.length === 0) refuseAsUnreadable();
	// The pixel limit is checked here, from the header, so that it gets its own message.
	const photo = sharp(bytes, { limitInputPixels: false, failOn: "error" });
	const { format, width, height } = await photo.metadata().catch(refuseAsUnreadable);
	if (!formats.includes(format)) refuseAsUnreadable();
	if (width * height > LIMITS.imagePixels) {
		const megapixels = LIMITS.imagePixels / 1e6;
		throw new Refusal("limit", `That photo is too large. The limit is ${megapixels} megapixels.`);
	}
	return photo.autoOrient().flatten({ background: "white" });
}
