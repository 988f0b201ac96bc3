/** Random payloads for deals and saved discounts. */
export function dealMakers(records, locationId, { pick, chance, between }) {
	const dealId = () => pick(["Pair", "Meal", "Feast"]);
	const discountId = () => pick(["Senior", "Late"]);
	const named = (id) => ({ id, name: id });
	const part = () => ({
		qty: between(1, 2),
		productIds: records.all("product").flatMap(({ id }) => (chance(0.8) ? id : [])),
	});
	return {
		"deal.save": () => ({
			...named(dealId()),
			price: pick(["0.99", "4", "7.5"]),
			parts: Array.from({ length: between(1, 2) }, part),
			availableAt: chance(0.2) ? [locationId] : null,
		}),
		"deal.delete": () => ({ id: dealId() }),
		"discount.save": () => ({
			...named(discountId()),
			type: pick(["percent", "amount"]),
			value: pick(["1.25", "20"]),
			taxExempt: chance(0.5),
			...pick([{ asksId: true }, { staysOn: true }]),
		}),
		"discount.delete": () => ({ id: discountId() }),
		"discount.leaveOn": () => ({ id: chance(0.7) ? discountId() : null, locationId }),
	};
}
