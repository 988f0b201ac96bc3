/** Shows a screen only to someone who has a location to see it at. */
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { EmptyState, Screen } from "../ui/index.js";

export default function LocationGate({ children }) {
	const { location } = useLocation();
	if (location) return children;
	return (
		<Screen centered>
			<EmptyState
				icon="calendar-outline"
				title={t("team.workplace.noShifts")}
				message={t("team.workplace.noShiftsAdvice")}
			/>
		</Screen>
	);
}
