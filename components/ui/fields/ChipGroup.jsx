/** One choice, or several, from chips that scroll sideways or wrap. */
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import Chip from "../controls/Chip.jsx";
import FieldFrame from "./FieldFrame.jsx";
import Row from "../layout/Row.jsx";

const toggled = (values, value) =>
	values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export default function ChipGroup({
	label,
	options,
	value,
	onChange,
	multiple,
	wrap,
	hint,
	error,
}) {
	// A mouse can't scroll sideways.
	const wraps = useLayout().isLaptop || wrap;
	const chosen = multiple ? (value ?? []) : [value];
	const chips = (
		<Row role={multiple ? "group" : "radiogroup"} aria-label={label} wrap={wraps}>
			{options.map((option) => (
				<Chip
					key={String(option.value)}
					role={multiple ? "checkbox" : "radio"}
					label={option.label}
					icon={option.icon}
					disabled={option.disabled}
					selected={chosen.includes(option.value)}
					onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
				/>
			))}
		</Row>
	);

	return (
		<FieldFrame hint={hint} error={error}>
			{wraps ? (
				chips
			) : (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					keyboardShouldPersistTaps="handled"
					style={styles.edgeToEdge}
					contentContainerStyle={styles.gutters}
				>
					{chips}
				</ScrollView>
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	// Chips scroll out through their parent's padding, which shows that there are more.
	edgeToEdge: { flexGrow: 0, marginHorizontal: -SPACE.lg },
	gutters: { paddingHorizontal: SPACE.lg },
});
