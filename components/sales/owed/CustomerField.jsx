/** A customer's name, typed or tapped from earlier ones. */
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import { namesFitting } from "@awning/core/sales/debts.js";
import { useEarlierNames } from "../../../hooks/sales/useDebtors.js";
import { ChipGroup, Stack, TextField } from "../../ui/index.js";

const MOST_OFFERED = 12;

export default function CustomerField(field) {
	const names = namesFitting(useEarlierNames(), field.value, MOST_OFFERED);
	return (
		<Stack gap="sm">
			<TextField
				label={t("till.customerName")}
				autoCapitalize="words"
				autoCorrect={false}
				maxLength={LIMITS.nameLength}
				{...field}
			/>
			{names.length > 0 ? (
				<ChipGroup
					label={t("owed.earlierCustomers")}
					options={names.map((name) => ({ value: name, label: name }))}
					value={field.value}
					onChange={field.onChange}
				/>
			) : null}
		</Stack>
	);
}
