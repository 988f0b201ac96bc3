/** The methods on offer: large rows, or keys side by side where rows would hide the cash fields. */
import { t } from "@awning/core/language/messages.js";
import { methodKey, methodName } from "@awning/core/sales/payments.js";
import { METHOD_ICONS } from "../../../constants/orderLooks.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { ChoiceRow, Stack } from "../../ui/index.js";
import QuickKeys from "../till/QuickKeys.jsx";

// The least window height with room for a row for each method above the cash fields.
const ROWS_FIT_FROM = 740;
// From this total up, the quick amounts are too long to share one line.
const LONG_TOTAL = 1000;

export default function MethodField({ total, methods, isCrowded, value, onChange }) {
	const { height } = useLayout();
	const { textScale } = useTheme();
	const keys = methods.map((method) => ({
		label: methodName(method),
		role: "radio",
		icon: METHOD_ICONS[method.kind],
		selected: methodKey(method) === methodKey(value),
		onPress: () => onChange(method),
	}));
	if (isCrowded || height < ROWS_FIT_FROM * textScale || total >= LONG_TOTAL)
		return <QuickKeys role="radiogroup" aria-label={t("payment.paidBy")} keys={keys} />;
	return (
		<Stack gap="xs" role="radiogroup" aria-label={t("payment.paidBy")}>
			{keys.map(({ label, ...method }) => (
				<ChoiceRow key={label} title={label} {...method} />
			))}
		</Stack>
	);
}
