/** A receipt proves when the server applied a command, so that it keeps its date after a restore. */
import { createHmac } from "node:crypto";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { runPrepared } from "../../db/statement.js";
import { hash } from "../secrets.js";

// 96 bits. A phone on a weak signal gets one for every sale.
const SIGNATURE_LENGTH = 16;

/** Refuses a phone whose last `confirmed` command the server doesn't have. */
export async function requireConfirmed({ pool }, { businessId }, confirmed) {
	if (!confirmed) return;
	const find = "SELECT FROM command_results WHERE business_id = $1 AND id = $2";
	if ((await runPrepared(pool, find, [businessId, confirmed])).rowCount > 0) return;
	throw new Refusal("restored", phrase("server.push.restored"));
}

/** Receipts name the sender by email, as someone who joins again after a restore gets new ids. */
export async function receiptsFor({ pool }, { businessId, email }) {
	const { rows } = await runPrepared(pool, "SELECT secret FROM signing_key");

	function sign({ id, type, createdAt, payload }, answeredAt) {
		const signature = createHmac("sha256", rows[0].secret)
			.update(JSON.stringify([businessId, email, answeredAt, id, type, createdAt, payload]))
			.digest("base64url");
		return `${answeredAt}.${signature.slice(0, SIGNATURE_LENGTH)}`;
	}

	/** When a repeated command was first applied, or null if its receipt doesn't prove that it was. */
	function answeredAtOf(command) {
		const receipt = command?.repeat?.receipt;
		if (typeof receipt !== "string") return null;
		const answeredAt = Number(receipt.split(".")[0]);
		// Comparing hashes takes a time that says nothing of the signature.
		return hash(sign(command, answeredAt)) === hash(receipt) ? answeredAt : null;
	}

	return { sign, answeredAtOf };
}
