/** Guards that put the caller's session on `request.session`, or refuse the request. */
import { id, parse } from "@awning/core/base/fields.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { requireRight } from "@awning/core/team/rights.js";
import { findDeletion, findFormerMemberId, findSession } from "../services/accounts/sessions.js";
import { takeRequest } from "./shares.js";

export const isRemoved = ({ member }) => member?.status === "removed";

export const removal = ({ business }) =>
	new Refusal("removed", phrase("members.youWereRemoved", { business: business.name }));

const DELETIONS = {
	account: phrase("members.accountDeleted"),
	business: phrase("members.businessDeleted"),
};

const signedOut = (deleted) =>
	new Refusal("signedOut", DELETIONS[deleted] ?? phrase("members.signedOut"), {
		deleted,
	});

export function createGuards(context) {
	const guard =
		(...checks) =>
		async (request, response, next) => {
			const [, token] = /^Bearer (\S+)$/.exec(request.get("authorization")) ?? [];
			request.session = await findSession(context, token);
			if (!request.session) throw signedOut(await findDeletion(context, token));
			for (const check of checks) await check(request.session, request.query);
			takeRequest(request);
			next();
		};
	const notRemoved = (session) => {
		if (isRemoved(session)) throw removal(session);
	};
	const inBusiness = ({ member }) => {
		if (!member) throw new Refusal("forbidden", phrase("members.needsBusiness"));
	};
	/** With `?formerBusinessId=`, the session stands for whoever its user was there, and `isFormer`. */
	const formerMemberOr =
		(...checks) =>
		async (session, { formerBusinessId }) => {
			if (!formerBusinessId) return checks.forEach((check) => check(session));
			const businessId = parse(id, formerBusinessId);
			const memberId = await findFormerMemberId(context, session, businessId);
			if (!memberId) throw new Refusal("missing", phrase("members.noFormerTeam"));
			Object.assign(session, {
				businessId,
				memberId,
				business: null,
				member: null,
				isFormer: true,
			});
		};
	return {
		user: guard(notRemoved),
		member: guard(notRemoved, inBusiness),
		owner: guard(notRemoved, inBusiness, ({ member }) => requireRight(member, "owner")),
		memberOrFormer: guard(formerMemberOr(notRemoved, inBusiness)),
		memberEvenIfRemoved: guard(formerMemberOr(inBusiness)),
	};
}
