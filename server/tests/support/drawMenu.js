/** Draws a menu as a JPEG, for tests that need a photo to scan. */
import sharp from "sharp";

const MARGIN = 70;
const TOP = 220;

export const CAFE_MENU = [
	{
		heading: "Coffee",
		items: [
			{ name: "Flat White", price: 3.8, description: "Double shot, steamed milk, thin foam" },
			{ name: "Iced Latte", price: 4.5, description: "Espresso and cold milk over ice" },
			{ name: "Hot Chocolate", price: 3.25 },
		],
	},
	{
		heading: "Bakery",
		items: [
			{ name: "Banana Bread", price: 2.95, description: "Toasted, with salted butter" },
			{ name: "Almond Croissant", price: 3.6 },
			{ name: "Ham & Cheese Toastie", price: 6.5, description: "On sourdough, with mustard" },
		],
	},
];

/** The items that a reader should find on a drawn menu. */
export const itemsOf = (sections) =>
	sections.flatMap(({ heading, items }) =>
		items.map(({ name, price }) => ({ name, price: [price].flat()[0], category: heading })),
	);

function text(words, x, y, { size, anchor = "start", weight = "normal", fill = "currentColor" }) {
	const escaped = words.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
	return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" text-anchor="${anchor}" fill="${fill}" xml:space="preserve">${escaped}</text>`;
}

const inColumns = (cells, { right, size }, y) =>
	cells.map((cell, index) =>
		text(cell, right - (cells.length - 1 - index) * size * 5, y, { size, anchor: "end" }),
	);

/** Each layout gives an item's rows, as functions from a row's baseline to its SVG. */
const LAYOUTS = {
	table: ({ name, description, prices }, column) => [
		(y) => [text(name, column.left, y, column.nameStyle), ...inColumns(prices, column, y)],
		description && ((y) => text(description, column.left, y, column.smallStyle)),
	],
	leaders(item, column) {
		const [row, description] = LAYOUTS.table(item, column);
		const from = column.left + item.name.length * column.size * 0.72;
		const to = Math.max(
			from,
			column.right - column.size * (item.prices.length * 5 - 5 + item.prices[0].length * 0.66),
		);
		const dots = (y) =>
			`<path d="M${from} ${y}H${to}" stroke="currentColor" stroke-width="3" stroke-dasharray="3 7"/>`;
		return [(y) => [...row(y), dots(y)], description];
	},
	centred: ({ name, description, prices }, { middle, nameStyle, smallStyle }) => [
		(y) => text(`${name}  ${prices.join(" / ")}`, middle, y, { ...nameStyle, anchor: "middle" }),
		description && ((y) => text(description, middle, y, { ...smallStyle, anchor: "middle" })),
	],
	priceBelow: ({ name, description, prices }, { middle, size, nameStyle, smallStyle }) => [
		(y) => text(name, middle, y, { ...nameStyle, anchor: "middle" }),
		description && ((y) => text(description, middle, y, { ...smallStyle, anchor: "middle" })),
		(y) => text(prices.join(" / "), middle, y, { size, anchor: "middle" }),
	],
	priceFirst: ({ name, description, prices }, { left, size, nameStyle, smallStyle }) => [
		(y) => [text(prices[0], left, y, { size }), text(name, left + size * 6, y, nameStyle)],
		description && ((y) => text(description, left + size * 6, y, smallStyle)),
	],
};

/** A section is `{ heading, sizes?, items }`; with `sizes`, each item's `price` is a list. */
export function drawMenu({
	sections = CAFE_MENU,
	title = "Corner Cafe",
	footer = "Open 8:00 - 16:30   Tel 020 7946 0123",
	layout = "table",
	columns = 1,
	columnWidth = 760,
	formatPrice = (price) => price.toFixed(2),
	font = "DejaVu Sans",
	size = 28,
	nameWeight = "bold",
	paper = "#fbf6ea",
	ink = "#222222",
	accent = "#a02c1c",
	tilt = 0,
} = {}) {
	const width = columns * (columnWidth + MARGIN) + MARGIN;
	const bottoms = new Array(columns).fill(TOP);
	const shapes = [
		text(title, width / 2, 110, { size: size * 2.2, anchor: "middle", weight: "bold" }),
	];

	sections.forEach(({ heading, sizes, items }, index) => {
		const left = MARGIN + (index % columns) * (columnWidth + MARGIN);
		const column = {
			left,
			middle: left + columnWidth / 2,
			right: left + columnWidth,
			size,
			nameStyle: { size, weight: nameWeight },
			smallStyle: { size: size * 0.72 },
		};
		const [x, anchor] = ["centred", "priceBelow"].includes(layout)
			? [column.middle, "middle"]
			: [left, "start"];
		let y = bottoms[index % columns];
		shapes.push(text(heading, x, y, { size: size * 1.4, anchor, weight: "bold", fill: accent }));
		if (sizes) shapes.push(inColumns(sizes, column, (y += size * 1.2)));
		for (const item of items) {
			y += size * 0.65;
			const rows = LAYOUTS[layout](
				{ ...item, prices: [item.price].flat().map(formatPrice) },
				column,
			);
			for (const row of rows.filter(Boolean)) shapes.push(row((y += size * 1.2)));
		}
		bottoms[index % columns] = y + size * 3.4;
	});

	const height = Math.ceil(Math.max(...bottoms)) + MARGIN;
	shapes.push(text(footer, width / 2, height - MARGIN, { size: size * 0.75, anchor: "middle" }));
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="${font}" color="${ink}"><rect width="100%" height="100%" fill="${paper}"/>${shapes.flat().join("")}</svg>`;
	return sharp(Buffer.from(svg)).rotate(tilt, { background: paper }).jpeg().toBuffer();
}
