/** Chooses the location that this phone works at. */
import { useLocation } from "../../hooks/account/useLocation.js";
import { ChoiceRow, Sheet } from "../ui/index.js";

export default function LocationSwitcher({ onClose }) {
	const { location, locations, choose } = useLocation();
	return (
		<Sheet title="Switch location" onClose={onClose} gap="sm">
			{locations.map(({ id, name, readOnly }) => (
				<ChoiceRow
					key={id}
					icon="storefront-outline"
					title={name}
					subtitle={readOnly ? "Read-only on the current plan" : undefined}
					selected={id === location.id}
					onPress={() => {
						choose(id);
						onClose();
					}}
				/>
			))}
		</Sheet>
	);
}
