/** The files that an owner fills in. Each language has its own headers, examples and delimiter. */
import Papa from "papaparse";
import { phrase, t, translated } from "../../language/messages.js";

const TEMPLATES = translated({
	items: phrase("importing.template.items"),
	ingredients: phrase("importing.template.ingredients"),
	recipes: phrase("importing.template.recipes"),
	sales: phrase("importing.template.sales"),
});

export const templateOf = (kind) => ({
	name: t("importing.template.fileName", { kind }),
	text: Papa.BYTE_ORDER_MARK + [...TEMPLATES[kind].split("\n"), ""].join("\r\n"),
});
