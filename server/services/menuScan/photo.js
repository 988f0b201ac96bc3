/** Turns an uploaded photo into upright RGB pixels of the size that the phone sends. */
import { LIMITS } from "@awning/core/base/limits.js";
import sharp from "sharp";
import { openPhoto, refuseAsUnreadable } from "../media/openPhoto.js";

const FORMATS = ["jpeg", "png", "webp", "heif", "gif", "tiff"];

sharp.concurrency(1);
sharp.cache(false);

export async function decodePhoto(bytes) {
	const photo = await openPhoto(bytes, FORMATS);
	const { data, info } = await photo
		.resize(LIMITS.imageSide, LIMITS.imageSide, { fit: "inside" })
		.toColourspace("srgb")
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(refuseAsUnreadable);
	return { data, width: info.width, height: info.height };
}
