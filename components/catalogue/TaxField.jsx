/** A product's own tax rate. It is out of sight until the business has a rate. */
import { NO_TAX } from "@awning/core/catalogue/taxRates.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { SelectField } from "../ui/index.js";
import { rateWords } from "./wording.js";

export default function TaxField({ value, onChange, label, error }) {
	const { taxRates, defaultTaxRateId } = useBusiness();
	const format = useFormat();
	if (taxRates.length === 0) return null;
	const usual = taxRates.find(({ id }) => id === defaultTaxRateId);
	const options = [
		{
			value: null,
			label: usual
				? t("menu.tax.default", { rate: rateWords(usual, format) })
				: t("menu.tax.defaultNone"),
		},
		...taxRates.map((rate) => ({ value: rate.id, label: rateWords(rate, format) })),
		{ value: NO_TAX, label: t("menu.tax.none") },
	];
	const shown = options.some((option) => option.value === value) ? value : null;
	return (
		<SelectField label={label} options={options} value={shown} onChange={onChange} error={error} />
	);
}
