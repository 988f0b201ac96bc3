/** When a purchase or run happened. Its value is a moment, or null for now or as the `edited` one. */
import { momentOf, wallClock } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
import {
	useBusiness,
	useCan,
	useHistoryStart,
	useToday,
} from "../../../hooks/account/useBusiness.js";
import { now } from "../../../src/stores/useSyncStore.js";
import BackdateFields from "../../fields/BackdateFields.jsx";

export default function WhenField({ edited, value, onChange, error }) {
	const business = useBusiness();
	const today = useToday();
	const historyStart = useHistoryStart();
	const mayBackdate = useCan("backdate");
	return (
		<BackdateFields
			label={edited ? t("supply.when.change") : t("supply.when.earlier")}
			hint={t("supply.when.hint")}
			value={value && wallClock(value, business)}
			onChange={(clock) => onChange(clock && momentOf(clock, business))}
			firstDay={mayBackdate ? historyStart : (edited?.day ?? today)}
			latest={wallClock(now(), business)}
			start={wallClock(edited?.at ?? now(), business)}
			error={error}
		/>
	);
}
