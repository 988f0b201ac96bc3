/** An item's latest movements at this location. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useMovements } from "../../hooks/stock/useMovements.js";
import { useOpenMovement } from "../../hooks/stock/useOpenMovement.js";
import HistoryStatus from "../history/HistoryStatus.jsx";
import { RowGroup, SectionLabel, Stack, Text } from "../ui/index.js";
import MovementRow from "./MovementRow.jsx";
import MovementSheet from "./MovementSheet.jsx";

const MOST_SHOWN = 4;

export default function ItemMovements({ itemId }) {
	const navigation = useNavigation();
	const { location } = useLocation();
	const { rows, history, isUndone } = useMovements({ itemId, locationId: location.id });
	const { open, shown, close } = useOpenMovement();
	const isEmpty = rows.length === 0 && !history.loading && !history.error;
	const seeAll = {
		label: t("stock.seeAll"),
		onPress: () => navigation.push("Movements", { itemId }),
	};
	return (
		<Stack gap="sm">
			<SectionLabel action={isEmpty ? undefined : seeAll}>{t("screens.movements")}</SectionLabel>
			<RowGroup>
				{rows.slice(0, MOST_SHOWN).map((row) => (
					<MovementRow key={row.id} hideItem movement={row} onPress={() => open(row)} />
				))}
			</RowGroup>
			{isEmpty ? <Text tone="secondary">{t("stock.item.noMovements")}</Text> : null}
			{rows.length < MOST_SHOWN ? <HistoryStatus history={history} /> : null}
			{shown ? (
				<MovementSheet movement={shown} isUndone={isUndone(shown.entry)} onClose={close} />
			) : null}
		</Stack>
	);
}
