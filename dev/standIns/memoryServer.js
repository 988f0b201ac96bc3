/** Stands in for the sync API in memory. It dedupes by id, and can be told to fail. */
import { foundBusiness } from "@awning/core/team/business.js";
import { businessDay } from "@awning/core/base/days.js";
import { settleCommand } from "@awning/core/sync/heldSales.js";
import { PROTOCOL } from "@awning/core/sync/protocol.js";
import { Draft } from "@awning/core/records/draft.js";
import { Records } from "@awning/core/records/records.js";
import { Refusal } from "@awning/core/base/refusal.js";

const FAILURES = {
	timeout: new Refusal("timeout", "The server took too long to answer."),
	unreachable: new Refusal("unreachable", "Can't reach the server."),
	restored: new Refusal("restored", "The server was restored from a backup."),
	401: new Refusal("removed", "You are no longer on the team.", { status: 401 }),
	403: new Refusal("forbidden", "This isn't allowed.", { status: 403 }),
};

/** One business with its owner. `http` goes to a sync client, with `account`. */
export function createMemoryServer({ now = Date.now, ...settings } = {}) {
	const ids = ["owner", "business", "main"];
	const founded = foundBusiness(
		{
			name: "Night Owl",
			locationName: "Main stall",
			ownerName: "Ana",
			currency: "USD",
			timeZone: "UTC",
		},
		{ user: { id: "ana", email: "ana@example.com" }, now: now(), newId: () => ids.shift() },
	);
	Object.assign(founded.business, settings);
	const results = new Map();
	const versions = [new Records()];

	function change(rule) {
		const draft = new Draft(server.records());
		const outcome = rule(draft);
		versions.push(server.records().with(draft.changes()));
		return outcome;
	}

	function settle(command, memberId = "owner") {
		if (!results.has(command.id)) {
			results.set(
				command.id,
				change((draft) => settleCommand(draft, command, { memberId, now: now() })),
			);
		}
		return { id: command.id, ...results.get(command.id) };
	}

	function push({ after, commands }) {
		if (after && !results.has(after)) throw new Refusal("busy", "Earlier changes haven't arrived.");
		return { results: commands.map((command) => settle(command)) };
	}

	// As on the real server, an earlier release's cursor gets a snapshot.
	function pull({ since }) {
		const [version, protocol] = (since ?? "").split("/");
		const reset = Number(protocol) !== PROTOCOL;
		const before = versions[reset ? 0 : version];
		const after = server.records();
		const records = {};
		const removed = {};
		for (const kind of Object.keys(after.tables)) {
			records[kind] = after.all(kind).filter((record) => before.get(kind, record.id) !== record);
			removed[kind] = before.all(kind).flatMap(({ id }) => (after.get(kind, id) ? [] : [id]));
		}
		const cursor = `${versions.length - 1}/${PROTOCOL}`;
		return {
			records,
			removed,
			reset,
			cursor,
			more: false,
			today: businessDay(now(), after.business),
			now: now(),
		};
	}

	async function answer(work) {
		const fault = server.faults.shift();
		if (FAILURES[fault]) throw FAILURES[fault];
		const reply = JSON.parse(JSON.stringify({ protocol: PROTOCOL, ...work() }));
		if (fault === "lostReply") throw FAILURES.timeout;
		return reply;
	}

	const server = {
		account: {
			userId: "ana",
			email: "ana@example.com",
			businessId: "business",
			memberId: "owner",
			letter: "A",
		},
		/** What happens to each of the next calls: one of `FAILURES`, "lostReply", or null for nothing. */
		faults: [],
		records: () => versions.at(-1),
		change,
		settle,
		http: {
			post: (path, batch) => answer(() => push(batch)),
			get: (path, { params }) => answer(() => pull(params)),
		},
	};
	change((draft) => Object.entries(founded).forEach(([kind, record]) => draft.put(kind, record)));
	return server;
}
