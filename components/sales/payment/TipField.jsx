/** A tip: a usual share of the total, or typed. `tip` is the amount that `value` was read as. */
import { t } from "@awning/core/language/messages.js";
import { quickTips } from "@awning/core/sales/checkout.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { Chip, FieldFrame, Row } from "../../ui/index.js";

export default function TipField({ total, currency, tip, value, onChange, error }) {
	const format = useFormat();
	return (
		<FieldFrame error={error}>
			<Row align="end" gap="xs">
				<MoneyField
					grow
					label={t("payment.tip")}
					placeholder={t("payment.noTipOrFee")}
					value={value}
					onChange={onChange}
				/>
				{quickTips(total, currency).map((usual) => {
					const isChosen = value !== "" && usual.tip === tip;
					return (
						<Chip
							key={usual.percent}
							label={format.percent(usual.percent)}
							selected={isChosen}
							onPress={() => onChange(isChosen ? "" : format.typed(usual.tip))}
						/>
					);
				})}
			</Row>
		</FieldFrame>
	);
}
