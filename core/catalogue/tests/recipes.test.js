/** Which recipes are refused, and what one costs while it is being typed. */
import assert from "node:assert/strict";
import test from "node:test";
import { costDraft } from "../recipeDraft.js";
import { usersOf } from "../recipes.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

function kitchen(...prepared) {
	const stall = createStall();
	stall.addItem("flour", { unitCost: "0.5" });
	stall.addItem("butter", { unitCost: 3 });
	for (const id of prepared) stall.addItem(id, { kind: "prepared" });
	return stall;
}

const refusal = (field, message) => ({ message, details: { field } });

test("a zero or negative yield or quantity is refused at its field", () => {
	const stall = kitchen("dough");
	for (const wrong of [0, -1]) {
		assert.throws(
			() => stall.setRecipe("dough", { flour: 1 }, wrong),
			refusal("yield", "Must be more than 0."),
		);
		assert.throws(
			() => stall.setRecipe("dough", { flour: 1, butter: wrong }),
			refusal("lines.1.qty", "Must be more than 0."),
		);
	}
});

test("a cycle is refused by name, and the saved recipe stays", () => {
	const stall = kitchen("starter", "dough", "crumbs");
	stall.setRecipe("starter", { flour: 1 });
	stall.setRecipe("dough", { starter: 1 });
	stall.setRecipe("crumbs", { butter: 1, dough: 1 });
	assert.throws(
		() => stall.setRecipe("starter", { flour: 2, crumbs: 1 }),
		refusal(
			"lines.1.itemId",
			"starter can't be made from itself: starter → crumbs → dough → starter.",
		),
	);
	assert.throws(() => stall.setRecipe("dough", { dough: 1 }), /itself: dough → dough\.$/);
	assert.deepEqual(stall.get("recipe", "starter").lines, [{ itemId: "flour", qty: "1" }]);
});

test("recipes nest ten deep and no deeper, from above or below", () => {
	const levels = Array.from({ length: 12 }, (_, level) => `level${level}`);
	const stall = kitchen(...levels);
	for (let level = 1; level <= 10; level++)
		stall.setRecipe(levels[level], { [levels[level - 1]]: 1 });
	const message = "Recipes can nest 10 levels deep at most.";
	assert.throws(
		() => stall.setRecipe("level11", { flour: 1, level10: 1 }),
		refusal("lines.1.itemId", message),
	);
	assert.throws(() => stall.setRecipe("level0", { flour: 1 }), refusal("lines.0.itemId", message));
});

test("a recipe saved with no lines is removed", () => {
	const stall = kitchen("dough");
	stall.setRecipe("dough", { flour: 1 });
	stall.setRecipe("dough", {});
	assert.equal(stall.get("recipe", "dough"), undefined);
});

test("an item that a recipe uses says so and stays", () => {
	const stall = kitchen("dough");
	stall.setRecipe("dough", { flour: 1 });
	assert.throws(
		() => stall.send("item.archive", { itemId: "flour", archived: true }),
		/used by dough/,
	);
});

test("an archived product counts as an item's user only when asked for", () => {
	const stall = kitchen();
	stall.addProduct("bread", 3, { recipe: recipeOf({ flour: 1 }) });
	stall.send("product.archive", { productId: "bread", archived: true });
	const users = (options) => usersOf(stall.records(), "flour", options).map(({ id }) => id);
	assert.deepEqual([users(), users({ withArchived: true })], [[], ["bread"]]);
});

test("a recipe brings back an item that another phone had just archived", () => {
	const stall = kitchen("dough");
	stall.send("item.archive", { itemId: "flour", archived: true });
	stall.setRecipe("dough", { flour: 1 });
	assert.equal(stall.get("item", "flour").archived, false);
});

test("a draft is costed as typed, with each line's share", () => {
	const draft = costDraft(kitchen().records(), recipeOf({ flour: "3", butter: "1,5" }, "4"), {
		price: "5",
	});
	assert.deepEqual(draft, {
		lines: [
			{ cost: "1.5", share: "25", circular: null, isUncosted: false },
			{ cost: "4.5", share: "75", circular: null, isUncosted: false },
		],
		batchCost: "6",
		cost: "1.5",
		netPrice: "5",
		margin: "70",
	});
});

test("a draft waits for a blank line, and shows no cost beside a wrong figure", () => {
	const records = kitchen().records();
	const costOf = (...recipe) => costDraft(records, recipeOf(...recipe)).cost;
	assert.equal(costOf({ flour: "2", butter: "" }), "1");
	assert.equal(costOf({}), null);
	for (const wrong of ["0", "-1", "abc"]) {
		assert.equal(costOf({ flour: "2", butter: wrong }), null);
		assert.equal(costOf({ flour: "2" }, wrong), null);
	}
});

test("a draft with a cycle names it and has no cost", () => {
	const stall = kitchen("starter", "dough");
	stall.setRecipe("dough", { starter: 1 });
	const draft = costDraft(stall.records(), recipeOf({ flour: "1", dough: "1" }), {
		madeItemId: "starter",
	});
	assert.match(draft.lines[1].circular, /starter → dough → starter/);
	assert.equal(draft.batchCost, null);
});
