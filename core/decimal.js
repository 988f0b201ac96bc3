/** Exact arithmetic. Amounts and quantities are decimal strings everywhere, never floats. */
import createBig from "big.js";
import { remember } from "./remember.js";

/** Decimal places that a quotient keeps, such as a unit cost or a share of a batch. */
export const FINE_PLACES = 12;

export const Big = createBig();
Big.DP = FINE_PLACES;
Big.RM = Big.roundHalfUp;

/** The value as a big.js number, for a chain of steps. */
export const exact = remember((value) => Big(value));

/** The one spelling of a number: no exponent and no trailing zeros. */
export const decimal = (value) => exact(value).toFixed();

export const add = (a, b) => Big(a).plus(exact(b)).toFixed();
export const subtract = remember((a, b) => Big(a).minus(b).toFixed());
export const multiply = remember((a, b) => exact(a).times(exact(b)).toFixed());
export const divide = remember((a, b) => Big(a).div(b).toFixed());
export const negate = (value) => Big(value).neg().toFixed();
export const sum = (values) =>
	values.reduce((total, next) => total.plus(exact(next)), exact(0)).toFixed();

/** Rounds half up. */
export const round = remember((value, places) => Big(value).round(places).toFixed());
export const roundUp = (value, places = 0) => Big(value).round(places, Big.roundUp).toFixed();

export const compare = (a, b) => exact(a).cmp(exact(b));
export const isZero = (value) => compare(value, 0) === 0;
export const isPositive = (value) => compare(value, 0) > 0;
export const isNegative = (value) => compare(value, 0) < 0;
export const min = (a, b) => decimal(compare(a, b) <= 0 ? a : b);
export const max = (a, b) => decimal(compare(a, b) >= 0 ? a : b);

// Division takes time for each place that it works out, and a percentage needs only one.
const Percent = Object.assign(createBig(), { DP: 1, RM: Big.RM });

/** `part` as a percentage of `whole`, to one decimal, or null when there is no whole. */
export const percentOf = (part, whole) =>
	isZero(whole) ? null : Percent(part).times(100).div(whole).toFixed();

/** In "25,000" the comma may mark thousands or decimals, and a guess could be 1,000 times out. */
export const whyAmbiguous = (typed) =>
	/^-?[1-9]\d{0,2},\d{3}$/.test(typed)
		? `Type ${typed.replace(",", "")} or ${Number(typed.replace(",", "."))}, whichever you mean.`
		: null;
