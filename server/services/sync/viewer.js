/** Loads what is needed to tell what a signed-in member may see. */
import { businessDay } from "@awning/core/base/days.js";
import { Records } from "@awning/core/records/records.js";
import { isOwner } from "@awning/core/team/rights.js";
import { createViewer } from "@awning/core/sync/visibility.js";
import { Statement } from "../../db/statement.js";

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Only the events that aren't over and whose shifts name the member can add to what they see. */
async function eventsOf(pool, business, member, now) {
	const statement = new Statement(business.id);
	const events = statement.records("event", [
		`end_date >= ${statement.bind(businessDay(now, business))}`,
		`strpos(shifts::text, ${statement.bind(member.id)}) > 0`,
	]);
	return (await statement.select(pool, { events })).events;
}

export async function loadViewer(context, { business, member }) {
	const now = context.now();
	const events = isOwner(member) ? [] : await eventsOf(context.pool, business, member, now);
	return createViewer(
		new Records({ business: byId([business]), event: byId(events) }),
		member,
		now,
	);
}
