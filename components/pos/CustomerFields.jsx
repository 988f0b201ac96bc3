/** The name to call out and a note for the kitchen, kept with the cart as they are typed. */
import { LIMITS } from "@awning/core/limits.js";
import { TextField } from "../ui/index.js";

export default function CustomerFields({ counter, cart }) {
	return (
		<>
			<TextField
				label="Customer name"
				placeholder="Optional"
				autoCapitalize="words"
				autoCorrect={false}
				maxLength={LIMITS.nameLength}
				value={cart.customer}
				onChange={(customer) => counter.amend({ customer })}
			/>
			<TextField
				label="Note"
				placeholder="Such as no chilli"
				maxLength={LIMITS.noteLength}
				value={cart.note}
				onChange={(note) => counter.amend({ note })}
			/>
		</>
	);
}
