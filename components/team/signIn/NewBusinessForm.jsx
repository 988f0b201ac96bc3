/** Names a new business and its first location. */
import { newBusinessSchema } from "@awning/core/team/business.js";
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { CURRENCY_OPTIONS } from "../../../constants/currencyOptions.js";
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
		locationName: "Main stall",
		ownerName: "",
		currency: currency in CURRENCIES ? currency : "USD",
		timeZone,
	};
	const form = useSchemaForm(newBusinessSchema, blank, createBusiness, { inline: true });
	const { control } = form;
	return (
		<>
			<FormField control={control} name="name" label="Business name" autoCapitalize="words" />
			<FormField
				control={control}
				name="ownerName"
				label="Your name"
				autoComplete="name"
				autoCapitalize="words"
			/>
			<FormField control={control} name="locationName" label="First location" />
			<FormField
				control={control}
				name="currency"
				as={PickField}
				label="Currency"
				options={CURRENCY_OPTIONS}
			/>
			<SubmitButton form={form} label="Create business" />
		</>
	);
}
