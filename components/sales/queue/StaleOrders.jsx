/** Clears orders that nobody moved on and, where the queue is never worked, offers to skip it. */
import { useNavigation } from "@react-navigation/native";
import { STALE_MINUTES } from "@awning/core/sales/queue.js";
import { useCan } from "../../../hooks/account/useBusiness.js";
import { plural } from "../../../utils/format.js";
import { Button, Notice, Stack } from "../../ui/index.js";

export default function StaleOrders({ count, location, isUnworked, onClaim }) {
	const navigation = useNavigation();
	const offersSkip = useCan("owner") && isUnworked && !location.skipsQueue;
	return (
		<Stack gap="xs">
			<Notice
				icon="hourglass-outline"
				message={`${plural(count, "order is", "orders are")} over ${STALE_MINUTES} minutes old.`}
				action={{ label: `Mark ${count} as claimed`, onPress: onClaim }}
			/>
			{offersSkip ? (
				<Button
					variant="ghost"
					icon="flash-outline"
					label="Sell without a queue"
					onPress={() => navigation.navigate("Location", { locationId: location.id })}
				/>
			) : null}
		</Stack>
	);
}
