/** A count that was left unsaved on an earlier day, to be saved or discarded before today's. */
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLeftOverCount } from "../../hooks/stock/useStockCount.js";
import { plural } from "../../utils/format.js";
import ClosedNotice from "../notices/ClosedNotice.jsx";
import { EmptyState, Screen } from "../ui/index.js";

export default function LeftOverCount({ locationId, itemIds, isClosed }) {
	const format = useFormat();
	const { size, startedAt, save, isSaving, discard } = useLeftOverCount(locationId, itemIds);
	return (
		<Screen>
			<ClosedNotice />
			<EmptyState
				icon="clipboard-outline"
				title="An earlier count was never saved"
				message={`You counted ${plural(size, "item")} on ${format.moment(startedAt)}. Saving fixes their stock as of then, and keeps all that has moved since.`}
				action={{
					label: "Save that count",
					disabled: size === 0 || isClosed,
					busy: isSaving,
					onPress: save,
				}}
				secondaryAction={{ label: "Discard it", onPress: discard }}
			/>
		</Screen>
	);
}
