/** Signing in and out, starting or joining a business, and deleting an account. */
import { Router } from "express";
import { addressSchema, joinSchema, signInSchema } from "@awning/core/team/accounts.js";
import { newBusinessSchema } from "@awning/core/team/business.js";
import { id, parse } from "@awning/core/base/fields.js";
import { jsonBody } from "../middlewares/jsonBody.js";
import { callersWords } from "../middlewares/language.js";
import { appLink, invitePage } from "../pages/invite.js";
import { readerFor } from "../pages/reader.js";
import { sendPage } from "../pages/shell.js";
import { createBusiness, deleteAccount } from "../services/accounts/accounts.js";
import { joinOwnInvite, joinWithCode, listOwnInvites } from "../services/accounts/invites.js";
import { endOtherSessions, endSession } from "../services/accounts/sessions.js";
import { sendSignInCode, signIn } from "../services/accounts/signIn.js";

export default (context, guards) =>
	Router()
		.post("/auth/code", jsonBody(), async (request, response) => {
			await sendSignInCode(
				context,
				parse(addressSchema, request.body),
				request.ip,
				callersWords(request),
			);
			response.json({});
		})
		.post("/auth/verify", jsonBody(), async (request, response) => {
			response.json(await signIn(context, parse(signInSchema, request.body), request.ip));
		})
		.post("/auth/sign-out", guards.user, async ({ session }, response) => {
			await endSession(context, session);
			response.json({});
		})
		.post("/auth/sign-out-others", guards.user, async ({ session }, response) => {
			await endOtherSessions(context, session);
			response.json({});
		})
		.delete("/account", guards.user, async (request, response) => {
			await deleteAccount(context, request.session, callersWords(request));
			response.json({});
		})
		.post("/businesses", guards.user, jsonBody(), async ({ session, body }, response) => {
			response.json({
				account: await createBusiness(context, session, parse(newBusinessSchema, body)),
			});
		})
		.post("/invites/accept", guards.user, jsonBody(), async ({ session, body, ip }, response) => {
			const { code } = parse(joinSchema, { code: body?.code ?? body?.token });
			await context.spend("joinsPerAddress", ip);
			await context.spend("joinsPerUser", session.userId);
			response.json({ account: await joinWithCode(context, session, code) });
		})
		.get("/account/invites", guards.user, async ({ session }, response) => {
			response.json({ invites: await listOwnInvites(context, session) });
		})
		.post("/account/invites/:id", guards.user, async ({ session, params }, response) => {
			await context.spend("joinsPerUser", session.userId);
			response.json({ account: await joinOwnInvite(context, session, parse(id, params.id)) });
		})
		// Mail apps and cameras open web links only, so an invite's link comes here on its way to the app.
		.get("/join", (request, response) => {
			const { code } = parse(joinSchema, request.query);
			if (context.hasWebApp) sendPage(response, invitePage(readerFor(request), code));
			else response.redirect(appLink(code));
		});
