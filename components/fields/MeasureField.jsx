/** A number beside the unit or pack that it is typed in. Its value is `{ qty, measure }`. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { quantity } from "@awning/core/base/fields.js";
import { spellFraction } from "@awning/core/base/writtenNumbers.js";
import {
	KITCHEN_MEASURES,
	lacksCupWeight,
	measuresOf,
	toItemUnit,
	shownUnit,
} from "@awning/core/catalogue/units.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Chip, FieldFrame, Row, SelectField, TextField } from "../ui/index.js";
import FractionKeys from "./FractionKeys.jsx";

const TOO_SMALL_TO_SPLIT = ["g", "ml"];

/**
 * A null measure is the item's own unit. `item` may be missing until one is chosen. Cups and spoons
 * come with fraction keys, and `offersFractions` lets other measures open them. With `onUnknownCup`,
 * cups and spoons are listed even for an item that hasn't said what a cup weighs.
 */
export default function MeasureField({
	item,
	label,
	hideLabel,
	value,
	onChange,
	hint,
	grow,
	style,
	offersFractions,
	onUnknownCup,
	...input
}) {
	const format = useFormat();
	const measures = item ? measuresOf(item) : [];
	const measure = value.measure ?? item?.unit;
	const hasChoice = measures.length > 1 || Boolean(value.measure);
	const { data: qty } = quantity.safeParse(value.qty);
	const spelled =
		qty && value.measure && measures.includes(measure)
			? t("ui.measure.converted", {
					quantity: format.qty(toItemUnit(item, qty, measure), item.unit),
				})
			: null;
	const [wantsKeys, setWantsKeys] = useState(false);
	const hasKeys = wantsKeys || KITCHEN_MEASURES.includes(measure);
	const offered =
		onUnknownCup && lacksCupWeight(item)
			? [...new Set([...measures, ...KITCHEN_MEASURES])]
			: measures;

	function choose(name) {
		if (measures.includes(name)) onChange({ ...value, measure: name === item.unit ? null : name });
		else onUnknownCup(name);
	}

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
					suffix={hasChoice ? undefined : shownUnit(measure)}
					value={value.qty}
					spelled={hasKeys && qty ? spellFraction(qty) : null}
					onChange={(typed) => onChange({ ...value, qty: typed })}
					style={styles.number}
				/>
				{offersFractions && !hasKeys && !TOO_SMALL_TO_SPLIT.includes(measure) ? (
					<Chip
						label="½"
						aria-label={t("ui.measure.showFractions", { label })}
						onPress={() => setWantsKeys(true)}
					/>
				) : null}
				{hasChoice ? (
					<SelectField
						hideLabel
						label={t("ui.measure.unitOf", { label })}
						placeholder={t("ui.measure.unit")}
						options={offered.map((name) => ({ value: name, label: shownUnit(name) }))}
						value={measure}
						onChange={choose}
						style={styles.measure}
					/>
				) : null}
			</Row>
			{hasKeys ? (
				<FractionKeys
					label={t("ui.measure.fractionOf", { label })}
					qty={qty}
					onChange={(next) => onChange({ ...value, qty: next })}
				/>
			) : null}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ number: { flex: 3 }, measure: { flex: 2, minWidth: 76 } });
