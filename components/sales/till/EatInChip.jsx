/** Marks a cart as eaten in, at a stall that asks. Every other order is a takeaway. */
import { t } from "@awning/core/language/messages.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { Chip } from "../../ui/index.js";

export default function EatInChip({ till, cart }) {
	const { asksEatIn } = useBusiness();
	if (!cart || !(asksEatIn || cart.eatIn)) return null;
	return (
		<Chip
			label={t("ui.order.eatIn")}
			icon="restaurant-outline"
			selected={Boolean(cart.eatIn)}
			onPress={() => till.amend({ eatIn: !cart.eatIn })}
		/>
	);
}
