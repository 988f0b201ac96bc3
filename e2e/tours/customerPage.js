/** The customer's page: its settings, its code at the till, and the page itself in each state. */
import { signUp } from "../../dev/harness/actors.js";
import { addDemoMenu } from "../support/counter.js";
import { button, goTo, row } from "../support/screens.js";
import { sell } from "../support/selling.js";
import { visitSheet } from "../support/tours.js";

async function tourApp(page, visit) {
	await goTo(page, "More", "Settings", "Customer page");
	await visit("off");
	await page.getByRole("switch").click();
	const link = await page.getByText("/s/").textContent();
	await visit("on");
	await visitSheet(visit, "poster", row(page, "QR poster"));
	await sell(page, ["Pork bao", "Pork bao"], { tendered: "20" });
	await button(page, /QR code/).waitFor();
	await visit("till");
	await visitSheet(visit, "large-code", button(page, /QR code/));
	return link;
}

async function tourPage(page, visit, owner, link) {
	await page.goto(`${link}?wide`);
	await page.getByRole("link", { name: "B1" }).waitFor();
	await visit("wide");
	await page.goto(link);
	await page.getByText("Options", { exact: true }).first().click();
	await visit("menu");
	await page.locator("#servingTab").dispatchEvent("click");
	await page.getByRole("link", { name: "B1" }).click();
	await visit("preparing");
	await page.emulateMedia({ colorScheme: "dark" });
	const [{ id: orderId }] = (await owner.records()).all("order");
	await owner.send("order.status", { orderId, status: "ready", seenAt: 0 });
	await page.getByText("Come and get it").waitFor();
	await visit("ready");
	await owner.http.post(`/customer-pages/${owner.locationId}`);
	await page.getByText("This page is closed").waitFor();
	await visit("gone");
}

export const opensDemo = false;

export default async function tour(demo, visit, { server, openPhone }) {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	const page = await openPhone(owner);
	const link = await tourApp(page, (stop) => visit(stop, page));
	const customer = await page.context().newPage();
	await tourPage(customer, (stop) => visit(stop, customer), owner, link);
}
