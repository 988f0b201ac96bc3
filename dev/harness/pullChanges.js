/** Every page of a pull, as one set of changes. */
import { createPuller } from "../../services/sync/puller.js";

export async function pullChanges(http, cursor) {
	const puller = createPuller(http);
	for (;;) {
		const pulled = await puller.pullNext(cursor);
		if (!pulled.more) return pulled;
	}
}
