/** Pushing commands, pulling changes, and reading history. */
import { Router } from "express";
import { z } from "zod";
import { fault } from "@awning/core/base/faults.js";
import { id, parse } from "@awning/core/base/fields.js";
import { historyFilterSchema } from "@awning/core/sync/history.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { isHistory, KINDS } from "@awning/core/records/kinds.js";
import { isRemoved, removal } from "../middlewares/authenticate.js";
import { gzipBody } from "../middlewares/gzipBody.js";
import { jsonBody } from "../middlewares/jsonBody.js";
import { numbered } from "../middlewares/protocol.js";
import { readHistory, readRecord } from "../services/sync/history.js";
import { pull } from "../services/sync/pull.js";
import { push } from "../services/sync/push.js";
import { requireConfirmed } from "../services/sync/receipts.js";

const batchSchema = z.object({
	after: id.nullish(),
	confirmed: id.optional(),
	commands: z
		.array(z.unknown(), fault("server.push.sendList"))
		.max(LIMITS.batchCommands, fault("limits.batchCommands", { count: LIMITS.batchCommands })),
});
const pullSchema = z.object({
	since: z.unknown().optional(),
	confirmed: id.optional(),
	bytes: z.coerce.number().int().min(1).optional(),
});
const kindSchema = z.enum(Object.keys(KINDS).filter(isHistory), fault("server.history.unknown"));
const pageSchema = historyFilterSchema.extend({
	before: z.string().optional(),
	limit: z.coerce.number().int().min(1).max(2000).default(50),
});

/** A removed member is refused, but the sales in their last pushes are held for the owner first. */
async function holdLastSales(context, session, batch) {
	try {
		await context.spend("pushesAfterRemoval", session.memberId);
		await push(context, session, batch);
	} catch (error) {
		if (error.code !== "tooOften") throw error;
	}
	throw removal(session);
}

export default (context, guards) =>
	Router()
		.post(
			"/sync",
			guards.memberEvenIfRemoved,
			gzipBody,
			jsonBody(LIMITS.batchBytes),
			async (request, response) => {
				const { session, body } = request;
				const batch = parse(batchSchema, body);
				await requireConfirmed(context, session, batch.confirmed);
				if (session.isFormer) await context.spend("pushesAfterRemoval", session.memberId);
				if (isRemoved(session)) await holdLastSales(context, session, batch);
				const results = await push(context, session, batch);
				const withoutReceipts = results.map(({ receipt, ...result }) => result);
				response.json(numbered(request, { results: withoutReceipts }, { results }));
			},
		)
		.get("/sync", guards.member, async (request, response) => {
			const { since, confirmed, bytes } = parse(pullSchema, request.query);
			await requireConfirmed(context, request.session, confirmed);
			const { hasCatalogue, ...page } = await pull(context, request.session, since, bytes);
			response.json(numbered(request, page, { hasCatalogue }));
		})
		.get("/history/:kind", guards.member, async ({ session, params, query }, response) => {
			response.json(
				await readHistory(
					context,
					session,
					parse(kindSchema, params.kind),
					parse(pageSchema, query),
				),
			);
		})
		.get("/history/:kind/:id", guards.member, async ({ session, params }, response) => {
			const record = await readRecord(
				context,
				session,
				parse(kindSchema, params.kind),
				parse(id, params.id),
			);
			response.json({ record });
		});
