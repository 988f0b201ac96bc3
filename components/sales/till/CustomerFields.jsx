/** The name to call out and a note for the kitchen, kept with the cart as they are typed. */
import { memo } from "react";
import { LIMITS } from "@awning/core/base/limits.js";
import { TextField } from "../../ui/index.js";

function CustomerFields({ till, customer, note }) {
	return (
		<>
			<TextField
				label="Customer name"
				placeholder="Optional"
				autoCapitalize="words"
				autoCorrect={false}
				maxLength={LIMITS.nameLength}
				value={customer}
				onChange={(typed) => till.amend({ customer: typed })}
			/>
			<TextField
				label="Note"
				placeholder="Such as no chilli"
				maxLength={LIMITS.noteLength}
				value={note}
				onChange={(typed) => till.amend({ note: typed })}
			/>
		</>
	);
}

export default memo(CustomerFields);
