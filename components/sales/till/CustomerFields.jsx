/** The name to call out and a note for the kitchen, kept with the cart as they are typed. */
import { memo } from "react";
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import { TextField } from "../../ui/index.js";

function CustomerFields({ till, customer, note }) {
	return (
		<>
			<TextField
				label={t("till.customerName")}
				placeholder={t("common.optional")}
				autoCapitalize="words"
				autoCorrect={false}
				maxLength={LIMITS.nameLength}
				value={customer}
				onChange={(typed) => till.amend({ customer: typed })}
			/>
			<TextField
				label={t("common.note")}
				placeholder={t("till.noteExample")}
				maxLength={LIMITS.noteLength}
				value={note}
				onChange={(typed) => till.amend({ note: typed })}
			/>
		</>
	);
}

export default memo(CustomerFields);
