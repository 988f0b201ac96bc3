/** How stock reads on a held command's card. */

/** `{ itemId, qty }` as a line that names its item and unit. */
export function itemLine(draft, { itemId, qty }) {
	const { name, unit } = draft.need("item", itemId);
	return { name, qty, unit };
}

export const itemLines = (draft, lines) => lines.map((line) => itemLine(draft, line));
