/** Makes stored orders findable by their sizes and options, and without their accents. */
import { fold } from "@awning/core/base/fold.js";

const textOf = ({ number, customer, note, lines }) =>
	[
		number,
		customer,
		note,
		...lines.flatMap(({ name, variantName, options }) => [
			name,
			variantName,
			...options.map((option) => option.name),
		]),
	].join(" ");

export async function up({ db }) {
	await db.query(`DECLARE stored CURSOR WITH HOLD FOR
		SELECT business_id, id, number, customer, note, lines FROM orders`);
	for (;;) {
		const orders = await db.select("FETCH 500 FROM stored");
		if (orders.length === 0) break;
		await db.query(
			`UPDATE orders o SET search_text = folded.text
				FROM unnest($1::text[], $2::text[], $3::text[]) AS folded (business_id, id, text)
				WHERE (o.business_id, o.id) = (folded.business_id, folded.id)`,
			[
				orders.map((order) => order.business_id),
				orders.map((order) => order.id),
				orders.map((order) => fold(textOf(order))),
			],
		);
	}
	await db.query("CLOSE stored");
}
