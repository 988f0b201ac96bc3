/** Takes an area of the upright page back to the photo as it was sent, whatever its size and turn. */

const rounded = (number) => Number(number.toFixed(4));

/**
 * The `page` is the photo after a clockwise `turn` in radians. Gives the area's centre measured from
 * the photo's, its size, both as shares of the photo's longer side, and its angle in degrees.
 */
export function areaOnPhoto(area, page) {
	const side = Math.max(page.width, page.height);
	const x = (area.x - page.width / 2) / side;
	const y = (area.y - page.height / 2) / side;
	return {
		x: rounded(x * Math.cos(page.turn) + y * Math.sin(page.turn)),
		y: rounded(y * Math.cos(page.turn) - x * Math.sin(page.turn)),
		width: rounded(area.width / side),
		height: rounded(area.height / side),
		angle: rounded(((area.angle - page.turn) * 180) / Math.PI),
	};
}
