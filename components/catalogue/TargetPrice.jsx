/** The price that a target margin needs. */
import { useState } from "react";
import { compare } from "@awning/core/base/decimal.js";
import { firstFault } from "@awning/core/base/faults.js";
import { targetMarginSchema, targetPrice } from "@awning/core/catalogue/recipeDraft.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Button, FieldFrame, LedgerRow, Row, Stack, Stepper, Text } from "../ui/index.js";

const USUAL_MARGIN = "70";

export default function TargetPrice({ cost, price, taxRateId, onUse }) {
	const format = useFormat();
	const business = useBusiness();
	const [typed, setTyped] = useState(USUAL_MARGIN);
	const { data: margin, error } = targetMarginSchema.safeParse(typed);
	const needed = margin && targetPrice({ cost, taxRateId }, margin, business);
	// A price cut is offered only to someone who has asked for a margin of their own.
	const isWorthOffering =
		needed && needed !== price && (typed !== USUAL_MARGIN || compare(needed, price ?? 0) > 0);
	return (
		<Stack gap="sm">
			<FieldFrame error={typed && firstFault(error)}>
				<Row>
					<Text tone="secondary" grow>
						{t("recipes.target.caption")}
					</Text>
					<Stepper
						label={t("recipes.target.label")}
						step="5"
						max="100"
						value={typed}
						onChange={setTyped}
					/>
				</Row>
			</FieldFrame>
			{needed ? <LedgerRow label={t("recipes.target.needs")} value={format.money(needed)} /> : null}
			{onUse && isWorthOffering ? (
				<Button
					compact
					variant="secondary"
					label={t("recipes.target.use", { price: format.money(needed) })}
					onPress={() => onUse(needed)}
				/>
			) : null}
		</Stack>
	);
}
