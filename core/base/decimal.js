/**
 * Exact arithmetic. Amounts and quantities are decimal strings everywhere, never floats, and are
 * worked on as whole numbers of their smallest unit: "3.25" is 325 hundredths.
 */

/** Decimal places that a quotient keeps, such as a unit cost or a share of a batch. */
export const FINE_PLACES = 12;

const PLAIN = /^-?(?:\d+\.?\d*|\.\d+)$/;
const SCIENTIFIC = /^(.+)e([+-]?\d{1,3})$/i;

const powers = [];
const tenTo = (power) => (powers[power] ??= BigInt(`1${"0".repeat(power)}`));
const unitsAt = ({ units, places }, finer) =>
	finer === places ? units : units * tenTo(finer - places);

function parse(value) {
	const text = `${value}`;
	if (!PLAIN.test(text)) return parseScientific(text);
	const point = text.indexOf(".");
	if (point < 0) return { units: BigInt(text), places: 0 };
	return { units: BigInt(text.replace(".", "")), places: text.length - point - 1 };
}

const ZERO = parse(0);
const ONE = parse(1);

/** JavaScript spells its very small and very large numbers with an exponent. */
function parseScientific(text) {
	const [, digits, exponent] = SCIENTIFIC.exec(text) ?? [];
	if (!PLAIN.test(digits)) throw new TypeError(`"${text}" is not a number.`);
	const { units, places } = parse(digits);
	const shifted = { units, places: places - exponent };
	return shifted.places < 0 ? { units: unitsAt(shifted, 0), places: 0 } : shifted;
}

function write(units, places) {
	if (places === 0) return `${units}`;
	if (units < 0n) return `-${write(-units, places)}`;
	const digits = `${units}`.padStart(places + 1, "0");
	const point = digits.length - places;
	let end = digits.length;
	while (end > point && digits[end - 1] === "0") end--;
	const whole = digits.slice(0, point);
	return end === point ? whole : `${whole}.${digits.slice(point, end)}`;
}

/** The one spelling of a number: no exponent and no trailing zeros. */
export function decimal(value) {
	const { units, places } = parse(value);
	return write(units, places);
}

/** A running total, which becomes a string only when its `value` is read. */
export class Total {
	constructor({ units, places } = ZERO) {
		this.units = units;
		this.places = places;
	}

	/** `sign` is -1 to take the value away. */
	add(value, sign = 1) {
		const next = parse(value);
		const places = Math.max(this.places, next.places);
		const units = unitsAt(next, places);
		this.units = unitsAt(this, places) + (sign < 0 ? -units : units);
		this.places = places;
		return this;
	}

	get value() {
		return write(this.units, this.places);
	}
}

export const add = (a, b) => new Total(parse(a)).add(b).value;
export const subtract = (a, b) => new Total(parse(a)).add(b, -1).value;
export const negate = (value) => new Total().add(value, -1).value;
export const sum = (values) => values.reduce((total, next) => total.add(next), new Total()).value;

export function multiply(a, b) {
	const x = parse(a);
	const y = parse(b);
	return write(x.units * y.units, x.places + y.places);
}

// Each way of rounding says whether a remainder takes the result one unit further from zero.
const halfUp = (remainder, divisor) => remainder * 2n >= divisor;
const up = (remainder) => remainder > 0n;
const down = () => false;

const sizeOf = (units) => (units < 0n ? -units : units);

function quotient(x, y, places, roundsAway) {
	const dividend = sizeOf(x.units) * tenTo(y.places + places);
	const divisor = sizeOf(y.units) * tenTo(x.places);
	const size = dividend / divisor + (roundsAway(dividend % divisor, divisor) ? 1n : 0n);
	return write(x.units < 0n === y.units < 0n ? size : -size, places);
}

function rounding(roundsAway) {
	return (value, places = 0) => {
		const x = parse(value);
		return x.places <= places ? write(x.units, x.places) : quotient(x, ONE, places, roundsAway);
	};
}

export const divide = (a, b) => quotient(parse(a), parse(b), FINE_PLACES, halfUp);

/** How many whole times `b` goes into `a`. */
export const wholeTimes = (a, b) => quotient(parse(a), parse(b), 0, down);

/** Rounds half up. */
export const round = rounding(halfUp);
export const roundUp = rounding(up);
export const roundDown = rounding(down);

export function compare(a, b) {
	const { units } = new Total(parse(a)).add(b, -1);
	return units < 0n ? -1 : Number(units > 0n);
}

export const isZero = (value) => parse(value).units === 0n;
export const isPositive = (value) => parse(value).units > 0n;
export const isNegative = (value) => parse(value).units < 0n;
export const min = (a, b) => decimal(compare(a, b) <= 0 ? a : b);
export const max = (a, b) => decimal(compare(a, b) >= 0 ? a : b);
export const absolute = (value) => (isNegative(value) ? negate(value) : decimal(value));

/** `part` as a percentage of `whole`, to one decimal, or null when there is no whole. */
export const percentOf = (part, whole) =>
	isZero(whole) ? null : quotient(parse(multiply(part, 100)), parse(whole), 1, halfUp);
