/** Each use of a message names one that exists, with its values, once the language is known. */
import english from "@awning/core/language/catalogues/en.json" with { type: "json" };
import { valuesOf } from "./catalogues.js";

const TAKES_A_KEY = "/^(t|phrase|fault)$/";
const WORDS_AT_ONCE = "/^(t|say|listed|formatDate)$/";

const keysIn = (node) =>
	node?.type === "ConditionalExpression"
		? [node.consequent, node.alternate].flatMap(keysIn)
		: [node?.value];

function namesIn(values) {
	if (!values) return "";
	const names = values.properties?.map((property) => property.key?.name);
	return names?.every(Boolean) ? names.sort().join(", ") : null;
}

function faultIn(key, given) {
	if (typeof key !== "string") return "Write the key out. To choose among many, use a table.";
	if (!Object.hasOwn(english, key)) return `There is no message "${key}".`;
	if (given === null) return "Name each value.";
	const needed = valuesOf(english[key]);
	return needed === given ? null : `"${key}" takes { ${needed} }, not { ${given} }.`;
}

export default {
	create: (context) => ({
		[`CallExpression:matches([callee.name=${TAKES_A_KEY}], [callee.property.name='t'])`](node) {
			const [keys, values] = node.arguments;
			for (const key of keysIn(keys)) {
				const message = faultIn(key, namesIn(values));
				if (message) context.report({ node, message });
			}
		},
		[`CallExpression[callee.name=${WORDS_AT_ONCE}]:not(:function *)`](node) {
			const message = "The language isn't known yet: use `phrase`, or a `translated` table.";
			context.report({ node, message });
		},
		[`:matches(CallExpression[callee.object.name='navigation'], JSXAttribute[name.name='to'] > *) > CallExpression[callee.name='t']`](
			node,
		) {
			context.report({ node, message: "A route's name is the same in every language." });
		},
		[`NewExpression[callee.name=/^(Refusal|MissingRecord)$/] > :matches(CallExpression[callee.name=${WORDS_AT_ONCE}], TemplateLiteral, Literal[value=/ /])`](
			node,
		) {
			context.report({ node, message: "A refusal travels as a `phrase`." });
		},
	}),
};
