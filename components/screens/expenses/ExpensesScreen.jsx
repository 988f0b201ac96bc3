/** Expenses in a period: totals by category, and the list to add to, edit or delete from. */
import { useState } from "react";
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { useCan, useToday } from "../../../hooks/account/useBusiness.js";
import { useExpenses } from "../../../hooks/expenses/useExpenses.js";
import { useClosedReason, useLocation } from "../../../hooks/account/useLocation.js";
import { useLocationOptions } from "../../../hooks/data/useFilterOptions.js";
import { formatDays } from "../../../utils/format.js";
import ExpenseRow from "../../expenses/ExpenseRow.jsx";
import ExpenseSheet from "../../expenses/ExpenseSheet.jsx";
import ExpenseTotals from "../../expenses/ExpenseTotals.jsx";
import MarketCostsNote from "../../expenses/MarketCostsNote.jsx";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import DayLog from "../../history/DayLog.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import {
	Button,
	EmptyState,
	Notice,
	Screen,
	SectionLabel,
	SelectField,
	Stack,
} from "../../ui/index.js";

export default function ExpensesScreen() {
	const today = useToday();
	const isOwner = useCan("owner");
	const { location, chooseLocation, period, history, totals, expenses, category, setCategory } =
		useExpenses();
	const locations = useLocationOptions();
	const isHere = useLocation().location.id === location.id;
	const closedReason = useClosedReason(location.id);
	const [open, setOpen] = useState(null);

	function close(saved) {
		setOpen(null);
		if (saved && saved.category !== category) setCategory(null);
	}

	const header = (
		<Stack gap="md">
			<PeriodPicker period={period} />
			{locations.length > 1 ? (
				<SelectField
					hideLabel
					label={t("common.location")}
					options={locations}
					value={location.id}
					onChange={chooseLocation}
				/>
			) : null}
			{isHere ? <ClosedNotice /> : null}
			{!isHere && closedReason ? (
				<Notice icon="lock-closed-outline" message={closedReason} />
			) : null}
			{history.error ? <HistoryStatus history={history} /> : null}
			{isOwner ? <MarketCostsNote period={period} locationId={location.id} /> : null}
			{expenses.length > 0 ? (
				<>
					<ExpenseTotals
						totals={totals}
						caption={`${location.name} · ${formatDays(period, today)}`}
						onCategory={setCategory}
					/>
					<SectionLabel
						action={
							category && { label: t("expenses.list.showAll"), onPress: () => setCategory(null) }
						}
					>
						{category
							? t("expenses.list.onlyCategory", { category: EXPENSE_CATEGORIES[category] })
							: t("expenses.list.count", { count: expenses.length })}
					</SectionLabel>
				</>
			) : null}
		</Stack>
	);
	const empty = (
		<EmptyState
			icon="wallet-outline"
			title={t("expenses.list.empty")}
			message={t("expenses.list.emptyHint")}
		/>
	);
	const add = (
		<Button
			icon="add"
			label={t("expenses.list.add")}
			disabled={Boolean(closedReason)}
			onPress={() => setOpen("new")}
		/>
	);

	return (
		<Screen aside scroll={false} footer={add}>
			<DayLog
				records={expenses}
				renderRecord={(expense) => <ExpenseRow expense={expense} onOpen={setOpen} />}
				initialNumToRender={5}
				header={header}
				loading={history.loading}
				empty={history.records ? empty : null}
				footer={history.records ? <HistoryFooter history={history} /> : null}
			/>
			{open ? (
				<ExpenseSheet
					expense={open === "new" ? undefined : open}
					location={location}
					onClose={close}
				/>
			) : null}
		</Screen>
	);
}
