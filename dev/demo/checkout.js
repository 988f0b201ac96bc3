/** How the demo stall takes money: a card reader with its fee, tips, and tax within its prices. */
export const CHECKOUT_SETTINGS = [
	[
		"payMethod.save",
		{ id: "card", name: "Card", kind: "bank", feePercent: "2.6", feeFixed: "0.15", oneTap: true },
	],
	[
		"taxRate.save",
		{ id: "sales-tax", name: "Sales tax", percent: "6", included: true, isDefault: true },
	],
	[
		"business.update",
		{
			takesTips: true,
			receiptHeader: "Bao, bowls and milk tea",
			receiptFooter: "See you next weekend!",
		},
	],
];
