/** The business's tax rates, and whether the cart asks about eating in. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { changeSetting } from "../../../hooks/account/changeSetting.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { rateWords } from "../../catalogue/wording.js";
import TaxRateSheet from "../../sales/settings/TaxRateSheet.jsx";
import {
	AddButton,
	EmptyState,
	ListRow,
	Pill,
	RowSection,
	Screen,
	SwitchRow,
	Text,
} from "../../ui/index.js";

function Rates({ onEdit }) {
	const { taxRates, defaultTaxRateId } = useBusiness();
	const format = useFormat();
	const add = { label: t("selling.tax.add"), onPress: () => onEdit({}) };
	if (taxRates.length === 0) {
		return (
			<EmptyState
				icon="calculator-outline"
				title={t("selling.tax.none")}
				message={t("selling.tax.about")}
				action={add}
			/>
		);
	}
	return (
		<>
			<RowSection title={t("selling.tax.rates")}>
				{taxRates.map((rate) => (
					<ListRow
						key={rate.id}
						icon="calculator-outline"
						title={rateWords(rate, format)}
						subtitle={rate.included ? t("selling.tax.included") : t("selling.tax.onTop")}
						trailing={
							rate.id === defaultTaxRateId ? (
								<Pill label={t("selling.tax.default")} tone="accent" />
							) : null
						}
						onPress={() => onEdit(rate)}
					/>
				))}
			</RowSection>
			<Text variant="caption" tone="secondary">
				{t("selling.tax.footnote")}
			</Text>
			<AddButton variant="secondary" {...add} />
		</>
	);
}

export default function TaxScreen() {
	const { asksEatIn } = useBusiness();
	const [editing, edit] = useState(null);
	return (
		<Screen>
			<Rates onEdit={edit} />
			<RowSection title={t("selling.tax.onCart")}>
				<SwitchRow
					icon="restaurant-outline"
					label={t("selling.tax.asksEatIn")}
					hint={t("selling.tax.asksEatInHint")}
					value={asksEatIn}
					onChange={changeSetting("asksEatIn")}
				/>
			</RowSection>
			{editing ? <TaxRateSheet rate={editing} onClose={() => edit(null)} /> : null}
		</Screen>
	);
}
