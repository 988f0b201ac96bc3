/** Counts a cash box piece by piece, for those who want to. */
import { t } from "@awning/core/language/messages.js";
import { denominationsOf, valueOfPieces } from "@awning/core/sales/denominations.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { AddButton, Card, Divider, LedgerRow, Row, Stepper, Text } from "../../ui/index.js";

/** The total while a count can't be read. No form takes it for an amount. */
const UNKNOWN_TOTAL = "?";

const isUnread = (pieces) => Object.values(pieces).includes(null);

/** `value` has a count for each note and coin, or is null until wanted. `onTotal` gets their sum. */
export default function NotesAndCoins({ value: pieces, onChange, onTotal }) {
	const { currency } = useBusiness();
	const format = useFormat();
	if (!pieces) {
		return (
			<AddButton
				icon="cash-outline"
				label={t("cashUp.pieces.start")}
				onPress={() => onChange({})}
			/>
		);
	}
	function count(denomination, howMany) {
		const counted = { ...pieces, [denomination]: howMany };
		onChange(counted);
		onTotal(isUnread(counted) ? UNKNOWN_TOTAL : format.typed(valueOfPieces(counted)));
	}
	return (
		<Card role="group" aria-label={t("cashUp.pieces.title")} gap="sm">
			{denominationsOf(currency).map((denomination) => (
				<Row key={denomination} wrap justify="between">
					<Text variant="strong">{format.money(denomination)}</Text>
					<Stepper
						whole
						label={t("cashUp.pieces.numberOf", { value: format.money(denomination) })}
						value={pieces[denomination] ?? ""}
						start="0"
						edited={pieces[denomination] > 0}
						onChange={(howMany, text) => count(denomination, !howMany && text ? null : howMany)}
					/>
				</Row>
			))}
			<Divider />
			<LedgerRow
				total
				label={t("cashUp.pieces.total")}
				value={isUnread(pieces) ? UNKNOWN_TOTAL : format.money(valueOfPieces(pieces))}
			/>
		</Card>
	);
}
