/** A cart's parts in words. */
export const linesText = (lines) =>
	lines.map(({ qty, name }) => (qty > 1 ? `${qty} × ${name}` : name)).join(", ");

export const discountText = ({ type, value }, format) =>
	`${type === "percent" ? `${format.number(value)}%` : format.money(value)} off`;
