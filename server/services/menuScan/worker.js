/** The OCR worker's entry point: a photo comes in as a message, and its items go back as one. */
import os from "node:os";
import { Refusal } from "@awning/core/base/refusal.js";
import { areaOnPhoto } from "./areaOnPhoto.js";
import { loadOcr } from "./ocr.js";
import { parseMenu } from "./parser/parseMenu.js";
import { decodePhoto } from "./photo.js";

const { modelFiles, priority } = JSON.parse(process.argv[2]);

// Set before the model's threads start, since they inherit it.
os.setPriority(Math.max(os.getPriority(), priority));

let readText = null;

process.on("message", async (image) => {
	try {
		const photo = await decodePhoto(image);
		readText ??= await loadOcr(modelFiles);
		const { boxes, page } = await readText(photo);
		const items = parseMenu(boxes).map((item) => ({ ...item, area: areaOnPhoto(item.area, page) }));
		process.send({ items });
	} catch (error) {
		process.send(error instanceof Refusal ? { refusal: error.toReply() } : { failure: error });
	}
});
