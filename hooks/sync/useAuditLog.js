/** The audit log, with its filters. */
import { useState } from "react";
import { useHistory } from "../data/useHistory.js";
import { usePeriod } from "../data/usePeriod.js";

const UNFILTERED = { topic: "", memberId: "", locationId: "" };

export function useAuditLog() {
	const period = usePeriod("all");
	const [chosen, setChosen] = useState(UNFILTERED);
	return {
		history: useHistory("auditEntry", { ...chosen, from: period.from, to: period.to }),
		filters: { ...chosen, period, choose: (changes) => setChosen({ ...chosen, ...changes }) },
		isFiltered: [period.from, ...Object.values(chosen)].some(Boolean),
		clear() {
			setChosen(UNFILTERED);
			period.choose("all");
		},
	};
}
