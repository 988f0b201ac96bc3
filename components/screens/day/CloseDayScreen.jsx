/** Closes today in a few steps, and then shows how it went. */
import { useState } from "react";
import { stepsTaken } from "@awning/core/day/daySteps.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useCashUp } from "../../../hooks/sales/useCashUp.js";
import CloseGuide from "../../day/CloseGuide.jsx";
import DayResult from "../../day/DayResult.jsx";

export default function CloseDayScreen() {
	const { location, day, figures, caveat } = useCashUp();
	const records = useRecords("dayStep");
	const place = { locationId: location.id, day };
	const [isClosed, setClosed] = useState(() => stepsTaken(records, "close", place).length > 0);
	return isClosed ? (
		<DayResult
			place={place}
			figures={figures}
			caveat={caveat}
			onCloseAgain={() => setClosed(false)}
		/>
	) : (
		<CloseGuide
			key={location.id}
			place={place}
			box={figures?.box}
			caveat={caveat}
			onClosed={() => setClosed(true)}
		/>
	);
}
