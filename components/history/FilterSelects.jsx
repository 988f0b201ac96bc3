/** Drop-downs for a history's `filters`. Each stays out of sight until there is a choice to make. */
import { StyleSheet } from "react-native";
import { Row, SelectField } from "../ui/index.js";

/** Each of `selects` has its filter's `name`, a `label`, `options`, and the words for `any`. */
export default function FilterSelects({ filters, selects }) {
	return (
		<Row wrap>
			{selects
				.filter(({ options }) => options.length > 1)
				.map(({ name, label, any, options }) => (
					<SelectField
						key={name}
						hideLabel
						label={label}
						options={[{ value: "", label: any }, ...options]}
						value={filters[name]}
						onChange={(value) => filters.choose({ [name]: value })}
						style={styles.select}
					/>
				))}
		</Row>
	);
}

const styles = StyleSheet.create({ select: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
