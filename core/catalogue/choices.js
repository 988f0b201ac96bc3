/** Choosing a product's variant and options. A choice is `{ variantId, optionIds }`. */
const PLAIN = { id: null, name: "Standard", priceDelta: "0" };

export const hasChoices = (product) =>
	product.variants.length > 0 || product.modifierGroups.length > 0;

/** A lone variant, such as an imported "Large", sits beside the plain product unless it `isSole`. */
export const isAlsoSoldPlain = ({ variants }) => variants.length === 1 && !variants[0].isSole;

export const variantsOf = (product) =>
	isAlsoSoldPlain(product) ? [PLAIN, ...product.variants] : product.variants;

export const firstChoice = (product) => ({
	variantId: variantsOf(product)[0]?.id ?? null,
	optionIds: [],
});

export const choiceOf = (line) => ({
	variantId: line.variantId,
	optionIds: line.options.map((option) => option.id),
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
	if (min === 0) return `Optional, up to ${max}`;
	return min === max ? `Choose ${min}` : `Choose ${min} to ${max}`;
}

/** A line's variant and options in words, such as "Large, Pearls". */
export const choiceText = ({ variantName, options }) =>
	[variantName, ...options.map((option) => option.name)].filter(Boolean).join(", ");
