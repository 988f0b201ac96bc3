/** The foot of a history list: how the older part is doing, and where the plan's window ends. */
import { FREE_HISTORY_DAYS } from "@awning/core/plans.js";
import { useCan, useFeature } from "../../hooks/useBusiness.js";
import { LockedCard, Stack } from "../ui/index.js";
import HistoryStatus from "./HistoryStatus.jsx";

export default function HistoryFooter({ history }) {
	const fullHistory = useFeature("fullHistory");
	const isOwner = useCan("owner");
	return (
		<Stack gap="md">
			<HistoryStatus history={history} />
			{isOwner && !fullHistory.allowed ? (
				<LockedCard
					title={`The last ${FREE_HISTORY_DAYS} days`}
					message="Anything older is kept safe, and comes back when you upgrade."
					plan={fullHistory.planName}
					onPress={fullHistory.offer}
				/>
			) : null}
		</Stack>
	);
}
