/** Staff with a single right: every way on that they are shown opens a screen. */
import { hire, signUp } from "../dev/harness/actors.js";
import { menuCommands } from "../dev/demo/menu.js";
import { expect, test } from "./support/fixtures.js";
import { button, goTo, row, text } from "./support/screens.js";

const FOR_ALL = ["My shifts", "Settings"];
const OTHERS = ["Orders", "Cash-up", "Expenses", "Insights", "Menu", "Events", "Staff", "Plan"];
const WAYS = {
	sales: { Sell: [], Queue: [], More: ["Orders", "Cash-up", ...FOR_ALL] },
	inventory: { Stock: ["Count", "Production", "Purchases", "Movements", "Reports"], More: FOR_ALL },
	expenses: { More: ["Expenses", ...FOR_ALL] },
	backdate: { More: FOR_ALL },
};

for (const [right, ways] of Object.entries(WAYS)) {
	test(`the ${right} right alone leads to no dead end`, async ({ openPhone, server }) => {
		const owner = await signUp(server, { plan: "foodOpsPro" });
		await owner.apply(menuCommands(owner.locationId).map((command) => owner.command(...command)));
		const page = await openPhone(await hire(server, owner, { rights: { [right]: true } }));
		for (const [tab, links] of Object.entries(ways)) {
			await goTo(page, tab);
			for (const link of links) {
				await goTo(page, tab, link);
				await expect(button(page, "Back")).toBeVisible();
			}
		}
		await goTo(page, "More");
		await expect(text(page, "Nothing is open to you yet")).toHaveCount(
			right === "backdate" ? 1 : 0,
		);
		for (const link of OTHERS.filter((other) => !ways.More.includes(other))) {
			await expect(row(page, link)).toHaveCount(0);
		}
	});
}
