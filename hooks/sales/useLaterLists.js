/** Whether to offer the Owed and Pre-orders lists: once switched on, and while they hold anything. */
import { useBusiness } from "../account/useBusiness.js";
import { useAll } from "../data/useRecords.js";
import { useDebtors } from "./useDebtors.js";

export function useLaterLists() {
	const { offersPayLater, takesPreOrders } = useBusiness();
	return {
		hasOwed: useDebtors().length > 0 || offersPayLater,
		hasPreOrders: useAll("preOrder").length > 0 || takesPreOrders,
	};
}
