/** Chooses the location that this phone works at. One with a shift today comes first. */
import { useLocation } from "../../hooks/account/useLocation.js";
import { ChoiceRow, Sheet } from "../ui/index.js";

function captionOf(place, shiftsAt) {
	if (place.readOnly) return "Read-only on the current plan";
	return shiftsAt.includes(place) ? "You have a shift here today" : undefined;
}

export default function LocationSwitcher({ onChosen, ...sheet }) {
	const { location, locations, shiftsAt, choose } = useLocation();
	return (
		<Sheet title="Switch location" gap="sm" {...sheet}>
			{[...new Set([...shiftsAt, ...locations])].map((place) => (
				<ChoiceRow
					key={place.id}
					icon="storefront-outline"
					title={place.name}
					subtitle={captionOf(place, shiftsAt)}
					selected={place.id === location.id}
					onPress={() => {
						choose(place.id);
						onChosen?.();
					}}
				/>
			))}
		</Sheet>
	);
}
