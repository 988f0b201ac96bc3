/** The fractions that a number pad lacks. One follows the whole number, and a second tap drops it. */
import { COMMON_FRACTIONS, fractionOf, withFraction } from "@awning/core/base/writtenNumbers.js";
import { Chip, Row } from "../ui/index.js";

export default function FractionKeys({ label, qty = "0", onChange }) {
	const chosen = fractionOf(qty);
	return (
		<Row role="radiogroup" aria-label={label} gap="none" justify="between" wrap>
			{COMMON_FRACTIONS.map((glyph) => (
				<Chip
					key={glyph}
					role="radio"
					large
					label={glyph}
					selected={glyph === chosen}
					onPress={() => onChange(withFraction(qty, glyph === chosen ? null : glyph))}
				/>
			))}
		</Row>
	);
}
