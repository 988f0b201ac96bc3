/** Moves between the days that the plan's history covers. */
import { addDays } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
import { useFeature, useHistoryStart, useToday } from "../../../hooks/account/useBusiness.js";
import { formatDay } from "../../../utils/format.js";
import { DateField, IconButton, Row } from "../../ui/index.js";

export default function DaySwitcher({ day, onChange }) {
	const today = useToday();
	const { offer } = useFeature("fullHistory");
	const earliest = useHistoryStart();
	const goBack = () => (earliest && day <= earliest ? offer() : onChange(addDays(day, -1)));
	return (
		<Row>
			<IconButton filled icon="chevron-back" label={t("cashUp.previousDay")} onPress={goBack} />
			<DateField
				grow
				hideLabel
				label={t("cashUp.day")}
				text={formatDay(day, today)}
				value={day}
				min={earliest}
				max={today}
				onChange={onChange}
			/>
			<IconButton
				filled
				icon="chevron-forward"
				label={t("cashUp.nextDay")}
				disabled={day >= today}
				onPress={() => onChange(addDays(day, 1))}
			/>
		</Row>
	);
}
