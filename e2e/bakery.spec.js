/** A day's baking through the screens, with every figure worked out by hand. */
import { signUp } from "../dev/harness/actors.js";
import { expectDashboard, expectFigures } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import { addIngredients, openRecipe } from "./support/menu.js";
import { button, expectSynced, field, goTo, row } from "./support/screens.js";
import { sell } from "./support/selling.js";
import { addItem, fillQuantity, openItem } from "./support/stock.js";
import { expectTexts, fillPurchase, fillRun, save } from "./support/supply.js";

const PERIOD_REPORT = {
	Butter: "in g Opening 0 In +2,000 Sold 0 Used -1,000 Wasted 0 Moved 0 Variance 0 Closing 1,000",
	Dough: "in g Opening 0 In +16,000 Sold 0 Used -12,000 Wasted 0 Moved 0 Variance 0 Closing 4,000",
	Flour:
		"in g Opening 0 In +25,000 Sold 0 Used -10,000 Wasted 0 Moved 0 Variance -200 Closing 14,800",
	Roll: "in pc Opening 0 In +150 Sold -10 Used 0 Wasted -4 Moved 0 Variance -2 Closing 134",
};

async function writeRecipe(page, name, kind, uses, makes) {
	await openRecipe(page, name, kind);
	await addIngredients(page, uses);
	await fillQuantity(page, "Batch yield", makes);
	await button(page, /^Save/).click();
	await expect(field(page, "Batch yield")).toBeHidden();
}

async function expectBooks(page) {
	// 10 rolls at 5.00. COGS is 10 × 2.90 sold and 11.60 of waste.
	await expectDashboard(page, { sales: "$50.00", cogs: "$40.60", profit: "$9.40" });
	await goTo(page, "Stock", "Reports");
	// 14,800 × 0.046 + 1,000 × 0.12 + 4,000 × 0.03625 + 134 × 2.90.
	await expectTexts(page, "$1,334.40 on hand");
	await button(page, /^Stock in and out/).click();
	for (const [name, figures] of Object.entries(PERIOD_REPORT)) {
		await expect(row(page, name)).toHaveAccessibleName(`${name} ${figures}`);
	}
	await expectFigures(page, { Variance: "-$15.00" });
}

test("from a 25 kg sack through dough, rolls and sales to the closing count", async ({
	openPhone,
	server,
}) => {
	test.slow();
	const owner = await signUp(server, { plan: "stallPro" });
	const page = await openPhone(owner);

	await test.step("set up the items, their recipes and the product", async () => {
		const pack = { name: "sack", holds: "25 kg" };
		await addItem(page, { name: "Flour", unit: "g", pack, cost: "1000", per: "1 sack" });
		await addItem(page, { name: "Butter", unit: "g", cost: "100", per: "1 kg", stock: "1 kg" });
		await addItem(page, { name: "Dough", kind: "prepared", unit: "g" });
		await addItem(page, { name: "Roll", kind: "finished", unit: "pc" });
		await writeRecipe(page, "Dough", "prepared", { Flour: "5 kg", Butter: "500" }, "8 kg");
		await writeRecipe(page, "Roll", "finished", { Dough: "4 kg" }, "50");
		await openItem(page, "Roll", "finished");
		await button(page, /^Sell /).click();
		await field(page, "Price").fill("5");
		await button(page, "Save").click();
		await expect(field(page, "Price")).toBeHidden();
	});

	await test.step("buy a sack of flour and a kilo of butter", async () => {
		await save(
			await fillPurchase(page, { Flour: ["1 sack", "1150"], Butter: ["1 kg", "140"] }, "Mill"),
		);
		// No flour was left, so it is 1,150 ÷ 25. Butter is (100 + 140) ÷ 2.
		await expectTexts(
			page,
			"$1,290.00",
			"Unit cost $40.00 → $46.00 / kg",
			"Unit cost $100.00 → $120.00 / kg",
		);
		// A batch of dough was 200 + 50 and is now 230 + 60. It makes 100 rolls.
		await expectTexts(row(page, "Roll"), "Cost $2.50 → $2.90", "Margin 50% → 42%");
	});

	await page.context().setOffline(true);

	await test.step("make two batches of dough and three of rolls", async () => {
		const dough = await fillRun(page, "Dough", { batches: "2" });
		await expect(field(dough, "Quantity made")).toHaveValue("16000");
		await expectTexts(dough.getByRole("group", { name: "Flour" }), "10,000 g", "25,000 g on hand");
		await expectTexts(dough.getByRole("group", { name: "Butter" }), "1,000 g", "2,000 g on hand");
		await expectTexts(dough, "$580.00");
		await save(dough);

		const rolls = await fillRun(page, "Roll", { batches: "3", made: "146" });
		await expectTexts(
			rolls,
			"Should make 150 pc. 4 pc short is $11.60 of waste.",
			"16,000 g on hand",
		);
		await save(rolls);
		await row(page, "Roll").click();
		await expectTexts(page, "146 pc", "12,000 g", "$435.00", "$11.60");
	});

	await test.step("sell ten rolls, and count what is left", async () => {
		await sell(page, Array(6).fill("Roll"));
		await sell(page, Array(4).fill("Roll"));
		await goTo(page, "Stock", "Count");
		await page.getByRole("tab", { name: "Closing count" }).click();
		for (const [name, counted] of Object.entries({ Flour: "14800", Dough: "4000", Roll: "134" })) {
			await field(page, `${name} counted`).fill(counted);
		}
		await button(page, "Save count of 3 items").click();
		// 200 g of flour at 0.046, and 2 rolls at 2.90.
		await expectTexts(page, "Expected 15,000 g", "-$9.20", "Expected 136 pc", "-$5.80", "-$15.00");
	});

	await test.step("read the same books offline, and on a second phone once synced", async () => {
		await expectBooks(page);
		expect((await owner.records()).all("production")).toEqual([]);
		await page.context().setOffline(false);
		await goTo(page, "Home");
		await expectSynced(page);
		await expectBooks(await openPhone(owner));
	});
});
