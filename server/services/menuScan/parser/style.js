/** Compares how two lines are printed. */
import { isCapitals } from "./wording.js";

/** Hue counts for more than lightness, which also changes with shade and with thin strokes. */
export function differInColour(a, b) {
	const [red, green, blue] = a.colour.map((level, channel) => level - b.colour[channel]);
	return Math.hypot(red - green, green - blue, (red + green + blue) / 5) > 40;
}

/** How much more `a` catches the eye than `b`: about 0 when alike, and 0.2 when plainly more. */
export function emphasis(a, b) {
	const capitals = Number(isCapitals(a.text)) - Number(isCapitals(b.text));
	return 0.6 * Math.log(a.size / b.size) + 0.6 * Math.log(a.stroke / b.stroke) + 0.12 * capitals;
}

/** Large type measures unevenly in weight, so headings are compared without it. */
export const matchButForWeight = (a, b) =>
	Math.abs(Math.log(a.size / b.size)) < 0.22 &&
	isCapitals(a.text) === isCapitals(b.text) &&
	!differInColour(a, b);

export const lookAlike = (a, b) => Math.abs(emphasis(a, b)) < 0.16 && matchButForWeight(a, b);
