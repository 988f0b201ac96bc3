/** Staff, held sales, locations, plans and settings. */
import { hire } from "../../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../../server/tests/support/teaStall.js";
import { button, field, goTo, row } from "../support/screens.js";

const closeSheet = (page) => button(page.getByRole("dialog").last(), "Close").last().click();

async function tourDemo(page, visit) {
	const stops = {
		staff: ["Staff"],
		member: ["Staff", "Mia"],
		invite: ["Staff", "Invite staff"],
		locations: ["Locations"],
		location: ["Locations", "Old Town"],
		prices: ["Settings", "Prices per location"],
		plan: ["Plan"],
		settings: ["Settings"],
	};
	for (const [stop, path] of Object.entries(stops)) {
		await goTo(page, "More", ...path);
		await visit(stop);
	}
	const sheets = {
		"new-location": ["Locations", "Add location"],
		downgrade: ["Plan", "Move down to Free"],
		currency: ["Settings", "Currency"],
		"time-zone": ["Settings", "Time zone"],
		"day-start": ["Settings", "Day start"],
		goal: ["Settings", "Daily goal"],
		"delete-account": ["Settings", "Delete account"],
	};
	for (const [stop, path] of Object.entries(sheets)) {
		await goTo(page, "More", ...path);
		await visit(stop);
		await closeSheet(page);
	}
	await visit("account");
}

/** A business of the tour's own, for what takes a change to show. */
async function tourChanges(visit, { server, openPhone }) {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	await owner.addLocation("Pier");
	const staff = await hire(server, owner, { assignments: [] });
	const paid = teaSale(owner, { number: "A1" });
	await owner.apply([paid]);
	await staff.push([
		staff.command("order.void", { orderId: paid.id, reason: "Left", made: false }),
	]);
	const sales = ["B1", "B2"].map((number) => teaSale(staff, { number }));
	await staff.push([
		...sales,
		staff.command("order.method", { orderId: sales[0].id, payMethod: "wallet" }),
	]);
	const page = await openPhone(owner);

	await goTo(page, "More", "Staff", "Invite staff");
	await page.getByRole("tab", { name: "By code" }).click();
	await field(page, "Display name").fill("Mia");
	await button(page, "Add an assignment").click();
	await visit("assignments", page);
	await button(page, "Make code").click();
	await button(page, "Share").waitFor();
	await visit("invite-code", page);
	await button(page, "Done").click();
	await row(page, "Mia").click();
	await visit("invited", page);

	await owner.setPlan("foodOpsPro");
	await goTo(page, "More", "Staff");
	await visit("staff-read-only", page);
	await goTo(page, "More", "Plan", "Choose which stay in use");
	await visit("writable", page);
	await closeSheet(page);
	await owner.setPlan("free");
	await goTo(page, "More", "Locations");
	await visit("locations-locked", page);
	await button(page, "Add location").click();
	await visit("upgrade", page);
	await closeSheet(page);
	await goTo(page, "Home", "Review held work");
	await visit("held-sales", page);
}

export default async function tour(page, visit, tools) {
	await tourDemo(page, visit);
	await tourChanges(visit, tools);
}
