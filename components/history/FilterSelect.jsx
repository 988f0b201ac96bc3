/** One of a history's `filters`, by `name`. It stays out of sight until there is a choice to make. */
import { StyleSheet } from "react-native";
import { SelectField } from "../ui/index.js";

/** `any` is the words for no filter. */
export default function FilterSelect({ filters, name, label, any, options }) {
	if (options.length < 2) return null;
	return (
		<SelectField
			hideLabel
			label={label}
			options={[{ value: "", label: any }, ...options]}
			value={filters[name]}
			onChange={(value) => filters.choose({ [name]: value })}
			style={styles.select}
		/>
	);
}

const styles = StyleSheet.create({ select: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
