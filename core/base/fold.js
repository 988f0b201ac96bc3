/** Comparing text that people type in different ways. */

/** Text without its case or accents. */
export const fold = (text) =>
	text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase();

/** The same text for every way of typing one name. */
export const nameKey = (name) => name.normalize().trim().replace(/\s+/g, " ").toLowerCase();

export const isSameName = (a, b) => nameKey(a) === nameKey(b);
