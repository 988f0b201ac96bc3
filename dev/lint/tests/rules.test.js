/** What the two rules about text let through, and what they say of the rest. */
import { describe, it } from "node:test";
import { RuleTester } from "eslint";
import knownMessages from "../knownMessages.js";
import noInlineText from "../noInlineText.js";

Object.assign(RuleTester, { describe, it });
const tester = new RuleTester({
	languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

const reported = (message, ...samples) => samples.map((code) => ({ code, errors: [{ message }] }));

tester.run("known-messages", knownMessages, {
	valid: [
		'() => t("common.save")',
		'() => t("common.list", { others, last: names.at(-1) })',
		'() => t(isNew ? "common.add" : "common.save")',
		'() => words.t("common.orderCount", { count })',
		'const label = phrase("common.save")',
		'const name = z.string(fault("base.enterName"))',
		'() => new Refusal("invalid", phrase("base.enterName"))',
		'() => navigation.navigate("Menu", { title: t("common.menu") })',
		'() => <LinkRow to="Menu" title={t("common.menu")} />',
	],
	invalid: [
		...reported(
			'There is no message "common.nope".',
			'() => t("common.nope")',
			'() => words.t("common.nope")',
			'() => t(isNew ? "common.add" : "common.nope")',
			'phrase("common.nope")',
			'fault("common.nope")',
		),
		...reported('There is no message "constructor".', 'phrase("constructor")'),
		...reported(/^Write the key out/, "() => t(key)", "() => t(`common.${name}`)", "() => t()"),
		...reported(
			"Name each value.",
			'() => t("common.saved", values)',
			'() => t("common.saved", { ...product })',
		),
		...reported(
			'"common.saved" takes { name }, not { title }.',
			'() => t("common.saved", { title })',
		),
		...reported(
			/^"common.list" takes { last, others }/,
			'() => t("common.list")',
			'() => t("common.list", { last })',
			'() => t("common.list", { last, others, first })',
		),
		...reported(
			/^The language isn't known yet/,
			'const label = t("common.save")',
			"const table = { name: say(unworded) }",
			"const all = listed(names)",
			'const day = formatDate("2027-01-09", "weekday")',
		),
		...reported(
			"A route's name is the same in every language.",
			'() => navigation.replace(t("common.menu"))',
			'() => <LinkRow to={t("common.menu")} />',
		),
		...reported(
			"A refusal travels as a `phrase`.",
			'() => new Refusal("invalid", t("base.enterName"))',
			'() => new Refusal("invalid", "Enter a name.")',
			"() => new MissingRecord(`No ${kind}`)",
		),
	],
});

const withNames = { options: [{ names: ["Menu"] }] };

tester.run("no-inline", noInlineText, {
	valid: [
		'<Text tone="muted" testID="Cart strip">{t("common.save")} · {count} ×</Text>',
		'<Field enterKeyHint="done" />',
		"<Text>Awning</Text>",
		'import Stock from "./Stock room.js"',
		'const headers = { "Content type": "text/csv", Authorization: `Bearer ${token}` }',
		'const order = { status: "queued", currency: "USD", path: `${base}/orders/${id}` }',
		'const style = "body { font-family: Times New Roman }"',
		'const page = `<p class="small print">${words}</p>`',
		'new RangeError("Not a day")',
		{ code: 'navigation.navigate("Menu")', ...withNames },
	],
	invalid: reported(
		/^Put this text in the catalogues/,
		"<Text>Save</Text>",
		"<Text>{count} each</Text>",
		'<Text>{isWeighed ? unit : "each"}</Text>',
		'<Field suffix="days" />',
		'<Button accessibilityHint={hint ?? "opens"} />',
		'<Button label="Menu" />',
		'const row = { title: "total" }',
		'toast("Saved")',
		'toast("Éxito")',
		'const reason = "out of stock"',
		"const summary = `${count} orders`",
		"const page = `<p>Thank you</p>`",
		'new Error("Try again later.")',
	).map((sample) => ({ ...sample, ...withNames })),
});
