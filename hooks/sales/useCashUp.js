/** One day's cash-up at the current location. */
import { useMemo, useState } from "react";
import { say, t } from "@awning/core/language/messages.js";
import { cashUp, whyCashDayIsClosed } from "@awning/core/sales/cashUp.js";
import { taxByRate, tipsIn } from "@awning/core/reports/breakdowns.js";
import { awaitsServer } from "@awning/core/records/awaitsServer.js";
import { isOnDuty } from "@awning/core/team/rights.js";
import { now } from "../../src/stores/useSyncStore.js";
import { dayReportDocument } from "../../src/documents/dayReport.js";
import { useIsOffline, useMember, useToday } from "../account/useBusiness.js";
import { statusOfAll, useWholeHistory } from "../data/useHistory.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords, useSynced } from "../data/useRecords.js";

/** What the figures may lack until the next sync, in words, or "". */
function useCaveat() {
	const isOffline = useIsOffline();
	const hasUnshown = useSynced((state) =>
		state.unpulled.some(
			({ payload: { orderId } }) => orderId && awaitsServer(state, "order", orderId),
		),
	);
	return [isOffline && t("documents.offlineCaveat"), hasUnshown && t("cashUp.awaitsSync")]
		.filter(Boolean)
		.join(" ");
}

/** `figures` is null while an older day is on its way from the server, as `history` tells. */
export function useCashUp() {
	const caveat = useCaveat();
	const { location, closedReason } = useLocation();
	const member = useMember();
	const today = useToday();
	// A phone gets no figures for a place where its member has yet to start.
	const hasAccess = isOnDuty(useRecords("event"), member, location.id, today);
	// The day stays as it was opened, so a count that runs past the day's start lands where it began.
	const [day, setDay] = useState(today);
	const filter = { locationId: location.id, from: day, to: day };
	const tills = useWholeHistory("tillTotal", filter);
	const entries = useWholeHistory("cashEntry", filter);
	const members = useRecords("member");
	const figures = useMemo(
		() =>
			tills.records &&
			entries.records && {
				...cashUp(tills.records[0], entries.records),
				rates: taxByRate(tills.records),
				tips: tipsIn(members, tills.records),
			},
		[tills.records, entries.records, members],
	);
	const reportOf = ({ records: { business }, format }) =>
		dayReportDocument(figures, { business, location, day, at: now(), caveat, format });
	const history = statusOfAll([tills, entries]);
	const whyDayClosed = whyCashDayIsClosed(day, member, today);
	const dayClosedReason = whyDayClosed && say(whyDayClosed);
	const isOpen = !closedReason && !dayClosedReason;
	return {
		location,
		hasAccess,
		isOpen,
		dayClosedReason,
		day,
		setDay,
		figures,
		caveat,
		history,
		reportOf,
	};
}
