/** Adds an expense, or edits or deletes one. */
import { EXPENSE_CATEGORIES, isCashOut } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { useFeature, useHistoryStart } from "../../hooks/account/useBusiness.js";
import { useExpenseForm } from "../../hooks/expenses/useExpenseForm.js";
import { dotted } from "../../utils/format.js";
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

/** After a downgrade, an expense still shows the supplier and receipt that it has. */
function Details({ control, supplier, hasReceipt, onPhotoBusy }) {
	const { allowed } = useFeature("expenseDetails");
	return (
		<>
			{allowed ? (
				<FormField control={control} name="supplier" as={SupplierField} kind="expense" />
			) : null}
			{!allowed && supplier ? (
				<LedgerRow label={t("expenses.form.supplier")} value={supplier} />
			) : null}
			{allowed || hasReceipt ? (
				<FormField
					control={control}
					name="receiptPhotoId"
					as={PhotoField}
					label={t("expenses.form.receiptPhoto")}
					onBusy={onPhotoBusy}
				/>
			) : null}
			<LockedFeature
				feature="expenseDetails"
				title={t("expenses.form.detailsTitle")}
				message={t("expenses.form.detailsPurpose")}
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
			{expense ? (
				<Button variant="danger" label={t("common.delete")} onPress={form.remove} />
			) : null}
			<Button grow label={t("common.save")} busy={form.busy} onPress={form.submit} />
		</Row>
	);

	return (
		<Sheet
			title={expense ? t("expenses.form.editTitle") : t("expenses.form.newTitle")}
			subtitle={dotted([
				location.name,
				author && t("expenses.form.addedBy", { name: author.name }),
			])}
			dirty={form.dirty}
			onClose={() => onClose()}
			footer={closedReason ? <Notice icon="lock-closed-outline" message={closedReason} /> : actions}
		>
			<FormField
				control={control}
				name="amount"
				label={t("common.amount")}
				as={MoneyField}
				autoFocus={!expense}
			/>
			<FormField
				control={control}
				name="category"
				as={SelectField}
				label={t("common.category")}
				options={nameOptions(EXPENSE_CATEGORIES)}
				hint={isCashOut({ category }) ? t("expenses.form.cashOutHint") : undefined}
			/>
			<FormField
				control={control}
				name="day"
				as={DateField}
				label={t("common.date")}
				min={earliest}
				hint={
					event
						? t("expenses.form.duringEvent", { event: event.name })
						: category === "stallFee" && t("expenses.form.paidAheadHint")
				}
			/>
			<FormField
				control={control}
				name="note"
				label={t("common.note")}
				placeholder={t("common.optional")}
			/>
			<Details
				control={control}
				supplier={expense?.supplier}
				hasReceipt={form.hasReceipt}
				onPhotoBusy={form.onPhotoBusy}
			/>
		</Sheet>
	);
}
