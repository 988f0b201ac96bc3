/** The languages on offer, and which of them suits a reader. */
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { id } from "date-fns/locale/id";
import { ptBR } from "date-fns/locale/pt-BR";
import english from "./catalogues/en.json" with { type: "json" };
import spanish from "./catalogues/es.json" with { type: "json" };
import indonesian from "./catalogues/id.json" with { type: "json" };
import portuguese from "./catalogues/pt.json" with { type: "json" };

export const LANGUAGES = {
	en: { catalogue: english, calendar: enUS },
	es: { catalogue: spanish, calendar: es },
	pt: { catalogue: portuguese, calendar: ptBR },
	id: { catalogue: indonesian, calendar: id },
};

export const DEFAULT_LANGUAGE = "en";

const languageOf = (tag) => tag.split("-")[0].toLowerCase();

/** `language` with the region of `tag`. Spanish alone would write numbers as Spain does. */
function inRegionOf(tag, language) {
	const region = tag?.match(/-([A-Z]{2}|\d{3})\b/)?.[1];
	return region ? `${language}-${region}` : language;
}

/**
 * The `language` of the words and the `locale` of the numbers, for a reader who prefers `tags`,
 * such as `["es-MX", "en-US"]`. A language that they have `chosen` comes before those.
 */
export function readerOf(tags, chosen) {
	const isOnOffer = (language) => Object.hasOwn(LANGUAGES, language);
	if (isOnOffer(chosen)) {
		const own = tags.find((tag) => languageOf(tag) === chosen);
		return { language: chosen, locale: own ?? inRegionOf(tags[0], chosen) };
	}
	const language = tags.map(languageOf).find(isOnOffer) ?? DEFAULT_LANGUAGE;
	return { language, locale: tags[0] ?? language };
}
