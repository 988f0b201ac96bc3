/** Three real sync clients and the real server, through a seeded run of work and faults. */
import { COMMANDS } from "@awning/core/sync/commands.js";
import { DAY, HOUR, MINUTE } from "@awning/core/base/days.js";
import { SELL_COMMAND } from "@awning/core/sales/commands/sell.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { RIGHTS } from "@awning/core/team/rights.js";
import { hire, signIn, signUp } from "../harness/actors.js";
import { dumpBusiness } from "../harness/backup.js";
import { menuCommands } from "../demo/menu.js";
import { readStored } from "../harness/readStored.js";
import { createRandom } from "../demo/random.js";
import { startScratchServer } from "../server.js";
import { changeRecipe } from "./arrivalOrder.js";
import { checkOutcome } from "./checks.js";
import { FaultyPhone } from "./faultyPhone.js";
import { checkRefusals } from "./keptWork.js";
import { payloadMakers } from "./payloads.js";
import { startSharedEdits, withoutShared } from "./sharedEdits.js";
import { tamper } from "./tampering.js";

const STEPS = 250;
const WEIGHTS = {
	sell: 26,
	command: 36,
	buy: 3,
	recipe: 1,
	edit: 10,
	rename: 0.8,
	sync: 22,
	rush: 0.02,
	signal: 3,
	straggle: 4,
	kill: 3,
	restart: 1,
	fill: 2,
	skew: 1,
	night: 0.7,
	rights: 1.5,
	plan: 1,
	accept: 1,
	tamper: 0.8,
	remove: 0.1,
	dump: 0.8,
	restore: 0.6,
};
const PLAN_WEIGHTS = { multiStall: 6, foodOpsPro: 1, stallPro: 1, free: 1 };

/** Refusals are part of the game, but a fault of the server's is not. */
function allowRefusal(error) {
	if (!(error instanceof Refusal) || error.code === "server") throw error;
}

