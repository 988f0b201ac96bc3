/** Re-encodes an upload as an upright JPEG within the size limit, which leaves no metadata. */
import pLimit from "p-limit";
import sharp from "sharp";
import { LIMITS } from "@awning/core/base/limits.js";
import { createTurns } from "../turns.js";
import { openPhoto, refuseAsUnreadable } from "./openPhoto.js";

const FORMATS = ["jpeg", "png", "webp"];

// Its cache would keep each photo's decoded pixels, and no photo comes twice.
sharp.cache(false);

// The largest photo takes a few hundred megabytes, and one of the four threads that gzip also uses.
const inDecoder = pLimit(2);
const inTurn = createTurns();

async function reencode(bytes) {
	const photo = await openPhoto(bytes, FORMATS);
	return photo
		.resize(LIMITS.imageSide, LIMITS.imageSide, { fit: "inside", withoutEnlargement: true })
		.jpeg()
		.toBuffer()
		.catch(refuseAsUnreadable);
}

export const cleanPhoto = (businessId, bytes) =>
	inTurn(businessId, () => inDecoder(reencode, bytes));
