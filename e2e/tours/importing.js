/** The menu scan, each step of the imports, and the exports. */
import { drawMenu } from "../../server/tests/support/drawMenu.js";
import {
	chooseCsv,
	chooseWorkbook,
	pasteRows,
	scanPhoto,
	showSkipped,
} from "../support/importing.js";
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
	await chooseCsv(page, [
		"Nombre corto,Precio feria,Categoría,Cost,Available,SKU,Barcode,Supplier,Colour,Notes,IVA %",
		"Milk tea,9,Té,1,Y,1,2,3,4,5,16",
		"Café,S: 2.50 / L: 3.20",
		"Flan,3,Postres,0.80,N",
		"Sopa,soon",
	]);
	await visit("columns");
	await tap("Continue");
	await choice(page, "Yes, it is in the prices").click();
	await visit("tax");
	await tap("Continue");
	await visit("items");
	await tap("See them all");
	await visit("ignored");
	await tap("Close");
	await showSkipped(page);
	await visit("skipped");
	await tap("Previous step");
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
	await text(page, "Was $0.00").waitFor();
	await visit("sales");
	await tap("Import 1 row");
	await tap("Import another file");

	await chooseCsv(page, ["Item Name,Items Sold,Net Sales", "Pie,3,$9.00"], "sales-2025-04-04.csv");
	await visit("day");
	await tap("Continue");
	await text(page, "Was $7.00").waitFor();
	await visit("sales-again");
	await tap("Previous step");
	await tap("Previous step");

	await pasteRows(page, [
		"Ingredient\tPrice paid\tQuantity\tStock",
		"Rye flour\t18.50\t25 kg\t12",
		"Plums\t2.40\t12\t",
	]);
	await visit("paste");
	await tap("Continue");
	await visit("ingredients");
	await tap("Import 2 ingredients");
	await tap("Import another file");
	await chooseWorkbook(page, {
		Notes: [["Autumn menu"]],
		Recipes: [
			["Product", "Ingredient", "Quantity", "Yield"],
			["Pie", "Rye flour", "400 g", 8],
			[null, "Plum jam", "300 g"],
			["Plum jam", "Plums", 12, "600 g"],
		],
	});
	await choice(page, "Recipes").click();
	await visit("sheet");
	await tap("Continue");
	await visit("recipes");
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
