/** Formats figures in the business's currency and time zone. */
import { deviceLocale } from "../../services/device/locale.js";
import { createFormat } from "../../utils/format.js";
import { useBusiness } from "../account/useBusiness.js";

const formats = new WeakMap();

export function useFormat() {
	const business = useBusiness();
	if (!formats.has(business))
		formats.set(business, createFormat(business, deviceLocale().languageTag));
	return formats.get(business);
}
