/** The event estimate: which days it averages, and what it falls back on. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../base/days.js";
import { estimateSales } from "../forecast.js";
import { MARKET_NIGHTS, sellOn, spendOn, TODAY } from "../../../dev/harness/markets.js";
import { createStall } from "../../../dev/harness/stall.js";

const WEEKEND = { locationId: "main", startDate: "2027-01-16", endDate: "2027-01-17" };

const teas = (ago, qty, locationId = "main") => ({
	locationId,
	day: addDays(TODAY, -ago),
	figures: { products: { tea: { qty: `${qty}` } } },
});

const estimate = (totals) => estimateSales(totals, WEEKEND, { today: TODAY });

test("800 teas over 8 market nights give 200 for a two-night event", () => {
	const stall = createStall();
	for (const day of MARKET_NIGHTS) sellOn(stall, day, { qty: 100 });
	const { units, basis } = estimate(stall.records().all("dayTotal"));
	assert.deepEqual(units, { tea: "200" });
	assert.deepEqual(
		{ ...basis, totals: basis.totals.length },
		{ period: "recent", isLocal: true, totals: 8, from: "2026-12-12", to: "2027-01-03" },
	);
});

test("a day with only an expense or a refund isn't a selling day", () => {
	const stall = createStall();
	sellOn(stall, "2027-01-02", { qty: 50 });
	spendOn(stall, "2027-01-04", 20);
	assert.deepEqual(estimate([...stall.records().all("dayTotal"), teas(2, -1)]).units, {
		tea: "100",
	});
});

test("a product is averaged over every selling day, not only those on which it sold", () => {
	const stall = createStall();
	sellOn(stall, "2027-01-02", { qty: 10 });
	sellOn(stall, "2027-01-03", { productId: "bun", qty: 7 });
	assert.deepEqual(estimate(stall.records().all("dayTotal")).units, { tea: "10", bun: "7" });
});

test("the 28 days end yesterday", () => {
	assert.deepEqual(estimate([teas(29, 900), teas(28, 10), teas(1, 30), teas(0, 1)]).units, {
		tea: "40",
	});
});

test("other locations count only when this one sold nothing, and then as one stall", () => {
	const others = [teas(7, 100, "pier"), teas(6, 100, "pier"), teas(7, 40, "park")];
	assert.deepEqual(estimate([...others, teas(7, 5)]).units, { tea: "10" });
	const { units, basis } = estimate([...others, teas(60, 5)]);
	assert.deepEqual(units, { tea: "160" });
	assert.deepEqual([basis.period, basis.isLocal], ["recent", false]);
});

test("after a break, the latest 28 selling days stand in", () => {
	const season = Array.from({ length: 40 }, (_, week) => teas(35 + 7 * week, week < 28 ? 10 : 999));
	const { units, basis } = estimate([...season, teas(0, 1)]);
	assert.deepEqual(units, { tea: "20" });
	assert.deepEqual([basis.period, basis.totals.length], ["older", 28]);
});

test("with no sales before today there is no estimate", () => {
	assert.deepEqual(estimate([teas(0, 3)]), { basis: null, units: {}, preOrdered: "0" });
});
