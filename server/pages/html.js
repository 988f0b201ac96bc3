/** Writing HTML in which every value stays text. */
import escapeHtml from "escape-html";

class Markup {
	constructor(source) {
		this.source = source;
	}

	toString() {
		return this.source;
	}
}

/** For our own files. Nothing that a user wrote may come through here. */
export const unescaped = (source) => new Markup(source);

function sourceOf(value) {
	if (value instanceof Markup) return value.source;
	if (Array.isArray(value)) return value.map(sourceOf).join("");
	return value === false ? "" : escapeHtml(value ?? "");
}

const unindented = (source) => source.replace(/\s*\n\s*/g, " ");

/** A template tag. Lists are joined, and null and false are left out. Quote every attribute. */
export const html = (parts, ...values) =>
	new Markup(parts.map((part, index) => unindented(part) + sourceOf(values[index])).join(""));
