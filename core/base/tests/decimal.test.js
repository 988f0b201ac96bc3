/** Our arithmetic, held against big.js. */
import assert from "node:assert/strict";
import { test } from "node:test";
import createBig from "big.js";
import fc from "../../../dev/harness/fastCheck.js";
import * as arithmetic from "../decimal.js";

const ours = { ...arithmetic };
const toPlaces = (DP, RM = createBig.roundHalfUp) => Object.assign(createBig(), { DP, RM });
const Big = toPlaces(ours.FINE_PLACES);

const number = fc.oneof(
	fc.stringMatching(/^-?(\d{1,20}(\.\d{0,16})?|\.\d{1,16})$/),
	fc.stringMatching(/^-?[019]{1,3}\.[0459]{1,4}$/),
	fc.integer(),
	fc.double({ noNaN: true, noDefaultInfinity: true }),
);
const divisor = number.filter((value) => Number(value) !== 0);
const places = fc.nat(13);

const OPERATIONS = {
	decimal: [[number], (a) => Big(a)],
	negate: [[number], (a) => Big(a).neg()],
	absolute: [[number], (a) => Big(a).abs()],
	add: [[number, number], (a, b) => Big(a).plus(b)],
	subtract: [[number, number], (a, b) => Big(a).minus(b)],
	multiply: [[number, number], (a, b) => Big(a).times(b)],
	divide: [[number, divisor], (a, b) => Big(a).div(b)],
	wholeTimes: [[number, divisor], (a, b) => toPlaces(0, Big.roundDown)(a).div(b)],
	percentOf: [[number, divisor], (a, b) => toPlaces(1)(a).times(100).div(b)],
	sum: [[fc.array(number)], (list) => list.reduce((total, next) => total.plus(next), Big(0))],
	round: [[number, places], (a, count) => Big(a).round(count)],
	roundUp: [[number, places], (a, count) => Big(a).round(count, Big.roundUp)],
	roundDown: [[number, places], (a, count) => Big(a).round(count, Big.roundDown)],
	compare: [[number, number], (a, b) => Big(a).cmp(b)],
	isZero: [[number], (a) => Big(a).eq(0)],
	isPositive: [[number], (a) => Big(a).gt(0)],
	isNegative: [[number], (a) => Big(a).lt(0)],
};

for (const [name, [inputs, reference]] of Object.entries(OPERATIONS)) {
	test(`${name} agrees with big.js`, () => {
		const agrees = (values) => {
			const expected = reference(...values);
			assert.equal(
				ours[name](...values),
				typeof expected === "object" ? expected.toFixed() : expected,
			);
		};
		fc.assert(fc.property(fc.tuple(...inputs), agrees), { numRuns: 3000 });
	});
}

test("what isn't a number is never read as one", () => {
	for (const value of ["", " ", "-", ".", "0x10", "1e", "e5", "1,5", null, undefined, NaN]) {
		assert.throws(() => ours.decimal(value), TypeError);
	}
});

test("dividing by zero throws", () => assert.throws(() => ours.divide(1, "0.00"), RangeError));
