/** Formats figures in the business's currency and time zone, and the reader's locale. */
import { currentWords } from "@awning/core/language/messages.js";
import { createFormat } from "../../utils/format.js";
import { useBusiness } from "../account/useBusiness.js";

const formats = new WeakMap();

export function useFormat() {
	const business = useBusiness();
	const { locale } = currentWords();
	if (formats.get(business)?.locale !== locale)
		formats.set(business, { locale, ...createFormat(business, locale) });
	return formats.get(business);
}
