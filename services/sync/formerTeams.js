/** Someone who is no longer on a team still hands in the work and photos that their phone has for it. */
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { createHttp } from "../http.js";
import { createQueue } from "../queue.js";
import { accountPrefix, userPrefix } from "./accountPrefix.js";
import { nextBatch, pushBatch } from "./exchange.js";
import { openOutbox } from "./outbox.js";
import { openPhotoQueue } from "./photoQueue.js";

const inTurn = createQueue();

async function businessesWithWork(storage, user) {
	const prefix = userPrefix(user);
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
	const parts = keys.map((key) => key.slice(prefix.length).split("/"));
	return new Set(parts.flatMap(([id, area]) => (["outbox", "photo"].includes(area) ? id : [])));
}

async function handIn({ storage, files, baseUrl, token }, account) {
	const http = createHttp({ baseUrl, token });
	http.defaults.params = { formerBusinessId: account.businessId };
	const outbox = await openOutbox(storage, accountPrefix(account), 0);
	const photos = await openPhotoQueue({ storage, files, http, account, mustYield: () => false });
	const unsent = outbox.unanswered().length;
	await photos.attach(outbox.commands());
	while (outbox.unanswered().length > 0) {
		const batch = nextBatch(outbox.unanswered(), LIMITS.batchCommands);
		await outbox.erase((await pushBatch(http, batch, {})).answered);
	}
	await photos.flush();
	return unsent;
}

function noneForNow(error) {
	if (error instanceof Refusal) return 0;
	throw error;
}

/**
 * Sends what the user has for any business but their present one, and resolves to how many commands
 * went. What can't go now stays for the next call.
 */
export async function handInFormerWork(phone, account) {
	let sent = 0;
	for (const businessId of await businessesWithWork(phone.storage, account)) {
		if (businessId === account.businessId) continue;
		sent += await inTurn(() => handIn(phone, { ...account, businessId })).catch(noneForNow);
	}
	return sent;
}
