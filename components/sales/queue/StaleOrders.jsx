/** Clears orders that nobody moved on and, where the queue is never worked, offers to skip it. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { STALE_MINUTES } from "@awning/core/sales/queue.js";
import { useCan } from "../../../hooks/account/useBusiness.js";
import { Button, Notice, Stack } from "../../ui/index.js";

export default function StaleOrders({ count, location, isUnworked, onClaim }) {
	const navigation = useNavigation();
	const offersSkip = useCan("owner") && isUnworked && !location.skipsQueue;
	return (
		<Stack gap="xs">
			<Notice
				icon="hourglass-outline"
				message={t("queue.stale.notice", { count, minutes: STALE_MINUTES })}
				action={{ label: t("queue.stale.mark", { count }), onPress: onClaim }}
			/>
			{offersSkip ? (
				<Button
					variant="ghost"
					icon="flash-outline"
					label={t("queue.stale.skipQueue")}
					onPress={() => navigation.navigate("Location", { locationId: location.id })}
				/>
			) : null}
		</Stack>
	);
}
