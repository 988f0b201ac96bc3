/** Builds the demo stall through the real API, unless the database already has it. */
import { hire, signUp } from "../actors.js";
import { TEST_LOGINS } from "../testLogins.js";
import { menuCommands } from "./menu.js";

export async function seedDemo(server) {
	const [{ email }, staff] = TEST_LOGINS;
	const existing = await server.context.pool.query("SELECT FROM members WHERE email = $1", [email]);
	if (existing.rowCount > 0) return;
	const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
	const owner = await signUp(server, {
		email,
		name: "Little Lantern",
		locationName: "Riverside",
		timeZone,
		plan: "multiStall",
	});
	await owner.apply(menuCommands(owner.locationId).map((command) => owner.command(...command)));
	await hire(server, owner, { email: staff.email });
}
