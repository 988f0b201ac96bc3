/** Who owes what, and the names to offer for the next customer. */
import { useMemo } from "react";
import { shared } from "@awning/core/records/derived.js";
import { newestFirst } from "@awning/core/records/kinds.js";
import { debtorsOf } from "@awning/core/sales/debts.js";
import useCustomerStore from "../../src/stores/useCustomerStore.js";
import { useAll } from "../data/useRecords.js";

const sharedDebtors = shared(debtorsOf);

export const useDebtors = () => sharedDebtors(useAll("order"));

export const useDebtor = (debtorId) => useDebtors().find(({ id }) => id === debtorId);

const customersOf = (records) => records.map(({ customer }) => customer);

/** The likeliest first: those who have paid later or pre-ordered, and then any other. */
export function useEarlierNames() {
	const remembered = useCustomerStore(({ names }) => names);
	const orders = useAll("order");
	const preOrders = useAll("preOrder");
	return useMemo(() => {
		const named = orders.filter(({ customer }) => customer).sort(newestFirst);
		const others = [...sharedDebtors(orders), ...[...preOrders].sort(newestFirst), ...named];
		return [...new Set([...remembered, ...customersOf(others)])];
	}, [remembered, orders, preOrders]);
}
