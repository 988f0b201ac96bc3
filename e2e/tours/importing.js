/** The menu scan, each step of both imports, and the exports. */
import { drawMenu } from "../../server/tests/support/drawMenu.js";
import { chooseCsv, scanPhoto, showSkipped } from "../support/importing.js";
import { button, goTo, row, startBusiness, text } from "../support/screens.js";
import { choice } from "../support/selling.js";

const READING = { timeout: 60_000 };

async function tourFiles(page, visit) {
	const tap = (name) => button(page, name).or(row(page, name)).click();
	await goTo(page, "More", "Settings", "Export");
	await visit("export");
	await tap("Sales");
	await visit("export-period");
	await tap("Close");

	await goTo(page, "More", "Settings", "Import");
	await visit("start");
	await tap("Remove imported sales");
	await visit("remove");
	await tap("Close");
	await chooseCsv(page, ["Nombre,Precio", "Milk tea,9", "Café,S: 2.50 / L: 3.20", "Sopa,ask"]);
	await visit("columns");
	await tap("Continue");
	await visit("items");
	await showSkipped(page);
	await visit("skipped");
	await tap("Previous step");
	await tap("Previous step");

	await chooseCsv(page, ["date,product,qty,total", "03/04/2025,Chai,5,15", "04/04/2025,Pie,2,7"]);
	await choice(page, "3 April").click();
	await visit("date");
	await tap("Continue");
	await visit("match");
	await tap("Chai");
	await visit("match-product");
	await choice(page, "Leave out").click();
	await tap("Continue");
	await visit("sales");
}

export default async function tour(demo, visit, { server, openPhone }) {
	await tourFiles(demo, visit);

	const page = await openPhone();
	await startBusiness(page, server, { skipScan: false });
	await button(page, "Skip").waitFor();
	await visit("scan", page);
	await scanPhoto(page, await drawMenu());
	await text(page, "Found 6 dishes").waitFor(READING);
	await visit("scan-review", page);
	for (const [stop, name] of Object.entries({ photo: "View page 1", page: "Add a page" })) {
		await button(page, name).click();
		await visit(`scan-${stop}`, page);
		await button(page, "Close").click();
	}
	await row(page, "Flat White").click();
	await button(page, "Add a size").click();
	await visit("scan-dish", page);
	await button(page, "Remove").click();
	await button(page, "Done").click();
	await button(page, "Save 6 dishes").click();
	await button(page, "Start selling").waitFor();
	await visit("scan-done", page);
}
