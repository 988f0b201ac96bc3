/** A product in a plan, with its estimate and the quantity that the owner may set instead. */
import { memo } from "react";
import { round } from "@awning/core/decimal.js";
import { useFormat } from "../../hooks/useFormat.js";
import { ListRow, Stepper, Text } from "../ui/index.js";

function PlanProductRow({ product, estimate, planned, qty, costed, sold, isSet, onChange }) {
	const format = useFormat();
	const facts = [
		estimate === "0" ? "No sales to go by" : `Estimate ${format.number(round(estimate, 1))}`,
		sold && `${format.number(sold)} sold`,
	];
	return (
		<ListRow
			title={product.name}
			subtitle={facts.filter(Boolean).join(" · ")}
			trailing={
				<Stepper
					whole
					label={product.name}
					value={qty}
					start={planned}
					edited={isSet}
					onChange={(next) => onChange(product.id, next)}
				/>
			}
		>
			{costed ? null : (
				<Text variant="caption" tone="warning">
					No recipe yet
				</Text>
			)}
		</ListRow>
	);
}

export default memo(PlanProductRow);
