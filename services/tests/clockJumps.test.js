/** Three days offline, on a phone whose clock is changed. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { businessDay, DAY, HOUR, MINUTE } from "@awning/core/base/days.js";
import { createPhone } from "./support/phone.js";

const DAYS = ["2027-01-09", "2027-01-10", "2027-01-11"];
const TEN_A_DAY = DAYS.flatMap((day) =>
	Array.from({ length: 10 }, (_, index) => `${day} A${index + 1}`),
);

const todayOn = (phone) => businessDay(phone.client.now(), phone.state().records.business);

function spend(phone, id) {
	const expense = { id, locationId: "main", amount: 5, category: "other", day: todayOn(phone) };
	return phone.client.send("expense.save", expense);
}

/** Ten sales a day, and an expense with the fifth. `before` is called with each sale's count. */
async function tradeThreeDays(phone, before) {
	for (let count = 1; count <= 30; count++) {
		phone.clock.now += count % 10 === 1 && count > 1 ? DAY - 90 * MINUTE : 10 * MINUTE;
		await before(count);
		await phone.sell();
		if (count % 10 === 5) await spend(phone, `expense${count}`);
	}
	await phone.sync();
}

function assertRightDays(phone) {
	const records = phone.server.records();
	const orders = [...records.all("order")].sort((a, b) => a.soldAt - b.soldAt);
	assert.deepEqual(
		orders.map(({ day, number }) => `${day} ${number}`),
		TEN_A_DAY,
	);
	assert.deepEqual(
		records.all("expense").map(({ day }) => day),
		DAYS,
	);
	assert.deepEqual([phone.state().setbacks, phone.state().isDateInDoubt], [[], false]);
}

for (const restarts of [false, true]) {
	const how = restarts ? "with a restart before each sale" : "with the app open";
	async function setSkew(phone, skew) {
		phone.clock.skew = skew;
		if (restarts) await phone.restart();
	}

	test(`a clock that is three days fast for one sale misdates nothing, ${how}`, async () => {
		for (const fastSale of [5, 10, 15]) {
			const phone = await createPhone();
			await tradeThreeDays(phone, (count) => setSkew(phone, count === fastSale ? 3 * DAY : 0));
			assertRightDays(phone);
		}
	});

	test(`a clock that was wrong at the last sync can be set right, ${how}`, async () => {
		for (const skew of [3 * DAY, -3 * DAY, DAY, -400 * DAY]) {
			for (const firstRightSale of [1, 4, 11]) {
				const phone = await createPhone();
				phone.clock.skew = skew;
				await phone.sync();
				await tradeThreeDays(phone, (count) => setSkew(phone, count < firstRightSale ? skew : 0));
				assertRightDays(phone);
			}
		}
	});
}

test("after a flat battery the phone asks, and the answer also dates what was done since", async () => {
	const phone = await createPhone();
	await tradeThreeDays(phone, async (count) => {
		if (count === 11) phone.clock.skew = -phone.clock.now;
		await phone.restart();
		assert.equal(phone.state().isDateInDoubt, count >= 11 && count <= 12);
		if (count === 12) await phone.client.setTime(phone.clock.now);
	});
	const days = phone.server
		.records()
		.all("order")
		.map(({ day }) => day);
	assert.deepEqual(
		days,
		TEN_A_DAY.map((ticket) => ticket.slice(0, 10)),
	);
});

test("a day's leap passes for a night, so the phone asks when the clock comes back", async () => {
	const phone = await createPhone();
	await phone.sell();
	phone.clock.skew = DAY;
	await phone.sell();
	await spend(phone, "ice");
	phone.clock.now += HOUR;
	phone.clock.skew = 0;
	await phone.restart();
	assert.equal(phone.state().isDateInDoubt, true);
	await phone.client.setTime(phone.clock.now);
	await phone.sell();
	phone.clock.now += DAY;
	await phone.sync();
	const records = [...phone.orders(), ...phone.state().records.all("expense")];
	assert.deepEqual(
		records.map(({ day }) => day),
		Array(4).fill(DAYS[0]),
	);
});

test("after a week away the date is asked once, and tickets start again", async () => {
	const phone = await createPhone();
	await phone.sell(3);
	phone.clock.now += 7 * DAY;
	await phone.restart();
	assert.equal(phone.state().isDateInDoubt, true);
	await phone.client.setTime(phone.client.now());
	await phone.restart();
	await phone.sell();
	const tickets = phone.orders().map(({ day, number }) => `${day} ${number}`);
	assert.deepEqual(tickets, [...TEN_A_DAY.slice(0, 3), "2027-01-16 A1"]);
	assert.equal(phone.state().isDateInDoubt, false);
});

test("the date can't be set to before the last sync", async () => {
	const phone = await createPhone();
	await phone.client.setTime(phone.clock.now - 10 * DAY);
	assert.equal(todayOn(phone), DAYS[0]);
});
