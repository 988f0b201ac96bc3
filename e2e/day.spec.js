/** A market day from Open to Close, with no signal. */
import { summarize } from "@awning/core/reports/summary.js";
import { onHand } from "@awning/core/stock/stock.js";
import { signUp } from "../dev/harness/actors.js";
import { expectDashboard, expectFigures } from "./support/dashboard.js";
import { addBakes, BAKES, bookHarbour } from "./support/day.js";
import { readShared } from "./support/files.js";
import { expect, test } from "./support/fixtures.js";
import { button, expectSynced, field, fillIn, goTo, row, tab, text } from "./support/screens.js";
import { sell } from "./support/selling.js";

const tick = (page, name) => page.getByRole("checkbox", { name }).click();
const goods = (page, name) => page.getByRole("group", { name, exact: true });

test("a day is opened from its plan and closed with its profit, offline", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	await addBakes(owner);
	await bookHarbour(owner);
	const page = await openPhone(owner);
	await expectSynced(page);
	await page.context().setOffline(true);

	await goTo(page, "Home", "Open the day");
	await field(page, "Float").fill("50");
	await button(page, "Next").click();
	await expect(field(page, "Bagel made")).toHaveValue("10");
	await field(page, "Croissant made").fill("six");
	await button(page, "Open the day").click();
	await expect(text(page, "Check the marked quantities.")).toBeVisible();
	await field(page, "Croissant made").fill("6");
	await button(page, "Open the day").click();
	await expect(button(page, /^Opened /)).toBeVisible();

	await sell(page, BAKES);
	await goTo(page, "More", "Cash-up", "Pay out");
	await fillIn(page, { Amount: "2", Note: "Ice" });
	await tick(page, "Also an expense");
	await button(page, "Save").click();

	await goTo(page, "Home", "Close the day");
	await field(page, "Bagel left").fill("8");
	await tab(goods(page, "Croissant"), "Giveaway").click();
	await tab(goods(page, "Doughnut"), "Keep").click();
	await button(page, "Next").click();
	await expect(field(page, "Fee paid")).toHaveValue("11.50");
	await tick(page, "Paid from the cash box");
	await button(page, "Next").click();
	await expect(text(page, /^Expected \$51\.50/)).toBeVisible();
	await button(page, "Count notes and coins").click();
	await field(page, "Number of $10.00").fill("4.5");
	await button(page, "Close the day").click();
	await expect(field(page, "Cash counted")).toHaveAttribute("aria-invalid", "true");
	await fillIn(page, { "Number of $10.00": "5", "Number of $0.25": "6" });
	await expect(field(page, "Cash counted")).toHaveValue("51.50");
	await button(page, "Close the day").dblclick();

	// 15.00 of sales, less 2.50 sold, 15.50 left over, the fee of 11.50 and 2.00 of ice.
	await expectFigures(page, { "The day's profit": "-$16.50" });
	await expect(row(page, "Balanced")).toBeVisible();
	await button(page, "Share summary").click();
	expect(await readShared(row(page, "Share as text"))).toMatch(/Estimated profit\W+\$16\.50/);
	await expectDashboard(page, { expenses: "$13.50", profit: "-$16.50" });
	await expect(button(page, /^Closed /)).toBeVisible();

	await page.context().setOffline(false);
	await expectSynced(page);
	const records = await owner.records();
	expect(summarize(records.all("dayTotal"), "USD").profit).toBe("-16.5");
	expect(BAKES.map((id) => onHand(records, id, owner.locationId))).toEqual([
		"0",
		"0",
		"9",
		"0",
		"0",
	]);
});

test("a step that is skipped records nothing", async ({ openPhone, server }) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	await addBakes(owner, 4);
	await bookHarbour(owner);
	const page = await openPhone(owner);
	await goTo(page, "Home", "Close the day", "Next", "Previous step", "Skip");
	await expect(field(page, "Fee paid")).toHaveValue("10.00");
	await button(page, "Skip").click();
	await field(page, "Cash counted").fill("5");
	await button(page, "Skip").click();
	await expectFigures(page, { "The day's profit": "$0.00" });
	await expect(row(page, "The cash wasn't counted")).toBeVisible();
});
