/**
 * Sets a discount, saved or typed. `totalWith(discount)` says what would be left to pay. With
 * `onLeaveOn`, a saved one may stay on until closing.
 */
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { discountSchema } from "@awning/core/sales/saleSchema.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { Button, LedgerRow, Row, Sheet } from "../../ui/index.js";
import DiscountFields from "../deals/DiscountFields.jsx";
import QuickKeys from "./QuickKeys.jsx";
import SavedDiscounts from "./SavedDiscounts.jsx";

const COMMON_PERCENTS = ["5", "10", "20", "50", "100"];
const BLANK = { type: "percent", value: "" };

export default function DiscountSheet({ label, value, totalWith, onChange, onLeaveOn, onClose }) {
	const format = useFormat();
	function apply(discount) {
		onClose();
		onChange(discount);
	}
	function giveSaved(discount, saved) {
		apply(discount);
		if (saved.staysOn) onLeaveOn?.(saved);
	}
	// What is typed is a discount of its own, and never passes under a saved one's name.
	const named = value?.name ? value : null;
	const first = named ? BLANK : (value ?? BLANK);
	const { control, submit, dirty } = useSchemaForm(discountSchema, first, apply);
	const typed = useWatch({ control });
	const isPercent = typed.type === "percent";
	const total = totalWith(discountSchema.safeParse(typed).data ?? named);

	const footer = (
		<Row>
			{value ? (
				<Button large variant="danger" label={t("common.remove")} onPress={() => apply(null)} />
			) : null}
			<Button large grow label={t("till.discount.apply")} onPress={submit} />
		</Row>
	);
	return (
		<Sheet title={label} footer={footer} dirty={dirty && typed.value !== ""} onClose={onClose}>
			<SavedDiscounts value={value} mayStayOn={Boolean(onLeaveOn)} onGive={giveSaved} />
			<DiscountFields control={control} onSubmit={submit}>
				{isPercent ? (
					<QuickKeys
						keys={COMMON_PERCENTS.map((percent) => ({
							label: `${percent}%`,
							onPress: () => apply({ type: "percent", value: percent }),
						}))}
					/>
				) : null}
			</DiscountFields>
			<LedgerRow total label={t("payment.leftToPay")} value={format.money(total)} />
		</Sheet>
	);
}
