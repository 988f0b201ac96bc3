/** Numbers typed as an Indonesian phone writes them. */
import { signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { button, expectSynced, field, fillIn, goTo, text } from "./support/screens.js";

test("15.000 rupiah is fifteen thousand, and no typing wipes or inflates a cart", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { currency: "IDR" });
	await owner.send("product.save", { id: "tea", name: "Es teh", basePrice: 1 });
	const page = await openPhone(owner, { locale: "id-ID" });
	await goTo(page, "More", "Menu", "Es teh");
	await fillIn(page, { Price: "15.000" });
	await button(page, /^Save/).click();
	await goTo(page, "Sell");
	await expectSynced(page);
	expect((await owner.records()).get("product", "tea").basePrice).toBe("15000");

	await button(page, /^Es teh/).click();
	await button(page, /^Cart/).click();
	const quantity = field(page, "Quantity of Es teh");
	await quantity.fill("0");
	await quantity.fill("");
	await quantity.pressSequentially("٢,5");
	await expect(text(page, "Enter a whole number.")).toBeVisible();
	await expect(button(page, /^Edit Es teh/)).toHaveAccessibleName(/30\.000$/);
});
