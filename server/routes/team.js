/** The owner's staff, locations and held sales. */
import { Router } from "express";
import { z } from "zod";
import { fault } from "@awning/core/base/faults.js";
import { id, parse, someOf } from "@awning/core/base/fields.js";
import { acceptHeldSale, dismissHeldSale } from "@awning/core/sync/heldDecisions.js";
import { Refusal } from "@awning/core/base/refusal.js";
import {
	inviteSchema,
	removeMember,
	renewalSchema,
	saveLocation,
	updateMember,
} from "@awning/core/team/team.js";
import { jsonBody } from "../middlewares/jsonBody.js";
import { callersWords } from "../middlewares/language.js";
import { applyRule, changeBusiness } from "../services/sync/changeBusiness.js";
import { createInvite, renewInvite } from "../services/accounts/invites.js";

const idsSchema = z.object({ ids: someOf(id, fault("server.chooseSale")) });

export default (context, guards) => {
	const owner = [guards.owner, jsonBody()];

	/** Calls `save(draft, id, body, now)`. The phone then pulls the result. */
	const saveHandler =
		(save) =>
		async ({ session, params, body }, response) => {
			const recordId = parse(id, params.id);
			await applyRule(context, session, (draft) => save(draft, recordId, body, context.now()));
			response.json({});
		};

	/** Each sale stands alone: one that is decided already is skipped, and one that fails stays held. */
	const heldSalesHandler =
		(decide) =>
		async ({ session, body }, response) => {
			const { ids } = parse(idsSchema, body);
			const failed = [];
			await changeBusiness(context, session, async ({ run }) => {
				const held = await run((draft) =>
					[...new Set(ids)].flatMap((saleId) => draft.get("heldSale", saleId) ?? []),
				);
				for (const sale of held.sort((a, b) => a.at - b.at)) {
					await run((draft) => decide(draft, sale.id, context.now())).catch((error) => {
						if (!(error instanceof Refusal)) throw error;
						failed.push({ ...error.toReply(), id: sale.id });
					});
				}
			});
			response.json({ failed });
		};

	return Router()
		.post("/invites", owner, async (request, response) => {
			const { session, body } = request;
			const details = parse(inviteSchema, body);
			await context.spend("invitesPerBusiness", session.businessId);
			response.json(await createInvite(context, session, details, callersWords(request)));
		})
		.post("/members/:id/invite", owner, async (request, response) => {
			const { session, params, body } = request;
			const renewal = { id: parse(id, params.id), ...parse(renewalSchema, body ?? {}) };
			await context.spend("invitesPerBusiness", session.businessId);
			response.json(await renewInvite(context, session, renewal, callersWords(request)));
		})
		.put("/members/:id", owner, saveHandler(updateMember))
		.delete("/members/:id", owner, async ({ session, params }, response) => {
			const memberId = parse(id, params.id);
			await applyRule(context, session, (draft) => removeMember(draft, memberId, context.now()));
			context.nudges.dismiss(memberId);
			response.json({});
		})
		.put("/locations/:id", owner, saveHandler(saveLocation))
		.post("/held-sales/accept", owner, heldSalesHandler(acceptHeldSale))
		.post("/held-sales/dismiss", owner, heldSalesHandler(dismissHeldSale));
};
