/** The allergen chart as a message, and as a page to print. */
import escapeHtml from "escape-html";
import { ALLERGENS, describeAllergens } from "@awning/core/catalogue/allergens.js";
import { currentWords, t } from "@awning/core/language/messages.js";

export const chartText = (sections, { title, date }) =>
	[
		`${title}\n${date}`,
		...sections.map(({ name, rows }) =>
			[name, ...rows.map((row) => `${row.name}: ${describeAllergens(row.contents)}`)].join("\n"),
		),
		t("documents.allergens.caution"),
	].join("\n\n");

const STYLE = `@page { margin: 12mm }
body { font: 12px system-ui, sans-serif }
table { width: 100%; border-collapse: collapse }
th, td { border: 1px solid; padding: 4px; text-align: center }
thead span { display: inline-block; writing-mode: vertical-rl; white-space: nowrap }
tbody th { text-align: left }
tbody th[scope=row] { font-weight: normal }
tr { break-inside: avoid }`;

/** An unchecked row has no empty cell, which would read as "free from". */
function rowHtml({ name, contents: { found, isChecked } }) {
	const unmarked = isChecked ? "" : "?";
	const cells = Object.keys(ALLERGENS).map(
		(key) => `<td>${found.includes(key) ? "●" : unmarked}</td>`,
	);
	const warning = isChecked ? "" : ` <b>${escapeHtml(t("documents.allergens.notAllChecked"))}</b>`;
	return `<tr><th scope="row">${escapeHtml(name)}${warning}</th>${cells.join("")}</tr>`;
}

export function chartHtml(sections, { title, date }) {
	const names = Object.values(ALLERGENS);
	const sectionHtml = ({ name, rows }) =>
		`<tbody><tr><th colspan="${names.length + 1}">${escapeHtml(name)}</th></tr>${rows.map(rowHtml).join("")}</tbody>`;
	return `<!doctype html>
<html lang="${currentWords().language}"><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style>
<h1>${escapeHtml(title)}</h1><p>${escapeHtml(date)}. ${escapeHtml(t("documents.allergens.key"))}</p>
<table><thead><tr><td></td>${names.map((name) => `<th><span>${escapeHtml(name)}</span></th>`).join("")}</tr></thead>
${sections.map(sectionHtml).join("\n")}</table>
<p>${escapeHtml(t("documents.allergens.caution"))}</p></html>`;
}
