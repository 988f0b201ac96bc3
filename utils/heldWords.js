/** How many sales and other changes are held, such as "2 sales and 1 other change". */
import { plural } from "./format.js";

export function heldWords(held) {
	const changes = held.filter(({ change }) => change).length;
	const sales = held.length - changes;
	return [
		sales && plural(sales, "sale"),
		changes && plural(changes, sales ? "other change" : "change"),
	]
		.filter(Boolean)
		.join(" and ");
}
