/** One location's expenses in a period, their totals, and a filter by category. */
import { useMemo, useState } from "react";
import { addDays } from "@awning/core/base/days.js";
import { totalExpenses } from "@awning/core/expenses/expenses.js";
import { awaitsServer } from "@awning/core/records/awaitsServer.js";
import { useToday } from "../account/useBusiness.js";
import { useWholeHistory } from "../data/useHistory.js";
import { useLocation } from "../account/useLocation.js";
import { usePeriod } from "../data/usePeriod.js";
import { useRecord, useRecords, useSynced } from "../data/useRecords.js";

/** Leaves out the server's copy of an older expense that this phone has since changed or deleted. */
function useCurrent(expenses) {
	const records = useRecords("expense");
	const unpulled = useSynced((state) => state.unpulled);
	return useMemo(() => {
		const isDeleted = ({ id }) => awaitsServer({ records, unpulled }, "expense", id);
		const isLatest = (expense) => (records.get("expense", expense.id) ?? expense) === expense;
		return expenses?.filter((expense) => !isDeleted(expense) && isLatest(expense)) ?? [];
	}, [expenses, records, unpulled]);
}

export function useExpenses() {
	const here = useLocation().location;
	const [chosenId, chooseLocation] = useState(null);
	const location = useRecord("location", chosenId) ?? here;
	const period = usePeriod(31);
	const { from, to } = period;
	const history = useWholeHistory("expense", { locationId: location.id, from, to });
	const all = useCurrent(history.records);
	const totals = useMemo(() => totalExpenses(all), [all]);
	const [chosen, setCategory] = useState(null);
	const category = totals.categories.find((row) => row.category === chosen)?.category;
	// What is paid ahead is listed first, and counts in a total once its day comes.
	const ahead = useWholeHistory("expense", {
		locationId: location.id,
		from: addDays(useToday(), 1),
	}).records;
	const expenses = useMemo(
		() => [...ahead, ...all].filter((expense) => !category || expense.category === category),
		[ahead, all, category],
	);
	return { location, chooseLocation, period, history, totals, expenses, category, setCategory };
}
