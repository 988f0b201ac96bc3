/** Both palettes meet WCAG AA wherever the app puts text or an outline. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { CATEGORY_TINTS, PALETTES } from "@awning/core/base/palettes.js";

const GROUNDS = ["page", "card", "raised"];
const PLAIN_TEXT = ["text", "secondary", "muted"];
const TONES = ["accent", "success", "error", "info"];
const TINTS = [...TONES, "neutral"].map((tone) => `${tone}Tint`);

function luminance(hex) {
	assert.match(hex, /^#[0-9A-F]{6}$/, "contrast is defined for opaque colours only");
	const [red, green, blue] = hex
		.match(/\w\w/g)
		.map((pair) => parseInt(pair, 16) / 255)
		.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
	const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
	return Math.max(...levels) / Math.min(...levels);
}

test("the contrast formula gives known ratios", () => {
	assert.equal(contrast("#000000", "#FFFFFF").toFixed(2), "21.00");
	assert.equal(contrast("#FFFFFF", "#F59E0B").toFixed(2), "2.15");
});

for (const [scheme, colors] of Object.entries(PALETTES)) {
	const assertContrast = (inks, grounds, least) => {
		for (const ink of inks) {
			for (const ground of grounds) {
				const ratio = contrast(colors[ink], colors[ground]);
				assert.ok(ratio >= least, `${ink} on ${ground} is ${ratio.toFixed(2)}`);
			}
		}
	};

	test(`${scheme}: every text colour reads on every ground`, () => {
		assertContrast([...PLAIN_TEXT, ...TONES], GROUNDS, 4.5);
	});

	test(`${scheme}: a tint carries its own tone and plain text`, () => {
		for (const tone of TONES) assertContrast([tone], [`${tone}Tint`], 4.5);
		assertContrast(PLAIN_TEXT, TINTS, 4.5);
	});

	test(`${scheme}: a tile's words read on every category's colour`, () => {
		for (const [name, tint] of Object.entries(CATEGORY_TINTS[scheme])) {
			for (const ink of ["text", "secondary"])
				assert.ok(contrast(colors[ink], tint) >= 4.5, `${ink} on ${name}`);
		}
	});

	test(`${scheme}: a button's label reads on amber`, () => {
		assertContrast(["onAccent"], ["accentFill"], 4.5);
	});

	test(`${scheme}: a field's outline shows on every ground`, () => {
		assertContrast(["outline"], GROUNDS, 3);
	});
}
