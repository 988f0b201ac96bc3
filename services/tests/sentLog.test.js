/** What a phone keeps in case of a restore, and for how long. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@awning/core/base/days.js";
import { createPhone } from "./support/phone.js";

/** Restarts the phone, tells it of a restore, and resolves to the sales that it sends again. */
async function repeatedSales(phone) {
	const { http } = phone.server;
	const sent = [];
	await phone.restart({
		http: { ...http, post: (path, body) => sent.push(...body.commands) && http.post(path, body) },
	});
	phone.server.faults = ["restored"];
	await phone.sync();
	return sent.filter(({ type }) => type === "order.sell").map(({ id }) => id);
}

const idsOf = (phone) =>
	phone.server
		.records()
		.all("order")
		.map(({ id }) => id);

test("the last 14 days' commands are sent again, once each and in order", async () => {
	const phone = await createPhone();
	for (let day = 0; day < 20; day++) {
		await phone.sell(30);
		await phone.sync();
		phone.clock.now += DAY;
	}
	await phone.sync();
	assert.deepEqual(await repeatedSales(phone), idsOf(phone).slice(-14 * 30));
});

test("on a full phone, the oldest give way to a new sale", async () => {
	const phone = await createPhone();
	for (let batch = 0; batch < 4; batch++) {
		await phone.sell(60);
		await phone.sync();
	}
	phone.storage.capacity = phone.storage.used();
	await phone.sell();
	phone.storage.capacity = Infinity;
	await phone.sync();
	assert.deepEqual(await repeatedSales(phone), idsOf(phone).slice(120));
});
