/** The business's own settings, each a row that opens its field. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { currencyLabel, currencyOptions } from "../../../constants/currencyOptions.js";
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
			title: t("settings.name.change"),
			label: t("settings.name.label"),
			first: name,
			autoCapitalize: "words",
			autoFocus: true,
		},
	},
	{
		icon: "cash-outline",
		shown: currencyLabel(currency),
		field: {
			name: "currency",
			title: t("settings.currency.change"),
			label: t("settings.currency.label"),
			first: currency,
			as: PickField,
			options: currencyOptions(),
			warning: t("settings.currency.warning"),
		},
	},
	{
		icon: "globe-outline",
		shown: zoneName(timeZone),
		field: {
			name: "timeZone",
			title: t("settings.timeZone.change"),
			label: t("settings.timeZone.label"),
			first: timeZone,
			as: TimeZoneField,
			hint: t("settings.timeZone.hint"),
		},
	},
	{
		icon: "moon-outline",
		shown: dayStart,
		field: {
			name: "dayStart",
			title: t("settings.dayStart.change"),
			label: t("settings.dayStart.label"),
			first: dayStart,
			as: TimeField,
			hint: t("settings.dayStart.hint"),
		},
	},
	{
		icon: "flag-outline",
		shown: dailyGoal ? format.money(dailyGoal) : t("settings.goal.none"),
		field: goalField(dailyGoal, format),
	},
];

export default function BusinessRows() {
	const settings = settingsOf(useBusiness(), useFormat());
	const [editing, setEditing] = useState(null);
	return (
		<>
			<RowSection title={t("settings.business")}>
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
