/** Reading a photo of a menu, and saving what a scan or a file brought in. */
import { Router } from "express";
import { z } from "zod";
import { fault } from "@awning/core/base/faults.js";
import { day, id, parse, someOf } from "@awning/core/base/fields.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { namesakesSchema } from "@awning/core/importing/products.js";
import { jsonBody } from "../middlewares/jsonBody.js";
import { photoUpload } from "../middlewares/photoUpload.js";
import { importIngredients, importItems, importRecipes } from "../services/imports/catalogue.js";
import { importSales, previewSalesDays, removeImportedSales } from "../services/imports/sales.js";

// Each row is checked later, a slice at a time.
const rowsSchema = z.object({
	rows: someOf(z.unknown(), fault("server.nothingToImport"), LIMITS.csvRows),
});
const itemsSchema = rowsSchema.extend({
	namesakes: namesakesSchema,
	taxIncluded: z.boolean().optional(),
});
const locatedSchema = rowsSchema.extend({ locationId: id });
const removalSchema = z.object({ locationId: id, from: day.optional(), to: day.optional() });

// As JSON, every row of a file also carries its fields' names.
const rowsBody = jsonBody(3 * LIMITS.csvBytes);

export default (context, guards) => {
	const ownerWithin = (rate) => [
		guards.owner,
		async ({ session }, response, next) => {
			await context.spend(rate, session.businessId);
			next();
		},
	];
	const scanner = ownerWithin("scansPerBusiness");
	const importer = ownerWithin("importsPerBusiness");
	const previewer = ownerWithin("importPreviewsPerBusiness");
	const saving =
		(schema, save) =>
		async ({ session, body }, response) => {
			const input = parse(schema, body);
			await save(context, session, input);
			response.json({ saved: input.rows.length });
		};
	return Router()
		.post("/menu-scan", scanner, photoUpload, async ({ file }, response) => {
			response.json(await context.menuReader.read(file.buffer));
		})
		.post("/imports/items", importer, rowsBody, saving(itemsSchema, importItems))
		.post("/imports/ingredients", importer, rowsBody, saving(locatedSchema, importIngredients))
		.post("/imports/recipes", importer, rowsBody, saving(rowsSchema, importRecipes))
		.post("/imports/sales", importer, rowsBody, saving(locatedSchema, importSales))
		.post("/imports/sales/preview", previewer, rowsBody, async ({ session, body }, response) => {
			response.json({ days: await previewSalesDays(context, session, parse(locatedSchema, body)) });
		})
		.delete("/imports/sales", importer, async ({ session, query }, response) => {
			const period = parse(removalSchema, query);
			response.json({ days: await removeImportedSales(context, session, period) });
		});
};
