/** Pictures to upload, and uploading them. */
import sharp from "sharp";

const PROOF = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="2400">
	<rect width="1200" height="2400" fill="#1d4ed8"/>
	<rect x="120" y="700" width="960" height="1000" rx="60" fill="#fff"/>
	<circle cx="600" cy="1200" r="180" fill="#16a34a"/>
	<path d="m510 1200 65 70 120-140" fill="none" stroke="#fff" stroke-width="36"/>
</svg>`;

/** A wallet's "paid" screen, as a sharp image. */
export const drawProof = () => sharp(Buffer.from(PROOF));

export function uploadPhoto(actor, attachment, bytes) {
	return actor.http.postForm("/media", formOf(attachment, bytes));
}

function formOf(attachment, bytes) {
	const form = new FormData();
	for (const [name, value] of Object.entries(attachment)) form.append(name, value);
	if (bytes) form.append("photo", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
	return form;
}
