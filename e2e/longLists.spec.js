/** A long list draws only the rows near the screen, wherever it is scrolled to. */
import { signUp } from "../dev/harness/actors.js";
import { newId } from "../server/services/secrets.js";
import { addEvent } from "./support/events.js";
import { expect, test } from "./support/fixtures.js";
import { button, goTo } from "./support/screens.js";

const ROWS = 200;
// Less than the room between two rows, so that the window's edge is tried there too.
const STEP = 7;
const TALLEST_ROW = 140;

async function openLongStall({ openPhone, server }) {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const { locationId, command } = owner;
	const commands = Array.from({ length: ROWS }, (_, at) => {
		const id = newId();
		const name = `Bao ${at + 1}`;
		const lines = [{ productId: id, name, qty: 1, unitPrice: "4" }];
		const sale = { locationId, number: `Z${at + 1}`, currency: "USD", payMethod: "cash", lines };
		return [command("product.save", { id, name, basePrice: 4 }), command("order.sell", sale)];
	});
	await owner.apply(commands.flat());
	await addEvent(owner, "Night market", [3, 4]);
	return openPhone(owner);
}

/** Runs in the page. Scrolls a row's list, and waits until the list stops adding rows. */
function scrollAndSettle(row, top) {
	let list = row;
	while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
	list.scrollTop = top;
	return new Promise((resolve) => {
		let timer = setTimeout(resolve, 200);
		new MutationObserver(() => {
			clearTimeout(timer);
			timer = setTimeout(resolve, 500);
		}).observe(list, { childList: true, subtree: true });
	});
}

async function expectFewDrawn(rows) {
	for (let top = 0; top <= TALLEST_ROW; top += STEP) {
		await rows.first().evaluate(scrollAndSettle, top);
		expect(await rows.count(), `Rows drawn ${top} points down`).toBeLessThan(ROWS / 3);
	}
}

const LISTS = {
	"the grid": [["Sell"], /^Bao \d/],
	"the queue": [["Queue"], /^Order Z/],
	"the menu": [["More", "Menu"], /^Bao \d+ /],
};

for (const [list, [path, name]] of Object.entries(LISTS)) {
	test(`${list} draws few of its rows`, async ({ openPhone, server }) => {
		const page = await openLongStall({ openPhone, server });
		await goTo(page, ...path);
		await expectFewDrawn(button(page, name));
	});
}

test("a plan draws few rows in the room that a keyboard leaves", async ({ openPhone, server }) => {
	const page = await openLongStall({ openPhone, server });
	await goTo(page, "More", "Events", /Night market/);
	await page.setViewportSize({ width: 360, height: 320 });
	await expectFewDrawn(button(page, /^Increase Bao/));
});
