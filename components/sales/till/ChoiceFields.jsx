/** A product's variants and option groups as chips, each group with its rule. */
import {
	isFull,
	ruleOf,
	takesExactlyOne,
	toggleOption,
	variantsOf,
} from "@awning/core/catalogue/choices.js";
import { isPositive, isZero } from "@awning/core/base/decimal.js";
import { isSoldOutAt } from "@awning/core/catalogue/soldOut.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Chip, Row, Stack, Text } from "../../ui/index.js";

function Group({ name, rule, isUnmet, single, children }) {
	return (
		<Stack gap="xs" role={single ? "radiogroup" : "group"} aria-label={name}>
			<Row>
				<Text variant="overline" tone="secondary" grow>
					{name}
				</Text>
				<Text variant="label" tone={isUnmet ? "accent" : "muted"}>
					{rule}
				</Text>
			</Row>
			<Row wrap gap="xs">
				{children}
			</Row>
		</Stack>
	);
}

export default function ChoiceFields({ product, place, choice, unmet, onChange }) {
	const format = useFormat();
	const variants = variantsOf(product);

	function chipFor({ id, name }, { extra, selected, isBarred }) {
		const isSoldOut = isSoldOutAt(product, place, id);
		const priced = isZero(extra)
			? name
			: `${name} ${isPositive(extra) ? "+" : ""}${format.money(extra)}`;
		return {
			label: isSoldOut ? t("till.line.soldOutChoice", { name }) : priced,
			selected,
			disabled: !selected && (isSoldOut || isBarred),
		};
	}

	return (
		<>
			{variants.length > 0 ? (
				<Group single name={t("till.line.whichVariant")} rule={t("till.line.chooseOne")}>
					{variants.map((variant) => (
						<Chip
							key={variant.id}
							role="radio"
							{...chipFor(variant, {
								extra: variant.priceDelta,
								selected: variant.id === choice.variantId,
							})}
							onPress={() => onChange({ ...choice, variantId: variant.id })}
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
					{group.options.map((option) => (
						<Chip
							key={option.id}
							role={takesExactlyOne(group) ? "radio" : "checkbox"}
							{...chipFor(option, {
								extra: option.price,
								selected: choice.optionIds.includes(option.id),
								isBarred: isFull(group, choice),
							})}
							onPress={() => onChange(toggleOption(choice, group, option.id))}
						/>
					))}
				</Group>
			))}
		</>
	);
}
