/** The demo stall's deal and saved discounts. */
const percentOff = (id, name, value, terms) => [
	"discount.save",
	{ id, name, type: "percent", value, ...terms },
];

export const DEALS = [
	[
		"deal.save",
		{
			id: "lunch-deal",
			name: "Lunch deal",
			price: "11.5",
			parts: [
				{ qty: 1, productIds: ["chicken-bowl", "pork-bowl"] },
				{ qty: 1, productIds: ["milk-tea", "limeade"] },
			],
			hasTile: true,
		},
	],
	percentOff("stallholder", "Stallholder", 10),
	percentOff("senior", "Senior", 20, { asksId: true, taxExempt: true }),
	percentOff("last-hour", "Last hour", 30, { staysOn: true }),
];
