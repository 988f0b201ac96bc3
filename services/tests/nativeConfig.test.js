/** What the native build is told, where that must agree with a library. */
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

const read = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), "utf8");

test("AsyncStorage's KSP is the one for React Native's Kotlin", () => {
	const [, kotlin] = read("node_modules/react-native/gradle/libs.versions.toml").match(
		/^kotlin = "(.+)"/m,
	);
	const [, kspKotlin] = read("plugins/withNextStorage.cjs").match(/kspVersion: "(.+)-/);
	assert.equal(kspKotlin, kotlin);
});
