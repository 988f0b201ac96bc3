/** Choosing a product. A choice is `{ variantId, optionIds }`, with any asked `price` and `weight`. */
import { subtract, sum } from "../base/decimal.js";
import { phrase, t, translated } from "../language/messages.js";
import { isSoldOutAt } from "./soldOut.js";

const PLAIN = translated({ id: null, name: phrase("menu.variant.standard"), priceDelta: "0" });

export const hasChoices = (product) =>
	product.variants.length > 0 || product.modifierGroups.length > 0;

/** Whether the till has anything to ask before the product goes in the cart. */
export const needsAnswers = (product) =>
	hasChoices(product) || product.asksPrice || Boolean(product.weightUnit);

/** A lone variant, such as an imported "Large", sits beside the plain product unless it `isSole`. */
export const isAlsoSoldPlain = ({ variants }) => variants.length === 1 && !variants[0].isSole;

export const variantsOf = (product) =>
	isAlsoSoldPlain(product) ? [PLAIN, ...product.variants] : product.variants;

const onSale = (product, place, parts) =>
	parts.filter(({ id }) => !isSoldOutAt(product, place, id));

/** False when the product is sold out, or so are too many choices of something that it needs. */
export function canBeSoldAt(product, place) {
	if (isSoldOutAt(product, place)) return false;
	if (product.soldOutMarks.length === 0) return true;
	const hasEnough = (parts, least) => onSale(product, place, parts).length >= least;
	return (
		hasEnough(variantsOf(product), Math.min(product.variants.length, 1)) &&
		product.modifierGroups.every(({ options, min }) => hasEnough(options, min))
	);
}

/** The usual variant and options, leaving out what is sold out at a `place`. */
export function firstChoice(product, place = {}) {
	const variants = onSale(product, place, variantsOf(product));
	const usual = variants.find(({ id }) => id === product.defaultVariantId) ?? variants[0];
	const options = product.modifierGroups.flatMap((group) =>
		onSale(product, place, group.options)
			.filter(({ isDefault }) => isDefault)
			.slice(0, group.max),
	);
	return { variantId: usual?.id ?? null, optionIds: options.map(({ id }) => id) };
}

const askedPriceOf = ({ weightPrice, unitPrice, options }) =>
	weightPrice ?? subtract(unitPrice, sum(options.map(({ price }) => price)));

export const choiceOf = (line) => ({
	variantId: line.variantId,
	optionIds: line.options.map((option) => option.id),
	...(line.weight && { weight: line.weight }),
	...(line.askedPrice && { price: askedPriceOf(line) }),
});

const chosenIn = (group, { optionIds }) =>
	optionIds.filter((id) => group.options.some((option) => option.id === id));

/** Whether the group takes no more. A group of one never fills: a new option replaces the old. */
export const isFull = (group, choice) =>
	group.max > 1 && chosenIn(group, choice).length >= group.max;

export const takesExactlyOne = ({ min, max }) => min === 1 && max === 1;

export function toggleOption(choice, group, optionId) {
	const except = (ids) => choice.optionIds.filter((id) => !ids.includes(id));
	if (choice.optionIds.includes(optionId) && !takesExactlyOne(group)) {
		return { ...choice, optionIds: except([optionId]) };
	}
	if (isFull(group, choice)) return choice;
	const replaced = group.max === 1 ? chosenIn(group, choice) : [];
	return { ...choice, optionIds: [...except(replaced), optionId] };
}

/** The groups that have too few options chosen, or too many. */
export const unmetGroups = (product, choice) =>
	product.modifierGroups.filter((group) => {
		const count = chosenIn(group, choice).length;
		return count < group.min || count > group.max;
	});

export function ruleOf({ min, max }) {
	if (min === 0) return t("menu.group.optionalUpTo", { max });
	return min === max
		? t("menu.group.chooseExactly", { min })
		: t("menu.group.chooseBetween", { min, max });
}

const optionText = ({ groupName, name }) => (groupName ? `${groupName} ${name}` : name);

/** A line's weight, variant and options in words, such as "Large, Sugar 50%, Pearls". */
export const choiceText = ({ weight, weightUnit, variantName, options }, printNumber = String) =>
	[weight && `${printNumber(weight)} ${weightUnit}`, variantName, ...options.map(optionText)]
		.filter(Boolean)
		.join(", ");
