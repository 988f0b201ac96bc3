/** This phone's last `sale` of the day at a till, with any later correction, or null. */
import { useToday } from "../account/useBusiness.js";
import { useTillState } from "./useTill.js";
import { useRecord } from "../data/useRecords.js";

export function useLastSale(till) {
	const today = useToday();
	const asSold = useTillState(till, ({ lastSale }) => lastSale);
	const isSaving = useTillState(till, ({ paying }) => paying.length > 0);
	const sale = useRecord("order", asSold?.id) ?? asSold;
	// Hidden during a save, so that the last customer's change isn't read as this one's.
	const isShown = !isSaving && sale?.rungDay === today && !sale.voided;
	return { sale: isShown ? sale : null, isSaving };
}
