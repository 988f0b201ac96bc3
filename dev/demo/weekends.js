/** Two months of the demo stall's life: Friday nights away, weekends at home, and today so far. */
import { addDays, businessDay, HOUR, MINUTE, momentOf } from "@awning/core/base/days.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { randomOrder } from "./customers.js";
import { bookFridays, eventCommands, EVENTS } from "./events.js";
import { createLarder, stockFor } from "./larder.js";
import { trade } from "./market.js";
import { createRandom } from "./random.js";

const FIRST_WEEK = -9;
const FRIDAY = 5;
const PRICE_RISE = { fromWeek: -1, dearer: { pork: 1.6 } };

/** Commands wait here, and go out a batch for each person. */
function createQueue(owner) {
	const waiting = new Map([[owner, []]]);
	function add(actor, at, [type, payload]) {
		const command = actor.command(type, payload, at);
		if (!waiting.has(actor)) waiting.set(actor, []);
		waiting.get(actor).push(command);
		return command.id;
	}
	return {
		add,
		addAsOwner: (at, ...pairs) => pairs.forEach((pair, index) => add(owner, at + index, pair)),
		async flush() {
			for (const [actor, commands] of waiting) await actor.apply(commands.splice(0));
		},
	};
}

function marketsOf({ owner, home, away, random, moment, customers }, week, friday) {
	function market(stall, day, hours, usual, { fee, ...costs }, mishap) {
		const event = Boolean(EVENTS[week]?.isAway) === (stall === away) ? EVENTS[week] : null;
		const crowd = (event?.crowd ?? 1) * (1 + week * 0.03);
		return {
			locationId: stall.locationId,
			sellers: stall === away ? [stall.helper] : [owner, stall.helper],
			day,
			opens: moment(day, hours[0]),
			closes: moment(day, hours[1]),
			sales: customers(Math.round(usual * crowd) + random.between(-2, 2)),
			costs: { stallFee: [event?.fee ?? fee, event?.name ?? "Pitch"], ...costs },
			mishap,
		};
	}
	const saturday = addDays(friday, 1);
	const sunday = addDays(friday, 2);
	const van = { fee: "25", transport: ["14", "Van"], wages: ["50", "Mia"] };
	const gas = { fee: "40", utilities: ["22", "Gas bottle"] };
	const pay = { fee: "40", wages: ["120", "Ben, both days"] };
	return [
		market(away, friday, ["17:00", "22:00"], 18, van),
		market(home, saturday, ["10:00", "17:00"], 34, gas, week % 2 ? "void" : "refund"),
		market(home, sunday, ["10:00", "16:00"], 27, pay),
	];
}

function runMarket(demo, market) {
	trade(demo, market);
	demo.larder.use(market.locationId, market.sales);
}

async function runWeekend(demo, week, friday) {
	const { records, away, larder, queue, random, moment, today } = demo;
	const [night, ...days] = marketsOf(demo, week, friday).filter(({ day }) => day < today);
	const sent = larder.wantedAt(away.locationId, stockFor(records, night.sales));
	const needs = sumFigures([sent, ...days.map(({ sales }) => stockFor(records, sales))]);
	const dearer = week >= PRICE_RISE.fromWeek ? PRICE_RISE.dearer : {};
	const supplies = larder.restock(needs, { dearer, spoiled: random.between(0, 4) });
	queue.addAsOwner(moment(friday, "09:00"), ...supplies);
	queue.addAsOwner(moment(friday, "15:00"), ...larder.send(away.locationId, sent));
	for (const market of [night, ...days]) runMarket(demo, market);
	await queue.flush();
	if (days.length < 2) return;
	const { closes } = days[1];
	queue.addAsOwner(
		closes + 5 * MINUTE,
		larder.lose("prawn", random.between(3, 5) * 100, "waste", "Thawed and unsold"),
		larder.lose("bun", 4, "staffMeal", ""),
	);
	const countedAt = closes + 20 * MINUTE;
	const missing = { cup: random.between(0, 4), box: 0, lime: random.between(0, 2), cookie: 0 };
	queue.addAsOwner(countedAt, larder.count("closing", countedAt, missing));
}

function runToday(demo, now) {
	const { records, owner, home, larder, queue, moment, customers, today } = demo;
	const begins = Math.max(now - 3 * HOUR, moment(today, records.business.dayStart));
	const partWay = (share) => Math.round(begins + (now - begins) * share);
	const sales = customers(18);
	const supplies = larder.restock(stockFor(records, sales), { ...PRICE_RISE, spoiled: 0 });
	queue.addAsOwner(begins, larder.count("opening", begins, { cup: 2, box: 0, bun: 0 }));
	queue.addAsOwner(partWay(0.1), ...supplies);
	runMarket(demo, {
		locationId: home.locationId,
		sellers: [owner, home.helper],
		day: today,
		opens: partWay(0.2),
		closes: now,
		sales,
		costs: { stallFee: ["40", "Pitch"] },
		mishap: "refund",
		isOpen: true,
	});
}

/** `home` and `away` are each a stall's `{ locationId, helper }`. */
export async function liveTwoMonths({ owner, home, away, now }) {
	const records = await owner.records();
	const random = createRandom(20_240_607);
	const today = businessDay(now, records.business);
	const demo = {
		owner,
		home,
		away,
		records,
		random,
		today,
		queue: createQueue(owner),
		larder: createLarder(records, home.locationId),
		moment: (date, time) => momentOf({ date, time }, records.business),
		customers: (length) => Array.from({ length }, () => randomOrder(records, random)),
	};
	const daysSinceFriday = (new Date(today).getUTCDay() - FRIDAY + 7) % 7 || 7;
	const fridayOf = (week) => addDays(today, week * 7 - daysSinceFriday);
	bookFridays(demo, demo.moment(fridayOf(FIRST_WEEK), "08:00"), fridayOf, FIRST_WEEK);
	for (const [week, event] of Object.entries(EVENTS)) {
		const bookedAt = demo.moment(addDays(fridayOf(Math.min(week, 0)), -2), "20:00");
		const expected = () => demo.customers(95);
		demo.queue.addAsOwner(bookedAt, ...eventCommands(demo, event, fridayOf(week), expected));
	}
	for (let week = FIRST_WEEK; week <= 0; week++) await runWeekend(demo, week, fridayOf(week));
	runToday(demo, now);
	await demo.queue.flush();
}
