/** Text without its case or accents, to be compared. */

export const fold = (text) =>
	text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase();
