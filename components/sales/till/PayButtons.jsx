/** The ways out of a cart: the checkout, exact cash, and each method that has a one-tap button. */
import { t } from "@awning/core/language/messages.js";
import { priceCart } from "@awning/core/sales/cart.js";
import { methodName, moneyOf, paymentBy } from "@awning/core/sales/payments.js";
import { CASH, methodsOf } from "@awning/core/sales/payMethods.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useTillState } from "../../../hooks/sales/useTill.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { Button, Row, Stack, useTextWidth } from "../../ui/index.js";
import OneTapButton from "./OneTapButton.jsx";

// The row's margins and gaps, and three buttons' padding.
const ROW_EDGES = 96;
// A tablet's cart is about as wide as a phone.
const USUAL_WIDTH = 360;

/** Whether a lone method fits between Checkout and the cash button, whose label may wrap. */
function useSharesRow(methods, cashLabel) {
	const { width } = useLayout();
	const { widthOf, widestWord } = useTextWidth("subtitle");
	if (methods.length !== 1) return false;
	const needed =
		widthOf(t("till.checkout")) + widthOf(methodName(methods[0])) + widestWord([cashLabel]);
	return needed <= Math.min(width, USUAL_WIDTH) - ROW_EDGES;
}

/** When rounding makes cash differ from the cart's total, its button says what to collect. */
function useCashLabel(till) {
	const business = useBusiness();
	const format = useFormat();
	const cart = useTillState(till, (state) => business.cashRounding && state.cart);
	const cash = cart && paymentBy(CASH, { amount: priceCart(cart, till.currency).total }, business);
	return cash?.rounding
		? t("till.roundedCash", { amount: format.money(moneyOf(cash)) })
		: t("till.exactCash");
}

export default function PayButtons({ till, disabled, onCheckout }) {
	const methods = methodsOf(useBusiness()).filter(({ oneTap }) => oneTap);
	const cashLabel = useCashLabel(till);
	const sharesRow = useSharesRow(methods, cashLabel);
	const shared = { large: true, grow: true, compact: sharesRow, disabled };
	const oneTap = methods.map((method) => (
		<OneTapButton key={method.id} {...shared} till={till} method={method} />
	));
	return (
		<Stack gap="sm">
			{methods.length > 0 && !sharesRow ? (
				<Row wrap align="stretch">
					{oneTap}
				</Row>
			) : null}
			<Row align="stretch">
				<Button
					{...shared}
					submits
					variant="secondary"
					label={t("till.checkout")}
					onPress={onCheckout}
				/>
				{sharesRow ? oneTap : null}
				<Button
					{...shared}
					icon={sharesRow ? undefined : "cash-outline"}
					label={cashLabel}
					onPress={() => till.payExactly(CASH)}
				/>
			</Row>
		</Stack>
	);
}
