/** Offers the location of today's shift to someone whose phone is at another. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import LocationSwitcher from "../navigation/LocationSwitcher.jsx";
import { Notice } from "../ui/index.js";

export default function ShiftNotice() {
	const { dueAt } = useLocation();
	const [isChoosing, setChoosing] = useState(false);
	const stopChoosing = () => setChoosing(false);
	if (!dueAt) return null;
	return (
		<>
			<Notice
				icon="calendar-outline"
				message={t("team.workplace.shiftElsewhere", { location: dueAt.name })}
				action={{ label: t("team.workplace.choose"), onPress: () => setChoosing(true) }}
			/>
			{isChoosing ? <LocationSwitcher onChosen={stopChoosing} onClose={stopChoosing} /> : null}
		</>
	);
}
