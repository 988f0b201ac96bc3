/** The opaque place-keepers that paged replies hand out. */
export const encodeCursor = (cursor) => Buffer.from(JSON.stringify(cursor)).toString("base64url");

/** The cursor, or undefined when the text isn't one. */
export function decodeCursor(schema, text) {
	try {
		return schema.parse(JSON.parse(Buffer.from(text, "base64url").toString()));
	} catch {
		return undefined;
	}
}
