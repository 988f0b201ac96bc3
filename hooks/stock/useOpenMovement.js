/** Opens what caused a movement, or `shown` holds it when there is no such page for this member. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { MOVEMENT_TYPES } from "@awning/core/stock/stock.js";
import { useCan } from "../account/useBusiness.js";

const ROUTES = { purchase: "Purchase", production: "ProductionRun", stockCount: "PastCount" };

export function useOpenMovement() {
	const navigation = useNavigation();
	const seesOrders = useCan("sales");
	const [shown, setShown] = useState(null);
	function open(movement) {
		const { type, refId } = movement;
		const source = refId && MOVEMENT_TYPES[type].source;
		if (source === "order" && seesOrders) navigation.push("Order", { orderId: refId });
		else if (ROUTES[source]) navigation.push(ROUTES[source], { id: refId });
		else setShown(movement);
	}
	return { open, shown, close: () => setShown(null) };
}
