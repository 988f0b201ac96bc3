/** Expo's lint rules, plus the one-way imports, what phones lack and the homes of colours and text. */
import { readdirSync, readFileSync } from "node:fs";
import { builtinModules } from "node:module";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import knownMessages from "./dev/lint/knownMessages.js";
import noInlineText from "./dev/lint/noInlineText.js";

const within = (...folders) => folders.map((folder) => `${folder}/**/*.{js,jsx}`);

const APP_FOLDERS = ["app", "components", "hooks", "src", "services", "constants", "utils"];
const ENTRIES = ["index.js", "web/index.js", "web/startInBrowser.js"];
const APP = [...ENTRIES, ...within(...APP_FOLDERS)];
const SHIPPED = ["index.js", "web", ...APP_FOLDERS, "core", "server"];
const TESTS = within("**/tests");

/** Files in `target` may not import from `from`. */
const zone = (target, from, message, except) => ({ target, from, message, except });

/** Within core/, and among the parts and hooks, a subject may use only those before it. */
const SUBJECTS = [
	"language",
	"base",
	"records",
	"team",
	"catalogue",
	"stock",
	"sales",
	"events",
	"expenses",
	"reports",
	"day",
	"importing",
	"sync",
];

const inCore = (subject) => [`core/${subject}`];
const inApp = (subject) => [`components/${subject}`, `hooks/${subject}`];

const subjectsInOrder = (foldersOf) =>
	SUBJECTS.slice(0, -1).map((subject, index) =>
		zone(
			foldersOf(subject),
			SUBJECTS.slice(index + 1).flatMap(foldersOf),
			`A subject uses only those before it: ${SUBJECTS.join(", ")}.`,
		),
	);

const GENERAL_FOLDERS = ["components", "hooks"].flatMap((top) =>
	readdirSync(`${import.meta.dirname}/${top}`, { withFileTypes: true })
		.filter((entry) => entry.isDirectory() && ![...SUBJECTS, "screens"].includes(entry.name))
		.map(({ name }) => `${top}/${name}`),
);

const ZONES = [
	zone(SHIPPED, ["dev", "e2e", "bench"], "Nothing shipped imports dev code."),
	zone(SHIPPED, "**/tests/**", "Nothing shipped imports test code."),
	zone("core", [...APP_FOLDERS, "server"], "core/ depends on nothing else of ours."),
	zone("server", APP_FOLDERS, "The server shares only core/ with the app."),
	zone([...ENTRIES, ...APP_FOLDERS], "server", "The app shares only core/ with the server."),
	zone(
		["constants", "utils", "src/styles", "src/config"],
		["app", "components", "hooks", "src/stores", "services"],
		"Constants, formatting, styles and config sit below the services.",
	),
	zone("services", ["app", "components", "hooks", "src/stores"], "Services sit below the stores."),
	zone("src/stores", ["app", "components", "hooks"], "Stores sit below the hooks."),
	zone("hooks", ["app", "components"], "Hooks sit below the components."),
	zone("components", "app", "Components sit below the navigators."),
	zone("components/!(screens)/**", "components/screens", "Only the navigators mount screens."),
	...subjectsInOrder(inCore),
	...subjectsInOrder(inApp),
	zone(
		GENERAL_FOLDERS,
		SUBJECTS.flatMap(inApp),
		"A part or hook that serves every subject uses none of theirs.",
	),
	zone("components/ui", "components", "Primitives know no business.", ["ui"]),
	zone("components/ui", "core", "Primitives know no business.", [
		"language",
		"base/decimal.js",
		"base/palettes.js",
		"base/writtenNumbers.js",
	]),
	zone("components/ui", "services", "Primitives know no business.", ["device"]),
];

const REACT = "^(react|zustand(?!/vanilla$)|@react-navigation/|@tanstack/)";
const NATIVE = "^(expo|@expo|@react-native)";
const NODE = `^(node:|(${builtinModules.join("|")})$)`;
const DATABASE = "^(pg($|[-/])|node-pg-migrate)";

