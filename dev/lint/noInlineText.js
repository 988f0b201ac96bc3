/** What people read comes from the catalogues, and is never written in the code. */

// A value's place in a template.
const SLOT = "\0";
const BRAND = "Awning";
const CAPITALISED = /(^|[\s("“])\p{Lu}\p{Ll}+(-\p{Ll}+)*($|[\s.,:?!…)'’])/u;
const AMONG_OTHERS = /\p{L}{2,}[,:.]? [(\p{L}\p{N}\0]|[\p{N}\0][,:%]? \(?\p{L}{2,}|· \p{L}{2,}/u;
const WORD = /\p{L}\p{Ll}/u;
/** CSS and headers. */
const CODE = /\{[^]*:|^[:#]\w|^\(\w+:|^Bearer |^\w+-src /;
const MARKUP = /<(style|script)[^]*?<\/\1>|<[!/a-z][^>]*>|&\w+;/gi;

/** Props whose value is shown, even if it is one word in lower case. */
const SHOWN =
	/^(aria-label|(sub)?title|label|message|hint|placeholder|suffix|noun|(?!enterKey)\w+(Label|Hint|Title))$/;
/** Props and calls whose text only a programmer reads. */
const UNSEEN = /^(testID|key|fontFamily|Symbol|RegExp|RangeError|TypeError)$/;

const nameOf = (node) => node?.name?.name ?? node?.name ?? node?.property?.name ?? node?.key?.name;

/** The node that takes the text, looking through `a ? b : c`, `a ?? b` and braces. */
function takerOf(node) {
	const passesOn = /^(Conditional|Logical)Expression$|^JSXExpressionContainer$/;
	return passesOn.test(node.parent.type) ? takerOf(node.parent) : node.parent;
}

function isForPrograms(node, names) {
	const taker = takerOf(node);
	if (/^(Import|Export)/.test(taker.type) || taker.key === node) return true;
	if (taker.type === "TaggedTemplateExpression") return nameOf(taker.tag) === "raw";
	if (UNSEEN.test(nameOf(taker.callee ?? taker))) return true;
	return names.includes(node.value) && !SHOWN.test(nameOf(taker));
}

/** `names` lists the capitalised words that name things in the code, such as routes and keys. */
export default {
	meta: { schema: [{ type: "object", properties: { names: { type: "array" } } }] },
	create(context) {
		const [{ names = [] } = {}] = context.options;
		const report = (node) =>
			context.report({ node, message: "Put this text in the catalogues: see docs/languages.md." });

		function check(node, written) {
			const text = written.replace(MARKUP, " ");
			if (!WORD.test(text) || CODE.test(text) || isForPrograms(node, names)) return;
			const taker = takerOf(node);
			const isShown = /^JSX(Element|Fragment)$/.test(taker.type) || SHOWN.test(nameOf(taker));
			if (isShown || CAPITALISED.test(text) || AMONG_OTHERS.test(text)) report(node);
		}

		return {
			JSXText: (node) => WORD.test(node.value) && node.value.trim() !== BRAND && report(node),
			Literal: (node) => typeof node.value === "string" && check(node, node.value),
			TemplateLiteral: (node) => check(node, node.quasis.map(({ value }) => value.raw).join(SLOT)),
		};
	},
};
