/** People who use a dev server through its API, for the demo stall, tests and benchmarks. */
import { setTimeout } from "node:timers/promises";
import { LIMITS } from "@awning/core/base/limits.js";
import { Records } from "@awning/core/records/records.js";
import { hash, newId } from "../../server/services/secrets.js";
import { createHttp } from "../../services/http.js";
import { pullChanges } from "./pullChanges.js";
import { MIDDAY_ZONE } from "./middayZone.js";

export const newEmail = () => `${newId().toLowerCase()}@example.com`;

/** The latest sign-in code that was sent to an address. */
export const codeSentTo = (server, email) =>
	server.inbox
		.find(({ to, subject }) => to === email && /^\d{6} /.test(subject))
		?.subject.slice(0, 6);

/** Many people sign in from one address here, which the server would rightly slow down. */
export const forgetRates = (server) => server.context.pool.query("DELETE FROM rate_limits");

function actorFor(server, { token, account }) {
	const http = createHttp({ baseUrl: server.url, token, timeout: 120_000 });
	let lastStamp = 0;
	// The same by the real clock, as the server's may stand still.
	let caughtUpAt = 0;
	function stamp() {
		lastStamp = Math.max(server.context.now(), lastStamp + 1);
		caughtUpAt = Math.max(Date.now(), caughtUpAt + 1);
		return lastStamp;
	}

	const actor = {
		token,
		account,
		http,
		/** A command dated now, and after the last, unless `createdAt` says otherwise. */
		command(type, payload, createdAt) {
			return { id: newId(), type, createdAt: createdAt ?? stamp(), payload };
		},

		/** Stamps made at once run ahead of the clock, and the server would date them at their arrival. */
		async push(commands) {
			if (caughtUpAt > Date.now()) await setTimeout(caughtUpAt - Date.now() + 1);
			return (await http.post("/sync", { commands })).results;
		},

		/** Pushes any number of commands, and throws unless they all apply. */
		async apply(commands) {
			for (let start = 0; start < commands.length; start += LIMITS.batchCommands) {
				const results = await actor.push(commands.slice(start, start + LIMITS.batchCommands));
				const failed = results.find(({ status }) => status !== "applied");
				if (failed)
					throw new Error(`A command was ${failed.status}: ${JSON.stringify(failed.error)}`);
			}
		},

		/** Applies one command and resolves to its id. */
		async send(type, payload, createdAt) {
			const command = actor.command(type, payload, createdAt);
			await actor.apply([command]);
			return command.id;
		},

		/** What a new phone of theirs would hold. */
		records: async () => new Records().with((await pullChanges(http)).changes),
		setPlan: (plan) => http.post("/plan/receipt", { receipt: `dev:${plan}` }),

		/** As if their phone had last synced then, so that work dated since isn't taken for backdated. */
		offlineSince: (moment) =>
			server.context.pool.query("UPDATE sessions SET last_sync_at = $2 WHERE token_hash = $1", [
				hash(token),
				new Date(moment),
			]),

		/** Turns on a location's page for customers, and resolves to the key in its link. */
		async showPage(locationId) {
			await http.put(`/customer-pages/${locationId}`, { showsPage: true });
			return (await actor.records()).get("location", locationId).pageKey;
		},

		async addLocation(name) {
			const id = newId();
			await http.put(`/locations/${id}`, { name });
			return id;
		},
	};
	return actor;
}

/** Signs in as if on a new phone. */
export async function signIn(server, email) {
	const http = createHttp({ baseUrl: server.url });
	await forgetRates(server);
	await http.post("/auth/code", { email });
	return actorFor(
		server,
		await http.post("/auth/verify", { email, code: codeSentTo(server, email) }),
	);
}

/** The owner of a new business, whose first location is their `locationId`. */
export async function signUp(server, { email = newEmail(), plan, ...details } = {}) {
	const owner = await signIn(server, email);
	const business = {
		name: "Night Owl",
		locationName: "Main stall",
		ownerName: "Ana",
		currency: "USD",
		timeZone: MIDDAY_ZONE,
		...details,
	};
	owner.account = (await owner.http.post("/businesses", business)).account;
	if (plan) await owner.setPlan(plan);
	owner.locationId = (await owner.records()).all("location")[0].id;
	return owner;
}

/** Invites someone, who joins. Unless told otherwise, they sell at the owner's first location. */
export async function hire(server, owner, { email = newEmail(), ...details } = {}) {
	const { locationId } = owner;
	const invite = {
		name: "Ben",
		rights: { sales: true },
		assignments: [{ locationId }],
		...details,
	};
	const { code } = await owner.http.post("/invites", invite);
	const staff = await signIn(server, email);
	return Object.assign(staff, await staff.http.post("/invites/accept", { code }), { locationId });
}
