/** A number beside the unit or pack that it is typed in. Its value is `{ qty, measure }`. */
import { StyleSheet } from "react-native";
import { quantity } from "@awning/core/base/fields.js";
import { measuresOf, toItemUnit } from "@awning/core/catalogue/units.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { FieldFrame, Row, SelectField, TextField } from "../ui/index.js";

/** A null measure is the item's own unit. `item` may be missing until one is chosen. */
export default function MeasureField({
	item,
	label,
	hideLabel,
	value,
	onChange,
	hint,
	grow,
	style,
	...input
}) {
	const format = useFormat();
	const measures = item ? measuresOf(item) : [];
	const measure = value.measure ?? item?.unit;
	const hasChoice = measures.length > 1 || Boolean(value.measure);
	const { data: qty } = quantity.safeParse(value.qty);
	const spelled =
		qty && value.measure && measures.includes(measure)
			? `That is ${format.qty(toItemUnit(item, qty, measure), item.unit)}.`
			: null;

	return (
		<FieldFrame
			label={label}
			hideLabel={hideLabel}
			hint={input.error ? null : [spelled, hint].filter(Boolean).join(" ")}
			grow={grow}
			style={style}
		>
			<Row align="start">
				<TextField
					{...input}
					numeric
					hideLabel
					label={label}
					suffix={hasChoice ? undefined : measure}
					value={value.qty}
					onChange={(typed) => onChange({ ...value, qty: typed })}
					style={styles.number}
				/>
				{hasChoice ? (
					<SelectField
						hideLabel
						label={`${label} unit`}
						placeholder="Unit"
						options={measures.map((name) => ({ value: name, label: name }))}
						value={measure}
						onChange={(name) => onChange({ ...value, measure: name === item.unit ? null : name })}
						style={styles.measure}
					/>
				) : null}
			</Row>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ number: { flex: 3 }, measure: { flex: 2, minWidth: 76 } });
