import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { afterEach, test } from "node:test";
import { name, parse } from "../../base/fields.js";
import { refusalFrom } from "../../base/refusal.js";
import { formatDate } from "../dates.js";
import { readerOf } from "../languages.js";
import { listed, phrase, setReader, t, translated, wordsFor } from "../messages.js";

afterEach(() => setReader({ language: "en" }));

test("words follow the first language on offer, and numbers the phone's region", () => {
	assert.deepEqual(readerOf(["es-MX", "en-US"]), { language: "es", locale: "es-MX" });
	assert.deepEqual(readerOf(["ca-ES", "es-ES"]), { language: "es", locale: "ca-ES" });
	assert.deepEqual(readerOf(["de-DE"]), { language: "en", locale: "de-DE" });
	assert.deepEqual(readerOf([]), { language: "en", locale: "en" });
	assert.equal(readerOf(["constructor"]).language, "en");
});

test("a chosen language brings its own way of writing numbers, as in the phone's region", () => {
	assert.deepEqual(readerOf(["en-US"], "pt"), { language: "pt", locale: "pt-US" });
	assert.deepEqual(readerOf(["en"], "pt"), { language: "pt", locale: "pt" });
	assert.equal(readerOf(["zh-Hans-MX"], "es").locale, "es-MX");
	assert.deepEqual(readerOf(["en-US", "es-MX"], "es"), { language: "es", locale: "es-MX" });
	const limitIn = (reader) => wordsFor(reader).t("base.overLimit", { most: 25_000.5 });
	assert.equal(limitIn(readerOf(["en-US"], "es")), "El límite es 25,000.5.");
	assert.equal(limitIn(readerOf(["en-AR"], "es")), "El límite es 25.000,5.");
	assert.match(limitIn(readerOf(["en-US"], "pt")), /25\.000,5/);
	assert.equal(limitIn({ language: "es", locale: "es-MX" }), "El límite es 25,000.5.");
	assert.equal(limitIn({ language: "es", locale: "es-AR" }), "El límite es 25.000,5.");
});

test("days and lists are written each language's way", () => {
	const written = ["en", "es", "pt", "id"].map((language) => {
		setReader({ language });
		return `${formatDate("2027-08-14", "weekdayDayMonth")}: ${listed(["A", "B", "C"])}`;
	});
	assert.deepEqual(written, [
		"Sat 14 Aug: A, B and C",
		"sáb 14 ago: A, B y C",
		"sábado 14 ago: A, B e C",
		"Sab 14 Agt: A, B dan C",
	]);
});

test("a value stays text, whatever it holds", () => {
	const others = "{last} '{' <b>$& #";
	assert.equal(t("common.list", { others, last: "tea" }), `${others} and tea`);
});

test("a table reads in the language of the moment", () => {
	const table = translated({ days: [{ name: phrase("common.today"), back: 0 }] });
	assert.deepEqual({ ...table.days[0] }, { name: "Today", back: 0 });
	setReader({ language: "id" });
	assert.equal(table.days[0].name, "Hari ini");
});

test("a refusal travels in English, and each phone shows it in its own language", () => {
	let reply;
	try {
		parse(name, "x".repeat(121));
	} catch (refusal) {
		reply = JSON.parse(JSON.stringify(refusal.toReply()));
	}
	assert.deepEqual(reply, {
		code: "invalid",
		message: "Keep it to 120 characters.",
		phrase: { key: "base.textTooLong", values: { most: 120 } },
		field: "",
	});
	setReader({ language: "pt" });
	assert.equal(refusalFrom(reply).message, "Use no máximo 120 caracteres.");
	assert.deepEqual(refusalFrom(reply).details, { field: "" });
	for (const unknown of [undefined, phrase("from.aLaterRelease"), phrase("base.textTooLong")]) {
		assert.equal(refusalFrom({ ...reply, phrase: unknown }).message, reply.message);
	}
});

test("messages work without the parts of Intl that Hermes lacks", () => {
	const script = `
		for (const part of ["PluralRules", "Locale", "ListFormat"]) delete Intl[part];
		delete Intl.NumberFormat.prototype.formatToParts;
		const { wordsFor } = await import("${import.meta.resolve("../messages.js")}");
		const { t } = wordsFor({ language: "es", locale: "es-MX" });
		console.log([1, 2, 1e6].map((count) => t("common.orderCount", { count })).join("; "));`;
	const printed = execFileSync(process.execPath, ["--input-type=module", "-e", script]);
	assert.equal(`${printed}`.trim(), "1 pedido; 2 pedidos; 1,000,000 pedidos");
});
