/** Chooses the location that this phone works at. One with a shift today comes first. */
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { ChoiceRow, Sheet } from "../ui/index.js";

function captionOf(place, shiftsAt) {
	if (place.readOnly) return t("team.workplace.readOnly");
	return shiftsAt.includes(place) ? t("team.workplace.shiftHere") : undefined;
}

export default function LocationSwitcher({ onChosen, ...sheet }) {
	const { location, locations, shiftsAt, choose } = useLocation();
	return (
		<Sheet title={t("team.workplace.switch")} gap="sm" {...sheet}>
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
