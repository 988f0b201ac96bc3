/** A count that was left unsaved on an earlier day, to be saved or discarded before today's. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLeftOverCount } from "../../hooks/stock/useStockCount.js";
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
				title={t("count.earlier.title")}
				message={t("count.earlier.explanation", { count: size, when: format.moment(startedAt) })}
				action={{
					label: t("count.earlier.save"),
					disabled: size === 0 || isClosed,
					busy: isSaving,
					onPress: save,
				}}
				secondaryAction={{ label: t("count.earlier.discard"), onPress: discard }}
			/>
		</Screen>
	);
}
