/** A till's location and today, which together say what is sold out. */
import { useMemo } from "react";
import { useToday } from "../account/useBusiness.js";

export function usePlace({ locationId }) {
	const day = useToday();
	return useMemo(() => ({ locationId, day }), [locationId, day]);
}
