/** A stall with the demo menu, and a phone open at its Sell tab. */
import { signUp } from "../../dev/harness/actors.js";
import { menuCommands } from "../../dev/demo/menu.js";
import { expectSynced, goTo } from "./screens.js";

export const addDemoMenu = (owner) =>
	owner.apply(menuCommands(owner.locationId).map((command) => owner.command(...command)));

export async function openCounter({ openPhone, server }, details) {
	const owner = await signUp(server, details);
	await addDemoMenu(owner);
	const page = await openPhone(owner);
	await goTo(page, "Sell");
	await expectSynced(page);

	/** The server's orders, in the order in which they were rung up. */
	const orders = async () =>
		[...(await owner.records()).all("order")].sort((a, b) => a.createdAt - b.createdAt);
	return { owner, page, orders };
}
