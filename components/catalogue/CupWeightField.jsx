/** What a cup of an item weighs, which lets it be measured in cups and spoons. */
import { FormField } from "../ui/index.js";

export default function CupWeightField(field) {
	return (
		<FormField
			name="cupGrams"
			numeric
			suffix="g"
			label="One cup weighs"
			hint="For recipes in cups and spoons. Flour is about 125 g, and sugar 200 g."
			{...field}
		/>
	);
}
