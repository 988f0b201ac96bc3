/** Shows a screen only to someone who has a location to see it at. */
import { useLocation } from "../../hooks/account/useLocation.js";
import { EmptyState, Screen } from "../ui/index.js";

export default function LocationGate({ children }) {
	const { location } = useLocation();
	if (location) return children;
	return (
		<Screen centered>
			<EmptyState
				icon="calendar-outline"
				title="No shifts coming up"
				message="Ask the owner to assign you to a location or an event. It will show here by itself."
			/>
		</Screen>
	);
}
