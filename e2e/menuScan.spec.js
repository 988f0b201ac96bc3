/** From a photo of a menu to a sale, with the real reader. */
import { signUp } from "../dev/harness/actors.js";
import { CAFE_MENU, drawMenu } from "../server/tests/support/drawMenu.js";
import { expectDashboard } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import { scanPhoto } from "./support/importing.js";
import {
	button,
	cutOffServer,
	fillIn,
	goTo,
	row,
	sheet,
	startBusiness,
	text,
} from "./support/screens.js";
import { addToCart, pay, tile } from "./support/selling.js";
import { restart } from "./support/storage.js";

const FAILURE = "Couldn't read menu, try a clearer photo or add items manually.";
const READING = { timeout: 60_000 };
const TEAS = {
	heading: "Tea",
	sizes: ["Small", "Large"],
	items: [
		{ name: "Jasmine Tea", price: [2.5, 3.4] },
		{ name: "Masala Chai", price: [3.1, 4.2] },
	],
};

const tickBox = (page, name) => page.getByRole("checkbox", { name: `Save ${name}` });

async function correct(page, name, values) {
	await row(page, name).click();
	await fillIn(sheet(page, "Edit dish"), values);
	await button(page, "Done").click();
}

test("a new owner scans two pages, corrects a dish and makes a sale", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone();
	await startBusiness(page, server, { skipScan: false });
	await scanPhoto(page, await drawMenu());
	await expect(text(page, "Found 6 dishes")).toBeVisible(READING);
	await expect(text(page, /Check every name and price against your menu/)).toBeVisible();
	await correct(page, "Flat White", { Name: "House White", Price: "3,95" });
	await tickBox(page, "Hot Chocolate").click();

	await button(page, "Add a page").click();
	await scanPhoto(page, await drawMenu({ sections: [CAFE_MENU[0], TEAS] }));
	await expect(text(page, "Found 8 dishes")).toBeVisible(READING);
	await button(page, "Save 7 dishes").click();
	await button(page, "Start selling").click();

	await addToCart(page, "House White", "Banana Bread", ["Masala Chai", "Large"]);
	await expect(tile(page, "Hot Chocolate")).toHaveCount(0);
	await pay(page);
	await expectDashboard(page, { sales: "$11.10" });
});

test("a failed page says so in the same words, and costs no draft", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await owner.send("product.save", {
		id: "latte",
		name: "iced latte",
		category: "Coffee",
		basePrice: 4,
	});
	const page = await openPhone(owner);
	await goTo(page, "More", "Settings", "Scan a menu");
	await scanPhoto(page, await drawMenu({ sections: [] }));
	await expect(text(page, FAILURE)).toBeVisible(READING);

	await scanPhoto(page, await drawMenu({ sections: [CAFE_MENU[0]] }));
	await expect(row(page, "Iced Latte")).toContainText("On the menu", READING);
	await expect(tickBox(page, "Iced Latte")).not.toBeChecked();
	await tickBox(page, "Iced Latte").click();
	await correct(page, "Flat White", { Name: "House White" });

	const reconnect = await cutOffServer(page, server);
	await button(page, "Add a page").click();
	await scanPhoto(page, await drawMenu({ sections: [TEAS] }));
	await expect(text(page, FAILURE)).toBeVisible();
	await button(page, "Save 3 dishes").click();
	await expect(text(page, /^Can't reach the server/)).toBeVisible();

	await reconnect();
	await button(page, "Send this photo again").click();
	await button(page, "Save 5 dishes").click(READING);
	await button(page, "See the menu").click();
	await expect(row(page, "House White")).toBeVisible();
	const records = await owner.records();
	expect(records.all("product")).toHaveLength(5);
	expect(records.get("product", "latte").basePrice).toBe("4.5");
});

test("a review outlasts a restart, with its strips and a page that zooms", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone(await signUp(server));
	const dearDish = { heading: "Specials", items: [{ name: "Party Cake", price: 39.5 }] };
	await goTo(page, "More", "Settings", "Scan a menu");
	await scanPhoto(page, await drawMenu({ sections: [dearDish, CAFE_MENU[0]], tilt: 4 }));
	await expect(text(page, "Found 4 dishes")).toBeVisible(READING);
	await correct(page, "Flat White", { Name: "House White" });
	await tickBox(page, "Iced Latte").click();

	await restart(page);
	await goTo(page, "More", "Settings", "Scan a menu");
	await expect(tickBox(page, "House White")).toBeChecked();
	await expect(tickBox(page, "Iced Latte")).not.toBeChecked();
	await expect(page.getByRole("img", { name: /as printed$/ })).toHaveAccessibleName(
		"Party Cake, as printed",
	);

	await button(page, "View page 1").click();
	const photo = page.getByRole("img", { name: "Your menu" });
	const shownWidth = async () => (await photo.boundingBox()).width;
	const fitted = await shownWidth();
	await button(page, "Zoom in").click();
	await expect.poll(shownWidth).toBeCloseTo(2 * fitted, 0);
	await button(page, "Close").click();

	await button(page, "Start over").click();
	await button(page, "Discard").click();
	await expect(text(page, "Your menu, from a photo")).toBeVisible();
});

test("a photo can't be taken for a scan while offline", async ({ openPhone, server }) => {
	const page = await openPhone();
	await startBusiness(page, server, { skipScan: false });
	await expect(button(page, "Take photo")).toBeEnabled();
	await page.context().setOffline(true);
	await expect(button(page, "Take photo")).toBeDisabled();
	await expect(button(page, "Choose photo")).toBeDisabled();
	await page.context().setOffline(false);
	await expect(button(page, "Choose photo")).toBeEnabled();
});
