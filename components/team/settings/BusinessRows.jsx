/** The business's own settings, each a row that opens its field. */
import { useState } from "react";
import { CURRENCY_OPTIONS } from "../../../constants/currencyOptions.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { zoneName } from "../../../utils/timeZones.js";
import { ListRow, PickField, RowSection, TimeField } from "../../ui/index.js";
import { goalField } from "./goalField.js";
import SettingSheet from "./SettingSheet.jsx";
import TimeZoneField from "./TimeZoneField.jsx";

const settingsOf = ({ name, currency, timeZone, dayStart, dailyGoal }, format) => [
	{
		icon: "business-outline",
		shown: name,
		field: {
			name: "name",
			label: "Business name",
			first: name,
			autoCapitalize: "words",
			autoFocus: true,
		},
	},
	{
		icon: "cash-outline",
		shown: CURRENCY_OPTIONS.find(({ value }) => value === currency).label,
		field: {
			name: "currency",
			label: "Currency",
			first: currency,
			as: PickField,
			options: CURRENCY_OPTIONS,
			warning:
				"Nothing is converted. Prices, costs and report totals keep their numbers and take the new symbol, so check your menu afterwards.",
		},
	},
	{
		icon: "globe-outline",
		shown: zoneName(timeZone),
		field: {
			name: "timeZone",
			label: "Time zone",
			first: timeZone,
			as: TimeZoneField,
			hint: "Every phone shows times in this zone. Past sales keep their day, and today never moves back.",
		},
	},
	{
		icon: "moon-outline",
		shown: dayStart,
		field: {
			name: "dayStart",
			label: "Day start",
			first: dayStart,
			as: TimeField,
			hint: "Sales before this time count towards the night before. Choose an hour when you're closed. Past sales keep their day, and today never moves back.",
		},
	},
	{
		icon: "flag-outline",
		shown: dailyGoal ? format.money(dailyGoal) : "Not set",
		field: goalField(dailyGoal, format),
	},
];

export default function BusinessRows() {
	const settings = settingsOf(useBusiness(), useFormat());
	const [editing, setEditing] = useState(null);
	return (
		<>
			<RowSection title="Business">
				{settings.map(({ icon, shown, field }) => (
					<ListRow
						key={field.name}
						icon={icon}
						title={field.label}
						subtitle={shown}
						onPress={() => setEditing(field)}
					/>
				))}
			</RowSection>
			{editing ? <SettingSheet {...editing} onClose={() => setEditing(null)} /> : null}
		</>
	);
}
