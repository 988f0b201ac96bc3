/** Numbers typed as an Indonesian phone writes them. */
import { signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { button, field, fillIn, goTo, row, tab, text } from "./support/screens.js";
import { choice } from "./support/selling.js";

test("15.000 rupiah is fifteen thousand, and no typing wipes or inflates a cart", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { currency: "IDR" });
	await owner.send("product.save", { id: "tea", name: "Es teh", basePrice: 1 });
	const page = await openPhone(owner);
	await goTo(page, "More", "Settings", "Language");
	await choice(page, "Bahasa Indonesia").click();
	await button(page, "Kembali").click();
	await row(page, "Menu").click();
	await row(page, "Es teh").click();
	await fillIn(page, { Harga: "15.000" });
	await button(page, /^Simpan/).click();
	const price = async () => (await owner.records()).get("product", "tea").basePrice;
	await expect.poll(price).toBe("15000");

	await expect(field(page, "Harga")).toBeHidden();
	await button(page, "Kembali").click();
	await tab(page, "Jual").click();
	await button(page, /^Es teh/).click();
	await button(page, /^Keranjang/).click();
	const quantity = field(page, "Jumlah Es teh");
	await quantity.fill("0");
	await quantity.fill("");
	await quantity.pressSequentially("٢,5");
	await expect(text(page, "Isi bilangan bulat.")).toBeVisible();
	await expect(button(page, /^Ubah Es teh/)).toHaveAccessibleName(/30\.000$/);
});
