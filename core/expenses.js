/** The categories of expense. */
export const EXPENSE_CATEGORIES = {
	stallFee: "Stall fee",
	stockBought: "Stock bought",
	wages: "Wages",
	transport: "Transport",
	utilities: "Gas, power and water",
	supplies: "Supplies",
	equipment: "Equipment",
	marketing: "Marketing",
	permits: "Permits and insurance",
	other: "Other",
};
