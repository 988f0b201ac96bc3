/** A market's fee, commission and pay, out of sight until it has any. */
import { useState } from "react";
import { hasCosts } from "@awning/core/events/marketCosts.js";
import { t } from "@awning/core/language/messages.js";
import MoneyField from "../fields/MoneyField.jsx";
import { AddButton, FormField, Row, SectionLabel, Text } from "../ui/index.js";

/** `event` is the one whose terms the fields start from. */
export default function CostFields({ control, event }) {
	const [isAdding, setAdding] = useState(false);
	if (!isAdding && !hasCosts(event) && !event.hours) {
		return <AddButton label={t("markets.costs.add")} onPress={() => setAdding(true)} />;
	}
	const number = { control, numeric: true, grow: true };
	return (
		<>
			<SectionLabel>{t("markets.costs.title")}</SectionLabel>
			<Row align="start" gap="md">
				<FormField
					{...number}
					name="fee"
					label={t("markets.costs.fee")}
					as={MoneyField}
					hint={t("markets.costs.feeHint")}
				/>
				<FormField
					{...number}
					name="commissionPercent"
					label={t("markets.costs.commission")}
					suffix="%"
					hint={t("markets.costs.commissionHint")}
				/>
			</Row>
			<Row align="start" gap="md">
				<FormField
					{...number}
					name="hourlyPay"
					label={t("markets.costs.hourlyPay")}
					as={MoneyField}
					hint={t("markets.costs.hourlyPayHint")}
				/>
				<FormField {...number} name="hours" label={t("markets.costs.hours")} />
			</Row>
			<Text variant="caption" tone="secondary">
				{t("markets.costs.countOnce")}
			</Text>
		</>
	);
}
