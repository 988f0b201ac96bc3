/** Counts one item the way that it sits on the shelf: so many packs, and some loose. */
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { isNegative, subtract } from "@awning/core/base/decimal.js";
import { blankable, parse, quantity } from "@awning/core/base/fields.js";
import { t } from "@awning/core/language/messages.js";
import { countedTotal, partsToShow } from "@awning/core/stock/countDraft.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { useCountLine } from "../../hooks/stock/useStockCount.js";
import QuantityField from "../fields/QuantityField.jsx";
import { Button, Card, FormField, LedgerRow, Notice, Row, Sheet } from "../ui/index.js";
import { describeMoved } from "./wording.js";

const schema = z.object({ packCounts: z.array(blankable(quantity)), loose: blankable(quantity) });

export default function CountLineSheet({ item, locationId, onClose }) {
	const format = useFormat();
	const { expected, moved, entered, enter } = useCountLine(locationId, item.id);
	function finish(total, parts) {
		enter({ counted: parse(blankable(quantity), total), parts });
		onClose();
	}
	const { control, submit, dirty } = useSchemaForm(
		schema,
		partsToShow(item, entered),
		(parts) => finish(countedTotal(item, parts), parts),
		{ onUnchanged: onClose },
	);
	const { data: parts } = schema.safeParse(useWatch({ control }));
	const total = parts && countedTotal(item, parts);
	const standsFromBefore = moved !== "0" && !dirty;
	const footer = (
		<Row>
			{expected === null || isNegative(expected) ? null : (
				<Button
					grow
					variant="secondary"
					label={t("count.line.asExpected")}
					onPress={() => finish(expected)}
				/>
			)}
			<Button grow label={t("common.done")} onPress={submit} />
		</Row>
	);

	return (
		<Sheet title={item.name} dirty={dirty} onClose={onClose} footer={footer}>
			{moved === "0" ? null : (
				<Notice
					title={describeMoved(format, item, entered, moved)}
					message={t("count.line.movedHint")}
				/>
			)}
			{item.packs.map((pack, index) => (
				<FormField
					key={pack.name}
					control={control}
					name={`packCounts.${index}`}
					label={t("count.line.packsOf", { qty: format.qty(pack.qty, item.unit) })}
					numeric
					suffix={pack.name}
				/>
			))}
			<FormField
				control={control}
				name="loose"
				as={QuantityField}
				item={item}
				label={item.packs.length > 0 ? t("count.line.loose") : t("count.line.counted")}
			/>
			<Card padding="md" gap="xs">
				{expected === null ? null : (
					<LedgerRow
						label={standsFromBefore ? t("count.line.expectedThen") : t("count.line.expected")}
						value={format.qty(standsFromBefore ? subtract(expected, moved) : expected, item.unit)}
					/>
				)}
				<LedgerRow
					total
					label={t("count.line.counted")}
					value={total ? format.qty(total, item.unit) : "–"}
				/>
			</Card>
		</Sheet>
	);
}
