/** The menu's words follow the reader's language, and what is stored doesn't. */
import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { refusalFrom } from "../../base/refusal.js";
import { kitchenMeasureNamed, unitNamed } from "../../importing/csv/measures.js";
import { LANGUAGES } from "../../language/languages.js";
import { setReader } from "../../language/messages.js";
import { ALLERGENS, describeAllergens } from "../allergens.js";
import { KITCHEN_MEASURES, shownUnit, toItemUnit, UNITS } from "../units.js";

afterEach(() => setReader({ language: "en" }));

test("pieces, cups and spoons are translated, and symbols and packs' names aren't", () => {
	setReader({ language: "pt" });
	const shown = ["pc", "cup", "kg", "sack", "constructor"].map(shownUnit);
	assert.deepEqual(shown, ["un", "xícara", "kg", "sack", "constructor"]);
});

test("a refusal from the server names units in the phone's language", () => {
	assert.throws(
		() => toItemUnit({ unit: "pc", packs: [] }, "1", "cup"),
		(refusal) => {
			const reply = refusal.toReply();
			setReader({ language: "es" });
			assert.equal(refusalFrom(reply).message, "No se puede convertir de taza a ud.");
			return true;
		},
	);
});

for (const language of Object.keys(LANGUAGES)) {
	test(`an import reads each unit as the screens show it in ${language}`, () => {
		setReader({ language });
		for (const unit of Object.keys(UNITS)) assert.equal(unitNamed(shownUnit(unit)), unit);
		for (const measure of KITCHEN_MEASURES) {
			assert.equal(kitchenMeasureNamed(shownUnit(measure)), measure);
		}
	});

	test(`a sentence in ${language} names each allergen as the list does`, () => {
		setReader({ language });
		for (const [allergen, name] of Object.entries(ALLERGENS)) {
			const sentence = describeAllergens({ found: [allergen], isChecked: true });
			assert.ok(sentence.endsWith(` ${name.toLowerCase()}.`), sentence);
		}
	});
}
