/** A pay-out from the cash box, which one tick also makes an expense. */
import { EXPENSE_CATEGORIES, isCashOut } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { useCan } from "../../hooks/account/useBusiness.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { nameOptions } from "../../utils/options.js";
import CashEntrySheet from "../sales/cashUp/CashEntrySheet.jsx";
import { Checkbox, SelectField } from "../ui/index.js";

function ExpenseTick({ value: category, onChange }) {
	return (
		<>
			<Checkbox
				label={t("expenses.payOut.alsoExpense")}
				hint={category ? undefined : t("expenses.payOut.withoutExpense")}
				value={category !== null}
				onChange={(isExpense) => onChange(isExpense ? "supplies" : null)}
			/>
			{category ? (
				<SelectField
					label={t("common.category")}
					hint={isCashOut({ category }) ? t("expenses.payOut.stockHint") : undefined}
					options={nameOptions(EXPENSE_CATEGORIES)}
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