async function playSeed(server, clock, seed) {
	const random = createRandom(1 + ((seed * 7919 + 104_729) % 2e9));
	const { between, chance, weighted } = random;
	let ids = 0;
	const newId = () => `${String.fromCharCode(97 + (++ids % 26))}${ids}`;
	const anyPhone = () => phones[between(0, 2)];
	const confirmed = new Map();
	/** Sales that a restore may have taken from the server. */
	const rolledBack = new Set();
	let restoreDump = null;
	let wasRestored = false;

	const payloadOn = (phone, type) =>
		payloadMakers(withoutShared(phone.state.records), { random, now: phone.client.now(), newId })[
			type
		]();

	/** Resolves to the command's id, unless the phone refuses it. */
	const send = (phone, type, payload) =>
		phone.client.send(type, payload).then((id) => {
			phone.madeTypes.set(id, type);
			if (type === SELL_COMMAND) confirmed.set(id, payload);
			return id;
		}, allowRefusal);

	async function command(phone, type) {
		if (phone.isKilled || !phone.state.records.business) return;
		await send(phone, type, payloadOn(phone, type));
	}

	const owner = await signUp(server, { plan: "multiStall", timeZone: "UTC" });
	clock.now += MINUTE;
	const locationIds = [owner.locationId, await owner.addLocation("Second stall")];
	await owner.apply(menuCommands(owner.locationId).map((step) => owner.command(...step)));
	const shared = await startSharedEdits(server, owner, { random, send });
	const inTwoDays = () => new Date(clock.now + 2 * DAY).toISOString().slice(0, 10);
	const terms = (share) => ({
		name: "Ben",
		rights: Object.fromEntries(Object.keys(RIGHTS).map((right) => [right, chance(share)])),
		assignments: locationIds
			.filter(() => chance(share))
			.map((locationId) => ({ locationId, from: chance(share) ? null : inTwoDays() })),
	});
	const actors = [
		owner,
		await signIn(server, owner.account.email),
		await hire(server, owner, terms(1)),
	];
	const staffPath = `/members/${actors[2].account.memberId}`;
	const meanwhile = () => command(anyPhone(), SELL_COMMAND);
	const phones = actors.map(
		(actor) => new FaultyPhone(actor, { random, now: () => clock.now, newId, meanwhile }),
	);
	for (const phone of phones) {
		await phone.start();
		await phone.client.sync();
		phone.isReliable = false;
	}

	const types = Object.keys(COMMANDS);
	const anyType = () => types[between(0, types.length - 1)];
	const moves = {
		sell: (phone) => command(phone, SELL_COMMAND),
		command: (phone) => command(phone, anyType()),
		buy: (phone) => command(phone, "purchase.record"),
		recipe(phone) {
			const products = phone.state.records.all("product");
			return (
				products.length > 0 && changeRecipe(owner, clock, products[between(0, products.length - 1)])
			);
		},
		edit() {
			const side = between(0, 1);
			return shared.edit(phones[side], side);
		},
		rename: () => shared.rename(phones[0], actors[2].account.memberId),
		// More than a batch waits, so that one is sent ahead of the other's answer.
		async rush(phone) {
			for (let sold = 0; sold <= LIMITS.batchCommands; sold++) await command(phone, SELL_COMMAND);
		},
		sync: (phone) => phone.client.sync(),
		signal: (phone) => (phone.isOffline = chance(0.4)),
		straggle: (phone) => phone.stragglers.shift()?.(),
		kill: (phone) => (phone.writesUntilKill = between(0, 40)),
		restart: (phone) => phone.start(),
		fill(phone) {
			const { storage } = phone;
			storage.capacity = chance(0.5) ? storage.used() + between(0, 3000) : Infinity;
			phone.wasFull ||= storage.capacity < Infinity;
		},
		dump: async () => (restoreDump = await dumpBusiness(server, owner.account.businessId)),
		async restore() {
			if (!restoreDump) return;
			const before = await readStored(server, owner.account.businessId);
			for (const { id } of [...before.order, ...before.heldSale]) rolledBack.add(id);
			await restoreDump();
			wasRestored = true;
		},
		skew: (phone) => (phone.skew = between(-5, 5) * HOUR),
		night: () => (clock.now += between(8, 60) * HOUR),
		rights: () => owner.http.put(staffPath, terms(0.8)),
		plan: () => owner.setPlan(weighted(PLAN_WEIGHTS)),
		remove: () => owner.http.delete(staffPath),
		async tamper() {
			if (!phones[0].state.records.business) return;
			const type = anyType();
			await tamper(server, {
				owner,
				email: actors[2].account.email,
				toBackdate: [type, payloadOn(phones[0], type)],
			});
		},
		accept: () =>
			owner.http.post("/held-sales/accept", {
				ids: phones[0].state.records.all("heldSale").map(({ id }) => id),
			}),
	};
	for (let step = 0; step < STEPS; step++) {
		const phone = anyPhone();
		clock.now += between(0, 3) * MINUTE;
		if (phone.isKilled) await phone.start();
		await Promise.resolve(moves[weighted(WEIGHTS)](phone)).catch(allowRefusal);
	}

	for (const phone of phones) {
		await phone.mend();
		await phone.client.sync().catch(allowRefusal);
		for (const request of phone.stragglers) await request().catch(allowRefusal);
	}
	const remaining = phones.filter((phone) => phone.state.error?.code !== "removed");
	for (const phone of remaining) {
		await phone.client.sync();
		await phone.start();
	}
	const mayBeLost = [...rolledBack].filter((id) => phones.some((phone) => phone.hasGivenUp(id)));
	await checkRefusals(server, phones);
	await shared.check({ wasRestored });
	return checkOutcome(server, remaining, confirmed, mayBeLost);
}

/** A server on a clock of its own. `play(seed)` throws if the seed breaks a promise. */
export async function startSimulation() {
	const clock = {};
	const server = await startScratchServer({ now: () => clock.now });
	return {
		stop: server.stop,
		play(seed) {
			clock.now = Date.parse("2027-01-09T09:00:00Z");
			return playSeed(server, clock, seed);
		},
	};
}