const NO_NODE = { regex: NODE, message: "Phones have no Node modules." };
const NO_ASYNC_STORAGE = {
	regex: "^@react-native-async-storage/",
	message: "Go through services/storage.js.",
};
const NO_BUSINESS_STATE = {
	regex:
		"/(hooks|stores)/(?!theme/|data/useServices|forms/useUnloadGuard|use(Toast|Dialog|Appearance))",
	message: "Primitives use only the theme, layout, services, toasts, dialogs and appearance.",
};

const banImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

const HERMES_SYNTAX = [
	{
		selector: "Property[key.name='notation'][value.value='compact']",
		message: "Hermes on iOS has no compact notation.",
	},
	{ selector: "Property[key.name='signDisplay']", message: "Hermes on iOS has no signDisplay." },
	{
		selector: "NewExpression[callee.name='TextDecoder'] > .arguments:first-child[value!='utf-8']",
		message: "Hermes decodes only UTF-8.",
	},
	{
		selector:
			"CallExpression[callee.property.name=/^(union|intersection|difference|is(Sub|Super)setOf|isDisjointFrom)$/][callee.object.name!='z']",
		message: "Hermes can't be counted on for Set's newer methods.",
	},
	{ selector: "Literal[regex.flags=/v/]", message: "Hermes has no v flag." },
	{
		selector:
			"MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']",
		message: "Hermes can't be counted on for iterator helpers: spread it into an array first.",
	},
];

const HERMES_PROPERTIES = [
	{ property: "toSorted" },
	{ property: "formatToParts" },
	{ property: "formatRange" },
	...["isWellFormed", "toWellFormed"].map((property) => ({ property })),
	{ object: "RegExp", property: "escape" },
	{ object: "Object", property: "groupBy" },
	{ object: "Map", property: "groupBy" },
	{ object: "Array", property: "fromAsync" },
	...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map(
		(property) => ({ object: "Intl", property }),
	),
	{ object: "Intl", property: "supportedValuesOf" },
].map((ban) => ({ ...ban, message: "Hermes can't be counted on for it on both platforms." }));

const NATIVE_VIEW_SYNTAX = [
	{
		selector:
			":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']",
		message: "A phone can't draw a stray 0 outside <Text>: write `test ? <Part /> : null`.",
	},
	{
		selector: "JSXAttribute[name.name='accessibilityRole']",
		message: "Use `role`: Android crashes on an accessibilityRole that it doesn't know.",
	},
	{
		selector: "JSXAttribute[name.name='aria-modal']",
		message: "A phone's <View> ignores it: use accessibilityViewIsModal.",
	},
	{
		selector:
			"Property[key.name=/^(whiteSpace|wordBreak|textOverflow|overflow(X|Y|Wrap)|gridTemplate.*)$/], Property[key.name='position'][value.value=/^(fixed|sticky)$/]",
		message: "Only a browser has this style.",
	},
];

const BROWSER_GLOBALS = [
	"crypto",
	"document",
	"window",
	"navigator",
	"location",
	"localStorage",
].map((name) => ({ name, message: "Only a browser has it." }));

const COLOUR = "/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\\b(rgb|hsl)a?\\(/i";
const COLOUR_SYNTAX = [
	`Literal[value=${COLOUR}]`,
	`TemplateElement[value.raw=${COLOUR}]`,
	":matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$|^fill$|^stroke$/i]) > Literal[value=/^(white|black|gr[ae]y|red|green|blue|orange|yellow)$/]",
].map((selector) => ({ selector, message: "Take colours from the theme in src/styles." }));

