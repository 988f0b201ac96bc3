/** Choosing the products that a stall offers. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { isOfferedAt } from "../products.js";
import { createStall } from "../../../dev/harness/stall.js";

test("a product leaves one stall only, and a new stall has all that is on sale anywhere", () => {
	const stall = createStall();
	stall.addLocation("pier");
	for (const id of ["tea", "bun"]) stall.addProduct(id, 3);
	const offer = (productIds, offered) =>
		stall.send("location.offer", { locationId: "pier", productIds, offered });
	const menuAt = (place) =>
		["tea", "bun"].filter((id) => isOfferedAt(stall.get("product", id), place));

	offer(["tea", "bun"], false);
	assert.deepEqual([menuAt("main"), menuAt("pier")], [["tea", "bun"], []]);
	offer(["tea"], true);
	stall.addProduct("pie", 3, { availableAt: [] });
	stall.addLocation("park");
	assert.deepEqual([menuAt("pier"), menuAt("park")], [["tea"], ["tea", "bun"]]);
	assert.deepEqual(stall.get("product", "pie").availableAt, []);
});
