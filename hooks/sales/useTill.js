/** What a seller can do at this location's till, and a way to read one part of it. */
import { useMemo } from "react";
import { businessDay } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
import {
	addLine,
	newCart,
	priceCart,
	priceInPlaceOf,
	replaceLine,
	withDeals,
} from "@awning/core/sales/cart.js";
import { paidExactly } from "@awning/core/sales/checkout.js";
import { asGiven, discountLeftOn } from "@awning/core/sales/savedDiscounts.js";
import { park, resume, withCart, withoutParked, withParked } from "@awning/core/sales/till.js";
import { saleLine } from "@awning/core/catalogue/products.js";
import * as haptics from "../../services/device/haptics.js";
import { newId } from "../../services/device/ids.js";
import { sellCart } from "../../src/stores/sellCart.js";
import useSyncStore, { now, send } from "../../src/stores/useSyncStore.js";
import useTillStore, { changeTill, tillAt } from "../../src/stores/useTillStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure } from "../forms/useAction.js";
import { useBusiness } from "../account/useBusiness.js";

function createTill(locationId, business) {
	const { currency } = business;
	const change = (...how) => changeTill(locationId, ...how);

	function fail(error) {
		haptics.warn();
		showFailure(error);
	}

	/** Says whether the change was allowed. */
	function attempt(...how) {
		try {
			change(...how);
		} catch (error) {
			fail(error);
			return false;
		}
		haptics.tap();
		return true;
	}

	const records = () => useSyncStore.getState().records;

	function startCart() {
		const day = businessDay(now(), business);
		const leftOn = discountLeftOn(records().all("savedDiscount"), { locationId, day });
		return { ...newCart(newId()), discount: leftOn ? asGiven(leftOn) : null };
	}

	const onCart = (edit) => (state) => withCart(state, edit(state.cart ?? startCart()));
	const onLines = (edit) => onCart((cart) => withDeals(edit(cart), records(), locationId));
	const amend = (details) => change(onCart((cart) => ({ ...cart, ...details })));
	const leaveOn = (id) => send("discount.leaveOn", { id, locationId });

	async function pay(payment) {
		const { cart } = tillAt(locationId);
		if (!cart) return;
		const eatIn = cart.eatIn ?? (business.asksEatIn ? false : undefined);
		try {
			await sellCart(locationId, { ...payment, eatIn, currency });
		} catch (error) {
			fail(new Error(t("till.cart.notSold", { reason: error.message })));
			return;
		}
		haptics.success();
	}

	function payExactly(method) {
		const { cart } = tillAt(locationId);
		if (cart) pay(paidExactly(method, priceCart(cart, currency).total, business));
	}

	return {
		locationId,
		currency,
		pay,
		payExactly,
		lineOf: (product, choice = {}) => saleLine(product, choice, locationId, business),
		add: (line) => attempt(onLines((cart) => addLine(cart, line, currency))),
		replace: (old, line) => attempt(onLines((cart) => replaceLine(cart, old, line, currency))),
		/** Sets the cart's `discount`, `customer`, `note` or `eatIn`. */
		amend,
		priceInPlaceOf: (old, line) =>
			priceInPlaceOf(tillAt(locationId).cart, old, line, { records: records(), locationId }),
		leaveDiscountOn: ({ id }) => leaveOn(id).catch(fail),
		endDiscount: ({ name }) =>
			leaveOn(null).then(() => {
				if (tillAt(locationId).cart?.discount?.name === name) amend({ discount: null });
			}, fail),
		park: () => attempt(park) && toast(t("till.cart.parked")),
		resume: (cart) => attempt(resume, cart),
		clear() {
			const { cart } = tillAt(locationId);
			if (!cart) return;
			attempt(withCart, null);
			toast(t("till.cart.cleared"), { undo: () => change(resume, cart) });
		},
		discard(cart) {
			attempt(withoutParked, cart);
			toast(t("till.parked.removed"), { undo: () => change(withParked, cart) });
		},
	};
}

/** The till's actions. Read what it holds with `useTillState`. */
export function useTill(locationId) {
	const business = useBusiness();
	return useMemo(() => createTill(locationId, business), [locationId, business]);
}

export const useTillState = ({ locationId }, selector) =>
	useTillStore((state) => selector(tillAt(locationId, state)));

/** The cart being rung up, or null. */
export const useCart = (till) => useTillState(till, ({ cart }) => cart);

export const useHasCart = (till) => useTillState(till, ({ cart }) => Boolean(cart));
