/** Recipes, location prices and copies come out the same, whichever phone syncs first. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { openProductEditor } from "../../../dev/harness/productEditor.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const extras = (qty) => {
	const options = [{ id: "strong", name: "Strong", price: 1, itemId: "leaf", qty }];
	return [{ id: "extras", name: "Extras", min: 0, max: 1, options }];
};

function teaStall() {
	const stall = createStall();
	stall.addLocation("pier");
	stall.addItem("leaf");
	stall.addItem("brew", { kind: "prepared" });
	for (const id of ["can", "bottle"]) stall.addItem(id, { kind: "finished" });
	stall.addProduct("cola", 2, { itemId: "can" });
	stall.addProduct("tea", 3, {
		recipe: recipeOf({ leaf: 8 }),
		variants: [{ id: "large", name: "Large", priceDelta: 1 }],
		modifierGroups: extras(1),
	});
	return stall;
}

const sending = (type, payload) => (stall) => (options) => stall.send(type, payload, options);

/** Two offline phones make a change in turn. Yields the stall for each order of arrival. */
function* afterBoth(earlier, later) {
	for (const isLaterFirst of [false, true]) {
		const stall = teaStall();
		const arrivals = [earlier, later].map((prepare) => {
			const send = prepare(stall);
			const createdAt = stall.wait(1000);
			return () => send({ createdAt });
		});
		for (const arrive of isLaterFirst ? arrivals.reverse() : arrivals) arrive();
		yield stall;
	}
}

const TEA = { targetType: "product", targetId: "tea" };
const LARGE = { targetType: "variant", targetId: "large", productId: "tea" };
const BREW = { targetType: "item", targetId: "brew" };
const saving = (target, uses) => sending("recipe.save", { ...target, ...recipeOf(uses) });
const leafIn = (stall, { targetId }) => stall.get("recipe", targetId)?.lines[0].qty;

test("the later change to a recipe stands, and so does its removal", () => {
	for (const target of [TEA, LARGE, BREW]) {
		for (const later of [{ leaf: "5" }, {}]) {
			for (const stall of afterBoth(saving(target, { leaf: 4 }), saving(target, later))) {
				assert.equal(leafIn(stall, target), later.leaf);
			}
		}
	}
});

test("the later recipe stands between the product's editor and the recipe's own", () => {
	const editing = (leaf) => (stall) => {
		const save = openProductEditor(stall, stall.get("product", "tea"));
		const type = (typed) => (typed.recipe = typed.variants[0].recipe = recipeOf({ leaf }));
		return (options) => save(type, options);
	};
	for (const target of [TEA, LARGE]) {
		const stalls = [
			...afterBoth(editing("4"), saving(target, { leaf: 5 })),
			...afterBoth(saving(target, { leaf: 4 }), editing("5")),
		];
		for (const stall of stalls) assert.equal(leafIn(stall, target), "5");
	}
});

test("the later recipe stands between a copied one and a saved one", () => {
	const pasting = (leaf) =>
		sending("recipe.copy", { copies: [{ productId: "tea", recipe: recipeOf({ leaf }) }] });
	const stalls = [
		...afterBoth(pasting(4), saving(TEA, { leaf: 5 })),
		...afterBoth(saving(TEA, { leaf: 4 }), pasting(5)),
	];
	for (const stall of stalls) assert.equal(leafIn(stall, TEA), "5");
});

test("the later price at a location stands, and another location's is its own", () => {
	const pricing = (locationId, price) =>
		sending("product.price", { productId: "tea", locationId, price });
	const cases = [
		[pricing("pier", 5), ["5"]],
		[pricing("pier", null), []],
		[pricing("main", 6), ["4", "6"]],
	];
	for (const [later, expected] of cases) {
		for (const stall of afterBoth(pricing("pier", 4), later)) {
			const { locationPrices } = stall.get("product", "tea");
			assert.deepEqual(locationPrices.map(({ price }) => price).sort(), expected);
		}
	}
});

const copying = (productId) => sending("product.duplicate", { productId, name: "Copy" });
const changing = (id, changes) =>
	sending("product.save", { id, name: id, basePrice: 3, sharesChanges: true, ...changes });
const copyIn = (stall) =>
	stall
		.records()
		.all("product")
		.find(({ name }) => name === "Copy");

test("a copy has the finished item of its time, or none if there was none", () => {
	for (const [id, itemId] of Object.entries({ cola: "can", tea: null })) {
		for (const stall of afterBoth(copying(id), changing(id, { itemId: "bottle" }))) {
			assert.equal(copyIn(stall).itemId, itemId);
		}
	}
});

test("a copy shares its option groups, so a later change to what they take reaches it", () => {
	for (const stall of afterBoth(copying("tea"), changing("tea", { modifierGroups: extras(2) }))) {
		assert.equal(copyIn(stall).modifierGroups[0].options[0].qty, "2");
	}
});

test("a later change to a product doesn't outrank an edit of its copy", () => {
	const stall = teaStall();
	const createdAt = stall.wait(1000);
	stall.addProduct("tea", 3, { recipe: recipeOf({ leaf: 9 }) });
	const copy = { productId: "tea", name: "Copy" };
	const target = { ...TEA, targetId: stall.send("product.duplicate", copy, { createdAt }) };
	saving(target, { leaf: 4 })(stall)({ createdAt: createdAt + 1 });
	assert.equal(leafIn(stall, target), "4");
});
