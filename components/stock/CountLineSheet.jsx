/** Counts one item the way that it sits on the shelf: so many packs, and some loose. */
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { isNegative } from "@awning/core/base/decimal.js";
import { blankable, parse, quantity } from "@awning/core/base/fields.js";
import { countedTotal } from "@awning/core/stock/countDraft.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { useCountLine } from "../../hooks/stock/useStockCount.js";
import QuantityField from "../fields/QuantityField.jsx";
import { Button, Card, FormField, LedgerRow, Row, Sheet } from "../ui/index.js";

const schema = z.object({ packCounts: z.array(blankable(quantity)), loose: blankable(quantity) });

export default function CountLineSheet({ item, locationId, onClose }) {
	const format = useFormat();
	const { counted, expected, enter } = useCountLine(locationId, item.id);
	function finish(total) {
		enter(parse(blankable(quantity), total));
		onClose();
	}
	const first = { packCounts: item.packs.map(() => ""), loose: counted };
	const { control, submit, dirty } = useSchemaForm(schema, first, (parts) =>
		finish(countedTotal(item, parts)),
	);
	const { data: parts } = schema.safeParse(useWatch({ control }));
	const total = parts && countedTotal(item, parts);
	const footer = (
		<Row>
			{isNegative(expected) ? null : (
				<Button grow variant="secondary" label="As expected" onPress={() => finish(expected)} />
			)}
			<Button grow label="Done" onPress={submit} />
		</Row>
	);

	return (
		<Sheet title={item.name} dirty={dirty} onClose={onClose} footer={footer}>
			{item.packs.map((pack, index) => (
				<FormField
					key={pack.name}
					control={control}
					name={`packCounts.${index}`}
					label={`Packs of ${format.qty(pack.qty, item.unit)}`}
					numeric
					suffix={pack.name}
				/>
			))}
			<FormField
				control={control}
				name="loose"
				as={QuantityField}
				item={item}
				label={item.packs.length > 0 ? "Loose" : "Counted"}
			/>
			<Card padding="md" gap="xs">
				<LedgerRow label="Expected" value={format.qty(expected, item.unit)} />
				<LedgerRow total label="Counted" value={total ? format.qty(total, item.unit) : "–"} />
			</Card>
		</Sheet>
	);
}
