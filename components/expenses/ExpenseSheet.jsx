/** Adds an expense, or edits or deletes one. */
import { EXPENSE_CATEGORIES, isCashOut } from "@awning/core/expenses/expenses.js";
import { useFeature, useHistoryStart } from "../../hooks/account/useBusiness.js";
import { useExpenseForm } from "../../hooks/expenses/useExpenseForm.js";
import { nameOptions } from "../../utils/options.js";
import { useClosedReason } from "../../hooks/account/useLocation.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import LockedFeature from "../notices/LockedFeature.jsx";
import PhotoField from "../photos/PhotoField.jsx";
import SupplierField from "../fields/SupplierField.jsx";
import MoneyField from "../fields/MoneyField.jsx";
import {
	Button,
	DateField,
	FormField,
	LedgerRow,
	Notice,
	Row,
	SelectField,
	Sheet,
} from "../ui/index.js";

const CATEGORIES = nameOptions(EXPENSE_CATEGORIES);
const CASH_OUT =
	"Shows as cash out beside profit, since stock comes off profit as it is sold. Leave out anything that is already in Purchases.";
const PAID_AHEAD = "Paid ahead for an event? Date this on one of its days.";

/** After a downgrade, an expense still shows the supplier and receipt that it has. */
function Details({ control, supplier, hasReceipt, onPhotoBusy }) {
	const { allowed } = useFeature("expenseDetails");
	return (
		<>
			{allowed ? (
				<FormField control={control} name="supplier" as={SupplierField} kind="expense" />
			) : null}
			{!allowed && supplier ? <LedgerRow label="Supplier" value={supplier} /> : null}
			{allowed || hasReceipt ? (
				<FormField
					control={control}
					name="receiptPhotoId"
					as={PhotoField}
					label="Receipt photo"
					onBusy={onPhotoBusy}
				/>
			) : null}
			<LockedFeature
				feature="expenseDetails"
				title="Supplier and receipt photo"
				message="Keep who you paid, and the proof, with each expense."
			/>
		</>
	);
}

/** `onClose` gets the expense when it was saved. */
export default function ExpenseSheet({ expense, location, onClose }) {
	const earliest = useHistoryStart();
	const closedReason = useClosedReason(location.id);
	const author = useRecord("member", expense?.memberId);
	const form = useExpenseForm({ expense, locationId: location.id, onDone: onClose });
	const { control, category, event } = form;
	const actions = (
		<Row>
			{expense ? <Button variant="danger" label="Delete" onPress={form.remove} /> : null}
			<Button grow label="Save" busy={form.busy} onPress={form.submit} />
		</Row>
	);

	return (
		<Sheet
			title={expense ? "Edit expense" : "New expense"}
			subtitle={author ? `${location.name} · Added by ${author.name}` : location.name}
			dirty={form.dirty}
			onClose={() => onClose()}
			footer={closedReason ? <Notice icon="lock-closed-outline" message={closedReason} /> : actions}
		>
			<FormField
				control={control}
				name="amount"
				label="Amount"
				as={MoneyField}
				autoFocus={!expense}
			/>
			<FormField
				control={control}
				name="category"
				as={SelectField}
				label="Category"
				options={CATEGORIES}
				hint={isCashOut({ category }) ? CASH_OUT : undefined}
			/>
			<FormField
				control={control}
				name="day"
				as={DateField}
				label="Date"
				min={earliest}
				hint={event ? `Falls in ${event.name}.` : category === "stallFee" && PAID_AHEAD}
			/>
			<FormField control={control} name="note" label="Note" placeholder="Optional" />
			<Details
				control={control}
				supplier={expense?.supplier}
				hasReceipt={form.hasReceipt}
				onPhotoBusy={form.onPhotoBusy}
			/>
		</Sheet>
	);
}