const ROUTES = `${import.meta.dirname}/app/routes`;
const ROUTE_NAMES = readdirSync(ROUTES).flatMap(
	(file) => readFileSync(`${ROUTES}/${file}`, "utf8").match(/(?<=name: ")\w+/g) ?? [],
);
const NAMES = ["Awning", "Tabs", ...ROUTE_NAMES, "Backspace", "Enter", "Escape", "Tab"];

/** Files whose words are a format's or the platform's, or are for whoever builds the app. */
const NOT_TRANSLATED = [
	"core/importing/words/*",
	"core/importing/csv/{dates,fields,ingredients,numbers,write*}.js",
	"core/importing/{preview,sizes}.js",
	"services/browser/appearance.js",
	"services/device/cache.js",
	"src/config/*",
];

export default defineConfig([
	globalIgnores(["**/.*/", "**/dist/", "ios/", "android/", "test-results/", "playwright-report/"]),
	expoConfig,
	{
		plugins: { text: { rules: { "known-messages": knownMessages, "no-inline": noInlineText } } },
		languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
		settings: {
			// Parsing the libraries to check their exports would take most of the run.
			"import/ignore": ["node_modules"],
			// Follows the workspace link, so that @awning/core is checked as our own code.
			"import/resolver": { node: { preserveSymlinks: false } },
		},
		rules: {
			"no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"import/default": "error",
			"import/named": "error",
			"import/no-cycle": ["error", { ignoreExternal: true }],
		},
	},
	{
		files: [
			"*.config.js",
			"**/*.cjs",
			...within("server", "web/build", "dev", "e2e", "bench"),
			...TESTS,
		],
		languageOptions: { globals: globals.node },
		// These two guard Metro's inlining of settings, which Node doesn't need.
		rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
	},
	{
		files: TESTS,
		rules: banImports({
			regex: "^fast-check$",
			message: "Import dev/harness/fastCheck.js, which draws the same inputs on every run.",
		}),
	},
	{ files: within("app/tests"), languageOptions: { globals: globals.jest } },
	// Playwright's fixtures call a `use` that is not React's.
	{ files: within("e2e"), rules: { "react-hooks/rules-of-hooks": "off" } },
	{
		files: [...APP, ...within("core", "server")],
		ignores: TESTS,
		rules: {
			"import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: ZONES }],
		},
	},
	{
		files: [...APP, ...within("core")],
		ignores: TESTS,
		rules: {
			...banImports(NO_NODE, NO_ASYNC_STORAGE),
			"no-restricted-globals": ["error", ...BROWSER_GLOBALS],
			"no-restricted-properties": ["error", ...HERMES_PROPERTIES],
			"no-restricted-syntax": ["error", ...HERMES_SYNTAX, ...NATIVE_VIEW_SYNTAX, ...COLOUR_SYNTAX],
		},
	},
	{
		files: [...APP, ...within("core", "server")],
		ignores: [...TESTS, "core/language/messages.js", "core/base/faults.js"],
		rules: { "text/known-messages": "error" },
	},
	{
		// The rest of the server speaks to users only in refusals, which the rule above holds to phrases.
		files: [...APP, ...within("core", "server/pages")],
		ignores: [...TESTS, ...NOT_TRANSLATED],
		rules: { "text/no-inline": ["error", { names: NAMES }] },
	},
	{ files: ["services/device/storage.js"], rules: banImports(NO_NODE) },
	{ files: within("services/browser", "web"), rules: { "no-restricted-globals": "off" } },
	{
		files: ["core/base/palettes.js", ...within("src/styles")],
		rules: { "no-restricted-syntax": ["error", ...HERMES_SYNTAX] },
	},
	{
		files: within("components/ui"),
		rules: banImports(NO_NODE, NO_ASYNC_STORAGE, NO_BUSINESS_STATE),
	},
	{
		files: within("core", "services/sync"),
		ignores: TESTS,
		rules: banImports({
			regex: [REACT, NATIVE, NODE, DATABASE].join("|"),
			message: "This code runs on phones and in Node: no React, Expo, Node or database module.",
		}),
	},
]);
