/** Says whether this process can reach its database. */
import { Router } from "express";
import { Refusal } from "@awning/core/base/refusal.js";

export default ({ pool }) =>
	Router().get("/health", async (request, response) => {
		await pool.query("SELECT 1").catch(() => {
			throw new Refusal("busy", "The database can't be reached.");
		});
		response.json({ status: "ok" });
	});
