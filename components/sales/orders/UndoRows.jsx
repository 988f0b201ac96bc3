/** A row for each void or refund of an order that can be undone. */
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted } from "../../../utils/format.js";
import { listPicks } from "../../../src/documents/receipt.js";
import { ListRow, RowGroup } from "../../ui/index.js";

const WORDS = {
	void: () => ({ title: "Undo void", subtitle: "Count this sale again" }),
	refund: ({ amount, lines, at }, order, format) => ({
		title: `Undo ${format.money(amount, order.currency)} refund`,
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
