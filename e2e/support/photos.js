/** Giving the app a photo, and checking that one is really drawn. */
import { expect } from "@playwright/test";
import { drawProof } from "../../server/tests/support/photos.js";
import { giveFile } from "./files.js";
import { button } from "./screens.js";

/** Taps "Choose photo" within `scope`, and picks a 1200 by 2400 picture of a payment. */
export async function choosePhoto(page, scope = page) {
	const buffer = await drawProof().jpeg().toBuffer();
	await giveFile(button(scope, "Choose photo"), {
		name: "proof.jpg",
		mimeType: "image/jpeg",
		buffer,
	});
}

/** The picture that `choosePhoto` picked is on screen, shrunk to the limit. */
export const expectPhoto = (scope, label) =>
	expect(scope.getByRole("img", { name: label })).toHaveJSProperty("naturalHeight", 1600);

/** Holds up the next photo's encoding, as a slow phone would. Returns a way to let it finish. */
export async function pauseResizing(page) {
	await page.evaluate(() => {
		const canvas = globalThis.HTMLCanvasElement.prototype;
		const { toBlob } = canvas;
		const resumed = new Promise((resolve) => (globalThis.resumeResizing = resolve));
		canvas.toBlob = function (...call) {
			canvas.toBlob = toBlob;
			resumed.then(() => this.toBlob(...call));
		};
	});
	return () => page.evaluate(() => globalThis.resumeResizing());
}
