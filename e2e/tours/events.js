/** Events, their editor, plan and result, and a staff member's shifts. */
import { signUp } from "../../dev/harness/actors.js";
import { TEST_LOGINS } from "../../dev/demo/testLogins.js";
import { addEvent, openEvent, show } from "../support/events.js";
import { button, goTo } from "../support/screens.js";
import { slug } from "../support/tours.js";

async function scrollDown(page) {
	await page.mouse.move(page.viewportSize().width / 2, 300);
	await page.mouse.wheel(0, 2000);
}

export default async function tour(page, visit, { server, openPhone }) {
	await goTo(page, "More", "Events");
	await visit("upcoming");
	await button(page, /^Street Food Weekend/).click();
	await visit("plan");
	for (const part of ["Products", "To prepare", "Materials", "To buy"]) {
		await show(page, part);
		await scrollDown(page);
		await visit(`plan-${slug(part)}`);
	}
	await show(page, "Result");
	await visit("not-started");
	await button(page, "Edit event").click();
	await visit("editor");
	await goTo(page, "More", "Events");
	await show(page, "Markets");
	await visit("markets");
	await button(page, /^Friday Nights/).click();
	await visit("market");
	await button(page, /^Friday Nights/)
		.first()
		.click();
	await visit("market-plan");
	await button(page, "Edit event").click();
	await visit("market-editor");
	await scrollDown(page);
	await visit("market-costs");
	await goTo(page, "More", "Events");
	await show(page, "Past");
	await visit("past");
	await button(page, /^Lantern Festival/).click();
	await visit("result");
	await scrollDown(page);
	await visit("result-days");
	await show(page, "Planned and sold");
	await scrollDown(page);
	await visit("result-products");

	const staffPage = await openPhone({ account: TEST_LOGINS[1] });
	await goTo(staffPage, "More", "My shifts");
	await visit("shifts", staffPage);

	const newcomer = await signUp(server);
	const freePage = await openPhone(newcomer);
	await goTo(freePage, "More", "Events");
	await visit("none", freePage);
	await addEvent(newcomer, "Winter season", [-40, 20]);
	await openEvent(freePage, "Winter season");
	await visit("no-sales", freePage);
	await show(freePage, "Result");
	await visit("locked", freePage);
	await goTo(freePage, "More", "Events", "New event");
	await visit("overlap", freePage);
}
