/** The till's grid and lines, on a small phone with no signal. */
import { counterCommands } from "../dev/demo/counter.js";
import { signUp } from "../dev/harness/actors.js";
import { addDemoMenu } from "./support/counter.js";
import { readShared } from "./support/files.js";
import { expect, test } from "./support/fixtures.js";
import { openProduct, toggle } from "./support/menu.js";
import { choosePhoto } from "./support/photos.js";
import {
	button,
	closeSheet,
	expectSynced,
	field,
	goTo,
	row,
	sheet,
	text,
} from "./support/screens.js";
import { addToCart, cartStrip, choice, expectCart, pay, tile } from "./support/selling.js";

const ALL_SHOWN = { ratio: 1 };

async function openStall({ openPhone, server }) {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const teas = ["pearls", "pudding"].map((id) => [
		"product.save",
		{
			id,
			name: `Brown sugar roasted oolong milk tea with ${id}`,
			category: "Drinks",
			basePrice: 5,
		},
	]);
	const commands = [...counterCommands(await owner.records()), ...teas];
	await owner.apply(commands.map((command) => owner.command(...command)));
	const page = await openPhone(owner, { viewport: { width: 360, height: 740 } });
	await goTo(page, "Sell");
	await expectSynced(page);
	await page.context().setOffline(true);
	async function synced() {
		await page.context().setOffline(false);
		await expectSynced(page);
		return owner.records();
	}
	return { page, synced };
}

test("twelve tiles fit, and a line is weighed, priced, noted and sold out", async ({
	openPhone,
	server,
}) => {
	const { page, synced } = await openStall({ openPhone, server });
	const tiles = await button(page, /^(?!Cart).*, (\$|Ask price)/).all();
	const boxes = () => Promise.all(tiles.map((one) => one.boundingBox()));
	expect(tiles).toHaveLength(12);
	for (const one of tiles) await expect(one).toBeInViewport(ALL_SHOWN);
	await expect(text(page, /… pudding$/)).toBeVisible();
	const before = await boxes();
	await addToCart(page, "Sesame cookie", "Pork bao", "Pork bao");
	expect(await boxes()).toEqual(before);

	await button(page, "Sold out").click();
	await button(page, "Variants and options: Limeade").click();
	await toggle(page, "Less").click();
	await closeSheet(page, "Sold out");
	await tile(page, "Milk tea").click();
	await expect(button(page, "Write a note")).toBeInViewport(ALL_SHOWN);
	await expect(choice(page, "Less · Sold out")).toBeDisabled();
	await expect(text(page, "Contains milk.")).toBeVisible();
	await button(page, "Add $3.50").click();

	await tile(page, "Roast pork").click();
	await field(page, "Weight").fill("0.250");
	await button(page, "Add $9.00").click();
	await tile(page, "Party tray").click();
	await expect(button(page, "Add $0.00")).toBeDisabled();
	await field(page, "Price").fill("60");
	await button(page, "Add $60.00").click();
	await button(page, "Other amount").click();
	await field(page, "Price").fill("1.5");
	await button(page, "Add $1.50").click();

	await cartStrip(page).click();
	await button(page, /^Edit Pork bao/).click();
	await field(page, "Item note").fill("No coriander");
	await button(page, /^Update /).click();
	await expect(button(page, "Edit Pork bao, No coriander, $4.50")).toBeVisible();
	await button(page, "Edit Pork bao, $4.50").click();
	await expect(choice(page, "No coriander")).toBeVisible();
	await closeSheet(page, "Pork bao");
	await closeSheet(page, "Cart");
	await expectCart(page, "7 items, $85.00");
	await pay(page);
	await expect(tile(page, "Sesame cookie")).toContainText("39 left");

	const [{ lines }] = (await synced()).all("order");
	expect(lines.slice(1)).toMatchObject([
		{ qty: 1 },
		{ qty: 1, note: "No coriander" },
		{ options: [{ groupName: "Sugar", name: "50%" }, { name: "Normal" }] },
		{ weight: "0.25", uses: { pork: "350" } },
		{ qty: 1, unitPrice: "60", askedPrice: true },
		{ unitPrice: "1.5", offMenu: true },
	]);
});

test("the owner arranges the till, edits a shared group once and shares the chart", async ({
	openPhone,
	server,
}) => {
	const { page, synced } = await openStall({ openPhone, server });
	await goTo(page, "More", "Menu", "Arrange");
	await page.getByTestId("Drag Drinks").hover();
	const { x, y } = await page.getByTestId("Drag Bao").boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + 20, y + 10, { steps: 12 });
	await page.mouse.up();
	await expect(button(page, "Move Drinks up")).toBeDisabled();
	await choice(sheet(page, "Arrange the till"), "Drinks").click();
	await button(page, "Move Milk tea up").click();
	await button(page, "Done").click();

	await button(page, "Allergens").click();
	const chart = await readShared(button(page, "Share"));
	expect(chart).toContain("Tofu bao: Contains gluten, milk, soy.");
	expect(chart).toContain("Pearls: Not all checked for allergens.");
	expect(await readShared(button(page, "Print"))).toContain("Pearls <b>(not all checked)</b>");
	await button(page, "Check").click();
	await button(page, "Allergens: Not checked").click();
	await button(page, "It has none of these").click();
	await button(page, "Save item").click();
	await expect(button(page, "Check")).toBeHidden();
	await closeSheet(page, "Allergen chart");

	await openProduct(page, "Limeade");
	await choosePhoto(page);
	await row(page, "Ice").click();
	await field(page, "Option").first().fill("No ice");
	await button(page, "Arrange options").click();
	await button(page, "Move No ice down").click();
	await button(sheet(page, "Arrange options"), "Done").click();
	await button(sheet(page, "Edit group"), "Done").click();
	await button(page, "Save").click();
	await expect(button(page, "Add product")).toBeVisible();

	await goTo(page, "Sell");
	await expect(button(page, /^(?!Cart).*, \$/).nth(2)).toContainText("Milk tea");
	await expect(tile(page, "Limeade").locator("img")).toHaveJSProperty("naturalHeight", 280);
	const tea = (await synced()).get("product", "milk-tea");
	expect(tea.modifierGroups[1].options.map(({ name }) => name)).toEqual([
		"Less",
		"No ice",
		"Normal",
	]);
	expect(tea.contains["with-pearls"]).toEqual({ found: [], isChecked: true });
});
