/** The allergen chart's page. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { chartHtml } from "../../src/documents/allergenChart.js";

test("an unchecked row has no empty cell, and names stay text", () => {
	const rows = [{ name: "<b>Pie", contents: { found: ["milk"], isChecked: false } }];
	const html = chartHtml([{ name: "Bakes", rows }], { title: "<script>", date: "2027-01-09" });
	const cells = html.split("Pie")[1].match(/(?<=<td>).*?(?=<\/td>)/g);
	assert.equal(cells.join(""), "??????●???????");
	assert.doesNotMatch(html, /<script>|<b>Pie/);
});
