/** A product's variants and option groups, each with its rule. */
import {
	isFull,
	ruleOf,
	takesExactlyOne,
	toggleOption,
	variantsOf,
} from "@awning/core/catalogue/choices.js";
import { isPositive, isZero } from "@awning/core/base/decimal.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { ChoiceRow, Row, Stack, Text } from "../../ui/index.js";

function Group({ name, rule, isUnmet, single, children }) {
	return (
		<Stack gap="sm" role={single ? "radiogroup" : "group"} aria-label={name}>
			<Row>
				<Text variant="overline" tone="secondary" grow>
					{name}
				</Text>
				<Text variant="label" tone={isUnmet ? "accent" : "muted"}>
					{rule}
				</Text>
			</Row>
			{children}
		</Stack>
	);
}

export default function ChoiceFields({ product, choice, unmet, onChange }) {
	const format = useFormat();
	const extra = (amount) =>
		isZero(amount) ? null : `${isPositive(amount) ? "+" : ""}${format.money(amount)}`;
	const variants = variantsOf(product);

	return (
		<>
			{variants.length > 0 ? (
				<Group single name="Which one?" rule="Choose 1">
					{variants.map(({ id, name, priceDelta }) => (
						<ChoiceRow
							key={id}
							title={name}
							trailing={extra(priceDelta)}
							selected={id === choice.variantId}
							onPress={() => onChange({ ...choice, variantId: id })}
						/>
					))}
				</Group>
			) : null}
			{product.modifierGroups.map((group) => (
				<Group
					key={group.id}
					name={group.name}
					rule={ruleOf(group)}
					single={takesExactlyOne(group)}
					isUnmet={unmet.includes(group)}
				>
					{group.options.map(({ id, name, price }) => (
						<ChoiceRow
							key={id}
							multiple={!takesExactlyOne(group)}
							title={name}
							trailing={extra(price)}
							selected={choice.optionIds.includes(id)}
							disabled={isFull(group, choice) && !choice.optionIds.includes(id)}
							onPress={() => onChange(toggleOption(choice, group, id))}
						/>
					))}
				</Group>
			))}
		</>
	);
}
