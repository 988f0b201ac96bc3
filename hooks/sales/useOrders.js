/** The order history, with its search and filters. A locked phone has only today's. */
import { useEffect, useMemo, useState } from "react";
import { orderListRows } from "@awning/core/sales/orderList.js";
import { useHistory } from "../data/useHistory.js";
import { useIsLocked, useHistoryStart } from "../account/useBusiness.js";
import { useLocation } from "../account/useLocation.js";
import { usePeriod } from "../data/usePeriod.js";

// Older orders are searched on the server, so a search waits for a pause in the typing.
const TYPING_PAUSE = 200;

export function useOrders() {
	const { location } = useLocation();
	const isLocked = useIsLocked();
	const widest = isLocked ? 1 : "all";
	const period = usePeriod(widest);
	const [typed, setTyped] = useState("");
	const [search, setSearch] = useState("");
	const [chosen, setChosen] = useState({ payMethod: "", staffId: "", locationId: location.id });

	useEffect(() => {
		const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE);
		return () => clearTimeout(timer);
	}, [typed]);

	const choose = (changes) => setChosen({ ...chosen, ...changes });
	const planStart = useHistoryStart();
	const { from = planStart, to } = period;
	const history = useHistory("order", { ...chosen, search, from, to, withLater: Boolean(from) });
	const rows = useMemo(
		() => orderListRows(history.records, { from, to }),
		[history.records, from, to],
	);
	return {
		history,
		rows,
		filters: { ...chosen, choose, typed, setTyped, period, isLocked },
		isFiltered: Boolean(search || chosen.payMethod || chosen.staffId || period.choice !== widest),
		clear() {
			choose({ payMethod: "", staffId: "" });
			setTyped("");
			setSearch("");
			period.choose(widest);
		},
	};
}
