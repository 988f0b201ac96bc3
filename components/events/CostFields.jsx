/** A market's fee, commission and pay, out of sight until it has any. */
import { useState } from "react";
import { hasCosts } from "@awning/core/events/marketCosts.js";
import MoneyField from "../fields/MoneyField.jsx";
import { AddButton, FormField, Row, SectionLabel, Text } from "../ui/index.js";

/** `event` is the one whose terms the fields start from. */
export default function CostFields({ control, event }) {
	const [isAdding, setAdding] = useState(false);
	if (!isAdding && !hasCosts(event) && !event.hours) {
		return <AddButton label="Add a fee, commission or pay" onPress={() => setAdding(true)} />;
	}
	const number = { control, numeric: true, grow: true };
	return (
		<>
			<SectionLabel>Costs</SectionLabel>
			<Row align="start" gap="md">
				<FormField {...number} name="fee" label="Fee" as={MoneyField} hint="For the whole event" />
				<FormField
					{...number}
					name="commissionPercent"
					label="Commission"
					suffix="%"
					hint="Of its sales"
				/>
			</Row>
			<Row align="start" gap="md">
				<FormField
					{...number}
					name="hourlyPay"
					label="Hourly pay"
					as={MoneyField}
					hint="For every shift"
				/>
				<FormField {...number} name="hours" label="Hours a day" />
			</Row>
			<Text variant="caption" tone="secondary">
				These come off your profit from the first sale. If you also record one as a Stall fee or
				Wages expense on one of its days, it still counts once.
			</Text>
		</>
	);
}
