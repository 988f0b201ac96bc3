/** Scanning a menu and saving an import, which both need the server and can take a while. */
import api from "./api.js";
import { unreachable } from "./http.js";

const SCAN = { timeout: 90_000 };
const SAVE = { timeout: 180_000 };

/** A Wi-Fi login page answers anything with success, so a reply must hold what was asked for. */
async function answerTo(call, key) {
	const answer = (await call)?.[key];
	if (answer === undefined) throw unreachable();
	return answer;
}

const save = (kind, body) => answerTo(api.post(`/imports/${kind}`, body, SAVE), "saved");

export default {
	scanMenu(photoPart) {
		const form = new FormData();
		form.append("photo", photoPart);
		return answerTo(api.postForm("/menu-scan", form, SCAN), "items");
	},
	/** Unless `namesakes` says otherwise, a name in another category is another product. */
	saveItems: (rows, { namesakes = "apart", taxIncluded } = {}) =>
		save("items", { rows, namesakes, taxIncluded }),
	saveIngredients: (rows, { locationId }) => save("ingredients", { rows, locationId }),
	saveRecipes: (rows) => save("recipes", { rows }),
	saveSales: (rows, { locationId }) => save("sales", { rows, locationId }),
	previewSales: (rows, locationId) =>
		answerTo(api.post("/imports/sales/preview", { rows, locationId }, SAVE), "days"),
	removeSales: (params) => answerTo(api.delete("/imports/sales", { ...SAVE, params }), "days"),
};
