/** Loads what is needed to tell what a signed-in member may see. */
import { Records } from "@awning/core/records/records.js";
import { isOwner } from "@awning/core/team/rights.js";
import { createViewer } from "@awning/core/sync/visibility.js";
import { Statement } from "../../db/statement.js";

const byId = (records = []) => new Map(records.map((record) => [record.id, record]));

export async function loadViewer({ pool, now }, { business, member }) {
	const statement = new Statement(business.id);
	const { events } = isOwner(member)
		? {}
		: await statement.select(pool, { events: statement.records("event") });
	return createViewer(
		new Records({ business: byId([business]), event: byId(events) }),
		member,
		now(),
	);
}
