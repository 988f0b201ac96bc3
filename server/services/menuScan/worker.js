/** The OCR worker's entry point: a photo comes in as a message, and its items go back as one. */
import os from "node:os";
import { parseMenu } from "./parser/parseMenu.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { loadOcr } from "./ocr.js";
import { decodePhoto } from "./photo.js";

// Set before the model's threads start, since they inherit it.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

const modelFiles = JSON.parse(process.argv[2]);
let readText = null;

process.on("message", async (image) => {
	try {
		const photo = await decodePhoto(image);
		readText ??= await loadOcr(modelFiles);
		process.send({ items: parseMenu(await readText(photo)) });
	} catch (error) {
		const { code, message } = error;
		process.send(error instanceof Refusal ? { refusal: { code, message } } : { failure: error });
	}
});
