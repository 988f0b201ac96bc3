/** Checks that the order in which phones' work arrived left no mark on costs or on what sales took. */
import assert from "node:assert/strict";
import { MINUTE } from "@awning/core/base/days.js";
import { costsByRule } from "../harness/costsByRule.js";
import { recipeOf } from "../harness/stall.js";

const ADDED_AT = /^added-at-(\d+)$/;

/** The owner, online, makes a product from a new item whose id says when that was. */
export async function changeRecipe(owner, clock, { id }) {
	const itemId = `added-at-${(clock.now += MINUTE)}`;
	await owner.push([
		owner.command(
			"item.save",
			{ id: itemId, name: itemId, kind: "ingredient", unit: "g" },
			clock.now,
		),
		owner.command(
			"recipe.save",
			{ targetType: "product", targetId: id, ...recipeOf({ [itemId]: 1 }) },
			clock.now,
		),
	]);
	clock.now += MINUTE;
}

export function checkArrivalOrder(stored) {
	const costOf = costsByRule(stored);
	for (const { id, unitCost } of stored.item) {
		assert.equal(unitCost, costOf(id), `${id} costs what its dated history gives`);
	}
	for (const { id, createdAt, lines } of stored.order) {
		for (const itemId of lines.flatMap(({ uses }) => Object.keys(uses))) {
			const addedAt = Number(ADDED_AT.exec(itemId)?.[1] ?? 0);
			assert.ok(addedAt <= createdAt, `sale ${id} takes the recipe of its time`);
		}
	}
}
