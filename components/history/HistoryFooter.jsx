/** The foot of a history list: how the older part is doing, and where the plan's window ends. */
import { t } from "@awning/core/language/messages.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { useCan } from "../../hooks/account/useBusiness.js";
import { Stack } from "../ui/index.js";
import HistoryStatus from "./HistoryStatus.jsx";
import LockedFeature from "../notices/LockedFeature.jsx";

export default function HistoryFooter({ history }) {
	const isOwner = useCan("owner");
	return (
		<Stack gap="md">
			<HistoryStatus history={history} />
			{isOwner ? (
				<LockedFeature
					feature="fullHistory"
					title={t("history.lastDays", { days: FREE_HISTORY_DAYS })}
					message={t("history.olderIsKept")}
				/>
			) : null}
		</Stack>
	);
}
