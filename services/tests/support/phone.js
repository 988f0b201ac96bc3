/** A sync client on the in-memory server, with a stall that sells tea. */
import { recipeOf, saleOf } from "../../../dev/harness/stall.js";
import { createMemoryServer } from "../../../dev/standIns/memoryServer.js";
import { createMemoryStorage } from "../../../dev/standIns/memoryStorage.js";
import { openSyncClient } from "../../sync/client.js";

export const TEA = saleOf("main", [{ productId: "tea", unitPrice: "3" }]);

export async function createPhone() {
	const clock = { now: Date.parse("2027-01-09T12:00:00Z"), skew: 0 };
	const server = createMemoryServer({ now: () => clock.now });
	const storage = createMemoryStorage();
	let ids = 0;
	const phone = {
		clock,
		server,
		storage,
		/** Starts the app again from what is in storage. */
		async restart(overrides) {
			const { http, account } = server;
			const deviceNow = () => clock.now + clock.skew;
			phone.client = await openSyncClient({
				storage,
				http,
				account,
				newId: () => `id${++ids}`,
				deviceNow,
				...overrides,
			});
		},
		state: () => phone.client.state.getState(),
		orders: () => phone.state().records.all("order"),
		cups: () => phone.state().records.get("level", "cup:main").qty,
		sync: () => phone.client.sync(),
		async sell(count = 1) {
			for (let sold = 0; sold < count; sold++) await phone.client.send("order.sell", TEA);
		},
	};
	await phone.restart();
	await phone.sync();
	const opening = { locationId: "main", qty: 10 };
	await phone.client.send("item.save", {
		id: "cup",
		name: "Cup",
		kind: "packaging",
		unit: "pc",
		opening,
	});
	await phone.client.send("product.save", {
		id: "tea",
		name: "Tea",
		basePrice: 3,
		recipe: recipeOf({ cup: 2 }),
	});
	await phone.sync();
	return phone;
}
