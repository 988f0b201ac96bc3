/** Says why nothing can be recorded at this location today, and when the member is next on. */
import { useNavigation } from "@react-navigation/native";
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
			? { label: "See plans", onPress: () => navigation.navigate("Plan") }
			: undefined;
		return (
			<Notice tone="warning" icon="lock-closed-outline" message={closedReason} action={action} />
		);
	}
	const placeOf = (duty) => locations.find(({ id }) => id === duty.locationId);
	const next = dutiesFrom(records, member, today).find(placeOf);
	const isOnToday = next && hasBegun(next, today);
	return (
		<Notice
			tone="info"
			icon="calendar-outline"
			title="You're not on here today"
			message={
				next
					? `You're next on ${isOnToday ? "today" : formatDay(next.from, today)}, at ${placeOf(next).name}.`
					: "You have no shifts coming up."
			}
			action={isOnToday ? { label: "Switch", onPress: () => choose(next.locationId) } : undefined}
		/>
	);
}
