/** Prints what the menu reader makes of each image, as one line of JSON an image. */
import { readFile } from "node:fs/promises";
import createMenuReader from "../../server/services/menuScan/index.js";

const files = process.argv.slice(2);
if (files.length === 0) {
	console.error("Usage: npm run -s try:menu -- IMAGE...");
	process.exit(1);
}

const reader = createMenuReader({ modelFolder: process.env.MENU_MODEL_FOLDER });
for (const file of files) {
	try {
		console.log(JSON.stringify(await reader.read(await readFile(file))));
	} catch (error) {
		// An empty line of items keeps the output in step with the images.
		console.log(JSON.stringify({ items: [] }));
		console.error(`${file}: ${error.message}`);
		process.exitCode = 1;
	}
}
await reader.close();
