/**
 * All that a stranger may see of a location. Each field is named here and no record is passed on,
 * so what a record gains later stays private.
 */
import { MINUTE } from "../base/days.js";
import { allergensIn, together, tracksAllergens } from "../catalogue/allergens.js";
import { canBeSoldAt, firstChoice, variantsOf } from "../catalogue/choices.js";
import { saleLine } from "../catalogue/products.js";
import { shelvesAt } from "../catalogue/shelves.js";
import { isSoldOutAt } from "../catalogue/soldOut.js";
import { taxRateOf } from "../catalogue/taxRates.js";
import { upcomingEvents } from "../events/events.js";
import { nowServing } from "../sales/nowServing.js";

const DATES_SHOWN = 6;

// An idle phone syncs once a minute, and the server notes that to the minute.
const QUIET_AFTER = 5 * MINUTE;

function publicProduct(records, product, place, showsAllergens) {
	const priceOf = ({ variantId }) =>
		product.asksPrice
			? null
			: saleLine(product, { variantId }, place.locationId, records.business).unitPrice;
	const variants = variantsOf(product);
	// Whichever size is chosen, it has nothing that isn't listed.
	const allergensOf = (parts) =>
		showsAllergens ? together(parts.map(({ id }) => allergensIn(product, id))) : null;
	return {
		name: product.name,
		price: priceOf(firstChoice(product, place)),
		weightUnit: product.weightUnit,
		photoId: records.get("productPhoto", product.id)?.id ?? null,
		isSoldOut: !canBeSoldAt(product, place),
		allergens: allergensOf(variants.length > 0 ? variants : [product]),
		variants: variants.map(({ id, name }) => ({
			// The page names the plain product, in its reader's language.
			name: id === null ? null : name,
			price: priceOf({ variantId: id }),
			isSoldOut: isSoldOutAt(product, place, id),
		})),
		groups: product.modifierGroups.map((group) => ({
			name: group.name,
			options: group.options.map((option) => ({
				name: option.name,
				price: option.price,
				isSoldOut: isSoldOutAt(product, place, option.id),
				allergens: allergensOf([option]),
			})),
		})),
	};
}

/** What a `place`, which is `{ locationId, day }`, offers, and its next dates. */
export function publicMenu(records, place) {
	const { business } = records;
	const shelves = shelvesAt(records, place.locationId);
	const offered = shelves.flatMap(({ products }) => products);
	const showsAllergens = tracksAllergens(offered);
	return {
		businessName: business.name,
		locationName: records.get("location", place.locationId).name,
		currency: business.currency,
		timeZone: business.timeZone,
		addsTax: offered.some((product) => taxRateOf(product, business)?.included === false),
		shelves: shelves.map(({ name, products }) => ({
			name,
			products: products.map((product) => publicProduct(records, product, place, showsAllergens)),
		})),
		dates: upcomingEvents(records, place.day)
			.filter(({ locationId }) => locationId === place.locationId)
			.slice(0, DATES_SHOWN)
			.map(({ name, startDate, endDate }) => ({ name, startDate, endDate })),
	};
}

/** The numbers, and `quietSince` if the stall was last heard from too long ago to trust them. */
export const publicQueue = (records, locationId, { now, heardAt }) => ({
	...nowServing(records, locationId, now),
	quietSince: now - heardAt > QUIET_AFTER ? heardAt : null,
});
