/** The till's search and the keys beside it, which give way where they would leave no room to type. */
import { StyleSheet } from "react-native";
import { OFF_MENU } from "@awning/core/catalogue/products.js";
import { t } from "@awning/core/language/messages.js";
import { RADIUS, SIZE } from "../../../constants/scales.js";
import { useTillState } from "../../../hooks/sales/useTill.js";
import { useIsCramped } from "../../../hooks/theme/useIsCramped.js";
import { Button, IconButton, Row, SearchField } from "../../ui/index.js";
import ParkedCarts from "./ParkedCarts.jsx";

function IconKey(props) {
	return <IconButton filled tone="text" style={styles.key} {...props} />;
}

/** Other props are `SearchField`'s. */
export default function SearchRow({ till, isClosed, onOffMenu, onSoldOut, ...search }) {
	const isCramped = useIsCramped();
	const hasParked = useTillState(till, ({ parked }) => parked.length > 0);
	const soldOut = { label: t("common.soldOut"), onPress: onSoldOut };
	return (
		<Row align="stretch">
			<SearchField grow {...search} />
			{isCramped && search.value ? null : (
				<>
					<ParkedCarts till={till} />
					<IconKey
						icon="keypad-outline"
						label={OFF_MENU.name}
						disabled={isClosed}
						onPress={onOffMenu}
					/>
					{isCramped && hasParked ? (
						<IconKey icon="remove-circle-outline" {...soldOut} />
					) : (
						<Button compact variant="secondary" {...soldOut} />
					)}
				</>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	key: { width: SIZE.control, height: "auto", borderRadius: RADIUS.lg },
});
