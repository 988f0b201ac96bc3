/** Marks an order that isn't paid exactly. */
import { debtStateOf } from "@awning/core/sales/debts.js";
import { DEBT_LOOKS } from "../../../constants/orderLooks.js";
import { Pill } from "../../ui/index.js";

export default function DebtPill({ order }) {
	const state = debtStateOf(order);
	return state ? <Pill {...DEBT_LOOKS[state]} /> : null;
}
