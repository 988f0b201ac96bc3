/** The business's plan, which changes only on a receipt that the verifier accepts. */
import { Router } from "express";
import { z } from "zod";
import { fault } from "@awning/core/base/faults.js";
import { id, listOf, parse } from "@awning/core/base/fields.js";
import { phrase } from "@awning/core/language/messages.js";
import { planOf } from "@awning/core/team/plans.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { fitToPlan, setPlan } from "@awning/core/team/team.js";
import { jsonBody } from "../middlewares/jsonBody.js";
import { applyRule } from "../services/sync/changeBusiness.js";

const receiptSchema = z.object({ receipt: z.string(fault("plans.sendReceipt")) });
const picksSchema = z.object({ ids: listOf(id) });

export default (context, guards) =>
	Router()
		.get("/plan", guards.member, ({ session }, response) => {
			response.json({ plan: planOf(session.business).id });
		})
		.post("/plan/receipt", guards.owner, jsonBody(), async ({ session, body }, response) => {
			const plan = await context.verifyReceipt(
				parse(receiptSchema, body).receipt,
				session.businessId,
			);
			if (!plan) throw new Refusal("invalid", phrase("plans.purchaseRefused"));
			await applyRule(context, session, (draft) => setPlan(draft, plan, context.now()));
			response.json({ plan });
		})
		.put("/plan/writable", guards.owner, jsonBody(), async ({ session, body }, response) => {
			const { ids } = parse(picksSchema, body);
			await applyRule(context, session, (draft) => fitToPlan(draft, context.now(), ids));
			response.json({});
		});
