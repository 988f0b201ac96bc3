/** Says whether this process can reach its database. */
import { setTimeout as pause } from "node:timers/promises";
import { Router } from "express";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

// A frozen database takes the query and never answers.
const PATIENCE = 2000;

export default ({ pool }) =>
	Router().get("/health", async (request, response) => {
		const answer = await Promise.race([
			pool.query("SELECT 1").catch(() => null),
			pause(PATIENCE, null, { ref: false }),
		]);
		if (!answer) throw new Refusal("busy", phrase("server.noDatabase"));
		response.json({ status: "ok" });
	});
