/**
 * Totals keep methods, rates and discounts under the names that they had, as `head:name`. The head
 * is ours and has no colon, so no name that a user types can pass for another key.
 */
export const namedKey = (head, name) => (name ? `${head}:${name}` : head);

export function readKey(key) {
	const [head, ...name] = key.split(":");
	return { head, name: name.join(":") };
}
