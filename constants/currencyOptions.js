/** The currencies as choices. */
import { CURRENCIES } from "@awning/core/base/currencies.js";

export const CURRENCY_OPTIONS = Object.values(CURRENCIES).map(({ code, name }) => ({
	value: code,
	label: `${name} (${code})`,
}));
