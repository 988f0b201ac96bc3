/** A row for each void or refund of an order that can be undone. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted } from "../../../utils/format.js";
import { listPicks } from "../../../src/documents/receipt.js";
import { ListRow, RowGroup } from "../../ui/index.js";

const WORDS = {
	void: () => ({ title: t("orders.undo.void"), subtitle: t("orders.undo.voidHint") }),
	refund: ({ amount, lines, at }, order, format) => ({
		title: t("orders.undo.refund", { amount: format.money(amount, order.currency) }),
		subtitle: dotted([listPicks(order.lines, lines), format.moment(at)]),
	}),
};

export default function UndoRows({ order, entries, onUndo }) {
	const format = useFormat();
	return (
		<RowGroup>
			{entries.map((entry) => (
				<ListRow
					key={entry.id}
					icon="arrow-redo-outline"
					{...WORDS[entry.type](entry, order, format)}
					onPress={() => onUndo(entry)}
				/>
			))}
		</RowGroup>
	);
}
