/** What a line's words alone say about its job on a menu. */

/** A pattern for the name of one size. */
export const SIZE =
	'x?[sml] ?\\d\\d?"|x{0,2}[smlg]|sm|sml|med|lg|lrg|reg|small|medium|large|regular|half|full|single|double|cup|bowl|glass|bottle|btl|pint|hot|iced|cold|tall|grande|venti|pitcher|carafe|jug|whole|chic[oa]|peque[nñ][oa]|median[oa]|m[eé]di[oa]|kecil|sedang|besar|panas|dingin|[a-z]\\d(?= )|\\d+(?:[.,]\\d+)? ?(?:oz|ml|cl|l|cm|k?g|gms?|pcs?|pz|pieces?|scoops?|inch|")';

const ONLY_SIZES = new RegExp(`^(?:(?:${SIZE}|prices?|items?|size|qty|rate)[ .:/|]+)+$`, "iu");
const SIZES_AFTER_NAME = new RegExp(`[ (]+((?:(?:${SIZE}) ?[/|] ?)+(?:${SIZE}))\\)?$`, "iu");
const NOTICE =
	/www\.|\.com\b|\w@\w|\b(tel|phone|hotline|call us|whatsapp|wi-?fi|open(ing)? (daily|hours|from)|gratuity|service charge|tax(es)?|(incl|excl|plus|%)\S* vat|vat (incl|excl)\w*|gst|minimum order|follow us|thank you|est\.? ?\d+|since|page)(?![a-z])/i;
const SECTION =
	/\b(starters|appeti[sz]ers|mains|entr[eé]es|sides|extras|add[ -]?ons|toppings|specials|snacks|desserts?|sweets|drinks|beverages|breakfast|lunch|soups|salads|sandwiches|burgers|pizzas|juices|smoothies|sodas|shakes|milkshakes|teas|sauces|refrescos|antipasti|dolci|bebidas|postres|entradas|ensaladas|sopas|saladas|sobremesas|lanches|porcoes|sucos|insalate|camilan|boissons|makanan|minuman)\b/i;
const DIETARY_MARK = "v|vg|vgn|ve|vn|vo|vgo|gf|gfo|gfa|df|nf|n";
const DIETARY_MARKS = new RegExp(`^[^\\p{L}\\d]*(?:(?:${DIETARY_MARK})[^\\p{L}\\d]+)+$`, "iu");
const JOINER = "and|with|or|in|on|of|w/|con|e|y|de|di|al|alla|et|au|aux|mit|und|com";
const ENDS_OPEN = new RegExp(`([,&+/-]| (${JOINER}))$`, "i");
const STARTS_OPEN = new RegExp(`^([&+]|(${JOINER}) )`, "i");

export const spell = (words) => words.map((word) => word.text).join(" ");

export const countLetters = (text) => (text.match(/\p{L}/gu) ?? []).length;

export const countWords = (text) => text.split(" ").filter(countLetters).length;

export const isCapitals = (text) =>
	(text.match(/\p{Lu}/gu) ?? []).length > 0.75 * countLetters(text);

/** The head of a table: "Small Large", "Price". */
export const isColumnTitle = (text) => text.length < 60 && ONLY_SIZES.test(`${text} `);

/** Parts "Biryani (Half/Full)" into its `name` and its `sizes`. */
export function splitSizes(text) {
	const [name, sizes] = text.split(SIZES_AFTER_NAME);
	return { name, sizes: sizes?.split(/ ?[/|] ?/) ?? [] };
}

/** "V", "(vg)" or "GF, DF", and nothing else. */
export const isDietaryMarks = (text) => DIETARY_MARKS.test(`${text} `);

/** Contact details and small print. */
export const isNotice = (text) => NOTICE.test(text);

export const namesASection = (text) => countWords(text) <= 3 && SECTION.test(text);

/** "- Specials -" */
export const isOrnamented = (text) => /^[-~*=–—].*[-~*=–—]$/.test(text);

export const endsOpen = (text) => ENDS_OPEN.test(text);

export const startsOpen = (text) => STARTS_OPEN.test(text);

/** The number of "1) Soup" doesn't count. */
export const closesUnopenedBracket = (text) => /^[^()]{4,}\)/.test(text);

export const withoutAsides = (text) => text.replace(/ ?[([][^)\]]*[)\]]?/g, " ").trim();

/** Whether a line reads like a sentence or a list of ingredients. */
export function isProse(line) {
	const text = withoutAsides(line);
	const commas = (text.match(/\p{L}{2}[,;.] |,$|\/(?= .*\/ )/gu) ?? []).length;
	return (
		countWords(text) + 2 * commas >= 8 ||
		/^(served|with|choice|choose|topped|includes?)\b/i.test(text) ||
		!text
	);
}
