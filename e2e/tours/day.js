/** Opening and closing a market day, and a pay-out that is an expense. */
import { signUp } from "../../dev/harness/actors.js";
import { addBakes, bookHarbour } from "../support/day.js";
import { button, field, goTo } from "../support/screens.js";

export default async function tour(demo, visit, { server, openPhone }) {
	await goTo(demo, "More", "Cash-up", "Pay out");
	await demo.getByRole("checkbox", { name: "Also an expense" }).click();
	await visit("pay-out");

	const owner = await signUp(server, { plan: "foodOpsPro" });
	await addBakes(owner);
	await bookHarbour(owner);
	const page = await openPhone(owner);
	async function tapAndVisit(label, stop) {
		await button(page, label).click();
		await visit(stop, page);
	}
	await tapAndVisit("Open the day", "float");
	await field(page, "Float").fill("50");
	await tapAndVisit("Next", "made");
	await button(page, "Open the day").click();
	await tapAndVisit("Close the day", "leftovers");
	await tapAndVisit("Next", "fee");
	await button(page, "Next").click();
	await button(page, "Count notes and coins").click();
	await tapAndVisit("Increase Number of $50.00", "cash");
	await tapAndVisit("Close the day", "profit");
}
