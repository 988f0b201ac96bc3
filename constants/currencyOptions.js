/** The currencies as choices, in the order of their names in the reader's language. */
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { byName } from "../utils/format.js";

export const currencyLabel = (code) => `${CURRENCIES[code].name} (${code})`;

export const currencyOptions = () =>
	Object.values(CURRENCIES)
		.sort(byName)
		.map(({ code }) => ({ value: code, label: currencyLabel(code) }));
