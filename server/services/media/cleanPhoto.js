/** Re-encodes an upload as an upright JPEG within the size limit, which leaves no metadata. */
import { LIMITS } from "@awning/core/base/limits.js";
import { openPhoto, refuseAsUnreadable } from "./openPhoto.js";

const FORMATS = ["jpeg", "png", "webp"];

export async function cleanPhoto(bytes) {
	const photo = await openPhoto(bytes, FORMATS);
	return photo
		.resize(LIMITS.imageSide, LIMITS.imageSide, { fit: "inside", withoutEnlargement: true })
		.jpeg()
		.toBuffer()
		.catch(refuseAsUnreadable);
}
