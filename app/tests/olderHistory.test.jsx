/** Changes to records that are older than the phone's copy, and refunds that another phone beat. */
import { screen } from "@testing-library/react-native";
import { addDays, DAY } from "@awning/core/base/days.js";
import { isHistory, localStart } from "@awning/core/records/kinds.js";
import PeriodPicker from "../../components/history/PeriodPicker.jsx";
import { createStall } from "../../dev/harness/stall.js";
import historyService from "../../services/historyService.js";
import { send, syncNow } from "../../src/stores/useSyncStore.js";
import { network } from "./support/network.js";
import { expectText, launchSignedIn, open, step, tap } from "./support/phone.jsx";

const TEA = [{ productId: "tea", name: "Tea", unitPrice: "3" }];
const refundOf = (order) => ({
	orderId: order.id,
	lines: [{ index: 0, qty: 1 }],
	method: "cash",
	reason: "Cold",
	made: true,
});

/** As from the real server, its pulls give only the id of an older record that changed. */
function stallWithPast() {
	const stall = createStall();
	const { http } = stall.server;
	const pull = http.get;
	http.get = async (...call) => {
		if (stall.dropsPulls) return null;
		const page = await pull(...call);
		for (const kind of Object.keys(page.records).filter(isHistory)) {
			const isOld = ({ day }) => day < localStart(kind, page.today);
			page.removed[kind].push(...page.records[kind].filter(isOld).map(({ id }) => id));
			page.records[kind] = page.records[kind].filter((record) => !isOld(record));
		}
		return page;
	};
	const day = addDays(stall.today(), -40);
	const gas = { id: "gas", locationId: "main", category: "utilities", amount: "22", day };
	stall.send("expense.save", gas);
	const order = stall.sell(TEA, { number: "B1" }, { createdAt: stall.now() - 10 * DAY });
	return Object.assign(stall, { gas, order });
}

/** Reads at once, but answers the next call only when the returned function is called. */
function delayNext(call) {
	const read = historyService[call];
	let release;
	const gate = new Promise((resolve) => (release = resolve));
	const spy = jest.spyOn(historyService, call).mockImplementation((...details) => {
		spy.mockRestore();
		return read(...details).finally(() => gate);
	});
	return release;
}

const offersRefund = () => Boolean(screen.queryByRole("button", { name: /^Refund/ }));

test("an older order that was refunded never shows as unrefunded again", async () => {
	const stall = stallWithPast();
	await launchSignedIn(stall);
	await open("Order", { orderId: stall.order.id });
	const seen = [offersRefund()];

	stall.dropsPulls = true;
	await step(() => send("order.refund", refundOf(stall.order)));
	seen.push(offersRefund());

	stall.dropsPulls = false;
	const answer = delayNext("record");
	await step(syncNow);
	seen.push(offersRefund());

	await step(answer);
	expect(seen).toEqual([true, false, false]);
	expectText("Refunded");
});

test("an answer that a change has overtaken is asked for again", async () => {
	const stall = stallWithPast();
	await launchSignedIn(stall);
	const answer = delayNext("record");
	await open("Order", { orderId: stall.order.id });
	stall.send("order.refund", refundOf(stall.order));
	await step(syncNow);
	await step(answer);
	expectText("Refunded");
});

test("an older expense that was edited never counts at its old amount again", async () => {
	const stall = stallWithPast();
	await launchSignedIn(stall);
	await open("Expenses");
	await tap("Dates", "radio");
	const { setDates } = screen.UNSAFE_getByType(PeriodPicker).props.period;
	await step(() => setDates({ from: stall.gas.day, to: stall.today() }));
	expectText("$22.00");

	const answer = delayNext("all");
	await step(() => send("expense.save", { ...stall.gas, amount: "25" }));
	expect(screen.queryAllByText("$22.00")).toHaveLength(0);
	await step(answer);
	expectText("$25.00");

	stall.dropsPulls = true;
	await step(() => send("expense.delete", { id: "gas" }));
	expect(screen.queryAllByText("$25.00")).toHaveLength(0);
});

test("a refund that another phone made first says how to put the cash box right", async () => {
	const stall = createStall();
	const order = stall.sell(TEA, { number: "B1" });
	await launchSignedIn(stall);
	network.isDown = true;
	stall.send("order.refund", refundOf(order));
	await open("Order", { orderId: order.id });
	await tap(/^Refund/);
	await tap("Already made", "radio");
	await tap("Sold out", "radio");
	await tap("Refund $3.00");

	network.isDown = false;
	await step(syncNow);
	await open("Sync");
	expectText(
		"Refund · B1 · $3.00",
		/Tea has already been refunded/,
		"If the customer was paid twice, record the extra $3.00 in Cash-up as Paid out.",
	);
});
