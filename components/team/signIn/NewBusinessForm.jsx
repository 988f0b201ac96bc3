/** Names a new business and its first location. */
import { t } from "@awning/core/language/messages.js";
import { newBusinessSchema } from "@awning/core/team/business.js";
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { currencyOptions } from "../../../constants/currencyOptions.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { deviceLocale } from "../../../services/device/locale.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { FormField, PickField } from "../../ui/index.js";
import SubmitButton from "./SubmitButton.jsx";

export default function NewBusinessForm() {
	const createBusiness = useSessionStore((state) => state.createBusiness);
	const { currency, timeZone } = deviceLocale();
	const blank = {
		name: "",
		locationName: t("signIn.start.mainStall"),
		ownerName: "",
		currency: currency in CURRENCIES ? currency : "USD",
		timeZone,
	};
	const form = useSchemaForm(newBusinessSchema, blank, createBusiness, { inline: true });
	const { control } = form;
	return (
		<>
			<FormField
				control={control}
				name="name"
				label={t("settings.name.label")}
				autoCapitalize="words"
			/>
			<FormField
				control={control}
				name="ownerName"
				label={t("signIn.start.ownerName")}
				autoComplete="name"
				autoCapitalize="words"
			/>
			<FormField control={control} name="locationName" label={t("signIn.start.firstLocation")} />
			<FormField
				control={control}
				name="currency"
				as={PickField}
				label={t("settings.currency.label")}
				options={currencyOptions()}
			/>
			<SubmitButton form={form} label={t("signIn.start.create")} />
		</>
	);
}
