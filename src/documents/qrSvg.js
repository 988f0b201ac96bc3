/** A link as a QR code in SVG, for a page that is printed. */
import { create } from "qrcode";

const MARGIN = 4;

export function qrSvg(link) {
	const { size, data } = create(link).modules;
	const dots = Array.from(data, (isDark, index) =>
		isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
	);
	const side = size + 2 * MARGIN;
	return `<svg viewBox="-${MARGIN} -${MARGIN} ${side} ${side}" shape-rendering="crispEdges"><path d="${dots.join("")}"/></svg>`;
}
