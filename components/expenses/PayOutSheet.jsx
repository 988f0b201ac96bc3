/** A pay-out from the cash box, which one tick also makes an expense. */
import { EXPENSE_CATEGORIES, isCashOut } from "@awning/core/expenses/expenses.js";
import { useCan } from "../../hooks/account/useBusiness.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { nameOptions } from "../../utils/options.js";
import CashEntrySheet from "../sales/cashUp/CashEntrySheet.jsx";
import { Checkbox, SelectField } from "../ui/index.js";

const CATEGORIES = nameOptions(EXPENSE_CATEGORIES);

function ExpenseTick({ value: category, onChange }) {
	return (
		<>
			<Checkbox
				label="Also an expense"
				hint={category ? undefined : "Without this, it changes the cash box but not your profit."}
				value={category !== null}
				onChange={(isExpense) => onChange(isExpense ? "supplies" : null)}
			/>
			{category ? (
				<SelectField
					label="Category"
					hint={isCashOut({ category }) ? "It reaches profit as the stock is used." : undefined}
					options={CATEGORIES}
					value={category}
					onChange={onChange}
				/>
			) : null}
		</>
	);
}

export default function PayOutSheet({ entry, onClose }) {
	const category = useRecord("expense", entry.id)?.category ?? null;
	// Of a pay-out too old to be on the phone, it isn't known whether it has an expense.
	const isKnown = Boolean(useRecord("cashEntry", entry.id)) || !entry.id;
	const expense = useCan("expenses") && isKnown ? { category, Field: ExpenseTick } : null;
	return <CashEntrySheet entry={entry} expense={expense} onClose={onClose} />;
}
