/** Every record that the database holds for a business, by kind, past any rights or plan. */
import { KINDS } from "@awning/core/records/kinds.js";
import { Statement } from "../../server/db/statement.js";

export function readStored(server, businessId) {
	const statement = new Statement(businessId);
	const reads = Object.keys(KINDS).map((kind) => [
		kind,
		statement.records(kind, [], "ORDER BY id"),
	]);
	return statement.select(server.context.pool, Object.fromEntries(reads));
}
