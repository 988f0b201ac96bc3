/** Says why nothing can be recorded at this location today, and when the member is next on. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { dutiesFrom, hasBegun, isOnDuty, isOwner } from "@awning/core/team/rights.js";
import { useMember, useToday } from "../../hooks/account/useBusiness.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { formatDay } from "../../utils/format.js";
import { Notice } from "../ui/index.js";

export default function ClosedNotice() {
	const navigation = useNavigation();
	const { location, locations, closedReason, choose } = useLocation();
	const records = useRecords("event");
	const member = useMember();
	const today = useToday();
	if (!closedReason) return null;
	if (isOnDuty(records, member, location.id, today)) {
		const action = isOwner(member)
			? { label: t("common.seePlans"), onPress: () => navigation.navigate("Plan") }
			: undefined;
		return (
			<Notice tone="warning" icon="lock-closed-outline" message={closedReason} action={action} />
		);
	}
	const placeOf = (duty) => locations.find(({ id }) => id === duty.locationId);
	const next = dutiesFrom(records, member, today).find(placeOf);
	const isOnToday = next && hasBegun(next, today);

	function whenNext() {
		if (!next) return t("team.workplace.nothingNext");
		const { name } = placeOf(next);
		return isOnToday
			? t("team.workplace.nextToday", { location: name })
			: t("team.workplace.nextOn", { day: formatDay(next.from, today), location: name });
	}

	return (
		<Notice
			tone="info"
			icon="calendar-outline"
			title={t("team.workplace.offDuty")}
			message={whenNext()}
			action={
				isOnToday
					? { label: t("team.workplace.goThere"), onPress: () => choose(next.locationId) }
					: undefined
			}
		/>
	);
}
