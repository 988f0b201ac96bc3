/** Cash, wallet or bank: large rows, or keys side by side where rows would hide the cash fields. */
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { METHOD_ICONS } from "../../../constants/orderLooks.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { ChoiceRow, Stack } from "../../ui/index.js";
import QuickKeys from "./QuickKeys.jsx";

// The least window height with room for a row for each method above the cash fields.
const ROWS_FIT_FROM = 740;
// From this total up, the quick amounts are too long to share one line.
const LONG_TOTAL = 1000;

export default function MethodField({ total, value, onChange }) {
	const { height } = useLayout();
	const { textScale } = useTheme();
	const methods = Object.entries(PAY_METHODS).map(([method, label]) => ({
		label,
		role: "radio",
		icon: METHOD_ICONS[method],
		selected: method === value,
		onPress: () => onChange(method),
	}));
	if (height < ROWS_FIT_FROM * textScale || total >= LONG_TOTAL)
		return <QuickKeys role="radiogroup" aria-label="Paid by" keys={methods} />;
	return (
		<Stack gap="xs" role="radiogroup" aria-label="Paid by">
			{methods.map(({ label, ...method }) => (
				<ChoiceRow key={label} title={label} {...method} />
			))}
		</Stack>
	);
}
