/** A customer follows their order from the code at the till. */
import { signUp } from "../dev/harness/actors.js";
import { readQrCode } from "../dev/harness/readQrCode.js";
import { expect, test } from "./support/fixtures.js";
import { button, goTo, row } from "./support/screens.js";
import { sell } from "./support/selling.js";

/** Runs in the page. */
function countNotes() {
	const { start } = OscillatorNode.prototype;
	globalThis.notesPlayed = 0;
	OscillatorNode.prototype.start = function (at) {
		globalThis.notesPlayed += 1;
		start.call(this, at);
	};
}

test("a customer scans their number and hears when it is ready, until the link is replaced", async ({
	server,
	openPhone,
	page: customer,
}) => {
	const owner = await signUp(server);
	const { locationId } = owner;
	await owner.send("product.save", { id: "tea", name: "Tea", basePrice: 3 });
	const till = await openPhone(owner, { deviceScaleFactor: 2 });
	await sell(till, ["Tea"], { tendered: "5" });
	await expect(button(till, "Open order B1")).toBeVisible();
	await expect(button(till, /QR code/)).toHaveCount(0);
	await goTo(till, "More", "Settings", "Customer page");
	await till.getByRole("switch").click();
	await expect(row(till, "QR poster")).toBeVisible();
	await sell(till, ["Tea"], { tendered: "5" });
	const code = button(till, "Enlarge the QR code for B2");
	await code.locator("svg").waitFor();

	await customer.addInitScript(countNotes);
	await customer.goto(await readQrCode(await code.screenshot()));
	const own = customer.getByRole("status");
	await expect(own).toHaveText(/B2\s+It is being prepared\.$/, { useInnerText: true });
	await button(customer, "Chime when it is ready").click();
	await expect(customer.getByText("Keep this page open")).toBeVisible();

	await customer.context().setOffline(true);
	await expect(customer.getByRole("alert")).toContainText("isn't live");
	const { id: orderId } = (await owner.records())
		.all("order")
		.find(({ number }) => number === "B2");
	await owner.send("order.status", { orderId, status: "ready", seenAt: 0 });
	expect(await customer.evaluate(() => globalThis.notesPlayed)).toBe(0);
	await customer.context().setOffline(false);
	await expect(own).toHaveText(/B2\s+It is ready/, { useInnerText: true });
	await expect(customer.getByRole("alert")).toBeHidden();

	await customer.locator("label", { hasText: "Menu" }).click();
	await owner.send("product.soldOut", { productId: "tea", locationId, soldOut: true });
	await expect(customer.getByText("Sold out")).toBeVisible();
	expect(await customer.evaluate(() => globalThis.notesPlayed)).toBe(4);

	await goTo(till, "More", "Settings", "Customer page");
	await row(till, "Replace the link").click();
	await button(till, "Replace").click();
	await expect(customer.getByRole("heading")).toHaveText(["This page is closed"]);
});
