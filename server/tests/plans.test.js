/** Plans: their limits, moving between them, and the operator's command. */
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { businessDay, DAY } from "@awning/core/base/days.js";
import { PLANS } from "@awning/core/team/plans.js";
import { previewDowngrade } from "@awning/core/team/team.js";
import { hire, signUp } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const invite = (owner) => owner.http.post("/invites", { name: "Ben", rights: {}, assignments: [] });
const currentPlan = async (owner) => (await owner.http.get("/plan")).plan;
const namesOf = (records) => records.map(({ name }) => name).sort();
const needs = (plan) => (error) => error.code === "plan" && error.details.plan === plan;

async function readOnlyNames(owner) {
	const records = await owner.records();
	const inUse = [...records.all("location"), ...records.all("member")].filter(
		({ active, status }) => active || status === "active",
	);
	return namesOf(inUse.filter(({ readOnly }) => readOnly));
}

async function outcomeOfSale(seller, locationId = seller.locationId) {
	const [{ status, error }] = await seller.push([teaSale(seller, { locationId })]);
	return error ? `${status}: ${error.message}` : status;
}

test("each plan has room for its staff, open invites included, and names the plan that has more", async () => {
	const owner = await signUp(server);
	await assert.rejects(invite(owner), needs("foodOpsPro"));
	await owner.setPlan("stallPro");
	await assert.rejects(invite(owner), needs("foodOpsPro"));
	await owner.setPlan("foodOpsPro");
	await invite(owner);
	await assert.rejects(invite(owner), needs("multiStall"));
	await owner.setPlan("multiStall");
	const atOnce = await Promise.allSettled(Array.from({ length: 5 }, () => invite(owner)));
	assert.deepEqual(
		atOnce.flatMap(({ reason }) => reason?.message ?? []),
		["Multi-Stall allows 5 staff accounts, and you have reached that limit."],
	);
});

test("only active locations count, and one always stays", async () => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const setMain = (active) =>
		owner.http.put(`/locations/${owner.locationId}`, { name: "Main stall", active });
	await assert.rejects(owner.addLocation("Pier"), needs("multiStall"));
	await assert.rejects(setMain(false), /at least one location/);
	await owner.setPlan("multiStall");
	await owner.addLocation("Pier");
	await assert.rejects(owner.addLocation(" pier"), /Another location has this name/);
	await owner.addLocation("Park");
	await assert.rejects(owner.addLocation("Fair"), { code: "limit" });
	await setMain(false);
	assert.equal(await outcomeOfSale(owner), "held: Main stall is deactivated.");
	await owner.addLocation("Fair");
	await assert.rejects(setMain(true), { code: "limit" });
});

test("a downgrade keeps the oldest writable, as previewed, until the owner picks others", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const pier = await owner.addLocation("Pier");
	const assignments = [{ locationId: owner.locationId }, { locationId: pier }];
	const ben = await hire(server, owner, { assignments });
	const mia = await hire(server, owner, { name: "Mia", assignments });
	const preview = previewDowngrade(await owner.records(), PLANS[2], Date.now());
	assert.deepEqual(preview.features, ["locations", "locationPrices", "crossStall"]);
	assert.deepEqual(namesOf(preview.readOnly), ["Mia", "Pier"]);

	await owner.setPlan("foodOpsPro");
	assert.deepEqual(await readOnlyNames(owner), ["Mia", "Pier"]);
	assert.equal(await outcomeOfSale(ben), "applied");
	assert.equal(await outcomeOfSale(owner, pier), "held: Pier is read-only on the current plan.");
	assert.match(await outcomeOfSale(mia), /^held: Mia's account is read-only/);

	const picks = [pier, mia.account.memberId];
	await owner.http.put("/plan/writable", { ids: picks });
	assert.deepEqual(await readOnlyNames(owner), ["Ben", "Main stall"]);
	assert.equal(await outcomeOfSale(mia, pier), "applied");
	await owner.setPlan("foodOpsPro");
	assert.deepEqual(await readOnlyNames(owner), ["Ben", "Main stall"], "a renewal keeps the picks");
	await owner.http.put("/plan/writable", {
		ids: [...picks, owner.locationId, ben.account.memberId],
	});
	assert.deepEqual(await readOnlyNames(owner), ["Mia", "Pier"], "picking all makes no more room");

	await owner.http.delete(`/members/${ben.account.memberId}`);
	assert.deepEqual(await readOnlyNames(owner), ["Pier"]);
	await owner.setPlan("free");
	assert.deepEqual(await readOnlyNames(owner), ["Mia", "Pier"]);
	await owner.setPlan("multiStall");
	assert.deepEqual(await readOnlyNames(owner), []);
});

test("Free gets 31 days of sales, expenses and stock history, and an upgrade brings back the rest", async () => {
	const owner = await openTeaStall(server, { plan: "stallPro" });
	const { business } = await owner.records();
	const inside = Date.now() - 30 * DAY;
	const outside = Date.now() - 31 * DAY;
	const firstDay = businessDay(inside, business);
	const dayBefore = businessDay(outside, business);
	const sales = [inside, outside].map((backdatedTo) => teaSale(owner, { backdatedTo }));
	await owner.apply(sales);
	for (const day of [firstDay, dayBefore]) {
		await owner.send("expense.save", {
			id: day,
			day,
			locationId: owner.locationId,
			amount: 5,
			category: "other",
		});
	}
	async function assertDays(expected) {
		for (const kind of ["order", "expense", "stockEntry", "dayTotal"]) {
			const params = { from: dayBefore, to: firstDay };
			const { records } = await owner.http.get(`/history/${kind}`, { params });
			assert.deepEqual(
				records.map(({ day }) => day),
				expected,
				kind,
			);
		}
	}

	await owner.setPlan("free");
	await assertDays([firstDay]);
	await assert.rejects(owner.http.get(`/history/order/${sales[1].id}`), { code: "missing" });
	assert.deepEqual(
		(await owner.records()).all("expense").map(({ day }) => day),
		[firstDay],
	);
	await owner.setPlan("stallPro");
	await assertDays([firstDay, dayBefore]);
	assert.equal((await owner.http.get(`/history/order/${sales[1].id}`)).record.total, "3");
});

test("a receipt that the verifier refuses leaves the plan unchanged", async () => {
	const owner = await signUp(server, { plan: "stallPro" });
	await assert.rejects(owner.setPlan("platinum"), /Your plan is unchanged/);
	assert.equal(await currentPlan(owner), "stallPro");
});

test("the operator's command sets a plan and holds its limits, or says what is wrong", async () => {
	const env = { ...process.env, DATABASE_URL: server.databaseUrl };
	const operate = (...args) =>
		promisify(execFile)("npm", ["run", "--silent", "set-plan", "--", ...args], { env });
	const owner = await signUp(server, { plan: "multiStall" });
	const staff = await hire(server, owner);
	await assert.rejects(operate(owner.account.email, "gold"), { code: 1, stderr: /^Usage: / });
	await assert.rejects(operate(staff.account.email, "free"), {
		code: 1,
		stderr: /owns no business/,
	});
	const { stdout } = await operate(owner.account.email.toUpperCase(), "stallPro");
	assert.equal(stdout, "Night Owl is now on Stall Pro.\n");
	assert.equal(await currentPlan(owner), "stallPro");
	assert.deepEqual(await readOnlyNames(owner), ["Ben"]);
});
