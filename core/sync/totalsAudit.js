/** Adds up the day totals afresh from the records, to find and mend any that are wrong. */
import { tallyExpense } from "../expenses/commands/expenses.js";
import { tallyImportedDay } from "../importing/sales.js";
import { Draft } from "../records/draft.js";
import { Records } from "../records/records.js";
import { tallyOrderHistory } from "../sales/orderTotals.js";
import { tallyPreOrder } from "../sales/preOrders.js";
import { tallySupply } from "../stock/commands/supply.js";
import { tallyEntry } from "../stock/ledger.js";

const unlessUndone = (kind) => (draft, record) => {
	if (!record.undone) tallySupply(draft, kind, record);
};
const takeAway = (kind) => (draft, total) => draft.tally(kind, total, total.figures, -1);

/**
 * Records go in through the functions that their commands use, and the stored totals come out.
 * Whatever is left over is a difference. A new kind of record that reaches a total needs a row.
 */
const TALLIES = {
	order: tallyOrderHistory,
	preOrder: tallyPreOrder,
	stockEntry: tallyEntry,
	purchase: unlessUndone("purchase"),
	production: unlessUndone("production"),
	expense: tallyExpense,
	importedDay: tallyImportedDay,
	dayTotal: takeAway("dayTotal"),
	tillTotal: takeAway("tillTotal"),
	stockTotal: takeAway("stockTotal"),
};

export const AUDITED_KINDS = Object.keys(TALLIES);

export class TotalsAudit {
	draft = new Draft(new Records());

	/** Takes some of a business's records. Every record of `AUDITED_KINDS` must be given, once. */
	add(kind, records) {
		for (const record of records) TALLIES[kind](this.draft, record);
		this.draft.keep();
	}

	/** The `figures` that each wrong total lacks, with its `kind`, `id`, `locationId` and `day`. */
	differences() {
		return Object.entries(this.draft.changes())
			.flatMap(([kind, totals]) => [...totals.values()].map((total) => ({ kind, ...total })))
			.filter(({ figures }) => Object.keys(figures).length > 0);
	}
}

export function mendTotals(draft, differences) {
	for (const { kind, figures, ...place } of differences) draft.tally(kind, place, figures);
}
