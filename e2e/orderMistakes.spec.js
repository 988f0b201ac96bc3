/** Undoing a void or a refund, and the owner's say over those of someone who was removed. */
import { DAY } from "@awning/core/base/days.js";
import { hire } from "../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../server/tests/support/teaStall.js";
import { expectDashboard } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import { giveBack, openOrder } from "./support/orders.js";
import { button, expectSynced, goTo, row, sheet, text } from "./support/screens.js";
import { expectTexts } from "./support/supply.js";
import { answer } from "./support/team.js";
import { withLastingUndo } from "./support/toasts.js";

const THREE_TEAS = [{ productId: "tea", name: "Tea", unitPrice: "3", qty: 3 }];
const refundOf = ({ id }, qty) => ({
	orderId: id,
	lines: [{ index: 0, qty }],
	method: "cash",
	reason: "Cold",
	made: false,
});

async function undo(page, title) {
	await row(page, title).click();
	await button(page, "Undo it").click();
}

test("staff undo a void with no signal, and the order is back in the queue and the till", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	await owner.apply([teaSale(owner, { number: "A1" })]);
	const page = await openPhone(await hire(server, owner));
	await page.context().setOffline(true);
	await openOrder(page, "A1");
	async function voidIt() {
		await row(page, "Void order").click();
		await giveBack(sheet(page, "Void order"), { made: true, reason: "Left", action: "Void $3.00" });
	}
	await withLastingUndo(page, async () => {
		await voidIt();
		await button(page, "Undo").click();
	});
	await voidIt();
	await goTo(page, "Queue");
	await expectTexts(page, "Nobody is waiting");

	await openOrder(page, "A1");
	await undo(page, "Undo void");
	await expectTexts(page, "Void undone", /^Ben · /);
	await goTo(page, "Queue");
	await expectTexts(page, "A1");
	await page.context().setOffline(false);
	await expectSynced(page);
	const records = await owner.records();
	expect(records.all("tillTotal")[0].figures).toEqual({
		orders: "1",
		sales: "3",
		methods: { cash: { orders: "1", sales: "3" } },
	});
	expect([records.all("order")[0].log.length, await owner.cups()]).toEqual([4, "8"]);
});

test("the first of two refunds is undone, and an old order's undo waits for the server", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server);
	const recent = teaSale(owner, { number: "A2", lines: THREE_TEAS });
	const old = teaSale(owner, { number: "A1" }, Date.now() - 10 * DAY);
	const refunds = [refundOf(recent, 2), refundOf(recent, 1)];
	await owner.apply([
		old,
		owner.command("order.refund", refundOf(old, 1), old.createdAt + 1),
		recent,
		...refunds.map((refund) => owner.command("order.refund", refund)),
	]);
	const page = await openPhone(owner);
	await openOrder(page, "A2");
	await undo(page, "Undo $6.00 refund");
	await expectTexts(page, "Refund of $6.00 undone", "1 refunded", "Undo $3.00 refund");
	await expectDashboard(page, { sales: "$6.00" });

	await openOrder(page, "A1");
	await row(page, "Undo $3.00 refund").waitFor();
	await page.context().setOffline(true);
	await undo(page, "Undo $3.00 refund");
	await expectTexts(page, /^Your change is saved on this phone/);
	await expect(row(page, "Undo $3.00 refund")).toBeHidden();
	await page.context().setOffline(false);
	await expectTexts(page, "Refund of $3.00 undone");
	const { records: days } = await owner.http.get("/history/dayTotal");
	expect(days.map(({ figures }) => figures.sales)).toEqual(["6", "3"]);
});

test("the owner hears of a refund and a void that a removed member made", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, owner);
	const sales = ["B1", "B2"].map((number) => teaSale(staff, { number, lines: THREE_TEAS }));
	await staff.apply(sales);
	await owner.http.delete(`/members/${staff.account.memberId}`);
	const outbox = [
		staff.command("order.refund", refundOf(sales[0], 2)),
		staff.command("order.void", { orderId: sales[1].id, reason: "Left", made: false }),
	];
	await expect(staff.push(outbox)).rejects.toThrow("no longer on the team");

	const page = await openPhone(owner);
	await expectDashboard(page, { sales: "$18.00" });
	await expect(text(page, "2 changes are waiting for you")).toBeVisible();
	await button(page, "Review held work").click();
	const [refund, cancel] = ["Refund · B1", "Void · B2"].map((title) =>
		page.getByRole("group", { name: `${title} by Ben` }),
	);
	await expect(refund).toContainText(/-\$6\.00.*2 × Tea.*Cold.*no longer on the team/);
	await button(refund, "Accept").click();
	await expect(refund).toBeHidden();
	await button(cancel, "Dismiss").click();
	await answer(page, "Dismiss this change?", "Dismiss");
	await expect(cancel).toBeHidden();
	await expectDashboard(page, { sales: "$12.00" });
});
