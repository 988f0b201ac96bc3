/** This phone's last `sale` of the day at a counter, with any later correction, or null. */
import { useToday } from "../account/useBusiness.js";
import { useTillState } from "./useTill.js";
import { useRecord } from "../data/useRecords.js";

export function useLastSale(counter) {
	const today = useToday();
	const asSold = useTillState(counter, ({ lastSale }) => lastSale);
	const isSaving = useTillState(counter, ({ paying }) => paying.length > 0);
	const sale = useRecord("order", asSold?.id) ?? asSold;
	// While a sale is being stored, the one before it would be taken for it.
	const isShown = !isSaving && sale?.rungDay === today && !sale.voided;
	return { sale: isShown ? sale : null, isSaving };
}
