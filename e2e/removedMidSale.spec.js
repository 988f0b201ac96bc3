/** A session that ends while a sheet is open. */
import { hire } from "../dev/harness/actors.js";
import { openTeaStall } from "../server/tests/support/teaStall.js";
import { expect, test } from "./support/fixtures.js";
import { button, sheet, text } from "./support/screens.js";
import { addToCart } from "./support/selling.js";

test("a seller who is removed with Checkout open is signed out and told why", async ({
	openPhone,
	server,
}) => {
	const stall = await openTeaStall(server, { plan: "multiStall" });
	const seller = await hire(server, stall);
	const phone = await openPhone(seller);
	await addToCart(phone, "Tea");
	await button(phone, "Checkout").click();
	await expect(sheet(phone, "Checkout")).toBeVisible();
	await stall.http.delete(`/members/${seller.account.memberId}`);
	await expect(text(phone, /^You are no longer on the team/)).toBeVisible();
	await expect(phone.getByRole("dialog")).toBeHidden();
});
