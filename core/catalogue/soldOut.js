/**
 * What has run out at a `place`, which is `{ locationId, day }`. A product's `soldOutAt` lists where
 * it is out until it is brought back. Its `soldOutMarks` hold the rest, as `{ locationId, partId,
 * day }`: the part is the product itself, a variant or an option, and a mark with no day lasts.
 */

/** "today", "lasting", or null for what is on sale. */
export function soldOutFor(product, { locationId, day }, partId = product.id) {
	if (partId === product.id && product.soldOutAt.includes(locationId)) return "lasting";
	const mark = product.soldOutMarks.find(
		(other) => other.partId === partId && other.locationId === locationId,
	);
	if (!mark) return null;
	if (mark.day === null) return "lasting";
	return mark.day === day ? "today" : null;
}

export const isSoldOutAt = (product, place, partId) => soldOutFor(product, place, partId) !== null;

/** The product with one of its parts marked for `howLong`, which is as `soldOutFor` gives it. */
export function withSoldOut(product, { locationId, day }, partId, howLong) {
	const isWhole = partId === product.id;
	const soldOutAt = product.soldOutAt.filter((other) => !isWhole || other !== locationId);
	const isReplaced = (mark) => mark.partId === partId && mark.locationId === locationId;
	// A mark for a later day outlives a change that arrives late.
	if (product.soldOutMarks.some((mark) => isReplaced(mark) && mark.day > day)) return product;
	const soldOutMarks = product.soldOutMarks.filter(
		(mark) => !isReplaced(mark) && (mark.day === null || mark.day >= day),
	);
	if (howLong === "lasting" && isWhole) soldOutAt.push(locationId);
	else if (howLong)
		soldOutMarks.push({ locationId, partId, day: howLong === "today" ? day : null });
	return { ...product, soldOutAt, soldOutMarks };
}
