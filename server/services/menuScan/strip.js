/** Cuts a line of text out of the photo, level and at the height that the recogniser takes. */
import { distance } from "./parser/straighten.js";

const HEIGHT = 48;
const MIN_WIDTH = 24;
const MAX_WIDTH = 3200;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** `values` holds a blue, a green and a red plane, each running from -1 to 1. */
export function cutStrip(image, [topLeft, topRight, , bottomLeft], stretch = 1) {
	const shape = distance(topLeft, topRight) / Math.max(1, distance(topLeft, bottomLeft));
	const width = clamp(Math.round((HEIGHT * shape * stretch) / 8) * 8, MIN_WIDTH, MAX_WIDTH);
	const plane = width * HEIGHT;
	const values = new Float32Array(3 * plane);
	const { data } = image;
	const stride = image.width * 3;

	for (let row = 0; row < HEIGHT; row++) {
		const down = (row + 0.5) / HEIGHT;
		const startX = topLeft.x + down * (bottomLeft.x - topLeft.x);
		const startY = topLeft.y + down * (bottomLeft.y - topLeft.y);
		for (let column = 0; column < width; column++) {
			const along = (column + 0.5) / width;
			const x = clamp(startX + along * (topRight.x - topLeft.x), 0, image.width - 2);
			const y = clamp(startY + along * (topRight.y - topLeft.y), 0, image.height - 2);
			const left = Math.floor(x);
			const top = Math.floor(y);
			for (let channel = 0; channel < 3; channel++) {
				const at = top * stride + left * 3 + channel;
				const upper = data[at] + (x - left) * (data[at + 3] - data[at]);
				const lower = data[at + stride] + (x - left) * (data[at + stride + 3] - data[at + stride]);
				const level = upper + (y - top) * (lower - upper);
				values[(2 - channel) * plane + row * width + column] = level / 127.5 - 1;
			}
		}
	}
	return { values, width, height: HEIGHT };
}
