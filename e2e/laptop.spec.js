/** On a laptop, the side bar leads everywhere, and the till and forms need no mouse. */
import { signUp } from "../dev/harness/actors.js";
import { addDemoMenu } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import { findFaults } from "./support/inspect.js";
import { button, field, row, sheet, tab } from "./support/screens.js";
import { choice, lastSale, tile } from "./support/selling.js";

test("a sale and a product are entered from the keyboard", async ({ openPhone, server }) => {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const page = await openPhone(owner, { viewport: { width: 1366, height: 768 } });
	const { keyboard } = page;
	await tab(page, "Sell").press("Enter");
	await tile(page, "Pork bao").waitFor();
	expect(await findFaults(page)).toEqual([]);

	await keyboard.type("tofu\nmilk\n");
	await expect(sheet(page, "Milk tea")).toBeFocused();
	await keyboard.press("Shift+Tab");
	await expect(button(page, "Add $3.50")).toBeFocused();
	await keyboard.press("Tab");
	await expect(button(page, "Close")).toBeFocused();
	await keyboard.press("Escape");
	await expect(page.getByRole("searchbox")).toBeFocused();

	await keyboard.type("milk\n");
	await expect(sheet(page, "Milk tea")).toBeFocused();
	for (const key of ["ArrowDown", "ArrowRight", "Space"]) await keyboard.press(key);
	await expect(choice(page, "Large")).toBeChecked();
	await keyboard.type("12\n");
	await expect(page.getByRole("searchbox")).toBeFocused();
	await keyboard.press("Control+Enter");
	await expect(sheet(page, "Checkout")).toBeFocused();
	await keyboard.type("100\n");
	await expect(lastSale(page)).toContainText("$42.00");

	await button(page, "Menu").press("Enter");
	await button(page, "Add product").press("Enter");
	await expect(field(page, "Name")).toBeFocused();
	await keyboard.type("Duck bao\n");
	await expect(field(page, "Price")).toBeFocused();
	await keyboard.type("25\n");
	await button(page, "Add product").waitFor();
	await keyboard.type("duck");
	await expect(row(page, "Duck bao")).toContainText("$25.00");
});
