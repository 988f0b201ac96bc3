/** Opens an upload as a photo, once its header shows a format and a size that we take. */
import sharp from "sharp";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

export function refuseAsUnreadable() {
	throw new Refusal("invalid", phrase("server.photo.unreadable"));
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
		throw new Refusal("limit", phrase("limits.photoPixels", { megapixels }));
	}
	return photo.autoOrient().flatten({ background: "white" });
}
